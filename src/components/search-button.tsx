import { router } from 'expo-router'
import { useTranslation } from '@/i18n'
import { IconButton } from '@/ui'

export function SearchButton() {
  const { t } = useTranslation()
  return <IconButton icon="search" label={t('search')} onPress={() => router.push('/search')} />
}
