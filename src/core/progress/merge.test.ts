import { expect, test } from 'vitest'
import { merge } from './merge'
import { blankRow } from './progress-row'

const ref = { accountId: 'me', itemId: 'rip', episodeId: null }
const moment = { nowMs: 60_000, finishRules: [] }

test('a finish measured against too short a stated length is taken back', () => {
  const heard = { positionSec: 24, updatedAtMs: 5000 }
  const row = { ...blankRow(ref), ...heard, durationSec: 40, sent: [{ positionSec: 24, atMs: 5000 }] }
  const record = { ...ref, ...heard, durationSec: 16.8, finishedAtMs: 5020, hidden: false }
  expect(merge(row, record, { nowMs: 6000, finishRules: [] }).row).toMatchObject({
    positionSec: 24,
    durationSec: 40,
    finishedAtMs: null,
    finishedFromSec: null,
    needsOverwrite: true,
  })
})

test('a finish that waits to be taken back does not become a mark when it is read again', () => {
  const heard = { positionSec: 24, updatedAtMs: 5000 }
  const sent = [{ positionSec: 24, atMs: 5000 }]
  const row = { ...blankRow(ref), ...heard, updatedAtMs: 4000, durationSec: 40, sent }
  const record = { ...ref, ...heard, durationSec: 30, finishedAtMs: 5020, hidden: false }
  expect(merge(merge(row, record, moment).row, record, moment).row.finishedAtMs).toBeNull()
})

const recordOf = (positionSec: number, finishedAtMs: number | null, updatedAtMs: number) => ({
  ...ref,
  ...{ positionSec, finishedAtMs, updatedAtMs, durationSec: 100, hidden: false },
})

test('an older mark that outlives our write at its place is cleared', () => {
  const sent = [{ positionSec: 24, atMs: 9000 }]
  const row = { ...blankRow(ref), positionSec: 24, durationSec: 100, updatedAtMs: 9000, sent }
  expect(merge(row, recordOf(24, 5000, 9000), moment).row).toMatchObject({
    finishedAtMs: null,
    dirty: true,
    needsOverwrite: true,
  })
})

test('a mark that passed for the library’s rule under a late write’s date is a mark once repaired', () => {
  const misread = merge(blankRow(ref), recordOf(95, 9000, 5000), moment).row
  expect(misread).toMatchObject({ finishedAtMs: null, finishedFromSec: 90 })
  expect(merge(misread, recordOf(95, 9000, 9000), moment).row.finishedAtMs).toBe(9000)
})

test.each([
  ['defended', false, 24],
  ['given up if a page turn may have dated it', true, 30],
])('a place from another device is %s when the record goes back in time', (_, isReadToo, positionSec) => {
  const taken = merge(blankRow(ref), { ...recordOf(24, null, 50_000), isReadToo }, moment).row
  expect(merge(taken, { ...recordOf(30, null, 9000), isReadToo }, moment).row.positionSec).toBe(positionSec)
})
