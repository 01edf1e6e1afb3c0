import { StyleSheet, View } from 'react-native'
import { percentHeard, statusOf } from '@/core/model/progress'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { ProgressBar, space, Text } from '@/ui'
import { useCore } from '@/hooks/core-context'
import { useRow } from '@/hooks/use-value'

/** A progress bar with words. It is a component of its own, so that a tick draws nothing else again. */
export function ProgressLine({ playableRef }: { playableRef: PlayableRef }) {
  const { t } = useTranslation('library')
  const format = useFormat()
  const row = useRow(useCore().progress.rows, keyOf(playableRef))
  const status = statusOf(row)
  const share = status === 'finished' ? 1 : percentHeard(row) / 100
  return (
    <View style={styles.line}>
      <ProgressBar value={share} label={t('progress')} />
      <Text variant="caption" tone="soft" tabular>
        {status === 'in-progress' ? t('shareHeard', { share: format.percent(share) }) : t(`status.${status}`)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({ line: { gap: space.xs } })
