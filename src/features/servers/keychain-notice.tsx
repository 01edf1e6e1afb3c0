import { useCore } from '@/hooks/core-context'
import { useTranslation } from '@/i18n'
import { Banner } from '@/ui'

export function KeychainNotice() {
  const { t } = useTranslation('servers')
  if (useCore().accounts.remembersSignIn) return null
  return <Banner icon="key" message={t('noKeychain.title')} detail={t('noKeychain.detail')} />
}
