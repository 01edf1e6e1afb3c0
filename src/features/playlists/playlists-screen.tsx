import { router } from 'expo-router'
import { useState } from 'react'
import { ConnectionBanner } from '@/components/connection-banner'
import { useCore } from '@/hooks/core-context'
import { PlaylistNameForm } from '@/components/playlist-name-form'
import { useConnectionStatus } from '@/hooks/use-account'
import { useShownPlaylist } from '@/hooks/use-shown-playlist'
import { useRows, useValue } from '@/hooks/use-value'
import { playlistsIn } from '@/core/model/playlist'
import { useTranslation } from '@/i18n'
import { Chip, ChipRow, EmptyState, IconButton, List, LoadingState, Row, Screen, Sheet } from '@/ui'
import { playlistHref } from '@/hooks/links'
import { PlaylistCover } from './playlist-cover'
import { useExtent } from './use-extent'

const COVER_SIZE = 64

export function PlaylistsScreen() {
  const { accounts, libraries, playlists, sync } = useCore()
  const { t } = useTranslation('playlists')
  const shown = useShownPlaylist()
  const extentOf = useExtent()
  const accountId = useValue(accounts.activeId)
  const choices = useValue(libraries.list)
  const selected = useValue(libraries.selected)
  const all = useRows(playlists.rows)
  const failures = useValue(playlists.failures)
  const online = useConnectionStatus() === 'online'
  const [chosenId, setChosenId] = useState<string | null>(null)
  const [naming, setNaming] = useState(false)
  if (accountId === null) return null

  const libraryId = chosenId ?? selected?.id
  const refresh = () => void sync.refresh(accountId)
  const startNaming = () => setNaming(true)
  const create = (name: string) => {
    setNaming(false)
    if (libraryId) router.push(playlistHref({ accountId, id: playlists.create(accountId, libraryId, name) }))
  }
  const action = libraryId ? { title: t('createAndAdd'), onPress: startNaming } : undefined
  const empty = playlists.isKnown(accountId) ? (
    <EmptyState icon="playlist" title={t('none')} message={t('noneHint')} action={action} />
  ) : online && !failures[accountId] ? (
    <LoadingState />
  ) : (
    <EmptyState icon="offline" title={t('unread')} action={action} />
  )

  return (
    <Screen
      title={t('title')}
      back
      narrow
      scroll={false}
      actions={libraryId ? <IconButton icon="add" label={t('new')} onPress={startNaming} /> : null}
    >
      <ConnectionBanner failure={failures[accountId]} onRetry={refresh} />
      {choices.length > 1 && (
        <ChipRow>
          {choices.map(({ id, name, mediaType }) => (
            <Chip
              key={id}
              title={name}
              icon={mediaType}
              selected={id === libraryId}
              onPress={() => setChosenId(id)}
            />
          ))}
        </ChipRow>
      )}
      <List
        data={libraryId ? playlistsIn(all, accountId, libraryId).map(shown) : []}
        keyOf={({ id }) => id}
        resetKey={libraryId}
        onRefresh={refresh}
        empty={empty}
        renderItem={(playlist) => (
          <Row
            serif
            chevron
            lines={2}
            title={playlist.name}
            subtitle={extentOf(playlist)}
            label={`${playlist.name}, ${extentOf(playlist)}`}
            leading={<PlaylistCover playlist={playlist} size={COVER_SIZE} />}
            onPress={() => router.push(playlistHref(playlist))}
          />
        )}
      />
      <Sheet open={naming} onClose={() => setNaming(false)} title={t('new')}>
        <PlaylistNameForm confirm={t('create')} onSave={create} onCancel={() => setNaming(false)} />
      </Sheet>
    </Screen>
  )
}
