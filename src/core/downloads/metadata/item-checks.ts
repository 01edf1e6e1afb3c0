import { collect } from '../../async/interruptible-work'
import type { AccountCache } from '../../cache/account-cache'
import { fingerprintOf, summaryOf } from '../../model/item'
import { keyOf } from '../../model/refs'
import { createSlicer } from '../../time/slicer'
import type { DownloadContext } from '../context'
import type { Download } from '../contract'

const NAME = 'download-checks'
/** The lists do not show every edit, such as one to the chapters alone. So this many items are also asked for in turn. */
const IN_TURN_COUNT = 2

/** The complete downloads of one book or show. */
export type ItemRows = [Download, ...Download[]]

export interface ItemCheck {
  rows: ItemRows
  /** What the library's copy said of it beforehand. */
  listed: string | null
}

export type ItemChecks = ReturnType<typeof openItemChecks>

const markOf = (listed: string | null, states: Download['onServer'][]) => JSON.stringify([listed, states])

/** Tells which of an account's downloaded items are worth a request, by comparing them with the library's copy. */
export function openItemChecks(context: DownloadContext, cache: AccountCache) {
  const { libraries, tables } = context
  const inSlices = createSlicer(context)
  /** By item id, how things stood after its last check. The oldest check comes first. */
  const opening = cache.read<[itemId: string, mark: string][]>(NAME).then((saved) => new Map(saved))

  function checkOf(rows: ItemRows): ItemCheck {
    const summary = libraries.summary(rows[0].ref)
    return { rows, listed: summary ? fingerprintOf(summary) : null }
  }

  const markNow = ({ rows, listed }: ItemCheck) =>
    markOf(
      listed,
      rows.map((row) => (tables.current(row) ?? row).onServer),
    )

  function differs(check: ItemCheck, lastMark: string | undefined): boolean {
    const [{ ref, libraryId }] = check.rows
    const catalogue = libraries.catalogue(libraryId)
    // Without a whole copy, an item's absence says nothing.
    if (check.listed === null && catalogue && !catalogue.listing.get()?.complete) return false
    const saved = tables.manifests.get(keyOf(ref))?.item
    const whenSame =
      saved &&
      markOf(
        fingerprintOf(summaryOf(saved)),
        check.rows.map(() => 'same'),
      )
    return ![whenSame, lastMark].includes(markNow(check))
  }

  async function pick(items: Map<string, ItemRows>, takesTurns: boolean): Promise<ItemCheck[]> {
    const marks = await opening
    for (const itemId of marks.keys()) if (!items.has(itemId)) marks.delete(itemId)
    const neverChecked = [...items.keys()].filter((itemId) => !marks.has(itemId))
    const inTurn = takesTurns ? [...neverChecked, ...marks.keys()].slice(0, IN_TURN_COUNT) : []
    return inSlices(
      collect(items, ([itemId, rows]) => {
        const check = checkOf(rows)
        return inTurn.includes(itemId) || differs(check, marks.get(itemId)) ? check : null
      }),
    )
  }

  return {
    checkOf,
    pick,
    /** One that the server did not answer gives up its turn, and still differs. */
    async note(check: ItemCheck, wasAnswered: boolean) {
      const marks = await opening
      const { itemId } = check.rows[0].ref
      marks.delete(itemId)
      marks.set(itemId, wasAnswered ? markNow(check) : '')
    },
    save: async () => cache.write(NAME, [...(await opening)]),
  }
}
