import { useCore } from '@/bindings/core-context'
import { useCanPlay } from '@/bindings/use-can-play'
import { useItemMarks } from '@/bindings/use-item-marks'
import { useSelected } from '@/bindings/use-value'
import { entryRef, type Playlist, type PlaylistEntry } from '@/core/model/playlist'
import { keyOf } from '@/core/model/refs'
import { playPlaylist } from '@/core/playlists/play-playlist'
import { useFormat, useTranslation } from '@/i18n'
import { Icon, IconButton, Row } from '@/ui'
import { EntryCover } from './playlist-cover'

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
  const loaded = useSelected(
    core.player.state,
    ({ playable }) => !!playable && keyOf(playable.ref) === keyOf(ref),
  )
  const { title } = entry
  const length = [format.duration(entry.durationSec), share > 0 && format.percent(share)]
  const subtitle = (canPlay ? [...length, entry.byline] : [notDownloaded]).filter(Boolean).join(' · ')

  // At an end of the list the button only fades, since a disabled one would lose the keyboard's focus.
  const mover = (icon: 'moveUp' | 'moveDown', toIndex: number) => (
    <IconButton
      icon={icon}
      size={18}
      label={t(icon, { title })}
      style={!playlist.entries[toIndex] && { opacity: 0.4 }}
      onPress={() => core.playlists.move(playlist.id, entry, toIndex)}
    />
  )

  return (
    <Row
      serif
      lines={2}
      title={title}
      subtitle={subtitle}
      current={loaded}
      label={
        reordering ? title : [t('playEntry', { title }), ...(canPlay ? spoken : [notDownloaded])].join(', ')
      }
      leading={<EntryCover accountId={playlist.accountId} entry={entry} size={COVER_SIZE} />}
      accessory={badge && !reordering && <Icon name={badge} size={18} tone="soft" />}
      trailing={
        reordering ? (
          <>
            {mover('moveUp', index - 1)}
            {mover('moveDown', index + 1)}
          </>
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
