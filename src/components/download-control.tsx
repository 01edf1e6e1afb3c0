import { router } from 'expo-router'
import { useEffect, useState, useSyncExternalStore } from 'react'
import type { Download } from '@/core/downloads/contract'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { Button, IconButton, Menu, ToolButton, useToast, type IconName } from '@/ui'
import { useCore } from '@/hooks/core-context'
import { useDownloadActions } from '@/hooks/use-download-actions'
import { useDownloadStatus } from '@/hooks/use-download-status'
import { useRow } from '@/hooks/use-value'

interface Props {
  playableRef: PlayableRef
  title: string
  /** An icon alone, for a row. */
  compact?: boolean
  /** One of a row of `ToolButton`s. */
  asTool?: boolean
}

/** One button through all states, so that it keeps the keyboard's focus. */
export function DownloadControl({ playableRef, title, compact, asTool }: Props) {
  const { downloads } = useCore()
  const { t } = useTranslation('downloads')
  const format = useFormat()
  const actions = useDownloadActions()
  const key = keyOf(playableRef)
  const download = useRow(downloads.rows, key)
  const status = useDownloadStatus(playableRef, download)
  // It holds a folder, because list rows are reused for other items.
  const [menuFor, setMenuFor] = useState<string | null>(null)
  // An item's own page says that it is downloaded only while its files are there.
  useEffect(() => {
    const shown = compact ? undefined : downloads.rows.get(key)
    if (shown) void downloads.verify(shown.ref)
  }, [downloads, key, compact])

  function face(): Face {
    if (!download) {
      const onPress = () => actions.add([playableRef])
      return { icon: 'download', words: t('download'), label: t('named.download', { title }), onPress }
    }
    if (download.state === 'complete') {
      const onPress = () => void actions.remove(download)
      return {
        icon: 'downloaded',
        tone: 'accent',
        words: t('remove'),
        label: t('named.remove', { title }),
        onPress,
      }
    }
    const onPress = () => setMenuFor(download.folder)
    if (status.problem) {
      const words = status.problem.cause
      return { icon: 'warning', tone: 'danger', words, label: `${words}, ${title}`, onPress }
    }
    const detail = status.share > 0 ? format.percent(status.share) : undefined
    const label = [status.words, detail, title].filter(Boolean).join(', ')
    const icon = download.state === 'paused' ? 'pause' : download.state === 'queued' ? 'clock' : 'download'
    return { icon, words: status.words, detail, label, progress: status.share, onPress }
  }

  const { words, detail, label, tone, ...shared } = face()
  return (
    <>
      {compact ? (
        <IconButton {...shared} label={label} tone={tone ?? 'soft'} />
      ) : asTool ? (
        <ToolButton icon={shared.icon} title={words} detail={detail} tone={tone} onPress={shared.onPress} />
      ) : (
        <Button
          {...shared}
          title={words}
          detail={detail}
          variant={tone === 'danger' ? 'danger' : 'secondary'}
        />
      )}
      {download && status.step && (
        <Menu
          open={menuFor === download.folder}
          onClose={() => setMenuFor(null)}
          title={title}
          actions={[
            {
              title: t(status.step.name),
              subtitle: status.problem?.advice,
              icon: status.step.icon,
              onPress: status.step.run,
            },
            { title: t('cancel'), icon: 'close', danger: true, onPress: () => void actions.remove(download) },
          ]}
        />
      )}
    </>
  )
}

interface Face {
  icon: IconName
  tone?: 'accent' | 'danger'
  words: string
  detail?: string
  label: string
  progress?: number
  onPress: () => void
}

/** Downloads a series, collection or playlist. Once all of it is queued, it leads to the Downloads screen. */
export function DownloadAllButton({ refs }: { refs: PlayableRef[] }) {
  const { downloads } = useCore()
  const { t } = useTranslation('downloads')
  const actions = useDownloadActions()
  const toast = useToast()
  const stateOf = (ref: PlayableRef) => downloads.rows.get(keyOf(ref))?.state
  const countOf = (...states: (Download['state'] | undefined)[]) =>
    refs.filter((ref) => states.includes(stateOf(ref))).length
  const missing = useSyncExternalStore(downloads.rows.watchAll, () => countOf(undefined, 'failed'))
  const done = useSyncExternalStore(downloads.rows.watchAll, () => countOf('complete'))
  const count = refs.length
  if (count === 0) return null

  if (missing === 0) {
    return (
      <Button
        variant="secondary"
        icon={done === count ? 'downloaded' : 'download'}
        title={done === count ? t('allDownloaded') : t('someDownloaded', { done, count })}
        progress={done === count ? undefined : done / count}
        onPress={() => router.navigate('/downloads')}
      />
    )
  }
  return (
    <Button
      variant="secondary"
      icon="download"
      title={t('downloadAll')}
      onPress={() => actions.add(refs) && toast({ message: t('added', { count: missing }) })}
    />
  )
}
