import { placeAt } from '../../model/positions'
import { unreadSec } from '../listening-meter'
import { filePlaceAt, positionInFile } from '../timelines'
import type { Lengths } from '../events'
import type { FileMemory } from '../file-memory'
import { wholeLengthSec } from '../resume-policy'
import type { LoadedItem } from '../state'
import type { ItemDraft } from './draft'

export const lengthsOf = (item: LoadedItem): Lengths => ({
  wholeSec: wholeLengthSec(item),
  statedSec: item.stated.durationSec,
})

export function remember({ item, emit }: ItemDraft, change: Partial<FileMemory> = {}) {
  item.memory = { ...item.memory, ...change }
  emit({ type: 'remember-files', memory: item.memory })
}

export function setPosition({ item, facts }: ItemDraft, positionSec: number) {
  item.positionSec = positionSec
  item.positionAtMs = facts.nowMs
}

/** Sound was played up to the position. With `recordMove`, this is all that moves the saved place. */
export function recordHeard(draft: ItemDraft, listenedSec: number) {
  const { item, emit } = draft
  const place = filePlaceAt(item, item.positionSec)
  // Past a file's stated end the saved place stands still, and only the memory has the true one.
  if (listenedSec > 0 && place.savedSec === item.memory.place.savedSec) remember(draft, { place })
  else item.memory = { ...item.memory, place }
  emit({ type: 'record-heard', savedSec: place.savedSec, listenedSec, lengths: lengthsOf(item) })
  emit({ type: 'notify', notice: { type: 'heard', listenedSec } })
}

/** The listener chose a place. */
export function recordMove(draft: ItemDraft, toSec: number) {
  const { item, emit } = draft
  remember(draft, { place: filePlaceAt(item, toSec) })
  emit({ type: 'record-move', savedSec: item.memory.place.savedSec, lengths: lengthsOf(item) })
}

/** Counts what was played since the last status. */
export function recordUnread(draft: ItemDraft) {
  const { item, facts } = draft
  const listenedSec = unreadSec(item.meter, facts.nowMs)
  item.meter = null
  if (listenedSec === 0) return
  const { index, offsetSec } = placeAt(item.real.tracks, item.positionSec)
  const reachedSec = positionInFile(item.real, index, offsetSec + listenedSec * item.speed)
  setPosition(draft, Math.max(Math.min(reachedSec, item.real.durationSec), item.positionSec))
  recordHeard(draft, listenedSec)
}
