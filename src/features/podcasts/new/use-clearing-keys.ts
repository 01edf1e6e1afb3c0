import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useEffectEvent, useState, type RefObject } from 'react'
import type { ShowEpisode } from '@/core/model/playable'
import { keyOf } from '@/core/model/refs'
import type { Clearing } from '@/core/new-episodes/create-new-episodes'
import { host, type KeyPress, type ListHandle } from '@/ui'
import type { ClearingActions } from './use-clearing'

const CLEARING_OF_KEY: Partial<Record<string, Clearing>> = { q: 'queue', d: 'download', m: 'played' }
const STEP_OF_KEY: Partial<Record<string, number>> = { arrowdown: 1, j: 1, arrowup: -1, k: -1 }

/** Gives the episode that the keys act on. It stays chosen when others arrive, and hands on to the next when it leaves. */
export function useClearingKeys(
  entries: readonly ShowEpisode[],
  { clear, undoLast }: ClearingActions,
  list: RefObject<ListHandle | null>,
) {
  const [cursor, setCursor] = useState({ key: '', index: 0 })
  const foundAt = entries.findIndex(({ ref }) => keyOf(ref) === cursor.key)
  const index = foundAt === -1 ? Math.min(cursor.index, entries.length - 1) : foundAt
  const chosen = entries[index]

  function moveTo(to: number) {
    const entry = entries[to]
    if (!entry) return
    setCursor({ key: keyOf(entry.ref), index: to })
    list.current?.jumpTo(Math.max(to - 2, 0))
  }

  const onKey = useEffectEvent(({ key, shift, repeat }: KeyPress) => {
    if (shift) return false
    const name = key.toLowerCase()
    const step = STEP_OF_KEY[name]
    const how = CLEARING_OF_KEY[name]
    if (step) moveTo(index + step)
    else if (!how && name !== 'z') return false
    else if (repeat) return true
    else if (!how) undoLast()
    else if (chosen) {
      setCursor({ key: keyOf(chosen.ref), index })
      clear(chosen, how)
    }
    return true
  })

  const [isInView, setInView] = useState(false)
  useFocusEffect(
    useCallback(() => {
      setInView(true)
      return () => setInView(false)
    }, []),
  )
  useEffect(() => (isInView ? host.onShortcut((press) => onKey(press)) : undefined), [isInView])
  return host.hasKeyboard ? chosen : undefined
}
