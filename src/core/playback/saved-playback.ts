import type { Foundation } from '../foundation'
import type { Playable } from '../model/item'
import { playableSchema } from '../model/item-schemas'
import { keyOf, type PlayableRef } from '../model/refs'
import { fileMemorySchema, NO_MEMORY, type FileMemory } from './file-memory'
import { openSpeeds } from './speeds'

export type SavedPlayback = ReturnType<typeof openSavedPlayback>

/** What the player keeps for itself. */
export function openSavedPlayback(base: Foundation) {
  const lastItems = base.store.table('player', playableSchema)
  const memories = base.store.table('file-memory', fileMemorySchema)
  const lastIdOf = (accountId: string) => `${accountId}/last`

  return {
    /** Kept whole, so that a launch needs neither the server nor the catalogue. */
    lastItemOf: (accountId: string) => lastItems.get(lastIdOf(accountId)),
    saveLastItem: (playable: Playable) => lastItems.set(lastIdOf(playable.ref.accountId), playable),
    forgetLastItem: (accountId: string) => lastItems.remove(lastIdOf(accountId)),
    ...openSpeeds(base),
    memoryOf: (ref: PlayableRef) => memories.get(keyOf(ref)) ?? NO_MEMORY,
    saveMemory: (ref: PlayableRef, memory: FileMemory) => memories.set(keyOf(ref), memory),
  }
}
