import { atom, computed, type ReadableAtom } from 'nanostores'
import * as v from 'valibot'
import type { Foundation } from '../../foundation'
import type { SoundEffects } from '../../ports'
import { NO_EFFECTS } from '../../ports/audio'
import type { Rows } from '../../store/table'
import type { Controller } from '../controller'
import { maySkipSilence } from './skipping'
import type { SoundChoices } from './sound-choices'

interface Sound {
  /** Whether this device can apply the effects. */
  isOffered: boolean
  /** Of the loaded book or show. */
  effects: ReadableAtom<SoundEffects>
  /** Remembered for the loaded book or show. */
  change(change: Partial<SoundEffects>): void
  /** By `timeSavedId`: the real time that shorter silences have saved on this device. */
  timeSaved: Rows<{ sec: number }>
}

const SAVE_FROM_SEC = 1

export const timeSavedId = (accountId: string) => `${accountId}/all`

/** Keeps the engine's effects those of the loaded item, and adds up the time that they save. */
export function createSound(
  { ports: { audio }, store }: Foundation,
  choices: SoundChoices,
  { state, notices }: Controller,
): Sound {
  const timeSaved = store.table('time-saved', v.object({ sec: v.number() }))
  const loadedRef = computed(state, ({ item }) => item?.stated.ref)
  const changes = atom(0)
  const effects = computed([loadedRef, changes], (ref) => (ref ? choices.of(ref) : NO_EFFECTS))
  const maySkip = computed(state, ({ item }) => item !== null && maySkipSilence(item))
  let unsavedSec = 0

  choices.watch(() => changes.set(changes.get() + 1))
  computed([effects, maySkip], (chosen, may) => (may ? chosen : { ...chosen, shortSilences: false })).listen(
    (applied) => audio.setEffects?.(applied),
  )
  notices.listen((notice) => {
    if (notice.type !== 'silence-skipped') return
    unsavedSec += notice.savedSec
    if (unsavedSec < SAVE_FROM_SEC) return
    const id = timeSavedId(notice.ref.accountId)
    timeSaved.set(id, { sec: (timeSaved.get(id)?.sec ?? 0) + unsavedSec })
    unsavedSec = 0
  })

  return {
    isOffered: audio.setEffects !== undefined,
    effects,
    timeSaved,
    change(change) {
      const ref = loadedRef.get()
      if (ref) choices.change(ref, change)
    },
  }
}
