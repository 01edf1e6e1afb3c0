import { expect, test } from 'vitest'
import type { Playable } from '../model/item'
import type { AudioPhase } from '../ports'
import { NO_SKIPS } from './episode-skips'
import type { Effect, Facts, PlaybackEvent } from './events'
import { NO_MEMORY } from './file-memory'
import { reduce } from './reduce'
import { IDLE, phaseOf, type PlayRequest } from './state'

const ref = { accountId: 'a', itemId: 'book', episodeId: null }
const track = {
  fileId: '1',
  startSec: 0,
  durationSec: 900,
  mimeType: 'audio/mpeg',
  codec: 'mp3',
  sizeBytes: 1,
}
const names = { libraryId: 'l', title: 'Book', byline: '', coverVersion: null }
const playable: Playable = { ref, ...names, durationSec: 900, chapters: [], tracks: [track] }
const request: PlayRequest = { ref, by: 'screen' }
const versions = { download: null, server: playable, isDownloadChanged: false }

const PLAY: PlaybackEvent[] = [
  { type: 'play-requested', request },
  { type: 'item-found', request, found: { playable, versions, memory: NO_MEMORY, speed: 1 } },
  { type: 'sources-opened', sources: [] },
]
const status = (offsetSec: number, phase: AudioPhase = 'playing', cue = 1): PlaybackEvent => ({
  type: 'engine-reported',
  report: { type: 'status', cue, phase, index: 0, offsetSec },
})

function frozen<Value>(value: Value): Value {
  if (typeof value === 'object' && value !== null) Object.values(Object.freeze(value)).forEach(frozen)
  return value
}

/** One event a second, from a saved place. Every state is frozen, so a change to an earlier one would throw. */
function replay(savedSec: number, events: PlaybackEvent[]) {
  const row = { positionSec: savedSec, durationSec: 900, finishedAtMs: null, updatedAtMs: 0, conflict: null }
  const world = { row, serverNowMs: 0, queueIndex: -1, isOnline: true, hasNetwork: true, settings: {} }
  const effects: Effect[] = []
  const state = events.reduce((before, event, second) => {
    const facts = {
      ...world,
      skips: NO_SKIPS,
      nowMs: second * 1000,
      canDecode: () => true,
    } as unknown as Facts
    const [next, more] = reduce(before, event, facts)
    effects.push(...more)
    return frozen(next)
  }, IDLE)
  const writes = effects.flatMap((effect) => ('savedSec' in effect ? [effect.savedSec] : []))
  return { state, writes, isFinished: effects.some(({ type }) => type === 'record-end') }
}

test('only sound moves the saved place', () => {
  expect(replay(700, [...PLAY, status(700, 'waiting'), status(700, 'waiting')]).writes).toEqual([])
  expect(replay(700, [...PLAY, status(700), status(701), status(702)]).writes).toEqual([701, 702])
})

test('sound from another place writes nothing, and does not count as playing', () => {
  const { state, writes } = replay(700, [...PLAY, status(0), status(1), status(2)])
  expect([writes, state.item?.positionSec, phaseOf(state.item)]).toEqual([[], 700, 'waiting'])
})

test('a late status from before a seek is ignored', () => {
  const seek: PlaybackEvent = { type: 'jump-requested', target: { kind: 'position', positionSec: 100 } }
  const { writes } = replay(700, [
    ...PLAY,
    seek,
    status(701),
    status(100, 'playing', 2),
    status(101, 'playing', 2),
  ])
  expect(writes).toEqual([100, 101])
})

test('an end finishes the item only when it was reached, and has been confirmed', () => {
  const end = status(900, 'ended')
  const confirmed: PlaybackEvent = { type: 'item-confirmed' }
  expect(replay(700, [...PLAY, status(700), end, confirmed]).isFinished).toBe(false)
  expect(replay(899, [...PLAY, status(899), end]).isFinished).toBe(false)
  expect(replay(899, [...PLAY, status(899), end, confirmed]).isFinished).toBe(true)
})
