import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { SPEED } from '@/core/settings/settings'
import { useCore } from '@/hooks/core-context'
import { useAddBookmark } from '@/hooks/use-add-bookmark'
import { useFormat, useTranslation } from '@/i18n'
import { goBack, host, useToast, type KeyPress } from '@/ui'
import { shortcutFor } from './keys'
import { ShortcutsSheet } from './shortcuts-sheet'

const VOLUME_STEPS = 10

export function Shortcuts() {
  const { t } = useTranslation('player')
  const { player, settings, accounts } = useCore()
  const format = useFormat()
  const toast = useToast()
  const addBookmark = useAddBookmark()
  const isPlayerOpen = usePathname() === '/player'
  const [listed, setListed] = useState(false)

  function turnVolume(steps: number) {
    const volume = (Math.round(settings.values.get().volume * VOLUME_STEPS) + steps) / VOLUME_STEPS
    settings.change({ volume: Math.min(1, Math.max(0, volume)) })
  }

  function turnSpeed(steps: number) {
    player.setSpeed(player.speed.get() + steps * SPEED.step)
    toast({ message: t('speed.button', { speed: format.speed(player.speed.get()) }) })
  }

  const onKey = useEffectEvent((press: KeyPress) => {
    const name = shortcutFor(press)
    if (!name) return false
    const loaded = player.state.get().playable !== null
    const oncePerPress = (action: () => void) => () => press.repeat || action()
    const action = {
      toggle: loaded && oncePerPress(player.toggle),
      skipBack: loaded && player.skipBack,
      skipForward: loaded && player.skipForward,
      previousChapter: loaded && player.previousChapter,
      nextChapter: loaded && player.nextChapter,
      louder: loaded && (() => turnVolume(1)),
      quieter: loaded && (() => turnVolume(-1)),
      faster: loaded && (() => turnSpeed(1)),
      slower: loaded && (() => turnSpeed(-1)),
      bookmark: loaded && oncePerPress(addBookmark),
      search:
        accounts.activeId.get() !== null &&
        (() => (isPlayerOpen ? router.dismissTo : router.navigate)('/search')),
      player: loaded && oncePerPress(isPlayerOpen ? goBack : () => router.navigate('/player')),
      closePlayer: isPlayerOpen && goBack,
      list: () => setListed(true),
    }[name]
    if (action) action()
    return action !== false
  })
  useEffect(() => host.onShortcut((press) => onKey(press)), [])

  return <ShortcutsSheet open={listed} onClose={() => setListed(false)} />
}
