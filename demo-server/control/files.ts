import type { FileSpec } from '../library/specs'
import { fileBytes, TAG_BYTES } from '../media/file-bytes'
import { createFile, filesOf, itemNamed, nextIno, touch } from '../state/catalogue'
import type { AudioFile } from '../media/audio-file'
import type { Book, Item } from '../state/model'
import type { State } from '../state/state'
import { announceItems } from './announce'
import { bookNamed } from './find-by-name'

function fileAt(item: Item, index: number): AudioFile {
  const file = filesOf(item)[index]
  if (!file) throw new Error(`"${item.title}" has no file at index ${index}`)
  return file
}

function swapFile(item: Item, old: AudioFile, file: AudioFile): void {
  const swapped = (files: AudioFile[]) => files.map((other) => (other === old ? file : other))
  for (const playable of item.mediaType === 'book' ? [item] : item.episodes) {
    playable.files = swapped(playable.files)
    playable.excludedFiles &&= swapped(playable.excludedFiles)
  }
}

/** An item's audio files. They count from 0 in playing order, and excluded ones come last. */
export function fileControl(state: State) {
  function scanned(item: Item): void {
    touch(state, item)
    announceItems(state, 'items_updated', item)
  }

  function insert(book: Book, file: AudioFile, index = book.files.length): void {
    book.files = [...book.files.slice(0, index), file, ...book.files.slice(index)]
    book.missing = false
    file.isJustScanned = true
    scanned(book)
    delete file.isJustScanned
  }

  /** The track editor changes neither `media.duration` nor `updatedAt`. */
  function arrange(book: Book, files: AudioFile[]): void {
    book.excludedFiles = filesOf(book).filter((file) => !files.includes(file))
    book.files = files
    announceItems(state, 'item_updated', book)
  }

  return {
    fileBytes(name: string, index = 0): Buffer {
      const bytes = fileBytes(fileAt(itemNamed(state, name), index))
      return bytes.read(0, bytes.size)
    },

    /** A number is a duration in seconds. The file comes last unless an index is given. */
    addFile(name: string, spec: number | FileSpec, index?: number) {
      const fileSpec = typeof spec === 'number' ? { durationSec: spec } : spec
      insert(bookNamed(state, name), createFile(state, fileSpec, `Added ${state.serial}`, state.now()), index)
    },

    /** A scan finds the file gone. Gives the function that puts it back and scans again. */
    removeFile(name: string, index: number): () => void {
      const book = bookNamed(state, name)
      const file = fileAt(book, index)
      book.files = book.files.filter((other) => other !== file)
      book.excludedFiles = book.excludedFiles?.filter((other) => other !== file)
      book.missing = filesOf(book).length === 0
      scanned(book)
      return () => insert(book, file, index)
    },

    /** The new file has other bytes and another address. Unless told otherwise, it has the same size. */
    replaceFile(name: string, index = 0, spec: FileSpec = {}) {
      const item = itemNamed(state, name)
      const old = fileAt(item, index)
      const { durationSec, codec, kbps } = old
      const modifiedAtMs = Math.max(state.now(), old.modifiedAtMs + 1000)
      const fileSpec = { name: old.name, durationSec, codec, kbps, ...spec }
      swapFile(item, old, createFile(state, fileSpec, '', modifiedAtMs))
      scanned(item)
    },

    /** Plays the files at these indexes in this order, and excludes the rest. */
    setTracks(name: string, indexes: number[]) {
      const book = bookNamed(state, name)
      arrange(
        book,
        indexes.map((index) => fileAt(book, index)),
      )
    },

    excludeFile(name: string, index: number) {
      const book = bookNamed(state, name)
      arrange(
        book,
        book.files.filter((file) => file !== fileAt(book, index)),
      )
    },

    /** The file grows and no scan follows, so the server goes on stating the old size. */
    retagFile(name: string, index = 0) {
      const item = itemNamed(state, name)
      const old = fileAt(item, index)
      swapFile(item, old, {
        ...old,
        tagBytes: (old.tagBytes ?? 0) + TAG_BYTES,
        modifiedAtMs: Math.max(state.now(), old.modifiedAtMs + 1000),
        lastScan: old.lastScan ?? { sizeBytes: fileBytes(old).size, modifiedAtMs: old.modifiedAtMs },
      })
    },
  }
}

/** The same bytes at a new address, as after a move to another disk. */
export const copyOfFile = (state: State, file: AudioFile): AudioFile => ({
  ...file,
  ino: nextIno(state),
  copiedFromIno: file.copiedFromIno ?? file.ino,
  lastScan: undefined,
})
