import { router } from 'expo-router'
import { Fragment, useState } from 'react'
import { ActivityIndicator } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { SyncStatus, UnsentChangesRow } from '@/components/sync-status'
import { useActiveAccount, useConnectionStatus } from '@/hooks/use-account'
import { useRows, useValue } from '@/hooks/use-value'
import type { Account } from '@/core/accounts/contract'
import { useTranslation } from '@/i18n'
import { Button, dotted, Icon, IconButton, Screen, SwipeRow, Text, useTheme } from '@/ui'
import { KeychainNotice } from './keychain-notice'
import { useAccountName } from './use-account-name'
import { useRemoveServer } from './use-remove-server'

export function ServersScreen() {
  const { t } = useTranslation('servers')
  const saved = useRows(useCore().accounts.rows)
  const active = useActiveAccount()
  // The list of changes names books, so it waits until that person is the one listening.
  const isAnotherPerson = ({ baseUrl, username }: Account) =>
    baseUrl === active?.baseUrl && username !== active.username
  const add = (
    <Button
      variant="quiet"
      icon="add"
      shortIcon="add"
      title={t('add', { ns: 'common' })}
      onPress={() => router.push('/add-server')}
    />
  )
  return (
    <Screen title={t('list.title')} back narrow actions={add}>
      {saved.map((account) => (
        <Fragment key={account.id}>
          <ServerRow account={account} />
          {!isAnotherPerson(account) && <UnsentChangesRow accountId={account.id} />}
        </Fragment>
      ))}
      <KeychainNotice />
    </Screen>
  )
}

function ServerRow({ account }: { account: Account }) {
  const { t } = useTranslation('servers')
  const { colors } = useTheme()
  const { accounts } = useCore()
  const { id } = account
  const label = useAccountName()(account)
  const isActive = useValue(accounts.activeId) === id
  const status = useConnectionStatus(id)
  const inUse = useValue(accounts.addressInUse(id))
  const removeServer = useRemoveServer()
  const [isSwitching, setSwitching] = useState(false)
  const facts = [account.username, isActive && t('list.active'), status !== 'online' && t(`status.${status}`)]

  const showsInUse = isActive && status === 'online' && account.secondUrl !== null
  const addressText = (address: string) => dotted(address, showsInUse && address === inUse && t('list.inUse'))

  async function switchHere() {
    setSwitching(true)
    await accounts.switchTo(id)
    setSwitching(false)
    router.navigate('/')
  }

  return (
    <SwipeRow
      serif
      divider
      current={isActive}
      title={account.label}
      subtitle={account.method === 'demo' ? t('list.demo') : addressText(account.baseUrl)}
      leading={
        isSwitching ? (
          <ActivityIndicator aria-label={t('list.switching', { label })} color={colors.accent} />
        ) : (
          <Icon name={isActive ? 'finished' : 'server'} tone={isActive ? 'accent' : 'soft'} />
        )
      }
      onPress={switchHere}
      action={{
        label: t('list.delete', { label }),
        icon: 'delete',
        onPress: () => void removeServer(account),
      }}
      trailing={
        account.method !== 'demo' && (
          <IconButton
            icon="edit"
            size={20}
            tone="soft"
            label={t('list.edit', { label })}
            onPress={() => router.push({ pathname: '/servers/[accountId]', params: { accountId: id } })}
          />
        )
      }
    >
      {account.secondUrl && (
        <Text variant="small" tone="soft">
          {addressText(account.secondUrl)}
        </Text>
      )}
      <Text variant="small" tone="soft">
        {dotted(...facts)}
      </Text>
      <SyncStatus accountId={id} />
    </SwipeRow>
  )
}
