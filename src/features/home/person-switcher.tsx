import { router } from 'expo-router'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useRows } from '@/hooks/use-value'
import { useTranslation } from '@/i18n'
import { Icon, Row, Sheet, space, Tap, TARGET, Text, useLayout } from '@/ui'

/** Says who is listening, and changes to someone else. */
export function PersonSwitcher({ accountId }: { accountId: string }) {
  const { accounts } = useCore()
  const { t } = useTranslation('devices')
  const { wide, cramped } = useLayout()
  const [isOpen, setOpen] = useState(false)
  const saved = useRows(accounts.rows)
  const active = saved.find(({ id }) => id === accountId)
  if (!active || (active.method === 'demo' && saved.length === 1)) return null

  const closing = (act: () => void) => () => {
    setOpen(false)
    act()
  }

  return (
    <>
      <Tap
        aria-label={t('people.listeningAs', { name: active.username })}
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <Icon name="person" />
        {(wide || (saved.length > 1 && !cramped)) && (
          <Text variant="small" strong numberOfLines={1} style={{ maxWidth: wide ? 200 : 72 }}>
            {active.username}
          </Text>
        )}
      </Tap>
      <Sheet open={isOpen} onClose={() => setOpen(false)} title={t('people.title')}>
        {saved.map(({ id, username, label }) => (
          <Row
            key={id}
            icon={id === accountId ? 'finished' : 'person'}
            current={id === accountId}
            title={username}
            subtitle={label}
            onPress={closing(() => void accounts.switchTo(id))}
          />
        ))}
        {active.method !== 'demo' && (
          <Row
            icon="add"
            title={t('people.add')}
            onPress={closing(() => router.push({ pathname: '/add-server', params: { beside: accountId } }))}
          />
        )}
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: TARGET,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
})
