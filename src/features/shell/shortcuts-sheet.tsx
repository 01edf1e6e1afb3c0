import { useTranslation } from '@/i18n'
import { Row, Sheet, Text, makeStyles, radius, space } from '@/ui'
import { SHORTCUTS } from './keys'

const KEY_CAPS: Partial<Record<string, string>> = {
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
  Escape: 'Esc',
}

const useStyles = makeStyles(({ colors }) => ({
  cap: {
    minWidth: 32,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
}))

export function ShortcutsSheet(sheet: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation('shell')
  const styles = useStyles()
  return (
    <Sheet {...sheet} title={t('shortcuts.title')}>
      {SHORTCUTS.map((shortcut) => (
        <Row
          key={shortcut.name}
          title={t(`shortcuts.${shortcut.name}`)}
          accessory={
            <Text variant="small" strong center style={styles.cap}>
              {'shift' in shortcut && `${t('keys.shift')} + `}
              {shortcut.keys[0] === ' ' ? t('keys.space') : (KEY_CAPS[shortcut.keys[0]] ?? shortcut.keys[0])}
            </Text>
          }
        />
      ))}
    </Sheet>
  )
}
