import { router } from 'expo-router'
import { useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { playableHref } from '@/hooks/links'
import { PlaylistNameForm } from '@/components/playlist-name-form'
import { usePlaylistRemoval } from '@/hooks/use-playlist-removal'
import { useQueueActions } from '@/hooks/use-queue-actions'
import { entryKey, entryRef, type Playlist, type PlaylistEntry } from '@/core/model/playlist'
import { useTranslation } from '@/i18n'
import { goBack, IconButton, Menu, Sheet, useToast } from '@/ui'
import { useHeldIndex } from './use-held-index'

export function PlaylistMenu({ playlist }: { playlist: Playlist }) {
  const { playlists } = useCore()
  const { t } = useTranslation('playlists')
  const { removePlaylist } = usePlaylistRemoval()
  const [shown, setShown] = useState<'menu' | 'rename' | null>(null)
  const close = () => setShown(null)
  const remove = async () => (await removePlaylist(playlist)) && goBack()

  function rename(name: string) {
    playlists.rename(playlist.id, name)
    close()
  }

  return (
    <>
      <IconButton icon="more" label={t('more', { ns: 'common' })} onPress={() => setShown('menu')} />
      <Menu
        open={shown === 'menu'}
        onClose={close}
        title={playlist.name}
        actions={[
          ...useQueueActions(playlist.entries.map((entry) => entryRef(playlist.accountId, entry))),
          { title: t('rename'), icon: 'edit', onPress: () => setShown('rename') },
          { title: t('delete'), icon: 'delete', danger: true, onPress: () => void remove() },
        ]}
      />
      <Sheet open={shown === 'rename'} onClose={close} title={t('rename')}>
        <PlaylistNameForm
          name={playlist.name}
          confirm={t('save', { ns: 'common' })}
          onSave={rename}
          onCancel={close}
        />
      </Sheet>
    </>
  )
}

interface EntryMenuProps {
  playlist: Playlist
  entry: PlaylistEntry
  onClose: () => void
}

export function EntryMenu({ playlist, entry, onClose }: EntryMenuProps) {
  const { playlists } = useCore()
  const { t } = useTranslation('playlists')
  const toast = useToast()
  const { removeEntry } = usePlaylistRemoval()
  const heldIndex = useHeldIndex(playlist)(entry)
  const { id, entries } = playlist
  const index = entries.findIndex((held) => entryKey(held) === entryKey(entry))

  async function remove() {
    if (!(await removeEntry(playlist, entry))) return
    if (entries.length === 1) return goBack()
    const undo = { title: t('undo', { ns: 'common' }), onPress: () => playlists.add(id, entry, heldIndex) }
    toast({ message: t('removed', { title: entry.title }), action: undo })
  }

  return (
    <Menu
      open
      onClose={onClose}
      title={entry.title}
      actions={[
        { title: t('open'), icon: 'info', onPress: () => router.push(playableHref(entry)) },
        ...useQueueActions([entryRef(playlist.accountId, entry)]),
        index > 0 && { title: t('toTop'), icon: 'moveUp', onPress: () => playlists.move(id, entry, 0) },
        index < entries.length - 1 && {
          title: t('toEnd'),
          icon: 'moveDown',
          onPress: () => playlists.move(id, entry, Infinity),
        },
        { title: t('removeEntry'), icon: 'minus', danger: true, onPress: () => void remove() },
      ]}
    />
  )
}
