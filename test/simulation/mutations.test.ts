import { afterEach, expect, test, vi } from 'vitest'
import * as timeline from '@/core/playback/timelines'
import * as reducer from '@/core/playback/reduce'
import * as merging from '@/core/progress/merge'
import { simulate } from './simulate'

const MOST_SEEDS = 200
const { reduce } = reducer
const { merge } = merging

const ignoreEvents = (...types: string[]) =>
  vi
    .spyOn(reducer, 'reduce')
    .mockImplementation((state, event, facts) =>
      types.includes(event.type) ? [state, []] : reduce(state, event, facts),
    )

function changeEffects(change) {
  vi.spyOn(reducer, 'reduce').mockImplementation((state, event, facts) => {
    const [next, effects] = reduce(state, event, facts)
    return [next, change(effects, event, next.item)]
  })
}

const lengthsOf = ({ stated }) => ({ wholeSec: stated.durationSec, statedSec: stated.durationSec })

function saveWhateverTheEngineSays() {
  changeEffects((effects, { report }, item) => {
    if (report?.phase !== 'playing' || report.cue !== item?.cue || item.loaded) return effects
    return [
      ...effects,
      { type: 'record-heard', savedSec: report.offsetSec, listenedSec: 0, lengths: lengthsOf(item) },
    ]
  })
}

function finishAtStatedLength() {
  changeEffects((effects, _event, item) => {
    const isPastStated = ({ type, savedSec }) =>
      type === 'record-heard' && savedSec >= item.stated.durationSec
    return effects.some(isPastStated)
      ? [...effects, { type: 'record-end', lengths: lengthsOf(item) }]
      : effects
  })
}

const dateOwnPlace = (uninformedSinceMs: number) => () =>
  vi
    .spyOn(merging, 'merge')
    .mockImplementation((row, record, moment) =>
      merge(row, record, row.revision > 0 ? { ...moment, uninformedSinceMs } : moment),
    )

afterEach(() => vi.restoreAllMocks())

test.for([
  ['rule 1', 'a seek that did not land is saved', saveWhateverTheEngineSays],
  [
    'rule 2',
    'no file may outrun its stated length',
    () => vi.spyOn(timeline, 'guessLengthSec').mockReturnValue(null),
  ],
  ['rule 3', 'the stated length finishes a book', finishAtStatedLength],
  ['rule 4', 'the player keeps the files that it loaded', () => ignoreEvents('item-described')],
  [
    'rule 5',
    'Undo leaves rows and queue as they are',
    () => changeEffects((effects) => effects.filter(({ type }) => type !== 'restore-snapshots')),
  ],
  ['rule 6', 'a missing source is not reported', () => ignoreEvents('sources-unavailable', 'silence-lasted')],
  ['merge', "a device's own place always wins", dateOwnPlace(Infinity)],
  ['merge', "the server's place always wins", dateOwnPlace(-Infinity)],
])('%s fails when %s', async ([rule, , mutate]) => {
  mutate()
  const broken = new Set()
  for (let seed = 1; seed <= MOST_SEEDS && !broken.has(rule); seed++)
    await simulate(seed).catch((error) => broken.add(error.rule))
  expect(broken).toContain(rule)
})
