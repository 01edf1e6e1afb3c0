import { useCallback, useEffect, useMemo, useState } from 'react'
import { ConnectionBanner } from '@/components/connection-banner'
import { useCore } from '@/hooks/core-context'
import { GroupRow, groupRowHeight } from '@/components/group-row'
import { ItemRow, PlayableRow, ROW_COVER } from '@/components/item-row'
import { playableHref } from '@/hooks/links'
import { useValue } from '@/hooks/use-value'
import { useFormat, useTranslation } from '@/i18n'
import { Banner, EmptyState, FilterField, List, rowHeight, Screen, Section, useLayout } from '@/ui'
import { linesOf, type ResultLine } from './result-lines'

const HEADING_HEIGHT = 64

export function SearchScreen() {
  const { accounts, libraries, search } = useCore()
  const { t } = useTranslation('library')
  const { number } = useFormat()
  const { fontScale } = useLayout()
  const accountId = useValue(accounts.activeId)
  const libraryList = useValue(libraries.list)
  const finder = useValue(search.finder)
  const [query, setQuery] = useState('')
  const lines = useMemo(() => linesOf(finder.find(query), libraryList), [finder, query, libraryList])
  useEffect(() => void search.prepare(), [search, libraryList])

  const renderLine = useCallback(
    (line: ResultLine) => {
      if (accountId === null) return null
      if (line.type === 'item')
        return <ItemRow accountId={accountId} item={line.item} note={line.libraryName} />
      if (line.type === 'group')
        return <GroupRow accountId={accountId} group={line.group} note={line.libraryName} />
      if (line.type === 'episode') {
        const { ref, ...label } = line.episode
        return <PlayableRow {...label} playableRef={ref} mediaType="podcast" href={playableHref(ref)} />
      }
      const { kind, shown, count } = line
      const detail = shown < count ? t('search.best', { shown, total: number(count) }) : number(count)
      return <Section title={t(`search.section.${kind}`)} detail={detail} />
    },
    [accountId, t, number],
  )
  const heightOf = useCallback(
    (line: ResultLine) => {
      if (line.type === 'heading') return Math.ceil(HEADING_HEIGHT * Math.max(1, fontScale))
      return line.type === 'group'
        ? groupRowHeight(line.group.kind, fontScale)
        : rowHeight(fontScale, { leading: ROW_COVER })
    },
    [fontScale],
  )

  const title = t('search', { ns: 'common' })
  return (
    <Screen
      title={title}
      back
      narrow
      scroll={false}
      header={<FilterField label={title} value={query} onChangeText={setQuery} autoFocus />}
    >
      <ConnectionBanner />
      {!finder.complete && <Banner message={t('search.incomplete')} />}
      <List
        data={lines}
        keyOf={keyOf}
        typeOf={typeOf}
        renderItem={renderLine}
        itemHeight={heightOf}
        resetKey={query}
        empty={
          query.trim() === '' ? (
            <EmptyState icon="search" title={t('search.prompt')} message={t('search.promptHint')} />
          ) : (
            <EmptyState
              icon="search"
              title={t('search.nothing', { query: query.trim() })}
              message={t('search.nothingHint')}
            />
          )
        }
      />
    </Screen>
  )
}

const typeOf = (line: ResultLine) => (line.type === 'group' ? line.group.kind : line.type)
// By place and not by content, so that a keystroke redraws the rows on screen and mounts none.
const keyOf = (line: ResultLine, index: number) => `${typeOf(line)}/${index}`
