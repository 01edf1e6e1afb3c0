import type { PlayableRef } from '../model/refs'

export const TRIP_HOURS = { least: 0.5, most: 200, usual: 8 }

export const TRIP_REASONS = ['current', 'queue', 'series', 'episode', 'wanted'] as const

export interface TripCandidate {
  ref: PlayableRef
  title: string
  byline: string
  coverVersion: number | null
  reason: (typeof TRIP_REASONS)[number]
  /** What is left to hear, at the listener's speed for it. */
  listenSec: number
  /** What is not on the device yet. */
  missingBytes: number
}

/** Takes a comma for the point, and ignores a unit after the number. Null for what is no usable number of hours. */
export function readHours(typed: string): number | null {
  const hours = Number(/^\s*(\d*[.,]?\d+)[\p{L}\s.]*$/u.exec(typed)?.[1]?.replace(',', '.'))
  return hours >= TRIP_HOURS.least && hours <= TRIP_HOURS.most ? hours : null
}

export const totalsOf = (chosen: readonly TripCandidate[]) => ({
  listenSec: chosen.reduce((sum, { listenSec }) => sum + listenSec, 0),
  missingBytes: chosen.reduce((sum, { missingBytes }) => sum + missingBytes, 0),
})

/** Takes candidates in order until the time is filled, and passes over those for which there is no room. */
export function propose(candidates: readonly TripCandidate[], wantedSec: number, roomBytes: number) {
  const chosen: TripCandidate[] = []
  for (const candidate of candidates) {
    const { listenSec, missingBytes } = totalsOf(chosen)
    if (listenSec < wantedSec && missingBytes + candidate.missingBytes <= roomBytes) chosen.push(candidate)
  }
  return chosen
}
