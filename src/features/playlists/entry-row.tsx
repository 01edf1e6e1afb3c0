import { useCore } from '@/hooks/core-context'
import { useCanPlay } from '@/hooks/use-can-play'
import { useCoverMenu } from '@/hooks/use-cover-menu'
import { useItemMarks } from '@/hooks/use-item-marks'
import { useIsLoaded } from '@/hooks/use-item-status'
import { entryRef, type Playlist, type PlaylistEntry } from '@/core/model/playlist'
import { playPlaylist } from '@/core/playback/play-playlist'
import { useFormat, useTranslation } from '@/i18n'
import { dotted, Icon, IconButton, MoveButtons, Row } from '@/ui'
import { EntryCover } from './playlist-cover'
import { useHeldIndex } from './use-held-index'

const COVER_SIZE = 52

interface Props {
  playlist: Playlist
  entry: PlaylistEntry
  index: number
  reordering: boolean
  onMenu: (entry: PlaylistEntry) => void
}

export function EntryRow({ playlist, entry, index, reordering, onMenu }: Props) {
  const core = useCore()
  const { t } = useTranslation('playlists')
  const notDownloaded = useTranslation('player').t('notDownloaded')
  const format = useFormat()
  const ref = entryRef(playlist.accountId, entry)
  const canPlay = useCanPlay(ref)
  const { share, badge, spoken } = useItemMarks(ref)
  const loaded = useIsLoaded(ref)
  const heldIndexOf = useHeldIndex(playlist)
  const { title } = entry
  const length = [format.duration(entry.durationSec), share > 0 && format.percent(share)]
  const subtitle = canPlay ? dotted(...length, entry.byline) : notDownloaded

  return (
    <Row
      serif
      lines={2}
      title={title}
      subtitle={subtitle}
      current={loaded}
      {...useCoverMenu(reordering ? null : ref)}
      label={
        reordering ? title : [t('playEntry', { title }), ...(canPlay ? spoken : [notDownloaded])].join(', ')
      }
      leading={<EntryCover accountId={playlist.accountId} entry={entry} size={COVER_SIZE} />}
      accessory={badge && !reordering && <Icon name={badge} size={18} tone="soft" />}
      trailing={
        reordering ? (
          <MoveButtons
            index={index}
            count={playlist.entries.length}
            labelOf={(direction) => t(direction, { title })}
            onMove={(toIndex) =>
              core.playlists.move(playlist.id, entry, heldIndexOf(playlist.entries[toIndex] ?? entry))
            }
          />
        ) : (
          <IconButton
            icon="more"
            tone="soft"
            label={t('entryMenu', { title })}
            onPress={() => onMenu(entry)}
          />
        )
      }
      onPress={reordering ? undefined : () => void playPlaylist(core, playlist, index)}
    />
  )
}
