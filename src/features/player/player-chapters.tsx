import { useCallback } from 'react'
import { ChapterRow } from '@/components/chapter-row'
import { useCore } from '@/hooks/core-context'
import { chapterSpan, chapterState } from '@/core/model/chapters'
import type { Chapter, Playable } from '@/core/model/item'
import { List, rowHeight, useLayout } from '@/ui'
import { useChapterIndex, useHasEnded } from './use-playback'

const keyOf = (_chapter: Chapter, index: number) => String(index)

/** Follows the live position. A book's page has a list of its own, which follows the saved one. */
export function PlayerChapters({ playable, onChosen }: { playable: Playable; onChosen?: () => void }) {
  const { player } = useCore()
  const { fontScale } = useLayout()
  const indexAtPlace = useChapterIndex(playable)
  const currentIndex = useHasEnded(playable) ? playable.chapters.length : indexAtPlace

  const renderItem = useCallback(
    (chapter: Chapter, index: number) => {
      const { startSec, endSec } = chapterSpan(playable.chapters, index, playable.durationSec)
      return (
        <ChapterRow
          title={chapter.title}
          index={index}
          lengthSec={endSec - startSec}
          state={chapterState(index, currentIndex)}
          onPress={() => {
            onChosen?.()
            void player.play(playable.ref, { fromSec: player.savedSecOf(startSec) })
          }}
        />
      )
    },
    [playable, player, currentIndex, onChosen],
  )

  return (
    <List
      data={playable.chapters}
      keyOf={keyOf}
      renderItem={renderItem}
      itemHeight={rowHeight(fontScale, { lines: 1 })}
      initialIndex={indexAtPlace}
    />
  )
}
