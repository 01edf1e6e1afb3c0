import { router } from 'expo-router'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCoverMenu } from '@/hooks/use-cover-menu'
import { playableHref } from '@/hooks/links'
import { PlayControl } from '@/components/play-control'
import { PlayableCover } from '@/components/playable-cover'
import { useDownloadActions } from '@/hooks/use-download-actions'
import { useDownloadStatus } from '@/hooks/use-download-status'
import type { Download } from '@/core/downloads/contract'
import { useFormat, useTranslation } from '@/i18n'
import { dotted, IconButton, ProgressBar, Row, space, Text } from '@/ui'

const COVER_SIZE = 56

export const DownloadRow = memo(function DownloadRow({ download }: { download: Download }) {
  const { t } = useTranslation('downloads')
  const format = useFormat()
  const actions = useDownloadActions()
  const { ref, state, totalBytes, onServer, automatic } = download
  const { step, problem, words, share, receivedBytes, bytesPerSec } = useDownloadStatus(ref, download)
  const menu = useCoverMenu(ref)
  const title = download.title || t('untitled')
  const isComplete = state === 'complete'
  const total = format.bytes(totalBytes)

  const details = isComplete ? (
    <>
      <Text variant="caption" tone="soft" tabular>
        {dotted(words, format.duration(download.durationSec), total, automatic && t('automatic'))}
      </Text>
      {onServer !== 'same' && (
        <Text variant="caption" tone="soft">
          {t(`onServer.${onServer}`)}
        </Text>
      )}
    </>
  ) : problem ? (
    <>
      <Text variant="caption" tone="soft" tabular>
        {dotted(words, totalBytes > 0 && total)}
      </Text>
      <Text variant="small" tone="danger">
        {problem.cause}
      </Text>
      <Text variant="caption" tone="soft">
        {problem.advice}
      </Text>
    </>
  ) : (
    <View style={styles.progress}>
      <Text variant="caption" tone="soft" tabular>
        {dotted(words, bytesPerSec > 0 && format.bytesPerSec(bytesPerSec))}
      </Text>
      <ProgressBar value={share} />
      {totalBytes > 0 && (
        <Text variant="caption" tone="soft" tabular>
          {receivedBytes > 0 ? t('received', { received: format.bytes(receivedBytes), total }) : total}
        </Text>
      )}
    </View>
  )

  return (
    <Row
      serif
      divider
      lines={2}
      title={title}
      subtitle={download.byline}
      onPress={() => router.push(playableHref(ref))}
      {...menu}
      leading={<PlayableCover playable={{ ...download, title }} size={COVER_SIZE} />}
      trailing={
        <>
          {step ? (
            <IconButton
              size={20}
              tone="accent"
              icon={step.icon}
              label={t(`named.${step.name}`, { title })}
              onPress={step.run}
            />
          ) : (
            <PlayControl compact playableRef={ref} durationSec={download.durationSec} title={title} />
          )}
          <IconButton
            icon={isComplete ? 'delete' : 'close'}
            size={20}
            tone="soft"
            label={t(isComplete ? 'named.delete' : 'named.cancel', { title })}
            onPress={() => void actions.remove(download)}
          />
        </>
      }
    >
      {details}
    </Row>
  )
})

const styles = StyleSheet.create({ progress: { gap: space.xs, marginTop: 2 } })
