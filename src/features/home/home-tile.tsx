import { ItemTile } from '@/components/item-tile'
import { useCanPlay } from '@/hooks/use-can-play'
import type { ItemSummary } from '@/core/model/item'

/** Dims a book that cannot play while the server is out of reach. */
export function HomeTile(props: { accountId: string; item: ItemSummary; size: number }) {
  const { accountId, item } = props
  const canPlay = useCanPlay({ accountId, itemId: item.id, episodeId: null })
  return <ItemTile {...props} dimmed={item.mediaType === 'book' && !canPlay} />
}
