import type { AccountScope } from '../accounts/account-scope'
import type { Foundation } from '../foundation'
import type { SyncServices } from './services'

const CHANGE_EVENTS = ['user_updated', 'playlist_updated', 'playlist_removed']
const PULLED_WITHIN_MS = 3_000

export type ServerWatch = ReturnType<typeof watchServer>

/** A restore either announces itself or breaks the socket. So a change announced on an unbroken one was meant. */
export function watchServer({ ports }: Foundation, { accounts, sync }: SyncServices, scope: AccountScope) {
  const { accountId, connection } = scope
  let breakCount = 0
  let isCaughtUp = false
  let changedAtMs = -Infinity
  let wasSignedOut = false

  function noteBreak() {
    isCaughtUp = false
    changedAtMs = -Infinity
    return ++breakCount
  }

  async function catchUp() {
    const countBefore = noteBreak()
    if (accounts.activeId.get() !== accountId) return
    await sync.refresh(accountId)
    isCaughtUp = countBefore === breakCount
    if (isCaughtUp && sync.losses.of(accountId).every(({ isAsked }) => isAsked)) wasSignedOut = false
  }

  function noteChange() {
    if (isCaughtUp) changedAtMs = ports.clock.monotonicMs()
  }

  scope.own(
    connection.onLive('connected', () => void catchUp()),
    connection.onLive('backup_applied', () => void catchUp()),
    ...CHANGE_EVENTS.map((event) => connection.onLive(event, noteChange)),
    connection.status.subscribe((status) => {
      if (status !== 'online') noteBreak()
      if (status === 'signed-out') wasSignedOut ||= accounts.rows.get(accountId)?.signedOutBy === 'server'
    }),
  )

  return {
    hasJustSeenChange: () => ports.clock.monotonicMs() - changedAtMs < PULLED_WITHIN_MS,
    wasSignedOut: () => wasSignedOut,
    reviewed: () => void (wasSignedOut = false),
  }
}
