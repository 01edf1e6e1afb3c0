import { keyOf } from '../../model/refs'
import type { DownloadContext } from '../context'
import type { Download } from '../contract'
import type { Attempt, AttemptResult } from './attempt'
import { inQueueOrder, mayRunBeside } from './concurrency'
import { createRetries } from './retries'

interface Run {
  row: Download
  controller: AbortController
  over: Promise<void>
}

export type Queue = ReturnType<typeof createQueue>

/** Keeps two downloads running. Runs go by folder, which is new each time that an item is added. */
export function createQueue(context: DownloadContext, attempt: Attempt) {
  const { ports, tables, activities, waitReasons, transfers } = context
  const runs = new Map<string, Run>()
  const retries = createRetries(context, advance)
  let isOpen = false
  let isAdvancing = false

  function leaveRunning(row: Download, change: Partial<Download>) {
    const { receivedBytes } = activities.activity(row.ref).get()
    tables.rows.update(keyOf(row.ref), { receivedBytes, ...change })
  }

  function conclude(row: Download, outcome: AttemptResult) {
    if (outcome.type === 'completed') {
      retries.forget(row)
      const { sizeBytes } = outcome
      return leaveRunning(row, { state: 'complete', receivedBytes: sizeBytes, totalBytes: sizeBytes })
    }
    // One that was paused or sent back to the queue has its state already.
    if (row.state !== 'downloading') return
    const failure = outcome.cause === 'stopped' ? null : retries.noteFailure(row, outcome.cause)
    if (failure) void transfers.pauseUnattended(row.folder)
    leaveRunning(row, { state: failure ? 'failed' : 'queued', failure })
  }

  function begin(row: Download) {
    const controller = new AbortController()
    activities.showIdle(row, 'turn')
    tables.rows.update(keyOf(row.ref), { state: 'downloading' })
    const over = attempt(row, controller.signal, retries.lastFailure(row)).then((outcome) => {
      runs.delete(row.folder)
      const now = tables.current(row)
      if (now) conclude(now, outcome)
      advance()
    })
    runs.set(row.folder, { row, controller, over })
  }

  async function stop(row: Download) {
    const run = runs.get(row.folder)
    retries.forget(row)
    run?.controller.abort()
    await Promise.all([run?.over, transfers.pauseUnattended(row.folder)])
  }

  const fitsBeside = (others: Download[], row: Download) =>
    mayRunBeside(others, row, ports.files, ports.device.inForeground.get())

  function startOrStop(row: Download, runningAhead: Download[]) {
    const waitReason = waitReasons.of(row.ref.accountId)
    // One slow request makes a server "unreachable". That is no reason to stop a transfer that is moving.
    const mustStop = waitReason !== null && waitReason !== 'unreachable'
    if (row.state === 'downloading') {
      if (!mustStop && fitsBeside(runningAhead, row)) return void runningAhead.push(row)
      void stop(row)
      return leaveRunning(row, { state: 'queued' })
    }
    const awaitsRetry = retries.isWaiting(row)
    const running = [...runs.values()].map((run) => tables.current(run.row) ?? run.row)
    if (isOpen && !waitReason && !awaitsRetry && !runs.has(row.folder) && fitsBeside(running, row)) begin(row)
    else activities.showIdle(row, waitReason ?? (awaitsRetry ? 'retry' : 'turn'))
  }

  function advance() {
    if (isAdvancing) return
    isAdvancing = true
    void Promise.resolve().then(() => {
      isAdvancing = false
      const runningAhead: Download[] = []
      tables.transaction(() => {
        for (const row of [...tables.rows.all()].sort(inQueueOrder)) {
          if (row.state === 'queued' || row.state === 'downloading') startOrStop(row, runningAhead)
          else activities.showIdle(row, null)
        }
      })
    })
  }

  tables.rows.watchAll(advance)
  waitReasons.onChanged(advance)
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
      leaveRunning(row, { state: 'paused' })
    },
  }
}
