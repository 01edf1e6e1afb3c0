import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import { chapterAt } from '@/core/model/chapters'
import type { Playable } from '@/core/model/item'
import { useFormat, useTranslation } from '@/i18n'
import { IconButton, useToast } from '@/ui'
import type { PlayerSheet } from './player-sheets'
import { SleepButton } from './sleep-controls'

interface Props {
  playable: Playable
  showsChapters: boolean
  onOpen: (sheet: PlayerSheet) => void
}

export function Tools({ playable, showsChapters, onOpen }: Props) {
  const { bookmarks, player } = useCore()
  const { t } = useTranslation('player')
  const format = useFormat()
  const toast = useToast()
  const speed = format.speed(useValue(player.speed))

  function addBookmark() {
    const positionSec = player.positionSec.get()
    const title = chapterAt(playable.chapters, positionSec)?.title || t('bookmark.untitled')
    bookmarks.add(playable.ref, player.savedSecOf(positionSec), title)
    toast({
      message: t('bookmark.added', { time: format.clock(positionSec) }),
      action: { title: t('bookmark.show'), onPress: () => onOpen('bookmarks') },
    })
  }

  return (
    <View style={styles.row}>
      <IconButton
        style={styles.tool}
        icon="speed"
        label={t('speed.button', { speed })}
        caption={speed}
        onPress={() => onOpen('speed')}
      />
      <SleepButton style={styles.tool} onPress={() => onOpen('sleep')} />
      <IconButton
        style={styles.tool}
        icon="addBookmark"
        label={t('bookmark.add')}
        caption={t('bookmark.caption')}
        onPress={addBookmark}
      />
      {showsChapters && (
        <IconButton
          style={styles.tool}
          icon="chapters"
          label={t('chapters')}
          caption={t('chapters')}
          onPress={() => onOpen('chapters')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, tool: { flex: 1 } })
