import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { useCore } from '@/hooks/core-context'
import { useCanPlay } from '@/hooks/use-can-play'
import { useRowPart } from '@/hooks/use-value'
import { chapterExcerpt, chapterReached, chapterState } from '@/core/model/chapters'
import type { Chapter } from '@/core/model/item'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { List, rowHeight, Section, useLayout } from '@/ui'
import { ChapterRow } from './chapter-row'

interface Props {
  playableRef: PlayableRef
  chapters: readonly Chapter[]
  playable: boolean
  /** Scrolls above the chapters. */
  children: ReactNode
  /** To keep it within reach, a long list shows only a few chapters until all are asked for. */
  footer?: ReactElement
}

export function ChapterList({ playableRef, chapters, playable, children, footer }: Props) {
  const { progress, player } = useCore()
  const { t } = useTranslation('item')
  const format = useFormat()
  const { fontScale } = useLayout()
  // A tap that could bring no sound would still move the listener's place.
  const opens = useCanPlay(playableRef) && playable
  const currentIndex = useRowPart(progress.rows, keyOf(playableRef), (row) => chapterReached(chapters, row))
  const [wantsAll, setWantsAll] = useState(!footer)
  const { fromIndex, toIndex } = chapterExcerpt(chapters.length, currentIndex)
  const shown = useMemo(() => {
    const numbered = chapters.map((chapter, index) => ({ ...chapter, index }))
    return wantsAll ? numbered : numbered.slice(fromIndex, toIndex)
  }, [chapters, wantsAll, fromIndex, toIndex])
  const toggle =
    footer && toIndex - fromIndex < chapters.length
      ? {
          title: wantsAll ? t('fewerChapters') : t('allChapters', { number: format.number(chapters.length) }),
          onPress: () => setWantsAll(!wantsAll),
        }
      : undefined
  const renderChapter = useCallback(
    ({ title, startSec, endSec, index }: Chapter & { index: number }) => (
      <ChapterRow
        title={title}
        index={index}
        lengthSec={endSec - startSec}
        state={chapterState(index, currentIndex)}
        onPress={opens ? () => void player.play(playableRef, { fromSec: startSec }) : undefined}
      />
    ),
    [currentIndex, opens, player, playableRef],
  )
  return (
    <List
      data={shown}
      keyOf={({ index }) => String(index)}
      renderItem={renderChapter}
      itemHeight={rowHeight(fontScale, { lines: 1 })}
      footer={footer}
      header={
        <>
          {children}
          {chapters.length > 0 && (
            <Section
              title={t('chapters')}
              detail={toggle ? undefined : format.number(chapters.length)}
              action={toggle}
            />
          )}
        </>
      }
    />
  )
}
