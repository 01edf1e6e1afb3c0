import type { Accounts } from '../accounts/contract'
import type { Download, Downloads, UnattendedDownloads } from '../downloads/contract'
import type { Foundation } from '../foundation'
import { keyOf } from '../model/refs'
import type { Player } from '../playback/contract'
import type { ProgressService } from '../progress/contract'

const DAY_MS = 24 * 60 * 60_000
const ASK_AGAIN_AFTER_MS = 55 * 60_000

export interface EvictionSources {
  accounts: Accounts
  progress: ProgressService
  downloads: Pick<Downloads, 'rows'>
  unattendedDownloads: UnattendedDownloads
  player: Pick<Player, 'state'>
}

export type Eviction = ReturnType<typeof createEviction>

/** The only way in which a download leaves unasked. */
export function createEviction({ ports, settings }: Foundation, sources: EvictionSources) {
  const { accounts, progress, downloads, unattendedDownloads, player } = sources
  const unconfirmedAtMs = new Map<string, number>()

  /** The day's wait is for a listener who fell asleep. */
  function isUnused({ ref, folder }: Download) {
    const connection = accounts.scope(ref.accountId)?.connection
    const loaded = player.state.get().playable?.ref
    if (connection?.status.get() !== 'online' || progress.hasUnsent(ref)) return false
    if (loaded && keyOf(loaded) === keyOf(ref)) return false
    if (ports.clock.nowMs() - (unconfirmedAtMs.get(folder) ?? -Infinity) < ASK_AGAIN_AFTER_MS) return false
    const heard = progress.rows.get(keyOf(ref))
    const lastUsedMs = heard ? (heard.finishedAtMs ?? heard.updatedAtMs) : -Infinity
    return connection.serverNowMs() - lastUsedMs >= DAY_MS
  }

  /** `mayGo` is asked again after the server, since the listener may have acted meanwhile. */
  async function evict(row: Download, mayGo: (row: Download) => boolean) {
    if (!(await unattendedDownloads.isReplaceable(row)))
      return void unconfirmedAtMs.set(row.folder, ports.clock.nowMs())
    const now = downloads.rows.get(keyOf(row.ref))
    if (now?.folder === row.folder && now.state === row.state && mayGo(now))
      await unattendedDownloads.evict(now)
  }

  function isDoneWith(row: Download) {
    const finishedAtMs = progress.rows.get(keyOf(row.ref))?.finishedAtMs ?? null
    // One downloaded after it was finished is there to be heard again.
    const wasFinished = finishedAtMs !== null && finishedAtMs >= row.addedAtMs
    return settings.values.get().removeFinishedDownloads && wasFinished && isUnused(row)
  }

  return {
    isUnused,
    evict,
    async removeFinished() {
      for (const row of downloads.rows.all()) if (isDoneWith(row)) await evict(row, isDoneWith)
    },
  }
}
