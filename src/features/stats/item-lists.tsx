import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { ItemCover } from '@/components/item-cover'
import { itemHref } from '@/hooks/links'
import { useCoverMenu } from '@/hooks/use-cover-menu'
import { useValue } from '@/hooks/use-value'
import type { MediaType } from '@/core/model/item'
import type { Stats } from '@/core/model/stats'
import { useFormat, useTranslation } from '@/i18n'
import { makeStyles, Row, Section, space } from '@/ui'

const COVER_SIZE = 48
const SHOWN_AT_FIRST = 5
const MOST_FINISHED_SHOWN = 50

// With a track behind it, the bar would read as progress through the book.
const useStyles = makeStyles(({ colors }) => ({
  bar: { height: 6, minWidth: 2, marginTop: space.xs, backgroundColor: colors.accent },
}))

/** Looks items up in the libraries' copies, and renders again as those load. */
function useSummaryOf(accountId: string) {
  const { items, libraries } = useCore()
  useValue(libraries.catalogues)
  return (itemId: string) => items.summary({ accountId, itemId })
}

function ShortList({ title, rows }: { title: string; rows: ReactNode[] }) {
  const { t } = useTranslation()
  const [whole, setWhole] = useState(false)
  if (rows.length === 0) return null
  const more = { title: t('more'), label: `${t('more')}: ${title}`, onPress: () => setWhole(true) }
  return (
    <Section title={title} action={!whole && rows.length > SHOWN_AT_FIRST ? more : undefined}>
      {whole ? rows : rows.slice(0, SHOWN_AT_FIRST)}
    </Section>
  )
}

interface LineProps {
  accountId: string
  item: { id: string; title: string; mediaType: MediaType; coverVersion: number | null }
  detail: string
  share?: number
}

function ItemLine({ accountId, item, detail, share }: LineProps) {
  const { id, title, mediaType, coverVersion } = item
  const styles = useStyles()
  return (
    <Row
      serif
      lines={2}
      title={title}
      subtitle={detail}
      label={`${title}, ${detail}`}
      leading={
        <ItemCover
          itemRef={{ accountId, itemId: id }}
          size={COVER_SIZE}
          {...{ title, mediaType, coverVersion }}
        />
      }
      onPress={() => router.push(itemHref(item))}
      {...useCoverMenu({ accountId, itemId: id, episodeId: null })}
    >
      {share !== undefined && <View style={[styles.bar, { width: `${share * 100}%` }]} />}
    </Row>
  )
}

export function MostListened({ accountId, items }: { accountId: string; items: Stats['topItems'] }) {
  const { t } = useTranslation('stats')
  const format = useFormat()
  const summaryOf = useSummaryOf(accountId)
  const mostSec = Math.max(...items.map(({ timeSec }) => timeSec))
  const rows = items.map(({ itemId, title, mediaType, timeSec }) => (
    <ItemLine
      key={itemId}
      accountId={accountId}
      item={summaryOf(itemId) ?? { id: itemId, title: title || t('untitled'), mediaType, coverVersion: null }}
      detail={format.duration(timeSec)}
      share={timeSec / mostSec}
    />
  ))
  return <ShortList title={t('mostListened')} rows={rows} />
}

export function RecentlyFinished({
  accountId,
  books,
}: {
  accountId: string
  books: { itemId: string; atMs: number }[]
}) {
  const { t } = useTranslation('stats')
  const format = useFormat()
  const summaryOf = useSummaryOf(accountId)
  const rows = books.slice(0, MOST_FINISHED_SHOWN).flatMap(({ itemId, atMs }) => {
    const item = summaryOf(itemId)
    return item
      ? [<ItemLine key={itemId} accountId={accountId} item={item} detail={format.date(atMs)} />]
      : []
  })
  return <ShortList title={t('recentlyFinished')} rows={rows} />
}
