import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import type { Account, CustomHeader } from '@/core/accounts/contract'
import { useTranslation } from '@/i18n'
import { Button, ConfirmButton, SwitchRow, Text, space } from '@/ui'
import { AlreadySavedOffer } from './already-saved-offer'
import { HeaderFields } from './header-fields'
import { KeychainNotice } from './keychain-notice'
import { ProblemNotice } from './problem-notice'
import { SignInFields } from './sign-in-fields'
import { useDiscardGuard } from './use-discard-guard'
import { errorAt, isHttpWarning, useProblemWords } from './use-problem-words'
import { useSignIn, type SignIn } from './use-sign-in'

interface Props {
  account: Account | undefined
  headers: CustomHeader[]
  beside?: Account
}

export function SignInForm({ account, headers, beside }: Props) {
  const { t } = useTranslation('servers')
  const { accounts } = useCore()
  const form = useSignIn(account, headers, beside)
  const { values, change, isSignedIn } = form
  const headerError = errorAt(useProblemWords(form.problem), 'headers')
  const [wantsMore, setWantsMore] = useState(values.usesApiKey || account?.hasHeaders === true)
  const showsMore = wantsMore || headerError !== null

  useDiscardGuard(form.isDirty && !isSignedIn)
  useEffect(() => {
    if (isSignedIn) router.dismissTo('/')
  }, [isSignedIn])

  return (
    <>
      <SignInFields form={form} />
      {showsMore && (
        <>
          <SwitchRow
            title={t('useApiKey')}
            value={values.usesApiKey}
            onChange={(usesApiKey) => change({ usesApiKey })}
          />
          <HeaderFields
            headers={values.headers}
            onChange={(next) => change({ headers: next })}
            error={headerError}
          />
        </>
      )}
      <ProblemNotice problem={form.problem} onUseAddress={(address) => change({ address })} />
      <SignInButtons form={form} />
      <View style={styles.asides}>
        <Button
          variant="quiet"
          title={t(showsMore ? 'fewerOptions' : 'moreOptions')}
          aria-expanded={showsMore}
          onPress={() => setWantsMore(!showsMore)}
        />
        {accounts.tryDemo && !account && !beside && (
          <Button
            variant="quiet"
            icon="headphones"
            title={t('welcome.demo')}
            busy={form.busyWith === 'demo'}
            onPress={() => form.submit('demo')}
          />
        )}
      </View>
      <KeychainNotice />
    </>
  )
}

function SignInButtons({ form }: { form: SignIn }) {
  const { t } = useTranslation('servers')
  if (form.alreadySaved) return <AlreadySavedOffer saved={form.alreadySaved} onAnswer={form.answer} />
  if (isHttpWarning(form.problem))
    return <ConfirmButton title={t('connectAnyway')} onPress={form.acceptHttp} />

  const showsOpenId = form.offersOpenId && !form.values.usesApiKey
  const showsConnect = form.offersPassword || !showsOpenId
  return (
    <>
      {showsConnect && (
        <Button title={t('connect')} busy={form.busyWith === 'form'} onPress={() => form.submit('form')} />
      )}
      {showsOpenId && (
        <Button
          variant={showsConnect ? 'secondary' : 'primary'}
          icon="signIn"
          title={form.openIdText ?? t('openId')}
          busy={form.busyWith === 'openid'}
          onPress={() => form.submit('openid')}
        />
      )}
      {form.busyWith === 'openid' && (
        <View style={styles.waiting}>
          <Text role="status" variant="small" tone="soft" style={styles.fill}>
            {t('openIdWaiting')}
          </Text>
          <Button variant="quiet" title={t('cancel', { ns: 'common' })} onPress={form.cancel} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  asides: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.md,
    marginVertical: -space.sm,
  },
  waiting: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
})
