import { useTranslation } from '@/i18n'
import { Banner, useConfirm } from '@/ui'
import { useCore } from '@/hooks/core-context'

/** Asks for the listener's word when a plain-http address cannot show that it is their server. */
export function UnprovenAddressBanner({ accountId, address }: { accountId: string; address: string }) {
  const { t } = useTranslation('servers')
  const { accounts } = useCore()
  const confirm = useConfirm()

  async function ask() {
    const question = { title: t('unproven.title'), message: t('unproven.detail', { address }) }
    if (await confirm({ ...question, confirm: t('connectAnyway') }))
      await accounts.trustAddress(accountId, address)
  }

  return (
    <Banner
      icon="warning"
      message={t('unproven.title')}
      detail={t('unproven.short', { address })}
      action={{ title: t('connect'), onPress: () => void ask() }}
    />
  )
}
