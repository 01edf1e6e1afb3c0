import { router } from 'expo-router'
import { View } from 'react-native'
import { wantsSound } from '@/core/playback/contract'
import { useFormat, useTranslation } from '@/i18n'
import { dotted, Icon, makeStyles, radius, Row, space, Tap, TARGET, Text, type IconName } from '@/ui'
import { useCore } from '@/hooks/core-context'
import { useConnectionStatus } from '@/hooks/use-account'
import { useSelected, useValue } from '@/hooks/use-value'

const useStyles = makeStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
  link: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: radius.md },
}))

interface Props {
  accountId: string
}

function useNeedsAnswer(accountId: string): boolean {
  return useSelected(
    useCore().restore.question,
    (question) => question?.accountId === accountId && question.kind !== 'unmatched',
  )
}

/** Null when there is nothing true to say. */
function useSyncSummary(accountId: string): { icon: IconName; words: string } | null {
  const { t } = useTranslation('sync')
  const format = useFormat()
  const { sync, player } = useCore()
  const { waiting, refused, lastSyncedAtMs, lastRun } = useValue(sync.state(accountId))
  const status = useConnectionStatus(accountId)
  const isPlaying = useSelected(
    player.state,
    (state) => wantsSound(state) && state.playable?.ref.accountId === accountId,
  )
  const needsAnswer = useNeedsAnswer(accountId)
  const isWorking = status === 'online' && lastRun.outcome !== 'failed'
  const waitingWords = waiting > 0 && t('waiting', { count: waiting })

  if (needsAnswer) return { icon: 'info', words: t('needsAnswer', { ns: 'restore' }) }
  if (refused > 0) return { icon: 'warning', words: dotted(waitingWords, t('refused', { count: refused })) }
  // What is playing always has a few seconds to send, which is no backlog.
  if (isWorking && isPlaying && waiting <= 1) return { icon: 'cloudUpload', words: t('syncing') }
  if (waitingWords) return { icon: 'cloudUpload', words: waitingWords }
  if (isWorking && lastRun.outcome === 'none') return { icon: 'cloudUpload', words: t('syncing') }
  if (isWorking) return { icon: 'synced', words: t('synced') }
  if (status === 'signed-out' || lastSyncedAtMs === null) return null
  return { icon: 'clock', words: t('syncedAsOf', { date: format.dayAndTime(lastSyncedAtMs) }) }
}

const openChanges = (account: string) => router.push({ pathname: '/changes', params: { account } })

export function SyncStatus({ accountId }: Props) {
  const styles = useStyles()
  const summary = useSyncSummary(accountId)
  if (!summary) return null
  return (
    <View style={styles.line}>
      <Icon name={summary.icon} size={16} tone="soft" />
      <Text variant="caption" tone="soft" style={styles.words}>
        {summary.words}
      </Text>
    </View>
  )
}

/** The status, which opens the list of unsent changes. */
export function SyncStatusLink({ accountId }: Props) {
  const styles = useStyles()
  const needsAnswer = useNeedsAnswer(accountId)
  if (!useSyncSummary(accountId)) return null
  // The question is on the same screen, and not in the list.
  if (needsAnswer) return <SyncStatus accountId={accountId} />
  return (
    <Tap role="link" style={styles.link} onPress={() => openChanges(accountId)}>
      <SyncStatus accountId={accountId} />
    </Tap>
  )
}

/** Leads to that list from under a row that is itself pressed for something else. */
export function UnsentChangesRow({ accountId }: Props) {
  const { t } = useTranslation('sync')
  const count = useSelected(useCore().sync.changes(accountId), (changes) => changes.length)
  if (count === 0) return null
  return (
    <Row
      chevron
      icon="cloudUpload"
      title={t('changes.show', { count })}
      onPress={() => openChanges(accountId)}
    />
  )
}
