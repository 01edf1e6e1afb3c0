import * as v from 'valibot'
import { hasStatus } from '../../api/errors'
import { expandedItem } from '../../api/item-replies'
import { readListRow, summaryOfExpanded, type ListRow } from '../../api/library-items'
import { batchRequest, namesRequest, readListedName } from '../../api/library-requests'
import type { ItemSummary } from '../../model/item'
import { each, type Work } from '../../async/interruptible-work'
import { revalidate, type LibrarySource } from './library-source'
import { splitNames, type KnownNames } from './split-names'

/** An expanded book can be 400 kB. */
const BATCH_SIZE = 20

export function* readRows(inputs: readonly unknown[]): Work<ListRow[]> {
  const rows: ListRow[] = []
  for (const input of inputs) {
    const row = readListRow(input)
    if (row) rows.push(row)
    yield
  }
  return rows
}

function* readNames(inputs: readonly unknown[] = []): Work<Set<string>> {
  const names = new Set<string>()
  yield* each(inputs, (input) => {
    const name = readListedName(input)
    if (name !== null) names.add(name)
  })
  return names
}

function* splitAll(
  rows: readonly ListRow[],
  names: KnownNames | null,
  into: Map<string, ItemSummary>,
): Work<void> {
  for (const row of rows) {
    const item = splitNames(row, names)
    if (item) into.set(item.id, item)
    yield
  }
}

function* readExpanded(inputs: readonly unknown[], into: Map<string, ItemSummary>): Work<void> {
  for (const input of inputs) {
    const { success, output } = v.safeParse(expandedItem, input)
    if (success) into.set(output.id, summaryOfExpanded(output))
    yield
  }
}

/** Turns rows into items with exact names. It serves one refresh, and asks for the name lists at most once. */
export function createRowReader(source: LibrarySource): (rows: readonly ListRow[]) => Promise<ItemSummary[]> {
  const { libraryId, connection, inSlices, signal } = source
  let names: Promise<KnownNames> | null = null

  async function fetchNames(): Promise<KnownNames> {
    const lists = await revalidate(source, 'names', namesRequest(libraryId))
    return {
      authors: await inSlices(readNames(lists?.authors)),
      narrators: await inSlices(readNames(lists?.narrators)),
      series: await inSlices(readNames(lists?.series)),
      madeAtMs: lists?.loadedAt ?? 0,
    }
  }

  async function fetchExpanded(itemIds: string[]): Promise<unknown[]> {
    try {
      return (await connection.request({ ...batchRequest(itemIds), signal })).libraryItems
    } catch (error) {
      // One item that the user may not open makes the server refuse them all.
      if (hasStatus(error, 403)) return []
      throw error
    }
  }

  return async (rows) => {
    const items = new Map<string, ItemSummary>()
    const unsettled = () => rows.filter(({ item }) => !items.has(item.id))
    await inSlices(splitAll(rows, null, items))
    if (unsettled().length > 0) await inSlices(splitAll(unsettled(), await (names ??= fetchNames()), items))

    const ambiguousIds = unsettled().map(({ item }) => item.id)
    for (let start = 0; start < ambiguousIds.length; start += BATCH_SIZE) {
      await inSlices(readExpanded(await fetchExpanded(ambiguousIds.slice(start, start + BATCH_SIZE)), items))
    }
    // An item that stays in doubt is listed, in no group, until it is opened.
    return rows.map(({ item }) => items.get(item.id) ?? item)
  }
}
