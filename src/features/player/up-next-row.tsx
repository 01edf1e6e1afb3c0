import { useCore } from '@/hooks/core-context'
import { useCanPlay } from '@/hooks/use-can-play'
import { ItemCover } from '@/components/item-cover'
import { useItemLabel } from '@/hooks/use-item-label'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { IconButton, MoveButtons, Row } from '@/ui'

export const COVER_SIZE = 44

interface Props {
  playableRef: PlayableRef
  index: number
  count: number
  lines: number
  onPlay?: () => void
}

export function UpNextRow({ playableRef: ref, index, count, lines, onPlay }: Props) {
  const { player, upNext } = useCore()
  const { t } = useTranslation('player')
  const label = useItemLabel(ref)
  const title = label?.title ?? t('queue.unknown')
  const canPlay = useCanPlay(ref)
  const named = (action: string) => t('named', { action, title })

  return (
    <Row
      serif
      lines={lines}
      title={title}
      subtitle={canPlay ? label?.byline : t('notDownloaded')}
      label={named(t('play', { ns: 'common' }))}
      leading={
        <ItemCover
          itemRef={ref}
          coverVersion={label?.coverVersion ?? null}
          title={ref.episodeId === null ? title : (label?.byline ?? title)}
          mediaType={ref.episodeId === null ? 'book' : 'podcast'}
          size={COVER_SIZE}
        />
      }
      trailing={
        <>
          <MoveButtons
            index={index}
            count={count}
            tone="soft"
            labelOf={(direction) => named(t(`queue.${direction}`))}
            onMove={(toIndex) => upNext.move(ref, toIndex)}
          />
          <IconButton
            icon="close"
            size={18}
            tone="soft"
            label={named(t('remove', { ns: 'common' }))}
            onPress={() => upNext.remove(ref)}
          />
        </>
      }
      onPress={() => {
        onPlay?.()
        void player.play(ref)
      }}
    />
  )
}
