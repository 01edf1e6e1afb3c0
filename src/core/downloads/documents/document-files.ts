import { downloadPath } from '../../api/paths'
import { avoidDeviceName } from '../../model/windows-names'
import { startsLike, type BookDocument } from '../../model/documents'
import { itemKeyOf, type ItemRef } from '../../model/refs'
import { fold } from '../../model/text'
import type { DownloadContext } from '../context'
import { SPARE_BYTES, type DocumentProblem } from '../contract'
import type { DocumentRow } from '../rows/tables'

const LONGEST_NAME = 60

/** A file that the server has replaced has another key, so that its bytes never join the old one's. */
export const documentKeyOf = (ref: ItemRef, { fileId, sizeBytes, changedAtMs }: BookDocument) =>
  `${itemKeyOf(ref)}#${[fileId, sizeBytes, changedAtMs].filter((part) => part !== undefined).join('-')}`

export const pathOf = ({ folder, fileName }: DocumentRow) => `${folder}/${fileName}`

/** A viewer shows it, so it follows the title as far as a safe name can. */
function fileNameOf({ title, format }: BookDocument) {
  const words = fold(title).match(/[a-z\d]+/g) ?? ['document']
  return `${avoidDeviceName(words.join('-').slice(0, LONGEST_NAME))}.${format}`
}

/** Brings documents onto the disk, each in a folder of its own, and takes them off it. */
export function createDocumentFiles({ ports, accounts, tables, transfers, waitReasons }: DownloadContext) {
  const { files, device } = ports
  const fetching = new Map<string, Promise<DocumentProblem | null>>()

  async function remove({ key, folder }: DocumentRow) {
    tables.documents.remove(key)
    await files.remove(folder)
  }

  async function transfer(ref: ItemRef, document: BookDocument, path: string, allowCellular: boolean) {
    if (!waitReasons.isOnline(ref.accountId)) return 'offline'
    if ((await files.freeBytes()) < document.sizeBytes + SPARE_BYTES) return 'no-space'
    await accounts.connection(ref.accountId).ready()
    const sourcePath = downloadPath(ref.itemId, document)
    const outcome = await transfers.run(
      { path, routeId: ref.accountId, sourcePath, allowCellular },
      new AbortController().signal,
    )
    if (outcome.reason === 'finished') return null
    if (outcome.reason === 'no-space') return 'no-space'
    const status = outcome.reason === 'refused' ? outcome.status : null
    return status === 403 ? 'not-allowed' : status === 404 ? 'gone' : 'not-fetched'
  }

  async function fetchUnlessThere(
    ref: ItemRef,
    document: BookDocument,
    allowCellular: boolean,
  ): Promise<DocumentProblem | null> {
    const key = documentKeyOf(ref, document)
    const row = tables.documents.get(key) ?? {
      key,
      folder: device.newId(),
      fileName: fileNameOf(document),
      sizeBytes: document.sizeBytes,
      openedAtMs: null,
    }
    tables.documents.set(key, row)
    const path = pathOf(row)
    const problem = (await files.inspect(path)) ? null : await transfer(ref, document, path, allowCellular)
    if (problem) return problem
    const file = await files.inspect(path)
    if (file && startsLike(document.format, file.head)) return null
    await remove(row)
    return 'not-a-document'
  }

  return {
    remove,
    isFetching: (key: string) => fetching.has(key),
    /** Resolves with null once the file is on the disk and is what its name says. Never rejects. */
    fetch(ref: ItemRef, document: BookDocument, allowCellular: boolean) {
      const key = documentKeyOf(ref, document)
      const work =
        fetching.get(key) ??
        fetchUnlessThere(ref, document, allowCellular)
          .catch((): DocumentProblem => 'not-fetched')
          .finally(() => fetching.delete(key))
      fetching.set(key, work)
      return work
    },
  }
}
