import { useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { useRouteParams } from '@/hooks/use-route-params'
import type { Account } from '@/core/accounts/contract'
import { useTranslation } from '@/i18n'
import { Inset, Screen, Text } from '@/ui'
import { SavedHeaders } from './saved-headers'
import { SignInForm } from './sign-in-form'
import { WelcomeFrame } from './welcome-frame'

export function AddServerScreen() {
  const { t } = useTranslation('servers')
  const { accounts } = useCore()
  const params = useRouteParams<{ account?: string; beside?: string }>()
  // Read once: a sign-in changes both, and the screen must not change shape as it leaves.
  const [account] = useState(() => accounts.rows.get(params.account ?? ''))
  const [beside] = useState(() => accounts.rows.get(params.beside ?? ''))
  const [isFirst] = useState(() => accounts.rows.all().length === 0)

  if (beside) return <AddPerson beside={beside} />
  const form = account ? (
    <SavedHeaders accountId={account.id}>
      {(headers) => <SignInForm account={account} headers={headers} />}
    </SavedHeaders>
  ) : (
    <SignInForm account={undefined} headers={[]} />
  )
  if (isFirst) return <WelcomeFrame>{form}</WelcomeFrame>
  return (
    <Screen title={t(account ? 'signInAgain.title' : 'addServer')} back narrow>
      <Inset>
        {account && <Text tone="soft">{t('signInAgain.lead', { label: account.label })}</Text>}
        {form}
      </Inset>
    </Screen>
  )
}

function AddPerson({ beside }: { beside: Account }) {
  const { t } = useTranslation('devices')
  return (
    <Screen title={t('people.add')} back narrow>
      <Inset>
        <Text tone="soft">{t('people.lead', { server: beside.label })}</Text>
        <SavedHeaders accountId={beside.id}>
          {(headers) => <SignInForm account={undefined} beside={beside} headers={headers} />}
        </SavedHeaders>
      </Inset>
    </Screen>
  )
}
