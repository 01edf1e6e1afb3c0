import { expect, test } from 'vitest'
import { merge } from './merge'
import { blankRow } from './progress-row'

const ref = { accountId: 'me', itemId: 'rip', episodeId: null }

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
