import { useEffect, type ReactNode } from 'react'
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native'
import { useTranslation } from '@/i18n'
import { Button } from '../controls/button'
import type { IconName } from '../controls/glyphs'
import { Icon } from '../controls/icon'
import { IconButton } from '../controls/icon-button'
import { host } from '../host'
import { Text } from '../text/text'
import { makeStyles, useTheme } from '../theme/theme'
import { TARGET, radius, space } from '../theme/tokens'
import { useGutter } from './layout'

interface Action {
  title: string
  onPress: () => void
}

const useStyles = makeStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
    paddingVertical: 48,
  },
  words: { maxWidth: 380 },
  spaced: { marginVertical: space.sm },
  banner: {
    minHeight: TARGET,
    marginVertical: space.sm,
    paddingLeft: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  alarming: { backgroundColor: colors.accentWash },
  bannerButtons: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  bannerWords: { flexGrow: 1, flexShrink: 1, flexBasis: 150, padding: space.md },
  // They wrap as one, or Dismiss would take a line by itself.
  bannerActions: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
}))

interface EmptyProps {
  icon?: IconName
  title: string
  message?: string
  action?: Action
  children?: ReactNode
}

export function EmptyState({ icon = 'book', title, message, action, children }: EmptyProps) {
  const styles = useStyles()
  return (
    <View style={styles.state}>
      <View style={styles.spaced}>
        <Icon name={icon} size={40} tone="soft" />
      </View>
      <Text variant="section" center style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text tone="soft" center style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" style={styles.spaced} {...action} />}
      {children}
    </View>
  )
}

export function ErrorState({ onRetry, ...rest }: EmptyProps & { onRetry?: () => void }) {
  const { t } = useTranslation()
  return (
    <View role="alert" style={{ flexGrow: 1 }}>
      <EmptyState icon="error" action={onRetry && { title: t('retry'), onPress: onRetry }} {...rest} />
    </View>
  )
}

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation()
  return (
    <View style={useStyles().state}>
      <ActivityIndicator aria-label={message ?? t('loading')} color={useTheme().colors.accent} />
      {message ? (
        <Text variant="small" tone="soft" center aria-hidden>
          {message}
        </Text>
      ) : null}
    </View>
  )
}

interface BannerProps {
  message: string
  detail?: string
  tone?: 'info' | 'error'
  icon?: IconName
  action?: Action
  onRetry?: () => void
  onDismiss?: () => void
  /** Buttons for a line of their own, where there is more than one. */
  children?: ReactNode
  style?: StyleProp<ViewStyle>
}

export function Banner({
  message,
  detail,
  tone = 'info',
  icon = tone,
  action,
  onRetry,
  onDismiss,
  children,
  style,
}: BannerProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const alarming = tone === 'error'
  useEffect(() => {
    if (alarming) host.announce(message)
  }, [alarming, message])
  return (
    <View
      role={alarming ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, alarming && styles.alarming, { marginHorizontal: useGutter() }, style]}
    >
      <Icon name={icon} size={18} tone={alarming ? 'danger' : 'soft'} />
      <View style={styles.bannerWords}>
        <Text variant="small" strong={!!detail}>
          {message}
        </Text>
        {detail ? (
          <Text variant="small" tone="soft">
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.bannerActions}>
        {onRetry && <Button variant="quiet" title={t('retry')} onPress={onRetry} />}
        {action && <Button variant="quiet" {...action} />}
        {onDismiss && (
          <IconButton icon="close" size={18} tone="soft" label={t('dismiss')} onPress={onDismiss} />
        )}
      </View>
      {children ? <View style={styles.bannerButtons}>{children}</View> : null}
    </View>
  )
}
