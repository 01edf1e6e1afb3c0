import { useMemo, useRef, useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { AwaitingCopy } from '@/components/library-notices'
import { useListing } from '@/hooks/use-catalogue'
import { useLibraryView } from '@/hooks/use-library-view'
import { useSelected } from '@/hooks/use-value'
import { titleJumpPoints } from '@/core/browse/jump-points'
import type { LibraryView } from '@/core/browse/library-views'
import { NO_FILTER } from '@/core/browse/titles/view'
import type { Catalogue } from '@/core/catalogue/contract'
import { useTranslation } from '@/i18n'
import { EmptyState, IconButton, LoadingState, useLayout, type ListHandle } from '@/ui'
import { FilterBar } from '../filter-bar'
import { JumpButton, SHORTEST_JUMPED_LIST } from '../jump-button'
import { SortButton } from './sort-button'
import { TitleFilters } from './title-filters'
import { TitleList } from './title-list'
import { TitlesSummary } from './titles-summary'
import { useTitles } from './use-titles'

type Choices = Pick<LibraryView, 'order' | 'filter'>

interface Props {
  accountId: string
  catalogue: Catalogue
  /** Shown in place of the remembered order and filter, which it leaves as they are. */
  preset?: Choices
}

export function Titles({ accountId, catalogue, preset }: Props) {
  const { t } = useTranslation('library')
  const { short } = useLayout()
  const { libraryId } = catalogue
  const mediaType = useSelected(
    useCore().libraries.list,
    (all) => all.find(({ id }) => id === libraryId)?.mediaType ?? 'book',
  )
  const listing = useListing(catalogue)
  const [remembered, remember] = useLibraryView(accountId, libraryId)
  const [passing, setPassing] = useState(preset)
  const [text, setText] = useState('')
  const list = useRef<ListHandle>(null)
  const { order, filter } = passing ?? remembered
  const view = useMemo(() => ({ order, filter, text }), [order, filter, text])
  const shown = useTitles(accountId, listing, view)
  const titles = shown?.titles ?? []
  const { sort } = shown?.view.order ?? order
  const otherLayout = remembered.layout === 'covers' ? 'list' : 'covers'
  const choose = (part: Partial<Choices>) => (passing ? setPassing({ ...passing, ...part }) : remember(part))

  function showAll() {
    setText('')
    choose({ filter: NO_FILTER })
  }

  function empty() {
    if (!listing?.complete) return <AwaitingCopy catalogue={catalogue} />
    if (!shown) return <LoadingState />
    if (listing.items.length > 0)
      return (
        <EmptyState icon="search" title={t('noMatches')} action={{ title: t('showAll'), onPress: showAll }} />
      )
    const what = mediaType === 'book' ? 'titles' : 'shows'
    return <EmptyState icon={mediaType} title={t(`empty.${what}`)} message={t(`emptyHint.${what}`)} />
  }

  const bar = (
    <FilterBar text={text} onText={setText}>
      {titles.length >= SHORTEST_JUMPED_LIST && (
        <JumpButton
          count={titles.length}
          jumpPoints={() => titleJumpPoints(titles, sort, listing?.ignoredPrefixes ?? [])}
          onJump={(index) => list.current?.jumpTo(index)}
        />
      )}
      <SortButton mediaType={mediaType} order={order} onChange={(chosen) => choose({ order: chosen })} />
      <IconButton
        icon={otherLayout}
        size={20}
        caption={t(`layout.${otherLayout}`)}
        label={t(`showAs.${otherLayout}`)}
        onPress={() => remember({ layout: otherLayout })}
      />
    </FilterBar>
  )
  const filters = listing && (
    <>
      <TitleFilters
        accountId={accountId}
        listing={listing}
        mediaType={mediaType}
        view={view}
        onChange={(chosen) => choose({ filter: chosen })}
      />
      {shown && <TitlesSummary count={titles.length} view={shown.view} />}
    </>
  )

  return (
    <>
      {!short && bar}
      <TitleList
        ref={list}
        accountId={accountId}
        data={titles}
        sort={sort}
        layout={remembered.layout}
        header={
          <>
            {short && bar}
            {filters}
          </>
        }
        empty={titles.length === 0 ? empty() : null}
        resetKey={JSON.stringify(shown?.view ?? view)}
      />
    </>
  )
}
