import { canOpen } from '../state/catalogue'
import type { Item } from '../state/model'
import { emit, type State } from '../state/state'
import { expandedJson } from '../wire/item'

/** Tells each account of the items that it may open. An event named `items_…` carries a list. */
export function announceItems(state: State, event: string, ...items: Item[]): void {
  state.memory.sortedLists.clear()
  const anyHidden = state.users.some(({ hiddenItemIds }) => hiddenItemIds?.length)
  for (const user of anyHidden ? state.users : [undefined]) {
    const visible = items.filter((item) => !user || canOpen(user, item))
    const payloads = () => visible.map((item) => expandedJson(state, item))
    if (visible.length > 0)
      emit(state, event, () => (event.startsWith('items_') ? payloads() : payloads()[0]), user)
  }
}

export const announceRemoval = (state: State, item: Item) =>
  emit(state, 'item_removed', () => ({ id: item.id, libraryId: state.libraryIds[item.mediaType] }))
