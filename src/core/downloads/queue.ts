import { keyOf } from '../model/refs'
import type { Attempt } from './attempt'
import type { Download } from './contract'
import type { Parts } from './parts'
import { judge, NO_STREAK, type Setback, type Streak } from './setbacks'
import { hasSlot, inQueueOrder } from './slots'
import { createStopper, type Stopper } from './stopper'

interface Run {
  row: Download
  stopper: Stopper
  over: Promise<void>
}

interface Retry {
  setback: Setback
  streak: Streak
  isDue: boolean
}

/** Keeps two downloads running. Runs and retries go by folder, which is new each time that an item is added. */
export function createQueue(parts: Parts, attempt: Attempt) {
  const { ports, records, meters, obstacles, transfers, scheduler } = parts
  const runs = new Map<string, Run>()
  const retries = new Map<string, Retry>()
  let isOpen = false
  let isAdvancing = false

  function settle(row: Download, change: Partial<Download>) {
    const { receivedBytes } = meters.activity(row.ref).get()
    records.rows.update(keyOf(row.ref), { receivedBytes, ...change })
  }

  function retryOrFail(row: Download, setback: Exclude<Setback, 'stopped'>) {
    const isExcused = setback === 'server' && obstacles.of(row.ref.accountId) !== null
    const streak = (!isExcused && retries.get(row.folder)?.streak) || NO_STREAK
    const verdict = judge(setback, streak, meters.activity(row.ref).get().receivedBytes)
    if ('failure' in verdict) {
      retries.delete(row.folder)
      void transfers.pauseUnattended(row.folder)
      return settle(row, { state: 'failed', failure: verdict.failure })
    }
    const retry = { setback, streak: verdict.streak, isDue: verdict.delayMs === 0 }
    retries.set(row.folder, retry)
    if (!retry.isDue) {
      scheduler.after(verdict.delayMs, () => {
        retry.isDue = true
        advance()
      })
    }
    settle(row, { state: 'queued' })
  }

  function begin(row: Download) {
    const stopper = createStopper()
    meters.rest(row, 'turn')
    records.rows.update(keyOf(row.ref), { state: 'downloading' })
    const over = attempt(row, stopper, retries.get(row.folder)?.setback ?? null).then((setback) => {
      runs.delete(row.folder)
      const now = records.current(row)
      if (now && setback === null) {
        retries.delete(row.folder)
        settle(now, { state: 'complete', receivedBytes: now.totalBytes, onServer: 'same' })
      } else if (now && setback && setback !== 'stopped' && !stopper.isStopped()) retryOrFail(now, setback)
      advance()
    })
    runs.set(row.folder, { row, stopper, over })
  }

  async function stop({ folder }: Download) {
    const run = runs.get(folder)
    retries.delete(folder)
    run?.stopper.stop()
    await Promise.all([run?.over, transfers.pauseUnattended(folder)])
  }

  const fitsBeside = (others: Download[], row: Download) =>
    hasSlot(others, row, ports.files.transferLimit, ports.device.inForeground.get())

  function steer(row: Download, runningAhead: Download[]) {
    const obstacle = obstacles.of(row.ref.accountId)
    // One slow request makes a server "unreachable". That is no reason to stop a transfer that is moving.
    const mustStop = obstacle !== null && obstacle !== 'unreachable'
    if (row.state === 'downloading') {
      if (!mustStop && fitsBeside(runningAhead, row)) return void runningAhead.push(row)
      void stop(row)
      return settle(row, { state: 'queued' })
    }
    const isResting = retries.get(row.folder)?.isDue === false
    const running = [...runs.values()].map((run) => records.current(run.row) ?? run.row)
    if (isOpen && !obstacle && !isResting && !runs.has(row.folder) && fitsBeside(running, row)) begin(row)
    else meters.rest(row, obstacle ?? (isResting ? 'retry' : 'turn'))
  }

  function advance() {
    if (isAdvancing) return
    isAdvancing = true
    void Promise.resolve().then(() => {
      isAdvancing = false
      const runningAhead: Download[] = []
      records.transaction(() => {
        for (const row of [...records.rows.all()].sort(inQueueOrder)) {
          if (row.state === 'queued' || row.state === 'downloading') steer(row, runningAhead)
          else meters.rest(row, null)
        }
      })
    })
  }

  records.rows.watchAll(advance)
  obstacles.onChange(advance)
  ports.device.inForeground.listen(advance)
  advance()

  return {
    /** Nothing starts until what happened while the app was away is known. */
    open() {
      isOpen = true
      advance()
    },
    /** Resolves once its transfers have stopped. */
    stop,
    pause(row: Download) {
      void stop(row)
      settle(row, { state: 'paused' })
    },
  }
}
