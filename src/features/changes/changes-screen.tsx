import { ConnectionBanner } from '@/components/connection-banner'
import { useCore } from '@/hooks/core-context'
import { useRouteParams } from '@/hooks/use-route-params'
import { useRow, useValue } from '@/hooks/use-value'
import { useTranslation } from '@/i18n'
import { EmptyState, Inset, List, Screen, space, Text } from '@/ui'
import { ChangeRow } from './change-row'
import { RetryButton } from './retry-button'

/** What one account has yet to send: the active one, unless the address names another. */
export function ChangesScreen() {
  const { accounts, sync } = useCore()
  const { t } = useTranslation('sync')
  const activeId = useValue(accounts.activeId)
  const named = useRouteParams<{ account?: string }>().account
  const account = useRow(accounts.rows, named ?? activeId)
  const accountId = account?.id ?? ''
  const changes = useValue(sync.changes(accountId))

  const intro = (
    <Inset style={{ paddingBottom: space.md }}>
      <Text variant="small" tone="soft">
        {t('changes.intro', { server: account?.label })}
      </Text>
    </Inset>
  )
  return (
    <Screen
      title={t('changes.title')}
      back
      narrow
      scroll={false}
      actions={changes.length > 0 && <RetryButton accountId={accountId} />}
    >
      {accountId === activeId && <ConnectionBanner />}
      <List
        data={changes}
        keyOf={({ id }) => id}
        header={changes.length > 0 ? intro : null}
        empty={<EmptyState icon="synced" title={t('changes.empty')} message={t('changes.emptyHint')} />}
        renderItem={(change) => <ChangeRow accountId={accountId} change={change} />}
      />
    </Screen>
  )
}
