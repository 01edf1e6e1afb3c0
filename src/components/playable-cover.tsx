import type { Playable } from '@/core/model/item'
import { ItemCover } from './item-cover'

interface Props {
  playable: Pick<Playable, 'ref' | 'title' | 'byline' | 'coverVersion'>
  size: number
  raised?: boolean
}

/** An episode wears its show's cover, and without a picture its show's name. */
export function PlayableCover({ playable: { ref, title, byline, coverVersion }, ...look }: Props) {
  const isEpisode = ref.episodeId !== null
  return (
    <ItemCover
      itemRef={ref}
      coverVersion={coverVersion}
      title={isEpisode ? byline : title}
      mediaType={isEpisode ? 'podcast' : 'book'}
      {...look}
    />
  )
}
