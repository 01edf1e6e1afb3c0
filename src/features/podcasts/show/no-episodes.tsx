import { router } from 'expo-router'
import { useTranslation } from '@/i18n'
import { EmptyState } from '@/ui'
import { fetchHref } from '../links'
import type { EpisodeListView } from './use-episode-list'

interface Props {
  itemId: string
  list: EpisodeListView
  canFetch: boolean
}

export function NoEpisodes({ itemId, list, canFetch }: Props) {
  const { t } = useTranslation('podcasts')

  function showAll() {
    list.setFilter('all')
    list.setText('')
  }

  if (list.total > 0) {
    const action = { title: t('noMatch.clear'), onPress: showAll }
    return <EmptyState icon="filter" title={t('noMatch.title')} message={t('noMatch.hint')} action={action} />
  }
  return (
    <EmptyState
      icon="podcast"
      title={t('noEpisodes.title')}
      message={t(canFetch ? 'noEpisodes.admin' : 'noEpisodes.listener')}
      action={
        canFetch ? { title: t('fetch.choose'), onPress: () => router.push(fetchHref(itemId)) } : undefined
      }
    />
  )
}
