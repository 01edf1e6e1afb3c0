import { useState } from 'react'
import type { TitleFilter } from '@/core/browse/filter-lists'
import type { MediaType } from '@/core/model/item'
import type { ListeningStatus } from '@/core/model/progress'
import { useTranslation } from '@/i18n'
import { Chip, ChipRow, ChoiceSheet } from '@/ui'

const STATUSES: ListeningStatus[] = ['not-started', 'in-progress', 'finished']

interface Props {
  mediaType: MediaType
  genres: readonly string[]
  filter: TitleFilter
  onChange: (filter: TitleFilter) => void
}

export function TitleFilters({ mediaType, genres, filter, onChange }: Props) {
  const { t } = useTranslation('library')
  const [choosingGenre, setChoosingGenre] = useState(false)
  const change = (part: Partial<TitleFilter>) => onChange({ ...filter, ...part })
  return (
    <>
      <ChipRow>
        {mediaType === 'book' &&
          STATUSES.map((status) => (
            <Chip
              key={status}
              title={t(`status.${status}`)}
              selected={filter.status === status}
              onPress={() => change({ status: filter.status === status ? null : status })}
            />
          ))}
        <Chip
          title={t('downloaded')}
          selected={filter.downloaded}
          onPress={() => change({ downloaded: !filter.downloaded })}
        />
        {(genres.length > 0 || filter.genre !== null) && (
          <Chip
            menu
            title={filter.genre ?? t('genre')}
            label={filter.genre === null ? undefined : t('genreNamed', { name: filter.genre })}
            selected={filter.genre !== null}
            onPress={() => setChoosingGenre(true)}
          />
        )}
      </ChipRow>
      {choosingGenre && (
        <ChoiceSheet<string | null>
          open
          onClose={() => setChoosingGenre(false)}
          title={t('genre')}
          options={[
            { value: null, label: t('anyGenre') },
            ...genres.map((genre) => ({ value: genre, label: genre })),
          ]}
          value={filter.genre}
          onChange={(genre) => change({ genre })}
        />
      )}
    </>
  )
}
