import { useCore } from '@/bindings/core-context'
import { ItemTile, PlayableTile } from '@/bindings/item-tile'
import { playableHref } from '@/bindings/links'
import { useValue } from '@/bindings/use-value'
import type { ItemSummary } from '@/core/model/item'
import { keyOf } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { Section, Shelf } from '@/ui'

interface ItemShelfProps {
  title: string
  accountId: string
  items: readonly ItemSummary[]
  onSeeAll?: () => void
}

export function ItemShelf({ title, accountId, items, onSeeAll }: ItemShelfProps) {
  const { t } = useTranslation()
  if (items.length === 0) return null
  return (
    <Section title={title} action={onSeeAll && { title: t('seeAll'), onPress: onSeeAll }}>
      <Shelf
        data={items}
        keyOf={({ id }) => id}
        renderItem={(item, size) => <ItemTile accountId={accountId} item={item} size={size} />}
      />
    </Section>
  )
}

export function DownloadedShelf() {
  const { t } = useTranslation('library')
  const downloads = useValue(useCore().home.downloaded)
  if (downloads.length === 0) return null
  return (
    <Section title={t('downloaded')}>
      <Shelf
        data={downloads}
        keyOf={({ ref }) => keyOf(ref)}
        renderItem={({ ref, title, byline, coverVersion }, size) => (
          <PlayableTile
            playableRef={ref}
            mediaType={ref.episodeId === null ? 'book' : 'podcast'}
            title={title}
            byline={byline}
            coverVersion={coverVersion}
            href={playableHref(ref)}
            size={size}
          />
        )}
      />
    </Section>
  )
}
