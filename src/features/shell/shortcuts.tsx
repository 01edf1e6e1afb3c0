import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { useTranslation } from '@/i18n'
import { Row, Sheet, Text, goBack, host, makeStyles, radius, space, type KeyPress } from '@/ui'

const SHORTCUTS = [
  { name: 'toggle', key: ' ' },
  { name: 'skipBack', key: 'ArrowLeft' },
  { name: 'skipForward', key: 'ArrowRight' },
  { name: 'previousChapter', key: 'ArrowLeft', shift: true },
  { name: 'nextChapter', key: 'ArrowRight', shift: true },
  { name: 'louder', key: 'ArrowUp', shift: true },
  { name: 'quieter', key: 'ArrowDown', shift: true },
  { name: 'search', key: '/' },
  { name: 'closePlayer', key: 'Escape' },
  { name: 'list', key: '?' },
] as const

const KEY_CAPS: Partial<Record<string, string>> = {
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
  Escape: 'Esc',
}
const VOLUME_STEPS = 10

// Shift counts only with the arrows, since some keyboards need it to type a slash.
const find = ({ key, shift }: KeyPress) =>
  SHORTCUTS.find(
    (shortcut) => shortcut.key === key && (!key.startsWith('Arrow') || 'shift' in shortcut === shift),
  )

const useStyles = makeStyles(({ colors }) => ({
  cap: {
    minWidth: 32,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
}))

export function Shortcuts() {
  const { t } = useTranslation('shell')
  const styles = useStyles()
  const { player, settings, accounts } = useCore()
  const pathname = usePathname()
  const [listed, setListed] = useState(false)

  function turnVolume(steps: number) {
    const volume = (Math.round(settings.values.get().volume * VOLUME_STEPS) + steps) / VOLUME_STEPS
    settings.change({ volume: Math.min(1, Math.max(0, volume)) })
  }

  const onKey = useEffectEvent((press: KeyPress) => {
    const shortcut = find(press)
    if (!shortcut) return false
    const loaded = player.state.get().playable !== null
    const action = {
      toggle: loaded && (() => press.repeat || player.toggle()),
      skipBack: loaded && player.skipBack,
      skipForward: loaded && player.skipForward,
      previousChapter: loaded && player.previousChapter,
      nextChapter: loaded && player.nextChapter,
      louder: loaded && (() => turnVolume(1)),
      quieter: loaded && (() => turnVolume(-1)),
      search:
        accounts.activeId.get() !== null &&
        (() => (pathname === '/player' ? router.dismissTo : router.navigate)('/search')),
      closePlayer: pathname === '/player' && goBack,
      list: () => setListed(true),
    }[shortcut.name]
    if (action) action()
    return action !== false
  })
  useEffect(() => host.onShortcut((press) => onKey(press)), [])

  return (
    <Sheet open={listed} onClose={() => setListed(false)} title={t('shortcuts.title')}>
      {SHORTCUTS.map((shortcut) => (
        <Row
          key={shortcut.name}
          title={t(`shortcuts.${shortcut.name}`)}
          accessory={
            <Text variant="small" strong center style={styles.cap}>
              {'shift' in shortcut && `${t('keys.shift')} + `}
              {shortcut.key === ' ' ? t('keys.space') : (KEY_CAPS[shortcut.key] ?? shortcut.key)}
            </Text>
          }
        />
      ))}
    </Sheet>
  )
}
