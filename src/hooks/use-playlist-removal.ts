import type { Playlist, PlaylistEntry } from '@/core/model/playlist'
import { useTranslation } from '@/i18n'
import { useConfirm } from '@/ui'
import { useCore } from './core-context'

/** Both ask before a playlist is lost, and resolve with whether they went ahead. */
export function usePlaylistRemoval() {
  const { playlists } = useCore()
  const { t } = useTranslation('playlists')
  const confirm = useConfirm()
  const ask = ({ name }: Playlist, message: string) =>
    confirm({
      title: t('deleteQuestion', { name }),
      message,
      confirm: t('delete', { ns: 'common' }),
      danger: true,
    })

  return {
    async removePlaylist(playlist: Playlist) {
      const agreed = await ask(playlist, t('deleteDetail'))
      if (agreed) playlists.remove(playlist.id)
      return agreed
    },
    async removeEntry(playlist: Playlist, entry: PlaylistEntry) {
      const agreed = playlist.entries.length > 1 || (await ask(playlist, t('lastEntry')))
      if (agreed) playlists.removeEntry(playlist.id, entry)
      return agreed
    },
  }
}
