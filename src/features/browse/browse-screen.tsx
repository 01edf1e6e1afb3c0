import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { CopyProgress, LibraryBanner, NoLibrary } from '@/components/library-notices'
import { SearchButton } from '@/components/search-button'
import { useCatalogue } from '@/hooks/use-catalogue'
import { useValue } from '@/hooks/use-value'
import type { GroupKind } from '@/core/catalogue/listing/groups'
import { useTranslation } from '@/i18n'
import { Button, IconButton, Screen, space, Tabs, TARGET, useLayout } from '@/ui'
import { CollectionsTab, NamedGroupsTab } from './group-tabs'
import { LibraryMenu } from './library-menu'
import { Titles } from './titles/titles'
import { useFollowedParam } from './use-followed-param'

const BOOK_TABS = ['titles', 'series', 'collections', 'authors', 'narrators'] as const
const PODCAST_TABS = ['titles', 'new', 'latest', 'in-progress'] as const
const TABS = [...BOOK_TABS, ...PODCAST_TABS] as const
const KIND_OF_TAB = { series: 'series', authors: 'author', narrators: 'narrator' } satisfies Record<
  string,
  GroupKind
>

const openPlaylists = () => router.push('/playlists')

interface Props {
  /** Draws a podcast library's tabs of episodes. */
  episodeList: (libraryId: string, list: 'new' | 'latest' | 'in-progress') => ReactNode
}

export function BrowseScreen({ episodeList }: Props) {
  const { accounts, libraries } = useCore()
  const { t } = useTranslation('library')
  const accountId = useValue(accounts.activeId)
  const library = useValue(libraries.selected)
  const catalogue = useCatalogue(library?.id)
  const [chosenTab, setTab] = useFollowedParam('tab', TABS)
  const { gutter, short, mode } = useLayout()
  const title = t('tabs.browse', { ns: 'common' })

  if (accountId === null || !library || !catalogue) {
    return (
      <Screen title={title}>
        <NoLibrary />
      </Screen>
    )
  }
  const tabs: readonly (typeof chosenTab)[] = library.mediaType === 'book' ? BOOK_TABS : PODCAST_TABS
  const tab = tabs.includes(chosenTab) ? chosenTab : 'titles'
  const key = `${library.id}/${tab}`
  const shared = { accountId, catalogue }
  const areTabsInHeader = short && mode !== 'phone'
  const tabStrip = (
    <View>
      <Tabs
        label={t('browseBy')}
        options={tabs.map((value) => ({ value, label: t(`tab.${value}`) }))}
        value={tab}
        onChange={setTab}
        style={library.mediaType === 'podcast' && { marginRight: TARGET + space.sm }}
      />
      {library.mediaType === 'podcast' && (
        <IconButton
          icon="add"
          tone="accent"
          label={t('addPodcast')}
          style={{ position: 'absolute', right: gutter - space.md }}
          onPress={() => router.push('/podcast-search')}
        />
      )}
    </View>
  )

  return (
    <Screen
      title={title}
      scroll={false}
      header={areTabsInHeader ? <View style={{ marginLeft: -gutter }}>{tabStrip}</View> : undefined}
      actions={
        <>
          <LibraryMenu />
          {short ? (
            <IconButton icon="playlist" label={t('playlists')} onPress={openPlaylists} />
          ) : (
            mode !== 'sidebar' && (
              <Button variant="quiet" shortIcon="playlist" title={t('playlists')} onPress={openPlaylists} />
            )
          )}
          <SearchButton />
        </>
      }
    >
      {!areTabsInHeader && tabStrip}
      <LibraryBanner catalogue={catalogue} />
      <CopyProgress catalogue={catalogue} />
      {tab === 'titles' ? (
        <Titles key={key} {...shared} />
      ) : tab === 'new' || tab === 'latest' || tab === 'in-progress' ? (
        episodeList(library.id, tab)
      ) : tab === 'collections' ? (
        <CollectionsTab key={key} {...shared} />
      ) : (
        <NamedGroupsTab key={key} {...shared} kind={KIND_OF_TAB[tab]} />
      )}
    </Screen>
  )
}
