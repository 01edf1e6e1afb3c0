import { useState } from 'react'
import { orderBy, TITLE_SORTS, type TitleOrder, type TitleSort } from '@/core/browse/titles/view'
import type { MediaType } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { Anchor, ChoiceSheet, IconButton, Segmented } from '@/ui'

const SHOW_SORTS: readonly TitleSort[] = ['title', 'author', 'added', 'random']

interface Props {
  mediaType: MediaType
  order: TitleOrder
  onChange: (order: TitleOrder) => void
}

export function SortButton({ mediaType, order, onChange }: Props) {
  const { t } = useTranslation('library')
  const [open, setOpen] = useState(false)
  const { sort, descending } = order
  const sorts = mediaType === 'book' ? TITLE_SORTS : SHOW_SORTS

  function choose(chosen: TitleSort) {
    if (chosen === 'random') onChange(orderBy(chosen, Date.now()))
    else if (chosen !== sort) onChange(orderBy(chosen))
  }

  function turn(direction: 'up' | 'down') {
    setOpen(false)
    onChange({ ...order, descending: direction === 'down' })
  }

  return (
    <Anchor>
      <IconButton
        icon="sort"
        size={20}
        caption={t('sortShort')}
        label={t('sortedBy', { sort: t(`sort.${sort}`) })}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('sortBy')}
        options={sorts.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={sort}
        onChange={choose}
        footer={
          sort !== 'random' && (
            <Segmented
              label={t('order')}
              style={{ flex: 1 }}
              options={(['up', 'down'] as const).map((value) => ({
                value,
                label: t(`direction.${sort}.${value}`),
              }))}
              value={descending ? 'down' : 'up'}
              onChange={turn}
            />
          )
        }
      />
    </Anchor>
  )
}
