import { router } from 'expo-router'
import { useTranslation } from '@/i18n'
import { IconButton, useLayout } from '@/ui'

/** For a screen's header. The sidebar has its own. */
export function SearchButton() {
  const { t } = useTranslation()
  if (useLayout().mode === 'sidebar') return null
  return <IconButton icon="search" label={t('search')} onPress={() => router.push('/search')} />
}
