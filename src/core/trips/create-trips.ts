import { atom, computed } from 'nanostores'
import * as v from 'valibot'
import { SPARE_BYTES, type Download } from '../downloads/contract'
import type { Foundation } from '../foundation'
import { keyOf, refFields, refOf, type PlayableRef } from '../model/refs'
import { rowsAtom } from '../store/rows-atom'
import { findCandidates } from './find-candidates'
import { propose } from './proposal'
import type { TripServices } from './services'

interface Trip {
  /** It is ready only once every file has been found whole on the disk, after the last has arrived. */
  state: 'packing' | 'stuck' | 'checking' | 'ready'
  downloads: Download[]
}

const tripSchema = v.object({ accountId: v.string(), refs: v.array(v.object(refFields)) })
const idOf = (accountId: string) => `${accountId}/trip`
const foldersOf = (downloads: Download[]) => downloads.map(({ folder }) => folder).join()

export function createTrips(base: Foundation, services: TripServices) {
  const { accounts, downloads } = services
  const table = base.store.table('trips', tripSchema)
  const checkedFolders = atom('')

  const current = computed(
    [accounts.activeId, rowsAtom(table), rowsAtom(downloads.rows), checkedFolders],
    (accountId, trips, _, checked): Trip | null => {
      const refs = trips.find((trip) => trip.accountId === accountId)?.refs ?? []
      // What the listener has removed since is no longer part of it.
      const held = refs.flatMap((ref) => downloads.rows.get(keyOf(ref)) ?? [])
      if (held.length === 0) return null
      if (held.some(({ state }) => state === 'failed' || state === 'paused'))
        return { state: 'stuck', downloads: held }
      if (held.some(({ state }) => state !== 'complete')) return { state: 'packing', downloads: held }
      return { state: foldersOf(held) === checked ? 'ready' : 'checking', downloads: held }
    },
  )

  computed(current, (trip) => trip?.state === 'checking' && foldersOf(trip.downloads)).subscribe(
    async (folders) => {
      if (!folders) return
      for (const { ref } of current.get()?.downloads ?? []) await downloads.verify(ref)
      checkedFolders.set(folders)
    },
  )

  return {
    /** The active account's. */
    current,
    /** Rejects when the server stops answering. */
    async plan(accountId: string, hours: number) {
      const candidates = await findCandidates(base, services, accountId, hours * 3600)
      const roomBytes = Math.max((await base.ports.files.freeBytes()) - SPARE_BYTES, 0)
      return { candidates, roomBytes, proposed: propose(candidates, hours * 3600, roomBytes) }
    },
    /** Takes the place of the account's last trip, whose downloads stay. */
    pack(accountId: string, refs: PlayableRef[]) {
      return base.store.transaction(() => {
        const outcome = downloads.add(refs)
        if (outcome !== 'queued') return outcome
        refs.forEach(downloads.resume)
        table.set(idOf(accountId), { accountId, refs: refs.map(refOf) })
        checkedFolders.set('')
        return outcome
      })
    },
    end: (accountId: string) => table.remove(idOf(accountId)),
  }
}

export type TripPlan = Awaited<ReturnType<ReturnType<typeof createTrips>['plan']>>
