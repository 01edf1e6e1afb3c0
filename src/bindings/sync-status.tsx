import { View } from 'react-native'
import { useTranslation } from '@/i18n'
import { dotted, Icon, makeStyles, space, Text } from '@/ui'
import { useCore } from './core-context'
import { useConnectionStatus } from './use-account'
import { useValue } from './use-value'

const useStyles = makeStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
}))

export function SyncStatus({ accountId }: { accountId: string }) {
  const { t } = useTranslation('sync')
  const styles = useStyles()
  const { waiting, refused } = useValue(useCore().sync.state(accountId))
  const signedOut = useConnectionStatus(accountId) === 'signed-out'
  if (signedOut && waiting + refused === 0) return null
  const words = [
    waiting > 0 ? t('waiting', { count: waiting }) : t('synced'),
    refused > 0 && t('refused', { count: refused }),
  ]
  return (
    <View style={styles.line}>
      <Icon name={waiting > 0 ? 'cloudUpload' : 'synced'} size={16} tone="soft" />
      <Text variant="caption" tone="soft" style={styles.words}>
        {dotted(...words)}
      </Text>
    </View>
  )
}
