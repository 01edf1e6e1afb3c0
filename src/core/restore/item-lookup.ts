import { hasStatus } from '../api/errors'
import type { Libraries } from '../catalogue/contract'
import type { ItemDetail, Playable } from '../model/item'
import { playableOf } from '../model/playable'
import type { ItemRef, PlayableRef } from '../model/refs'

export interface Target {
  item: ItemDetail
  playable: Playable
}

/** The server's present word on items, each asked for once. */
export function createItemLookup({ details }: Libraries) {
  const answers = new Map<string, Promise<ItemDetail | 'gone' | 'hidden'>>()

  function ask(ref: ItemRef) {
    const refusal = (error: unknown) =>
      hasStatus(error, 404)
        ? ('gone' as const)
        : hasStatus(error, 403)
          ? ('hidden' as const)
          : Promise.reject(error)
    const answer = answers.get(ref.itemId) ?? details.refresh(ref).catch(refusal)
    answers.set(ref.itemId, answer)
    return answer
  }

  return {
    async target(ref: PlayableRef): Promise<Target | null> {
      const item = await ask(ref)
      if (typeof item === 'string' || item.unplayable) return null
      const playable = playableOf(item, ref)
      return playable && { item, playable }
    },
    /** An item that is only hidden from the account has not moved. */
    async hasLeft(ref: PlayableRef): Promise<boolean> {
      const item = await ask(ref)
      if (typeof item === 'string') return item === 'gone'
      return item.unplayable === 'missing' || playableOf(item, ref) === null
    },
  }
}

export type ItemLookup = ReturnType<typeof createItemLookup>
