import { atom, type WritableAtom } from 'nanostores'
import { keyOf, type PlayableRef } from '../../model/refs'
import type { Clock } from '../../ports'
import type { Activity, Download } from '../contract'

const SPEED_WINDOW_MS = 1000
const NEW_SPEED_WEIGHT = 0.4

export type Activities = ReturnType<typeof createActivities>

/** Live byte counts. They stay in memory, with one atom per download, so a tick saves nothing and draws one row. */
export function createActivities(clock: Clock) {
  const activities = new Map<string, WritableAtom<Activity>>()
  const usedBytes = atom(0)

  function activity(ref: PlayableRef) {
    const key = keyOf(ref)
    const found =
      activities.get(key) ?? atom<Activity>({ receivedBytes: 0, bytesPerSec: 0, waitingFor: null })
    activities.set(key, found)
    return found
  }

  function show(ref: PlayableRef, next: Activity) {
    const state = activity(ref)
    const { receivedBytes, bytesPerSec, waitingFor } = state.get()
    if (
      receivedBytes === next.receivedBytes &&
      bytesPerSec === next.bytesPerSec &&
      waitingFor === next.waitingFor
    )
      return
    state.set(next)
    usedBytes.set(usedBytes.get() + next.receivedBytes - receivedBytes)
  }

  return {
    activity,
    usedBytes,
    showIdle: ({ ref, receivedBytes }: Download, waitingFor: Activity['waitingFor']) =>
      show(ref, { receivedBytes, bytesPerSec: 0, waitingFor }),
    clear: (ref: PlayableRef) => show(ref, { receivedBytes: 0, bytesPerSec: 0, waitingFor: null }),

    /** Returns what to call with each new count. The first count holds earlier tries, so it gives no speed. */
    countBytes(ref: PlayableRef) {
      let mark: { atMs: number; bytes: number } | null = null
      let bytesPerSec = 0
      return (bytes: number) => {
        const atMs = clock.monotonicMs()
        mark ??= { atMs, bytes }
        if (atMs - mark.atMs >= SPEED_WINDOW_MS) {
          const latest = (Math.max(0, bytes - mark.bytes) * 1000) / (atMs - mark.atMs)
          const smoothed = bytesPerSec + (latest - bytesPerSec) * NEW_SPEED_WEIGHT
          bytesPerSec = Math.round(bytesPerSec && latest ? smoothed : latest)
          mark = { atMs, bytes }
        }
        show(ref, { receivedBytes: bytes, bytesPerSec, waitingFor: null })
      }
    },
  }
}
