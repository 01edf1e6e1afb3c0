import { keyOf } from '../model/refs'
import type { UsedItem } from './used-items'
import { carryOverEmptyPlaylists } from './empty-playlists'
import type { RestoreServices } from './services'
import { singleRowId, type Move, type RestoreTables } from './tables'

/** The saved account that this one has taken the place of, as after a reinstall. */
export const previousAccountOf = ({ accounts }: RestoreServices, accountId: string) =>
  accounts.rows.get(accounts.rows.get(accountId)?.replacesId ?? '')

export function agreedPreviousId(
  services: RestoreServices,
  { replacements }: RestoreTables,
  accountId: string,
): string | null {
  const state = replacements.get(singleRowId(accountId))?.state ?? 'declined'
  return state === 'declined' ? null : (previousAccountOf(services, accountId)?.id ?? null)
}

/** The previous account goes once it holds nothing. Until then its items are looked for as the library changes. */
export async function concludeReplacement(
  services: RestoreServices,
  tables: RestoreTables,
  { accountId, previousId }: { accountId: string; previousId: string },
  previousUsedItems: UsedItem[],
) {
  const { accounts, downloads } = services
  const { moves, replacements } = tables
  const rowId = singleRowId(accountId)
  const row = replacements.get(rowId)
  const stateOf = ({ ref }: UsedItem) => moves.get(keyOf(ref))?.state
  const left = previousUsedItems.filter(
    (held) => stateOf(held) !== 'done' || downloads.rows.get(keyOf(held.ref)),
  )
  const isOpen = ({ to, state }: Move) =>
    to.accountId === accountId && (state === 'proposed' || state === 'accepted')
  if (!row || moves.all().some(isOpen)) return
  if (row.state === 'accepted') carryOverEmptyPlaylists(services, tables, { accountId, previousId })
  if (left.length > 0) {
    const state = row.state === 'accepted' ? 'partly-done' : row.state
    return replacements.update(rowId, { state, unmatchedCount: left.length })
  }
  await accounts.remove(previousId)
  replacements.remove(rowId)
}
