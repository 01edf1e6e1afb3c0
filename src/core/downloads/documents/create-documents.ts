import { oneAtATime } from '../../async/one-at-a-time'
import { DOCUMENT_TYPES } from '../../model/documents'
import { keyOf } from '../../model/refs'
import type { DownloadContext } from '../context'
import type { Downloads } from '../contract'
import { createDocumentFiles, documentKeyOf, pathOf } from './document-files'

/** For documents that were opened and belong to no download. The last one stays whatever its size. */
const OPENED_LIMIT_BYTES = 200e6

/** Keeps the documents of each downloaded book, and those opened lately, and hands them to a viewer. */
export function createDocuments(context: DownloadContext) {
  const { ports, settings, tables, waitReasons, log } = context
  const documentFiles = createDocumentFiles(context)
  const note = (error: unknown) => log.note('downloads', 'a document was not removed', error)
  /** The keys that need no further try until the connection changes. */
  const tried = new Set<string>()

  const ofDownloads = () =>
    tables.rows.all().flatMap(({ ref, state }) => {
      const documents = tables.manifests.get(keyOf(ref))?.item.documents ?? []
      return documents.map((document) => ({ ref, document, state }))
    })

  async function removeUnwanted() {
    const downloaded = new Set(ofDownloads().map(({ ref, document }) => documentKeyOf(ref, document)))
    for (const key of tried) if (!downloaded.has(key)) tried.delete(key)
    const others = tables.documents
      .all()
      .filter(({ key }) => !downloaded.has(key) && !documentFiles.isFetching(key))
      .sort((a, b) => (b.openedAtMs ?? 0) - (a.openedAtMs ?? 0))
    let totalBytes = 0
    const unwanted = others.filter(({ openedAtMs, sizeBytes }, index) => {
      totalBytes += sizeBytes
      return openedAtMs === null || (index > 0 && totalBytes > OPENED_LIMIT_BYTES)
    })
    await Promise.all(unwanted.map(documentFiles.remove))
  }

  const followDownloads = oneAtATime(async () => {
    await removeUnwanted().catch(note)
    for (const { ref, document, state } of ofDownloads()) {
      const key = documentKeyOf(ref, document)
      if (tried.has(key) || state === 'paused' || state === 'failed' || waitReasons.of(ref.accountId))
        continue
      tried.add(key)
      await documentFiles.fetch(ref, document, !settings.values.get().wifiOnly)
    }
  })

  function followAfresh() {
    tried.clear()
    void followDownloads()
  }

  const open: Downloads['openDocument'] = async (ref, document) => {
    const key = documentKeyOf(ref, document)
    const problem = await documentFiles.fetch(ref, document, true)
    const row = tables.documents.get(key)
    if (problem || !row) return problem ?? 'not-fetched'
    tables.documents.update(key, { openedAtMs: ports.clock.nowMs() })
    void followDownloads()
    const { mimeType } = DOCUMENT_TYPES[document.format]
    return ports.files.view(pathOf(row), { title: document.title, mimeType }).then(
      () => null,
      () => 'no-viewer',
    )
  }

  return {
    open,
    start() {
      for (const table of [tables.rows, tables.manifests]) table.watchAll(() => void followDownloads())
      waitReasons.onChanged(followAfresh)
      followAfresh()
    },
    /** Of one account, or of all. */
    async removeAll(accountId?: string) {
      const rows = tables.documents.all().filter(({ key }) => !accountId || key.startsWith(`${accountId}/`))
      await Promise.all(rows.map(documentFiles.remove)).catch(note)
    },
  }
}
