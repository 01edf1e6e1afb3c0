import { avoidDeviceName } from '../../model/windows-names'
import type { Placement } from '../../model/podcast'
import { trimEnd } from '../../model/trim-end'

const FALLBACK = 'Podcast'
/** File systems allow 255 bytes, and a character takes up to four. */
export const MAX_FOLDER_NAME_LENGTH = 60
/** Bounds the work of the patterns below on a feed's title. */
const LONGEST_TITLE = 1_000

const SEPARATORS = /\s*[/\\|]+\s*|:\s+/g
const FORBIDDEN = /[<>:"?*\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu
// A leading dot hides a folder from the server's scanner, and Windows drops a trailing one.
const LOOSE_ENDS = /^[\s.-]+|[\s.-]+$/g

/** One folder's name that Linux, macOS and Windows all accept. */
export function safeFolderName(title: string): string {
  const cleaned = title
    .slice(0, LONGEST_TITLE)
    .replace(/\s+/g, ' ')
    .replace(SEPARATORS, ' - ')
    .replace(FORBIDDEN, '')
    .normalize('NFC')
    .replace(/ {2,}/g, ' ')
    .replace(LOOSE_ENDS, '')
  return (
    [...avoidDeviceName(cleaned)].slice(0, MAX_FOLDER_NAME_LENGTH).join('').replace(LOOSE_ENDS, '') ||
    FALLBACK
  )
}

export function serverPathOf({ folder, folderName }: Placement): string {
  return `${trimEnd(folder.path, /[/\\]/)}/${safeFolderName(folderName)}`
}
