import { useState } from 'react'
import { cleanName, entryKey, playlistsIn, type PlaylistEntry } from '@/core/model/playlist'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { CheckRow, Row, Sheet, useToast } from '@/ui'
import { useCore } from './core-context'
import { PlaylistNameForm } from './playlist-name-form'
import { useEpisode } from './use-episode'
import { usePlaylistRemoval } from './use-playlist-removal'
import { useRows } from './use-value'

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

/** Its words stand until the server sends its own. */
function useEntry(ref: PlayableRef): PlaylistEntry {
  const { libraries, downloads } = useCore()
  const { found } = useEpisode(ref)
  const item = libraries.summary(ref) ?? libraries.details.state(ref).get().item ?? downloads.kept(ref)
  return {
    itemId: ref.itemId,
    episodeId: ref.episodeId,
    title: (found?.episode ?? item)?.title ?? '',
    byline: found?.show.title ?? item?.authors.join(', ') ?? '',
    durationSec: (found?.episode ?? item)?.durationSec ?? 0,
    coverVersion: (found?.show ?? item)?.coverVersion ?? null,
  }
}

function Choices({ playableRef, libraryId, onClose }: Props) {
  const { playlists } = useCore()
  const { t } = useTranslation('playlists')
  const toast = useToast()
  const { removeEntry } = usePlaylistRemoval()
  const entry = useEntry(playableRef)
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
          subtitle={t('entries', { count: playlist.entries.length })}
          value={playlist.entries.some((held) => entryKey(held) === entryKey(entry))}
          onChange={(wanted) =>
            wanted ? playlists.add(playlist.id, entry) : void removeEntry(playlist, entry)
          }
        />
      ))}
    </>
  )
}
