import fc from 'fast-check'
import { atom } from 'nanostores'
import { expect, test } from 'vitest'
import { atOnce, sorted } from '../async/interruptible-work'
import { createSlicer, createUrgentSlicer } from './slicer'

test('the interruptible sort agrees with the built-in one, ties included', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(50), { maxLength: 2500, size: 'max' }), (keys) => {
      const entries = keys.map((key, index) => ({ key, index }))
      const compare = (a, b) => a.key - b.key
      expect(atOnce(sorted(entries, compare))).toEqual([...entries].sort(compare))
    }),
    { seed: 1, numRuns: 15 },
  )
})

test('jobs that run together or in a row never hold the thread longer than one slice', async () => {
  let nowMs = 0
  const restsAtMs = [0]
  const sleep = () => new Promise((resolve) => setImmediate(() => resolve(restsAtMs.push(nowMs))))
  const inSlices = createSlicer({ ports: { clock: { monotonicMs: () => nowMs } }, scheduler: { sleep } })
  function* job(steps) {
    for (let step = 0; step < steps; step++) yield void nowMs++
    return steps
  }

  expect(await Promise.all([inSlices(job(100)), inSlices(job(70))])).toEqual([100, 70])
  for (let count = 0; count < 20; count++) await inSlices(job(4))

  const stretches = [...restsAtMs, nowMs].slice(1).map((atMs, index) => atMs - restsAtMs[index])
  expect(Math.max(...stretches)).toBe(10)
})

test('urgent work finishes when the phone is locked in mid-rest and its timers stop', async () => {
  let nowMs = 0
  const inForeground = atom(true)
  const ports = { clock: { monotonicMs: () => nowMs }, device: { inForeground } }
  function* job() {
    while (nowMs < 100) yield void nowMs++
    return 'done'
  }

  const working = createUrgentSlicer({ ports, scheduler: { after() {} } })(job())
  expect(nowMs).toBe(10)
  inForeground.set(false)
  expect(await working).toBe('done')
})
