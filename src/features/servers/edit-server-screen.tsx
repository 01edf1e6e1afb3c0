import { router } from 'expo-router'
import { useCore } from '@/hooks/core-context'
import { signInAgainHref, useConnectionStatus } from '@/hooks/use-account'
import { useRouteParams } from '@/hooks/use-route-params'
import { useRow } from '@/hooks/use-value'
import type { Account } from '@/core/accounts/contract'
import { useTranslation } from '@/i18n'
import { EmptyState, Row, Screen, Section, useConfirm, useToast } from '@/ui'
import { EditServerForm } from './edit-server-form'
import { SavedHeaders } from './saved-headers'

export function EditServerScreen() {
  const { t } = useTranslation('servers')
  const { accountId } = useRouteParams<{ accountId: string }>()
  const account = useRow(useCore().accounts.rows, accountId)
  return (
    <Screen title={t('edit.title')} back narrow>
      {account ? (
        <>
          <SavedHeaders key={account.id} accountId={account.id}>
            {(headers) => <EditServerForm account={account} headers={headers} />}
          </SavedHeaders>
          <AccountSection account={account} />
        </>
      ) : (
        <EmptyState icon="server" title={t('edit.gone')} />
      )}
    </Screen>
  )
}

function AccountSection({ account }: { account: Account }) {
  const { t } = useTranslation('servers')
  const { accounts } = useCore()
  const status = useConnectionStatus(account.id)
  const confirm = useConfirm()
  const toast = useToast()

  async function signOut() {
    const title = t('edit.signOutQuestion', { label: account.label })
    if (!(await confirm({ title, message: t('keptForLater'), confirm: t('edit.signOut') }))) return
    const { revoked } = await accounts.signOut(account.id)
    toast({ message: t(revoked ? 'edit.signedOut' : 'edit.signedOutHere') })
  }

  return (
    <Section title={t('edit.account')}>
      <Row divider title={account.username} value={t(`status.${status}`)} />
      <Row divider title={t('edit.version')} value={account.serverVersion} />
      {account.signedOut ? (
        <Row icon="signIn" title={t('signIn')} onPress={() => router.push(signInAgainHref(account.id))} />
      ) : (
        <Row icon="signOut" title={t('edit.signOut')} subtitle={t('edit.signOutDetail')} onPress={signOut} />
      )}
    </Section>
  )
}
