import { placeAt, positionAt } from '../model/timeline'
import type { AudioPlace, AudioSource } from '../ports'
import type { Supply } from './supply'

export type Reel = ReturnType<typeof createReel>

/** The sources that the port was given, and how their places map to the item's timeline. */
export function createReel(supply: Supply, sources: AudioSource[], fromSec: number) {
  const leadSec = supply.leadSecFrom(fromSec)
  return {
    placeAt: (positionSec: number) => placeAt(sources, positionSec - leadSec),
    positionAt: (place: AudioPlace) => positionAt(sources, place) + leadSec,
    /** A file can be longer than the server measured. The timeline stands still meanwhile. */
    isOverrun: ({ index, offsetSec }: AudioPlace) => offsetSec > (sources[index]?.durationSec ?? Infinity),
    /** False once the token, the address or the way of playing has changed. */
    isFreshAt: (positionSec: number) =>
      sameSources(sources, supply.sources()) && supply.leadSecFrom(positionSec) === leadSec,
  }
}

export function sameSources(a: AudioSource[] | null, b: AudioSource[] | null): boolean {
  return JSON.stringify(a) === JSON.stringify(b)
}
