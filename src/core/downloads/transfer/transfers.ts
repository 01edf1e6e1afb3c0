import type { Accounts } from '../../accounts/contract'
import type { Foundation } from '../../foundation'
import type { Transfer, TransferEvent, TransferFailure } from '../../ports'
import { whenAborted } from '../../time/until-aborted'

export type TransferOutcome = { reason: 'finished' | 'stalled' | 'stopped' } | TransferFailure

// Silence is counted in checks, not in time, so that a suspended app does not wake to find everything stalled.
const CHECK_EVERY_MS = 5000
const SILENT_CHECKS = 6

interface Watch {
  receivedBytes: number | null
  silentChecks: number
  onBytes(receivedBytes: number): void
  end(outcome: TransferOutcome): void
}

export type Transfers = ReturnType<typeof createTransfers>

/** Turns the platform's transfers into promises that always end, even when the link falls silent. */
export function createTransfers(
  { ports: { files }, scheduler, log }: Foundation,
  accounts: Pick<Accounts, 'addressInUse'>,
) {
  const watches = new Map<string, Watch>()
  const unattended = new Set<string>()
  let cancelCheck: (() => void) | null = null

  function check() {
    cancelCheck = scheduler.after(CHECK_EVERY_MS, check)
    for (const watch of [...watches.values()]) {
      if (++watch.silentChecks >= SILENT_CHECKS) watch.end({ reason: 'stalled' })
      // The same count again brings the speed down to zero.
      else if (watch.silentChecks > 1 && watch.receivedBytes !== null) watch.onBytes(watch.receivedBytes)
    }
  }

  function onEvent(event: TransferEvent) {
    // Those still in the platform's own queue are waiting for this one, and have not stalled.
    for (const other of watches.values()) if (other.receivedBytes === null) other.silentChecks = 0
    const watch = watches.get(event.path)
    if (event.type === 'progressed') {
      if (!watch || watch.receivedBytes === event.receivedBytes) return
      watch.receivedBytes = event.receivedBytes
      watch.silentChecks = 0
      watch.onBytes(event.receivedBytes)
    } else {
      unattended.delete(event.path)
      watch?.end(event.type === 'finished' ? { reason: 'finished' } : event)
    }
  }
  files.listen(onEvent)

  const pause = (path: string) =>
    files.pause(path).catch((error) => log.note('downloads', 'pause failed', error))

  async function run(transfer: Transfer, signal: AbortSignal, onBytes: Watch['onBytes'] = () => {}) {
    const { path } = transfer
    if (signal.aborted) return { reason: 'stopped' } satisfies TransferOutcome
    const addressInUse = accounts.addressInUse(transfer.routeId)
    const ending = new Promise<TransferOutcome>((end) =>
      watches.set(path, { receivedBytes: null, silentChecks: 0, onBytes, end }),
    )
    const stop = () => watches.get(path)?.end({ reason: 'stopped' })
    const stopWaiting = whenAborted(signal, stop)
    // A phone's transfer keeps its address and token, and on another network that address may be a stranger's.
    const stopListening = addressInUse.listen((_, before) => before !== null && stop())
    cancelCheck ??= scheduler.after(CHECK_EVERY_MS, check)
    try {
      // Looked at only once the watch is set, since a transfer from before the launch can finish at any time.
      const isRunning = unattended.delete(path)
      if (await files.inspect(path)) return { reason: 'finished' } satisfies TransferOutcome
      if (!isRunning) await files.start(transfer)
      const outcome = await ending
      if (outcome.reason === 'stalled' || outcome.reason === 'stopped') await pause(path)
      return outcome
    } finally {
      stopWaiting()
      stopListening()
      watches.delete(path)
      if (watches.size === 0) {
        cancelCheck?.()
        cancelCheck = null
      }
    }
  }

  return {
    run,
    /** Notes the transfers that went on while the app was away, so that `run` joins them. */
    async reattach() {
      for (const path of await files.reattach()) unattended.add(path)
    },
    async pauseUnattended(folder: string) {
      const paths = [...unattended].filter((path) => path.startsWith(`${folder}/`))
      for (const path of paths) unattended.delete(path)
      await Promise.all(paths.map(pause))
    },
  }
}
