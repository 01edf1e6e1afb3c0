import { useCallback } from 'react'
import { useCore } from '@/hooks/core-context'
import { chapterSpan } from '@/core/model/chapters'
import type { Chapter, Playable } from '@/core/model/item'
import { useFormat } from '@/i18n'
import { List, Row, rowHeight, useLayout } from '@/ui'
import { useChapterIndex } from './use-playback'

const keyOf = (_chapter: Chapter, index: number) => String(index)

/** Follows the live position. A book's page has a list of its own, which follows the saved one. */
export function PlayerChapters({ playable, onChosen }: { playable: Playable; onChosen?: () => void }) {
  const { player } = useCore()
  const format = useFormat()
  const { fontScale } = useLayout()
  const currentIndex = useChapterIndex(playable)

  const renderItem = useCallback(
    (chapter: Chapter, index: number) => {
      const { startSec, endSec } = chapterSpan(playable.chapters, index, playable.durationSec)
      return (
        <Row
          title={chapter.title}
          value={format.clock(endSec - startSec)}
          lines={1}
          current={index === currentIndex}
          onPress={() => {
            onChosen?.()
            void player.play(playable.ref, { fromSec: player.savedSecOf(startSec) })
          }}
        />
      )
    },
    [playable, player, format, currentIndex, onChosen],
  )

  return (
    <List
      data={playable.chapters}
      keyOf={keyOf}
      renderItem={renderItem}
      itemHeight={rowHeight(fontScale, { lines: 1 })}
      initialIndex={currentIndex}
    />
  )
}
