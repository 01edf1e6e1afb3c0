import type { ReadableAtom } from 'nanostores'
import type { PlayableRef } from '../model/refs'

export interface AutomaticDownloads {
  /** How many wanted books and episodes do not fit within the storage limit. */
  overLimit: ReadableAtom<number>
  /** The wanted ones whose download the listener has removed. */
  declined: ReadableAtom<readonly PlayableRef[]>
  /** Lets the declined ones be downloaded after all. */
  allowDeclined(): void
}
