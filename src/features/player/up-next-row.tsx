import { useCore } from '@/bindings/core-context'
import { useCanPlay } from '@/bindings/use-can-play'
import { ItemCover } from '@/bindings/item-cover'
import { useEpisode } from '@/bindings/use-episode'
import { useValue } from '@/bindings/use-value'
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

function useLabel(ref: PlayableRef) {
  const { downloads, libraries } = useCore()
  const { t } = useTranslation('player')
  const { found } = useEpisode(ref)
  const saved = useValue(libraries.details.state(ref)).item ?? downloads.kept(ref)
  const item = saved ?? libraries.summary(ref)
  if (found) return { item: found.show, title: found.episode.title, byline: found.show.title }
  if (ref.episodeId !== null) return { item, title: t('queue.unknown'), byline: item?.title }
  return { item, title: item?.title ?? t('queue.unknown'), byline: item?.authors.join(', ') }
}

export function UpNextRow({ playableRef: ref, index, count, lines, onPlay }: Props) {
  const { player, upNext } = useCore()
  const { t } = useTranslation('player')
  const { item, title, byline } = useLabel(ref)
  const canPlay = useCanPlay(ref)
  const named = (action: string) => t('named', { action, title })

  return (
    <Row
      serif
      lines={lines}
      title={title}
      subtitle={canPlay ? byline : t('notDownloaded')}
      label={named(t('play', { ns: 'common' }))}
      leading={
        <ItemCover
          itemRef={ref}
          coverVersion={item?.coverVersion ?? null}
          title={item?.title ?? title}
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
