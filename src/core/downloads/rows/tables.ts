import * as v from 'valibot'
import type { Playable } from '../../model/item'
import { itemSchema, playableFields } from '../../model/item-schemas'
import { keyOf, type ItemRef } from '../../model/refs'
import type { UserStore } from '../../store/user-store'
import { DOWNLOAD_FAILURES, DOWNLOAD_STATES, type Download } from '../contract'
import { audioFilesOf, totalBytesOf, type Manifest } from './manifest'

const ownName = v.pipe(v.string(), v.regex(/^[\w-]+(\.\w+)?$/))

export const manifestSchema: v.GenericSchema<unknown, Manifest> = v.object({
  item: itemSchema,
  fileNames: v.array(ownName),
  trueSizesBytes: v.optional(v.record(v.string(), v.number()), () => ({})),
})

const downloadSchema = v.object({
  ...playableFields,
  state: v.picklist(DOWNLOAD_STATES),
  failure: v.nullable(v.picklist(DOWNLOAD_FAILURES)),
  totalBytes: v.number(),
  fileCount: v.optional(v.number(), 1),
  receivedBytes: v.number(),
  addedAtMs: v.number(),
  serial: v.number(),
  automatic: v.boolean(),
  isRepair: v.optional(v.boolean(), false),
  onServer: v.picklist(['same', 'changed', 'gone']),
  folder: ownName,
})

const coverSchema = v.object({
  accountId: v.string(),
  itemId: v.string(),
  folder: ownName,
  version: v.number(),
})

export const hasBeenComplete = ({ state, failure, isRepair }: Download) =>
  state === 'complete' || failure === 'files-lost' || isRepair

const documentSchema = v.object({
  key: v.string(),
  folder: ownName,
  fileName: ownName,
  sizeBytes: v.number(),
  openedAtMs: v.nullable(v.number()),
})

export type DocumentRow = v.InferOutput<typeof documentSchema>

export type Tables = ReturnType<typeof openTables>

export function openTables(store: UserStore) {
  const rows = store.table<Download>('downloads', downloadSchema)
  const manifests = store.table<Manifest>('downloadManifests', manifestSchema)

  /** Copies what a list shows into the row. A complete one keeps the size that was measured. */
  function label(playable: Playable) {
    const { ref, libraryId, title, byline, coverVersion, durationSec, tracks } = playable
    const row = rows.get(keyOf(ref))
    const totalBytes = row?.state === 'complete' ? row.totalBytes : totalBytesOf(tracks)
    const size = { totalBytes, fileCount: tracks.length }
    rows.update(keyOf(ref), { libraryId, title, byline, coverVersion, durationSec, ...size })
  }

  return {
    rows,
    /** By `keyOf(ref)`. Apart from the rows, so that a change of state saves little. */
    manifests,
    /** By `itemKeyOf(ref)`: the episodes of a show share one. */
    covers: store.table('downloadCovers', coverSchema),
    /** By their own `key`. A row comes before its file. */
    documents: store.table('documents', documentSchema),
    declined: store.table('declinedDownloads', v.object({ atMs: v.number() })),
    transaction: store.transaction,
    label,
    audioFiles: (row: Download) => audioFilesOf(row, manifests.get(keyOf(row.ref))),
    remove: ({ ref }: Download) =>
      store.transaction(() => {
        rows.remove(keyOf(ref))
        manifests.remove(keyOf(ref))
      }),
    ofItem: ({ accountId, itemId }: ItemRef) =>
      rows.all().filter(({ ref }) => ref.itemId === itemId && ref.accountId === accountId),
    /** The row as it is now; undefined once it was removed, even if the item has been added again. */
    current(row: Download) {
      const now = rows.get(keyOf(row.ref))
      return now?.folder === row.folder ? now : undefined
    },
  }
}
