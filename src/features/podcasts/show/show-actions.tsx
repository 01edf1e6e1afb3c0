import { router } from 'expo-router'
import { useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { useRowPart } from '@/hooks/use-value'
import { keyOf, type ItemRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { Chip, ChoiceSheet, IconButton } from '@/ui'
import { fetchHref } from '../links'
import { SkipsButton } from './skips-button'

const AUTO_DOWNLOAD_COUNTS = [0, 1, 2, 3, 5, 10]

/** What concerns the show as a whole: in its screen's top bar. */
export function ShowActions({ showRef, canFetch }: { showRef: ItemRef; canFetch: boolean }) {
  const { shows } = useCore()
  const { t } = useTranslation('podcasts')
  const [choosing, setChoosing] = useState(false)
  const kept = useRowPart(shows.rows, keyOf(showRef), () => shows.of(showRef).autoDownloadCount)
  const wordsFor = (count: number) =>
    count === 0 ? t('autoDownload.off') : t('autoDownload.newest', { count })
  return (
    <>
      {canFetch && (
        <Chip
          icon="cloudDownload"
          title={t('fetch.title')}
          onPress={() => router.push(fetchHref(showRef.itemId))}
        />
      )}
      <SkipsButton showRef={showRef} />
      <IconButton
        icon="settings"
        tone={kept > 0 ? 'accent' : undefined}
        label={`${t('autoDownload.title')}: ${wordsFor(kept)}`}
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('autoDownload.title')}
        options={AUTO_DOWNLOAD_COUNTS.map((value) => ({ value, label: wordsFor(value) }))}
        value={kept}
        onChange={(autoDownloadCount) => shows.change(showRef, { autoDownloadCount })}
      />
    </>
  )
}
