import { expect, it, vi } from 'vitest'
import { createTurns, oneAtATime, singleFlight } from './one-at-a-time'

/** A job whose runs end when the test says so. */
function heldJob() {
  const runs = []
  const job = vi.fn(() => new Promise<void>((resolve, reject) => runs.push({ resolve, reject })))
  return { job, runs }
}
const settle = () => new Promise((resolve) => setImmediate(resolve))

it('starts a job only after the one before it, even when that one fails', async () => {
  const { job, runs } = heldJob()
  const inTurn = createTurns()
  const [first, second] = [inTurn(job), inTurn(async () => 'second')]
  expect(await Promise.race([second, settle().then(() => 'waiting')])).toBe('waiting')
  runs[0].reject(new Error('first'))
  await expect(first).rejects.toThrow('first')
  expect(await second).toBe('second')
})

it('folds the calls made during a run into one more run, which a failure does not prevent', async () => {
  const { job, runs } = heldJob()
  const run = oneAtATime(job)
  const first = run()
  await settle()
  const later = [run(), run()]
  runs[0].reject(new Error('first'))
  await expect(first).rejects.toThrow('first')
  await settle()
  runs[1].resolve()
  await Promise.all(later)
  expect(job).toHaveBeenCalledTimes(2)
})

it('shares a flight that is under way, and starts a new one afterwards', async () => {
  const { job, runs } = heldJob()
  const fly = singleFlight(job)
  const together = [fly(), fly()]
  runs[0].resolve()
  await Promise.all(together)
  expect(job).toHaveBeenCalledTimes(1)
  void fly()
  expect(job).toHaveBeenCalledTimes(2)
})
