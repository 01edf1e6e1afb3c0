import type { Effect, Facts } from '../events'
import type { LoadedItem, PlaybackState } from '../state'

/**
 * The next state while one event is reduced. `state` and `state.item` are copies, so a transition assigns their
 * fields. Everything below those is shared with the state before, and is replaced instead of changed.
 */
export interface Draft {
  state: PlaybackState
  facts: Facts
  emit(...effects: Effect[]): void
}

export interface ItemDraft extends Draft {
  item: LoadedItem
}
