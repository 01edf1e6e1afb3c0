import { useState } from 'react'
import { cleanName, entryKey, playlistsIn } from '@/core/model/playlist'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { CheckRow, Row, Sheet, useToast } from '@/ui'
import { useCore } from '@/hooks/core-context'
import { PlaylistNameForm } from './playlist-name-form'
import { usePlaylistEntry } from '@/hooks/use-playlist-entry'
import { usePlaylistRemoval } from '@/hooks/use-playlist-removal'
import { useShownPlaylist } from '@/hooks/use-shown-playlist'
import { useRows } from '@/hooks/use-value'

interface Props {
  playableRef: PlayableRef
  libraryId: string
  open: boolean
  onClose: () => void
}

export function AddToPlaylistSheet(props: Props) {
  const { t } = useTranslation('playlists')
  return (
    <Sheet open={props.open} onClose={props.onClose} title={t('addTo')}>
      <Choices {...props} />
    </Sheet>
  )
}

function Choices({ playableRef, libraryId, onClose }: Props) {
  const { playlists } = useCore()
  const { t } = useTranslation('playlists')
  const toast = useToast()
  const { removeEntry } = usePlaylistRemoval()
  const entry = usePlaylistEntry(playableRef)
  const shown = useShownPlaylist()
  const choices = playlistsIn(useRows(playlists.rows), playableRef.accountId, libraryId)
  const [naming, setNaming] = useState(choices.length === 0)

  function create(name: string) {
    playlists.create(playableRef.accountId, libraryId, name, [entry])
    onClose()
    toast({ message: t('created', { name: cleanName(name) }) })
  }

  if (naming) {
    const cancel = choices.length === 0 ? onClose : () => setNaming(false)
    return <PlaylistNameForm confirm={t('createAndAdd')} onSave={create} onCancel={cancel} />
  }
  return (
    <>
      <Row icon="add" title={t('new')} onPress={() => setNaming(true)} />
      {choices.map((playlist) => (
        <CheckRow
          key={playlist.id}
          title={playlist.name}
          subtitle={t('entries', { count: shown(playlist).entries.length })}
          value={playlist.entries.some((held) => entryKey(held) === entryKey(entry))}
          onChange={(wanted) =>
            wanted ? playlists.add(playlist.id, entry) : void removeEntry(playlist, entry)
          }
        />
      ))}
    </>
  )
}
