import { View } from 'react-native'
import { wantsSound } from '@/core/player/contract'
import { useTranslation } from '@/i18n'
import { dotted, Icon, makeStyles, space, Text } from '@/ui'
import { useCore } from './core-context'
import { useConnectionStatus } from './use-account'
import { useSelected, useValue } from './use-value'

const useStyles = makeStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
}))

export function SyncStatus({ accountId }: { accountId: string }) {
  const { t } = useTranslation('sync')
  const styles = useStyles()
  const { sync, player } = useCore()
  const { waiting, refused } = useValue(sync.state(accountId))
  const status = useConnectionStatus(accountId)
  const isPlaying = useSelected(
    player.state,
    (state) => wantsSound(state) && state.playable?.ref.accountId === accountId,
  )
  if (status === 'signed-out' && waiting + refused === 0) return null
  // What is playing always has a few seconds to send, which is no backlog.
  const isKeepingUp = isPlaying && status === 'online' && waiting <= 1
  const words = [
    isKeepingUp ? t('syncing') : waiting > 0 ? t('waiting', { count: waiting }) : t('synced'),
    refused > 0 && t('refused', { count: refused }),
  ]
  return (
    <View style={styles.line}>
      <Icon name={isKeepingUp || waiting > 0 ? 'cloudUpload' : 'synced'} size={16} tone="soft" />
      <Text variant="caption" tone="soft" style={styles.words}>
        {dotted(...words)}
      </Text>
    </View>
  )
}
