import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useActiveAccount, useConnectionStatus, useUnprovenAddress } from '@/hooks/use-account'
import { useTranslation } from '@/i18n'
import { Icon, TARGET, Tap, Text, makeStyles, space, type IconName } from '@/ui'
import { DemoSheet } from './demo-sheet'
import { OutageSheet } from './outage-sheet'

const LINE_HEIGHT = 28

const useStyles = makeStyles(({ colors }) => ({
  // The target reaches up over the screen's end, so that the line can stay thin.
  target: { marginTop: LINE_HEIGHT - TARGET, paddingTop: TARGET - LINE_HEIGHT },
  line: {
    minHeight: LINE_HEIGHT,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    backgroundColor: colors.sunken,
  },
  hint: { flexShrink: 1 },
}))

/** Says once, under every screen, that the server is out of reach or that this is the demo. */
export function StatusLine() {
  const { t } = useTranslation('shell')
  const servers = useTranslation('servers').t
  const account = useActiveAccount()
  const status = useConnectionStatus()
  // That one needs an answer, and has a banner.
  const isUnproven = useUnprovenAddress() !== null
  if (!account) return null

  if (status === 'offline' || (status === 'unreachable' && !isUnproven)) {
    const title = servers(`status.${status}`)
    return (
      <Line key="outage" icon="offline" title={title} hint={t('outage.hint')}>
        {(onClose) => <OutageSheet accountId={account.id} title={title} onClose={onClose} />}
      </Line>
    )
  }
  if (account.method !== 'demo') return null
  return (
    <Line key="demo" icon="info" title={t('demo.title')} hint={t('demo.hint')}>
      {(onClose) => <DemoSheet accountId={account.id} onClose={onClose} />}
    </Line>
  )
}

interface LineProps {
  icon: IconName
  title: string
  hint: string
  /** The sheet that a press opens. */
  children: (onClose: () => void) => ReactNode
}

function Line({ icon, title, hint, children }: LineProps) {
  const styles = useStyles()
  const [open, setOpen] = useState(false)
  return (
    <>
      <Tap aria-live="polite" feedback="dim" style={styles.target} onPress={() => setOpen(true)}>
        <View style={styles.line}>
          <Icon name={icon} size={14} tone="soft" />
          <Text variant="caption" strong maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text
            variant="caption"
            tone="soft"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.hint}
          >
            {hint}
          </Text>
          <Icon name="forward" size={14} tone="soft" />
        </View>
      </Tap>
      {open && children(() => setOpen(false))}
    </>
  )
}
