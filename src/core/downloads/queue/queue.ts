import { keyOf } from '../../model/refs'
import type { DownloadContext } from '../context'
import type { Download } from '../contract'
import type { Attempt } from './attempt'
import { inQueueOrder, mayRunBeside } from './concurrency'
import { decideRetry, NO_STREAK, type Streak, type TryFailure } from './retry-rule'

interface Run {
  row: Download
  controller: AbortController
  over: Promise<void>
}

interface Retry {
  cause: TryFailure
  streak: Streak
  isDue: boolean
}

export type Queue = ReturnType<typeof createQueue>

/** Keeps two downloads running. Runs and retries go by folder, which is new each time that an item is added. */
export function createQueue(context: DownloadContext, attempt: Attempt) {
  const { ports, tables, activities, waitReasons, transfers, scheduler } = context
  const runs = new Map<string, Run>()
  const retries = new Map<string, Retry>()
  let isOpen = false
  let isAdvancing = false

  function leaveRunning(row: Download, change: Partial<Download>) {
    const { receivedBytes } = activities.activity(row.ref).get()
    tables.rows.update(keyOf(row.ref), { receivedBytes, ...change })
  }

  function retryOrFail(row: Download, cause: Exclude<TryFailure, 'stopped'>) {
    const isExcused = cause === 'server' && waitReasons.of(row.ref.accountId) !== null
    const streak = (!isExcused && retries.get(row.folder)?.streak) || NO_STREAK
    const verdict = decideRetry(cause, streak, activities.activity(row.ref).get().receivedBytes)
    if ('failure' in verdict) {
      retries.delete(row.folder)
      void transfers.pauseUnattended(row.folder)
      return leaveRunning(row, { state: 'failed', failure: verdict.failure })
    }
    const retry = { cause, streak: verdict.streak, isDue: verdict.delayMs === 0 }
    retries.set(row.folder, retry)
    if (!retry.isDue) {
      scheduler.after(verdict.delayMs, () => {
        retry.isDue = true
        advance()
      })
    }
    leaveRunning(row, { state: 'queued' })
  }

  function begin(row: Download) {
    const controller = new AbortController()
    activities.showIdle(row, 'turn')
    tables.rows.update(keyOf(row.ref), { state: 'downloading' })
    const over = attempt(row, controller.signal, retries.get(row.folder)?.cause ?? null).then((outcome) => {
      runs.delete(row.folder)
      const now = tables.current(row)
      if (now && outcome.type === 'completed') {
        retries.delete(row.folder)
        leaveRunning(now, {
          state: 'complete',
          receivedBytes: outcome.sizeBytes,
          totalBytes: outcome.sizeBytes,
        })
      } else if (
        now &&
        outcome.type === 'failed' &&
        outcome.cause !== 'stopped' &&
        !controller.signal.aborted
      )
        retryOrFail(now, outcome.cause)
      advance()
    })
    runs.set(row.folder, { row, controller, over })
  }

  async function stop({ folder }: Download) {
    const run = runs.get(folder)
    retries.delete(folder)
    run?.controller.abort()
    await Promise.all([run?.over, transfers.pauseUnattended(folder)])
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
    const awaitsRetry = retries.get(row.folder)?.isDue === false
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
