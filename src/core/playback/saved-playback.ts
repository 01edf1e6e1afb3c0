import * as v from 'valibot'
import type { Foundation } from '../foundation'
import type { Playable } from '../model/item'
import { playableSchema } from '../model/item-schemas'
import { itemKeyOf, keyOf, type ItemRef, type PlayableRef } from '../model/refs'
import { nearestSpeed, speedSchema } from '../settings/settings'
import { fileMemorySchema, NO_MEMORY, type FileMemory } from './file-memory'

export type SavedPlayback = ReturnType<typeof openSavedPlayback>

/** What the player keeps for itself. */
export function openSavedPlayback({ store, settings }: Foundation) {
  const lastItems = store.table('player', playableSchema)
  const speeds = store.table('speeds', v.object({ speed: speedSchema }))
  const memories = store.table('file-memory', fileMemorySchema)
  const lastIdOf = (accountId: string) => `${accountId}/last`

  return {
    /** Kept whole, so that a launch needs neither the server nor the catalogue. */
    lastItemOf: (accountId: string) => lastItems.get(lastIdOf(accountId)),
    saveLastItem: (playable: Playable) => lastItems.set(lastIdOf(playable.ref.accountId), playable),
    forgetLastItem: (accountId: string) => lastItems.remove(lastIdOf(accountId)),
    speeds,
    /** One speed per book or show, over the default. */
    speedOf: (ref: ItemRef) => speeds.get(itemKeyOf(ref))?.speed ?? settings.values.get().defaultSpeed,
    saveSpeed(ref: ItemRef, speed: number) {
      if (!Number.isNaN(speed)) speeds.set(itemKeyOf(ref), { speed: nearestSpeed(speed) })
    },
    copySpeed(from: ItemRef, to: ItemRef) {
      const row = speeds.get(itemKeyOf(from))
      if (row) speeds.set(itemKeyOf(to), row)
    },
    memoryOf: (ref: PlayableRef) => memories.get(keyOf(ref)) ?? NO_MEMORY,
    saveMemory: (ref: PlayableRef, memory: FileMemory) => memories.set(keyOf(ref), memory),
  }
}
