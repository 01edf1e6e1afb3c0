const ZIP_OR_RAR = /^(PK|Rar!)/
/** A Palm database names its type at byte 60. */
const PALM_BOOK = /^[^]{60}(BOOK|TEXt)/

/** The only kinds of file that are handed to another program. */
export const DOCUMENT_TYPES = {
  pdf: { mimeType: 'application/pdf', start: /^(\xEF\xBB\xBF)?\s*%PDF-/ },
  epub: { mimeType: 'application/epub+zip', start: /^PK/ },
  mobi: { mimeType: 'application/x-mobipocket-ebook', start: PALM_BOOK },
  azw3: { mimeType: 'application/vnd.amazon.mobi8-ebook', start: PALM_BOOK },
  cbz: { mimeType: 'application/vnd.comicbook+zip', start: ZIP_OR_RAR },
  cbr: { mimeType: 'application/vnd.comicbook-rar', start: ZIP_OR_RAR },
}

export type DocumentFormat = keyof typeof DOCUMENT_TYPES

export const DOCUMENT_FORMATS = Object.keys(DOCUMENT_TYPES) as DocumentFormat[]

/** An ebook, or a PDF that comes with a recording. */
export interface BookDocument {
  fileId: string
  /** The file's name without its extension, after its folder if it lies in one. */
  title: string
  format: DocumentFormat
  sizeBytes: number
  /** When the file was last written on the server. */
  changedAtMs?: number
}

export function documentFormatOf(fileName: string): DocumentFormat | undefined {
  return DOCUMENT_FORMATS.find((format) => fileName.toLowerCase().endsWith(`.${format}`))
}

/** Some systems choose a program by a file's content, so its name alone does not make it safe to open. */
export const startsLike = (format: DocumentFormat, head: Uint8Array) =>
  DOCUMENT_TYPES[format].start.test(String.fromCharCode(...head))
