import { playlistLossId, type LossOf, type LossDecision } from '../model/loss'
import { entryKey, type PlaylistEntry, type ServerPlaylist } from '../model/playlist'
import type { Table } from '../store/table'
import type { Losses } from '../sync/losses'
import { applyEdits, holds, inOrder, NO_EDITS } from './edits'
import { orphaned, rebased, type PlaylistRow } from './playlist-row'
import { isNamesake } from './duplicates'

type PlaylistLoss = LossOf<'playlist'>
export type FollowServer = ReturnType<typeof trackLostPlaylists>

const missingOf = ({ entries, missingKeys }: PlaylistLoss) =>
  entries.filter((entry) => missingKeys.includes(entryKey(entry)))

/** With each missing entry back at its old index. */
function withMissing(entries: PlaylistEntry[], loss: PlaylistLoss | undefined): PlaylistEntry[] {
  if (!loss) return entries
  const all = [...entries]
  for (const entry of missingOf(loss))
    if (!holds(all, entry)) all.splice(loss.entries.indexOf(entry), 0, entry)
  return all
}

const isCopyOf = (row: PlaylistRow, other: ServerPlaylist) =>
  isNamesake(row, other) && row.entries.every((entry) => holds(other.entries, entry))

function isRearranged(before: PlaylistRow, after: PlaylistRow): boolean {
  const inOldOrder = inOrder(after.entries, before.entries.map(entryKey))
  return after.name !== before.name || inOldOrder.some((entry, index) => entry !== after.entries[index])
}

/** A deleted one offers its name, so that it takes over a playlist that another device has put back. */
function putBack(row: PlaylistRow, loss: PlaylistLoss): PlaylistRow {
  const earlier = row.unsent ?? NO_EDITS
  const unsent = {
    ...earlier,
    name: earlier.name ?? loss.name,
    added: [...missingOf(loss), ...earlier.added],
    orderedKeys: loss.entries.map(entryKey),
  }
  const standing = loss.isDeleted && { serverId: null, offeredName: unsent.name }
  const beforeEdits = loss.isDeleted ? null : (row.beforeEdits ?? withoutMissing(row, loss))
  return { ...row, ...applyEdits(withoutMissing(row, loss), unsent), unsent, beforeEdits, ...standing }
}

function withoutMissing(row: PlaylistRow, loss: PlaylistLoss): PlaylistRow {
  const isMissing = (entry: PlaylistEntry) =>
    holds(missingOf(loss), entry) && !holds(row.unsent?.added ?? [], entry)
  return { ...row, entries: row.entries.filter((entry) => !isMissing(entry)) }
}

/** Playlists that the server no longer has, or has with fewer entries, another name or another order. */
export function trackLostPlaylists(
  rows: Table<PlaylistRow>,
  losses: Losses,
  onRecreated: (id: string) => void,
) {
  function settle(loss: PlaylistLoss, outcome: LossDecision) {
    const row = rows.get(loss.playlistId)
    if (!row || row.gone) return
    const hasLostEveryItem = loss.isDeleted && !loss.isRemoved
    if (outcome === 'put-back' && !hasLostEveryItem) {
      if (loss.isDeleted) onRecreated(row.id)
      rows.set(row.id, putBack(row, loss))
    } else if (loss.isDeleted && !row.unsent) rows.remove(row.id)
    else rows.set(row.id, withoutMissing(row, loss))
  }

  losses.onSettled(({ loss, outcome }) => loss.kind === 'playlist' && settle(loss, outcome))

  /** Gives the row as it is to be shown: the server's version, and what that lacks until it is settled. */
  return function follow(
    row: PlaylistRow,
    all: ServerPlaylist[],
    server: ServerPlaylist | null,
    knownAtMs: number | null,
  ): PlaylistRow | null {
    const id = playlistLossId(row.id)
    const noted = losses.rows.get(id)
    const earlier = noted?.kind === 'playlist' ? noted : undefined
    const next = server ? rebased(row, server) : orphaned(row)
    const removedHere = row.unsent?.removedKeys ?? []
    const entries = withMissing(row.entries, earlier).filter(
      (entry) => !removedHere.includes(entryKey(entry)),
    )
    const missingKeys = entries.filter((entry) => !holds(next?.entries ?? [], entry)).map(entryKey)
    const isRemoved = !next || missingKeys.length > 0
    const isUnwanted = row.gone || (!next && all.some((other) => isCopyOf(row, other)))
    if (isUnwanted || (next && !isRemoved && !isRearranged(row, next))) {
      if (isUnwanted || earlier?.isRemoved) losses.drop(id)
      return next
    }
    const { accountId, libraryId } = row
    const name = row.unsent?.name ?? earlier?.name ?? row.name
    const content = { playlistId: row.id, libraryId, name, entries, missingKeys, isDeleted: !next }
    const loss = {
      kind: 'playlist',
      id,
      accountId,
      knownAtMs,
      isRemoved,
      isAsked: false,
      ...content,
    } as const
    // Whoever edits a playlist that is in question wants it.
    if (!server && row.unsent && earlier?.isAsked) {
      losses.drop(id)
      return putBack(row, { ...loss, isDeleted: true })
    }
    losses.note(loss)
    return next ? { ...next, entries: withMissing(next.entries, loss) } : { ...row, unsent: null }
  }
}
