import { useCore } from '@/bindings/core-context'
import type { Account } from '@/core/accounts/contract'
import { useTranslation } from '@/i18n'
import { useConfirm } from '@/ui'
import { useAccountName } from './use-account-name'

/** Asks first, and resolves with whether the server was deleted. */
export function useRemoveServer() {
  const { t } = useTranslation('servers')
  const { accounts, sync } = useCore()
  const confirm = useConfirm()
  const nameOf = useAccountName()

  return async (account: Account) => {
    const { id } = account
    const count = sync.changes(id).get().length
    const agreed = await confirm({
      title: t('remove.title', { label: nameOf(account) }),
      message: count > 0 ? `${t('remove.warning')} ${t('remove.unsent', { count })}` : t('remove.warning'),
      confirm: t('delete', { ns: 'common' }),
      danger: true,
    })
    if (agreed) await accounts.remove(id)
    return agreed
  }
}
