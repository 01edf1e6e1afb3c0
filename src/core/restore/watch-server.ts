import type { AccountScope } from '../accounts/account-scope'
import { bookmarksInUserEvent } from '../api/bookmarks'
import { progressInUserEvent } from '../api/progress'
import type { Foundation } from '../foundation'
import type { Loss, LossOf } from '../model/loss'
import type { SyncServices } from './services'

const PULLED_WITHIN_MS = 3_000

interface Announcement {
  atMs: number
  payload: unknown
}

/** The event carries the whole user, and so shows whether this very thing was gone by then. */
function isLackedBy(user: unknown, loss: LossOf<'place' | 'bookmark'>): boolean {
  const { itemId, episodeId } = loss.ref
  const found =
    loss.kind === 'place'
      ? progressInUserEvent(user)?.some(
          (record) => record.itemId === itemId && record.episodeId === episodeId,
        )
      : bookmarksInUserEvent(user)?.some(
          (mark) => mark.itemId === itemId && mark.timeSec === loss.timeSec && mark.title === loss.title,
        )
  return found === false
}

/** A restore either announces itself or breaks the socket. So a change announced on an unbroken one was meant. */
export function watchServer({ ports }: Foundation, { accounts, sync }: SyncServices, scope: AccountScope) {
  const { accountId, connection } = scope
  let breakCount = 0
  let isCaughtUp = false
  const latest = new Map<'user' | 'playlist', Announcement>()
  let wasSignedOut = false

  function noteBreak() {
    isCaughtUp = false
    latest.clear()
    return ++breakCount
  }

  async function catchUp() {
    const countBefore = noteBreak()
    if (accounts.activeId.get() !== accountId) return
    await sync.refresh(accountId)
    isCaughtUp = countBefore === breakCount
    if (isCaughtUp && sync.losses.of(accountId).every(({ isAsked }) => isAsked)) wasSignedOut = false
  }

  const noteChangeOf = (subject: 'user' | 'playlist') => (payload: unknown) => {
    if (isCaughtUp) latest.set(subject, { atMs: ports.clock.monotonicMs(), payload })
  }

  function wasAnnounced(loss: Loss): boolean {
    const event = latest.get(loss.kind === 'playlist' ? 'playlist' : 'user')
    if (!event || ports.clock.monotonicMs() - event.atMs > PULLED_WITHIN_MS) return false
    return loss.kind === 'playlist' || isLackedBy(event.payload, loss)
  }

  scope.own(
    connection.onLive('connected', () => void catchUp()),
    connection.onLive('backup_applied', () => void catchUp()),
    connection.onLive('user_updated', noteChangeOf('user')),
    connection.onLive('playlist_updated', noteChangeOf('playlist')),
    connection.onLive('playlist_removed', noteChangeOf('playlist')),
    connection.status.subscribe((status) => {
      if (status !== 'online') noteBreak()
      if (status === 'signed-out') wasSignedOut ||= accounts.rows.get(accountId)?.signedOutBy === 'server'
    }),
  )

  return {
    wasAnnounced,
    wasSignedOut: () => wasSignedOut,
    reviewed: () => void (wasSignedOut = false),
  }
}
