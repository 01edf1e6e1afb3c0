import { router } from 'expo-router'
import { useCore } from '@/bindings/core-context'
import { CopyProgress, LibraryBanner, NoLibrary } from '@/bindings/library-notices'
import { SearchButton } from '@/bindings/search-button'
import { useCatalogue } from '@/bindings/use-catalogue'
import { useValue } from '@/bindings/use-value'
import type { GroupKind } from '@/core/library/groups'
import { TITLE_SORTS } from '@/core/library/listing'
import { useTranslation } from '@/i18n'
import { Chip, ChipRow, IconButton, Screen, Tabs } from '@/ui'
import { CollectionsTab, NamedGroupsTab } from './group-tabs'
import { LibraryMenu } from './library-menu'
import { TitlesTab } from './titles-tab'
import { useFollowedParam } from './use-followed-param'

const TABS = ['titles', 'series', 'collections', 'authors', 'narrators'] as const
const KIND_OF_TAB = { series: 'series', authors: 'author', narrators: 'narrator' } satisfies Record<
  string,
  GroupKind
>

export function BrowseScreen() {
  const { accounts, libraries } = useCore()
  const { t } = useTranslation('library')
  const accountId = useValue(accounts.activeId)
  const library = useValue(libraries.selected)
  const catalogue = useCatalogue(library?.id)
  const [chosenTab, setTab] = useFollowedParam('tab', TABS)
  const [sort, setSort] = useFollowedParam('sort', TITLE_SORTS)
  const title = t('tabs.browse', { ns: 'common' })

  if (accountId === null || !library || !catalogue) {
    return (
      <Screen title={title}>
        <NoLibrary />
      </Screen>
    )
  }
  const tab = library.mediaType === 'podcast' ? 'titles' : chosenTab
  const key = `${library.id}/${tab}`
  const shared = { accountId, catalogue }

  return (
    <Screen
      title={title}
      scroll={false}
      actions={
        <>
          <LibraryMenu />
          <IconButton icon="playlist" label={t('playlists')} onPress={() => router.push('/playlists')} />
          <SearchButton />
        </>
      }
    >
      {library.mediaType === 'book' ? (
        <Tabs
          label={t('browseBy')}
          options={TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      ) : (
        <ChipRow>
          <Chip icon="add" title={t('addPodcast')} onPress={() => router.push('/podcast-search')} />
        </ChipRow>
      )}
      <LibraryBanner catalogue={catalogue} />
      <CopyProgress catalogue={catalogue} />
      {tab === 'titles' ? (
        <TitlesTab key={key} {...shared} mediaType={library.mediaType} sort={sort} onSort={setSort} />
      ) : tab === 'collections' ? (
        <CollectionsTab key={key} {...shared} />
      ) : (
        <NamedGroupsTab key={key} {...shared} kind={KIND_OF_TAB[tab]} />
      )}
    </Screen>
  )
}
