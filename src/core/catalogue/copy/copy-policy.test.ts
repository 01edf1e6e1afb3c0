import { expect, test } from 'vitest'
import { wantsFullPass } from './copy-policy'

const DUE_MS = 600_000
const quiet = {
  demand: 'in-use',
  onCellular: false,
  complete: true,
  total: 10_000,
  pagedTotal: 10_000,
  heldCount: 10_000,
  sinceCheckMs: 1000,
}

test.each([
  ['a large library checked a moment ago', {}, false],
  ['one checked ten minutes ago', { sinceCheckMs: DUE_MS }, true],
  ['one checked in what is now the future', { sinceCheckMs: -1 }, true],
  ['a small library', { total: 900, pagedTotal: 900, heldCount: 900 }, true],
  ['new items that are already held', { total: 10_002, heldCount: 10_002 }, false],
  ['a count that does not add up', { total: 9999 }, true],
  ['changed pages on cellular', { onCellular: true, total: 9999, sinceCheckMs: DUE_MS }, false],
  ['changed pages on cellular, when asked', { onCellular: true, total: 9999, demand: 'asked' }, true],
  ['unchanged pages on cellular', { onCellular: true, sinceCheckMs: DUE_MS }, true],
  ['a first copy on cellular of the library in use', { onCellular: true, complete: false }, true],
  [
    'a first copy on cellular of another library',
    { onCellular: true, complete: false, demand: 'speculative' },
    false,
  ],
])('a full pass for %s: %j gives %s', (_, facts, wanted) => {
  expect(wantsFullPass({ ...quiet, ...facts })).toBe(wanted)
})
