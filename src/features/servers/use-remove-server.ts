import { useCore } from '@/hooks/core-context'
import { useOnlyCopyWarning } from '@/hooks/use-only-copy-warning'
import type { Account } from '@/core/accounts/contract'
import { useTranslation } from '@/i18n'
import { useConfirm } from '@/ui'
import { useAccountName } from './use-account-name'

/** Asks first, and resolves with whether the server was deleted. */
export function useRemoveServer() {
  const { t } = useTranslation('servers')
  const { accounts, downloads, sync } = useCore()
  const confirm = useConfirm()
  const nameOf = useAccountName()
  const warnOfOnlyCopies = useOnlyCopyWarning()

  return async (account: Account) => {
    const { id } = account
    const count = sync.changes(id).get().length
    const warning =
      count > 0 ? `${t('remove.warning')} ${t('remove.unsent', { count })}` : t('remove.warning')
    const onlyCopies = await warnOfOnlyCopies(downloads.rows.all().filter(({ ref }) => ref.accountId === id))
    const agreed = await confirm({
      title: t('remove.title', { label: nameOf(account) }),
      message: [warning, ...onlyCopies].join('\n\n'),
      confirm: t('delete', { ns: 'common' }),
      danger: true,
    })
    if (agreed) await accounts.remove(id)
    return agreed
  }
}
