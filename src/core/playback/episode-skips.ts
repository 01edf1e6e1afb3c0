import type { PlayableRef } from '../model/refs'
import type { ShowPreference, ShowPreferences } from '../podcasts/show-preferences'
import { lengthKeyOf } from './file-memory'
import type { LoadedItem } from './state'

export type Skips = Pick<ShowPreference, 'skipStartSec' | 'skipEndSec'>

export const NO_SKIPS: Skips = { skipStartSec: 0, skipEndSec: 0 }
/** A trailer may be shorter than the show's usual opening and closing, and is then played whole. */
const SHORTEST_REST_SEC = 10

export const skipsOf = (shows: ShowPreferences, ref: PlayableRef | undefined): Skips =>
  ref?.episodeId ? shows.of(ref) : NO_SKIPS

const fit = ({ real }: LoadedItem, { skipStartSec, skipEndSec }: Skips) =>
  real.durationSec - skipStartSec - skipEndSec >= SHORTEST_REST_SEC

export const isEndUnknown = ({ stated, memory }: LoadedItem) =>
  stated.tracks.some((track) => memory.lengths[lengthKeyOf(track)]?.isGuess)

/** Where the opening is over. */
export const contentStartSec = (item: LoadedItem, skips: Skips) => (fit(item, skips) ? skips.skipStartSec : 0)

/** Whether audio that turns out to end there has too little after the opening that was skipped. */
export function endsInOpening(item: LoadedItem, skips: Skips, endSec: number): boolean {
  const startSec = contentStartSec(item, skips)
  return startSec > 0 && !item.isPlaceChosen && endSec - startSec < SHORTEST_REST_SEC
}

/** Where playing on from `fromSec` stops. Whoever has gone into the closing hears it out. */
export function contentEndSec(item: LoadedItem, skips: Skips, fromSec: number): number {
  const closingSec = item.real.durationSec - skips.skipEndSec
  const isSkipped = skips.skipEndSec > 0 && fromSec < closingSec && fit(item, skips) && !isEndUnknown(item)
  return isSkipped ? closingSec : item.real.durationSec
}
