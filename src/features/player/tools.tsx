import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useAddBookmark } from '@/hooks/use-add-bookmark'
import { useValue } from '@/hooks/use-value'
import type { Playable } from '@/core/model/item'
import { useFormat, useTranslation } from '@/i18n'
import { Anchor, Button, IconButton } from '@/ui'
import { SleepSheet } from './sleep/sleep-sheet'
import { SleepButton } from './sleep/sleep-controls'
import { SpeedSheet } from './speed-sheet'

interface Props {
  playable: Playable
  /** `bare` keeps only the captions that state a value. */
  look: 'captioned' | 'bare'
  onShowBookmarks: () => void
  onOpenChapters?: () => void
  onOpenNotes?: () => void
}

export function Tools({ playable, look, onShowBookmarks, onOpenChapters, onOpenNotes }: Props) {
  const { player, sleep } = useCore()
  const { t } = useTranslation('player')
  const speed = useFormat().speed(useValue(player.speed))
  const isSleepSet = useValue(sleep.mode) !== 'off'
  const addBookmark = useAddBookmark(onShowBookmarks)
  const [shown, setShown] = useState<'speed' | 'sleep' | null>(null)
  const onClose = () => setShown(null)
  const uncaptioned = look === 'bare' && { caption: undefined }

  return (
    <View style={styles.row}>
      <Anchor style={styles.tool}>
        {look === 'bare' ? (
          <Button
            variant="plain"
            title={speed}
            label={t('speed.button', { speed })}
            onPress={() => setShown('speed')}
          />
        ) : (
          <IconButton
            icon="speed"
            label={t('speed.button', { speed })}
            caption={speed}
            onPress={() => setShown('speed')}
          />
        )}
        <SpeedSheet open={shown === 'speed'} onClose={onClose} isEpisode={playable.ref.episodeId !== null} />
      </Anchor>
      <Anchor style={styles.tool}>
        <SleepButton
          style={styles.filling}
          onPress={() => setShown('sleep')}
          {...(!isSleepSet && uncaptioned)}
        />
        <SleepSheet open={shown === 'sleep'} onClose={onClose} playable={playable} />
      </Anchor>
      <IconButton
        style={styles.tool}
        icon="addBookmark"
        label={t('bookmark.add')}
        caption={t('bookmark.caption')}
        onPress={addBookmark}
        {...uncaptioned}
      />
      {onOpenNotes && (
        <IconButton
          style={styles.tool}
          icon="notes"
          label={t('notes', { ns: 'podcasts' })}
          caption={t('notes', { ns: 'podcasts' })}
          onPress={onOpenNotes}
          {...uncaptioned}
        />
      )}
      {onOpenChapters && (
        <IconButton
          style={styles.tool}
          icon="chapters"
          label={t('chapters')}
          caption={t('chapters')}
          onPress={onOpenChapters}
          {...uncaptioned}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tool: { flex: 1 },
  filling: { flexGrow: 1 },
})
