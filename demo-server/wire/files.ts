import { posix } from 'node:path'
import type { ChaptersSpec } from '../library/specs'
import { fileBytes } from '../media/file-bytes'
import { FORMATS } from '../media/formats'
import { documentsOf, durationOf, filesOf } from '../state/catalogue'
import type { AudioFile } from '../media/audio-file'
import type { Item, Playable } from '../state/model'

export const sizeOf = (files: AudioFile[]) =>
  files.reduce((sum, file) => sum + (file.lastScan?.sizeBytes ?? fileBytes(file).size), 0)

function fileMetadata(item: Item, name: string, size: number, atMs: number) {
  return {
    filename: posix.basename(name),
    ext: posix.extname(name),
    path: `${item.path}/${name}`,
    relPath: name,
    size,
    mtimeMs: atMs,
    ctimeMs: atMs,
    birthtimeMs: atMs,
  }
}

function fileJson(item: Item, file: AudioFile) {
  const atMs = (file.lastScan ?? file).modifiedAtMs
  return {
    ino: file.ino,
    metadata: fileMetadata(item, file.name, sizeOf([file]), atMs),
    addedAt: atMs,
    updatedAt: atMs,
  }
}

const documentsJson = (item: Item) =>
  documentsOf(item).map(({ ino, name, bytes, modifiedAtMs }, index) => ({
    ino,
    metadata: fileMetadata(item, name, bytes.length, modifiedAtMs),
    isSupplementary: index > 0,
    addedAt: item.addedAtMs,
    updatedAt: item.addedAtMs,
    fileType: /\.(epub|pdf|mobi|azw3|cb[rz])$/i.test(name) ? 'ebook' : 'unknown',
  }))

export const libraryFilesJson = (item: Item) => [
  ...filesOf(item).map((file) => ({ ...fileJson(item, file), isSupplementary: null, fileType: 'audio' })),
  ...documentsJson(item),
]

export function ebookJson(item: Item) {
  const [ebook] = documentsJson(item)
  return ebook ? { ...ebook, ebookFormat: ebook.metadata.ext.slice(1).toLowerCase() } : null
}

export function audioFilesJson(item: Item, { files, excludedFiles = [] }: Playable) {
  return [...excludedFiles, ...files].map((file) => ({
    index: files.indexOf(file) + 1 || -1,
    ...fileJson(item, file),
    trackNumFromMeta: null,
    discNumFromMeta: null,
    trackNumFromFilename: null,
    discNumFromFilename: null,
    manuallyVerified: false,
    exclude: excludedFiles.includes(file),
    error: null,
    format: FORMATS[file.codec].format,
    duration: file.durationSec,
    bitRate: file.kbps * 1000,
    language: null,
    codec: FORMATS[file.codec].codec,
    timeBase: '1/14112000',
    channels: 1,
    channelLayout: 'mono',
    chapters: [],
    embeddedCoverArt: null,
    metaTags: {},
    mimeType: FORMATS[file.codec].mimeType,
  }))
}

export function tracksJson(item: Item, playable: Playable) {
  let reachedSec = 0
  return audioFilesJson(item, playable)
    .filter(({ exclude }) => !exclude)
    .map((file, index) => {
      const startOffset = reachedSec
      reachedSec += file.duration
      return {
        ...file,
        mimeType: playable.files[index]?.isJustScanned ? undefined : file.mimeType,
        title: file.metadata.filename,
        startOffset,
        contentUrl: `/api/items/${item.id}/file/${file.ino}`,
      }
    })
}

export function chaptersJson(playable: Playable) {
  const { chapters } = playable
  const durationSec = durationOf(playable)
  const starts: Exclude<ChaptersSpec, number> =
    typeof chapters === 'number'
      ? Array.from({ length: chapters }, (_, index) => ({
          title: `Chapter ${index + 1}`,
          startSec: (durationSec * index) / chapters,
        }))
      : chapters
  return starts.map(({ title, startSec, endSec }, id) => ({
    id,
    start: startSec,
    end: endSec ?? starts[id + 1]?.startSec ?? durationSec,
    title,
  }))
}
