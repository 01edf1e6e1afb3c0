import { useCallback, useRef, useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { ItemTile } from '@/components/item-tile'
import { AwaitingCopy } from '@/components/library-notices'
import { useListing } from '@/hooks/use-catalogue'
import { isFiltering, NO_FILTER } from '@/core/browse/filter-lists'
import type { Catalogue } from '@/core/catalogue/contract'
import { titleJumpPoints } from '@/core/browse/jump-points'
import { TITLE_SORTS, type Title, type TitleSort } from '@/core/catalogue/listing/sorted-listing'
import type { MediaType } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { ChoiceSheet, EmptyState, Grid, IconButton, type ListHandle } from '@/ui'
import { FilterBar } from './filter-bar'
import { JumpButton, SHORTEST_JUMPED_LIST } from './jump-button'
import { TitleFilters } from './title-filters'
import { useTitles } from './use-titles'

interface Props {
  accountId: string
  catalogue: Catalogue
  mediaType: MediaType
  sort: TitleSort
  onSort: (sort: TitleSort) => void
}

export function TitlesTab({ accountId, catalogue, mediaType, sort, onSort }: Props) {
  const { libraries } = useCore()
  const { t } = useTranslation('library')
  const listing = useListing(catalogue)
  const [text, setText] = useState('')
  const [filter, setFilter] = useState(NO_FILTER)
  const [sorting, setSorting] = useState(false)
  const grid = useRef<ListHandle>(null)
  const titles = useTitles(accountId, listing, { sort, text, filter })
  const renderTile = useCallback(
    ({ item }: Title, size: number) => <ItemTile accountId={accountId} item={item} size={size} />,
    [accountId],
  )

  function empty() {
    if (!listing?.complete) return <AwaitingCopy catalogue={catalogue} />
    if (text.trim() === '' && !isFiltering(filter)) {
      const what = mediaType === 'book' ? 'titles' : 'shows'
      return <EmptyState icon={mediaType} title={t(`empty.${what}`)} message={t(`emptyHint.${what}`)} />
    }
    const showAll = () => {
      setText('')
      setFilter(NO_FILTER)
    }
    return (
      <EmptyState icon="search" title={t('noMatches')} action={{ title: t('showAll'), onPress: showAll }} />
    )
  }

  return (
    <>
      <FilterBar text={text} onText={setText}>
        {titles.length >= SHORTEST_JUMPED_LIST && (
          <JumpButton
            count={titles.length}
            jumpPoints={() => titleJumpPoints(titles, sort)}
            onJump={(index) => grid.current?.jumpTo(index)}
          />
        )}
        <IconButton
          icon="sort"
          label={t('sortedBy', { sort: t(`sort.${sort}`) })}
          onPress={() => setSorting(true)}
        />
      </FilterBar>
      <Grid
        ref={grid}
        data={titles}
        renderItem={renderTile}
        header={
          <TitleFilters
            mediaType={mediaType}
            genres={listing?.genres ?? []}
            filter={filter}
            onChange={setFilter}
          />
        }
        empty={titles.length === 0 ? empty() : null}
        resetKey={JSON.stringify([sort, text, filter])}
        onRefresh={() => void libraries.refresh()}
      />
      <ChoiceSheet
        open={sorting}
        onClose={() => setSorting(false)}
        title={t('sortBy')}
        options={TITLE_SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={sort}
        onChange={onSort}
      />
    </>
  )
}
