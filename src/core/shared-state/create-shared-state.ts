import type { Accounts } from '../accounts/contract'
import type { StatePlaylist } from '../api/state-playlists'
import type { Bookmarks } from '../bookmarks/contract'
import type { Foundation } from '../foundation'
import type { UpNext } from '../playback/up-next/queue'
import type { Playlists } from '../playlists/contract'
import type { ProgressService } from '../progress/contract'
import type { Sync } from '../sync/contract'
import type { SharedState } from './contract'
import { episodeBookmarksKind } from './kinds/episode-bookmarks'
import { itemChoiceKinds, type ItemChoices } from './kinds/item-choices'
import type { Kind } from './kinds/kind'
import { upNextKind } from './kinds/up-next'
import { openLocalState } from './local-state'
import { createStateSync } from './state-sync'

interface Services extends ItemChoices {
  accounts: Accounts
  sync: Sync
  progress: ProgressService
  bookmarks: Bookmarks
  playlists: Playlists
  upNext: UpNext
}

export function createSharedState({ store }: Foundation, services: Services): SharedState {
  const { accounts, sync, progress, playlists } = services
  const kinds: Kind[] = [
    upNextKind(services.upNext),
    episodeBookmarksKind(services.bookmarks),
    ...itemChoiceKinds(services),
  ]
  const local = openLocalState(store, accounts, kinds)
  const push = (accountId: string) => void sync.push(accountId)
  sync.add(createStateSync(local, push))

  function choose(accountId: string, isOn: boolean) {
    const { choice } = local.rowOf(accountId)
    if (choice === (isOn ? 'on' : 'off')) return
    const isUnsent = choice === 'on'
    if (isOn) local.join(accountId)
    else local.update(accountId, { choice: 'off', entries: {}, needsUpdate: false, isUnsent })
    push(accountId)
  }

  /** A playlist that is there already shows that the listener has chosen, on another device. */
  function noteListed(accountId: string, listed: readonly StatePlaylist[]) {
    const { choice, playlistIds } = local.rowOf(accountId)
    const newIds = listed.map(({ id }) => id).filter((id) => !playlistIds.includes(id))
    if (choice === 'off' || newIds.length === 0) return
    local.update(accountId, { playlistIds: [...playlistIds, ...newIds], isUnsent: true })
    if (choice !== 'on') local.join(accountId)
    push(accountId)
  }

  for (const kind of kinds) {
    kind.watch(() => {
      for (const { accountId, choice } of local.rows.all())
        if (choice === 'on' && local.noteEdits(accountId, kind)) push(accountId)
    })
  }
  playlists.onStatePlaylists(({ accountId, listed }) => noteListed(accountId, listed))
  progress.handOff.onSecondDevice((accountId) => {
    if (local.rowOf(accountId).choice === 'unasked') local.update(accountId, { choice: 'offered' })
  })

  return { rows: local.rows, choose }
}
