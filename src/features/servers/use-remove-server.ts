import { useCore } from '@/bindings/core-context'
import type { Account } from '@/core/accounts/contract'
import { useTranslation } from '@/i18n'
import { useConfirm } from '@/ui'

/** Asks first, and resolves with whether the server was deleted. */
export function useRemoveServer() {
  const { t } = useTranslation('servers')
  const { accounts, sync } = useCore()
  const confirm = useConfirm()

  return async ({ id, label }: Account) => {
    const count = sync.state(id).get().waiting
    const agreed = await confirm({
      title: t('remove.title', { label }),
      message: count > 0 ? `${t('remove.warning')} ${t('remove.unsent', { count })}` : t('remove.warning'),
      confirm: t('delete', { ns: 'common' }),
      danger: true,
    })
    if (agreed) await accounts.remove(id)
    return agreed
  }
}
