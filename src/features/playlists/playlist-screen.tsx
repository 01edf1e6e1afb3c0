import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { ConnectionBanner } from '@/components/connection-banner'
import { useCore } from '@/hooks/core-context'
import { DownloadAllButton } from '@/components/download-control'
import { useRouteParams } from '@/hooks/use-route-params'
import { useShownPlaylist } from '@/hooks/use-shown-playlist'
import { useRow, useValue } from '@/hooks/use-value'
import { entryKey, entryRef, type Playlist, type PlaylistEntry } from '@/core/model/playlist'
import { playPlaylist } from '@/core/playback/play-playlist'
import { useTranslation } from '@/i18n'
import {
  Button,
  DetailLayout,
  EmptyState,
  List,
  LONGEST_PLAIN_LIST,
  Screen,
  Section,
  space,
  Text,
  useDetailLayout,
} from '@/ui'
import { EntryRow } from './entry-row'
import { playlistIdAt } from '@/hooks/links'
import { PlaylistCover } from './playlist-cover'
import { EntryMenu, PlaylistMenu } from './playlist-menus'
import { useExtent } from './use-extent'

const PHONE_COVER_SIZE = 150

export function PlaylistScreen() {
  const { accounts, playlists } = useCore()
  const { t } = useTranslation('playlists')
  const { id } = useRouteParams<{ id: string }>()
  const accountId = useValue(accounts.activeId)
  const playlist = useRow(playlists.rows, accountId && playlistIdAt(accountId, id))
  const shown = useShownPlaylist()
  if (playlist && !playlist.gone) return <Contents playlist={shown(playlist)} />
  const action = { title: t('title'), onPress: () => router.replace('/playlists') }
  return (
    <Screen title={t('playlist')} back>
      <EmptyState icon="playlist" title={t('gone')} action={action} />
    </Screen>
  )
}

function Aside({ playlist }: { playlist: Playlist }) {
  const core = useCore()
  const { t } = useTranslation('playlists')
  const { twoPane, coverSize } = useDetailLayout()
  const refs = playlist.entries.map((entry) => entryRef(playlist.accountId, entry))
  return (
    <>
      <View style={{ gap: space.md, alignItems: twoPane ? 'flex-start' : 'center' }}>
        <PlaylistCover playlist={playlist} size={twoPane ? coverSize : PHONE_COVER_SIZE} />
        <Text variant="title" heading={1} center={!twoPane}>
          {playlist.name}
        </Text>
      </View>
      {refs.length > 0 && (
        <View style={{ gap: space.sm }}>
          <Button icon="play" title={t('play')} onPress={() => void playPlaylist(core, playlist)} />
          <DownloadAllButton refs={refs} />
        </View>
      )}
    </>
  )
}

function Contents({ playlist }: { playlist: Playlist }) {
  const { t } = useTranslation('playlists')
  const extentOf = useExtent()
  const [wantsReordering, setReordering] = useState(false)
  const [menuEntry, setMenuEntry] = useState<PlaylistEntry | null>(null)
  const { entries } = playlist
  const reordering = wantsReordering && entries.length > 1
  const toggle = {
    title: reordering ? t('done', { ns: 'common' }) : t('reorder'),
    onPress: () => setReordering(!reordering),
  }
  const browse = { title: t('browse'), onPress: () => router.navigate('/browse') }
  const row = (entry: PlaylistEntry, index: number) => (
    <EntryRow key={entryKey(entry)} {...{ playlist, entry, index, reordering }} onMenu={setMenuEntry} />
  )

  function list(aside: ReactElement | null) {
    const header = (
      <>
        {aside}
        {entries.length === 0 ? (
          <EmptyState title={t('empty')} message={t('emptyHint')} action={browse} />
        ) : (
          <Section title={extentOf(playlist)} action={entries.length > 1 ? toggle : undefined} />
        )}
      </>
    )
    if (entries.length > LONGEST_PLAIN_LIST)
      return <List data={entries} keyOf={entryKey} renderItem={row} header={header} />
    return (
      <ScrollView contentContainerStyle={{ paddingBottom: space.xxl }}>
        {header}
        {entries.map(row)}
      </ScrollView>
    )
  }

  return (
    <Screen
      title={playlist.name}
      hideTitle
      back
      scroll={false}
      actions={<PlaylistMenu playlist={playlist} />}
    >
      <ConnectionBanner />
      <DetailLayout aside={<Aside playlist={playlist} />}>{list}</DetailLayout>
      {menuEntry && <EntryMenu playlist={playlist} entry={menuEntry} onClose={() => setMenuEntry(null)} />}
    </Screen>
  )
}
