import * as v from 'valibot'
import { documentFormatOf, type BookDocument } from '../model/documents'
import { amount, flag, optionalListOf } from './fields'

const ebookFile = v.object({
  ino: v.string(),
  fileType: v.literal('ebook'),
  isSupplementary: flag,
  metadata: v.object({ relPath: v.string(), size: amount, mtimeMs: amount }),
})

/** The documents among an item's `libraryFiles`, with the one that the server calls its ebook first. */
export const documentsSchema = v.pipe(
  optionalListOf(ebookFile),
  v.transform((files) =>
    files
      .sort((a, b) => Number(a.isSupplementary) - Number(b.isSupplementary))
      // After a file was replaced, the server may list it twice.
      .filter(
        (file, index, all) =>
          index === all.findIndex(({ metadata }) => metadata.relPath === file.metadata.relPath),
      )
      .flatMap(({ ino, metadata: { relPath, size, mtimeMs } }): BookDocument | [] => {
        const format = documentFormatOf(relPath)
        return format
          ? {
              fileId: ino,
              title: relPath.slice(0, -format.length - 1),
              format,
              sizeBytes: size,
              changedAtMs: mtimeMs,
            }
          : []
      }),
  ),
)
