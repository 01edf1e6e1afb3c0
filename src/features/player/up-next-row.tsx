import { useCore } from '@/bindings/core-context'
import { useCanPlay } from '@/bindings/use-can-play'
import { ItemCover } from '@/bindings/item-cover'
import { useEpisode } from '@/bindings/use-episode'
import { useValue } from '@/bindings/use-value'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { IconButton, Row, type IconName } from '@/ui'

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

  // At an end of the list the button only fades, since a disabled one would lose the keyboard's focus.
  const button = (icon: IconName, action: string, onPress: () => void, idle = false) => (
    <IconButton
      icon={icon}
      size={18}
      tone="soft"
      label={t('named', { action, title })}
      style={idle && { opacity: 0.4 }}
      onPress={onPress}
    />
  )

  return (
    <Row
      serif
      lines={lines}
      title={title}
      subtitle={canPlay ? byline : t('notDownloaded')}
      label={t('named', { action: t('play', { ns: 'common' }), title })}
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
          {button('moveUp', t('queue.moveUp'), () => upNext.move(ref, index - 1), index === 0)}
          {button('moveDown', t('queue.moveDown'), () => upNext.move(ref, index + 1), index === count - 1)}
          {button('close', t('remove', { ns: 'common' }), () => upNext.remove(ref))}
        </>
      }
      onPress={() => {
        onPlay?.()
        void player.play(ref)
      }}
    />
  )
}
