import { View } from 'react-native'
import { PlayableCover } from '@/components/playable-cover'
import { entryRef, type Playlist, type PlaylistEntry } from '@/core/model/playlist'
import { Cover } from '@/ui'

export function EntryCover({
  accountId,
  entry,
  size,
}: {
  accountId: string
  entry: PlaylistEntry
  size: number
}) {
  return <PlayableCover playable={{ ...entry, ref: entryRef(accountId, entry) }} size={size} />
}

const MOST_COVERS = 3
const STEP_SHARE = 0.11

/** The first few covers, one behind the other. */
export function PlaylistCover({ playlist, size }: { playlist: Playlist; size: number }) {
  const byItem = new Map(playlist.entries.map((entry) => [entry.itemId, entry]))
  const shown = [...byItem.values()].slice(0, MOST_COVERS).reverse()
  if (shown.length === 0) return <Cover source={null} title={playlist.name} size={size} kind="book" />
  const step = Math.round(size * STEP_SHARE)
  return (
    <View style={{ width: size, height: size }}>
      {shown.map((entry, index) => (
        <View key={entry.itemId} style={{ position: 'absolute', top: index * step, right: index * step }}>
          <EntryCover accountId={playlist.accountId} entry={entry} size={size - step * (shown.length - 1)} />
        </View>
      ))}
    </View>
  )
}
