import { keyOf } from '../model/refs'
import type { RestoreQuestion } from './contract'
import { nameOf } from './identity'
import { previousAccountOf } from './replaced-account'
import type { RestoreServices } from './services'
import { singleRowId, type RestoreTables } from './tables'

const askedLosses = ({ sync }: RestoreServices, accountId: string) =>
  sync.losses.of(accountId).filter(({ isAsked }) => isAsked)

const proposedMoves = ({ moves }: RestoreTables, accountId: string) =>
  moves.all().filter(({ to, state }) => to.accountId === accountId && state === 'proposed')

function aboutLosses(services: RestoreServices, accountId: string): RestoreQuestion | null {
  const removed = askedLosses(services, accountId).filter(({ isRemoved }) => isRemoved)
  if (removed.length === 0) return null
  return {
    kind: 'lost',
    accountId,
    places: removed.flatMap((loss) => (loss.kind === 'place' ? loss.ref : [])),
    bookmarkCount: removed.filter(({ kind }) => kind === 'bookmark').length,
    playlistNames: removed.flatMap((loss) => (loss.kind === 'playlist' ? loss.name : [])),
  }
}

function aboutMoves(tables: RestoreTables, accountId: string): RestoreQuestion | null {
  const pairs = proposedMoves(tables, accountId).flatMap(({ from, toEntry }) => {
    const known = tables.identities.get(from)
    if (!known) return []
    const byline = known.episode ? known.title : known.authors.join(', ')
    return { from: { title: nameOf(known), byline, durationSec: known.durationSec }, to: toEntry }
  })
  return pairs.length > 0 ? { kind: 'moved', accountId, pairs } : null
}

function aboutReplacement(
  services: RestoreServices,
  tables: RestoreTables,
  accountId: string,
): RestoreQuestion | null {
  const row = tables.replacements.get(singleRowId(accountId))
  const previous = previousAccountOf(services, accountId)
  if (!previous) return null
  if (!row) return { kind: 'replaced', accountId, previousUsername: previous.username }
  if (row.state !== 'partly-done') return null
  return { kind: 'unmatched', accountId, previousLabel: previous.label, count: row.unmatchedCount }
}

/** One at a time. */
export function questionFor(services: RestoreServices, tables: RestoreTables, accountId: string) {
  return (
    aboutLosses(services, accountId) ??
    aboutMoves(tables, accountId) ??
    aboutReplacement(services, tables, accountId)
  )
}

export function applyAnswer(
  services: RestoreServices,
  tables: RestoreTables,
  { kind, accountId }: RestoreQuestion,
  isYes: boolean,
) {
  const { moves, replacements } = tables
  const rowId = singleRowId(accountId)
  if (kind === 'lost')
    services.sync.losses.settle(askedLosses(services, accountId), isYes ? 'put-back' : 'accept')
  else if (kind === 'moved') {
    for (const { from } of proposedMoves(tables, accountId))
      moves.update(keyOf(from), { state: isYes ? 'accepted' : 'declined' })
  } else if (kind === 'unmatched') replacements.update(rowId, { state: 'acknowledged' })
  else replacements.set(rowId, { state: isYes ? 'accepted' : 'declined', unmatchedCount: 0 })
}
