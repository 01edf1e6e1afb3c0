import { useRef } from 'react'
import { MAX_LABEL_LENGTH } from '@/core/model/account'
import { useTranslation } from '@/i18n'
import { Text, TextField, type FieldHandle } from '@/ui'
import { errorAt, useProblemWords } from './use-problem-words'
import type { SignIn } from './use-sign-in'

const NEXT = { enterKeyHint: 'next', submitBehavior: 'submit', blurOnSubmit: false } as const

export function SignInFields({ form }: { form: SignIn }) {
  const { t } = useTranslation('servers')
  const { values, change } = form
  const words = useProblemWords(form.problem)
  const identity = useRef<FieldHandle>(null)
  const password = useRef<FieldHandle>(null)
  const isOpenIdOnly = !values.usesApiKey && !form.offersPassword && form.offersOpenId
  // A given address comes into view when it turns out not to work, and then stays while it is edited.
  const showsServer = !form.isServerGiven || form.isAddressEdited || errorAt(words, 'address') !== null
  const last = {
    enterKeyHint: 'go',
    onSubmitEditing: () => form.submit(isOpenIdOnly ? 'openid' : 'form'),
  } as const

  return (
    <>
      {showsServer && (
        <TextField
          kind="url"
          label={t('field.address')}
          placeholder={t('field.addressExample')}
          value={values.address}
          onChangeText={(address) => change({ address })}
          onBlur={form.lookAhead}
          error={errorAt(words, 'address')}
          {...(isOpenIdOnly ? last : NEXT)}
          onSubmitEditing={isOpenIdOnly ? last.onSubmitEditing : () => identity.current?.focus()}
        />
      )}
      {values.usesApiKey ? (
        <TextField
          ref={identity}
          kind="secret"
          label={t('field.apiKey')}
          hint={t('field.apiKeyHint')}
          value={values.apiKey}
          onChangeText={(apiKey) => change({ apiKey })}
          error={errorAt(words, 'apiKey')}
          {...last}
        />
      ) : isOpenIdOnly ? (
        <Text role="status" tone="soft">
          {t('openIdOnly')}
        </Text>
      ) : (
        <>
          <TextField
            ref={identity}
            kind="username"
            label={t('field.username')}
            value={values.username}
            onChangeText={(username) => change({ username })}
            error={form.lacksUsername ? t('field.usernameMissing') : null}
            onSubmitEditing={() => password.current?.focus()}
            {...NEXT}
          />
          <TextField
            ref={password}
            kind="password"
            label={t('field.password')}
            value={values.password}
            onChangeText={(text) => change({ password: text })}
            error={errorAt(words, 'password')}
            {...last}
          />
        </>
      )}
      {!form.isServerGiven && (
        <TextField
          label={t('field.label')}
          placeholder={t('field.optional')}
          maxLength={MAX_LABEL_LENGTH}
          value={values.label}
          onChangeText={(label) => change({ label })}
          {...last}
        />
      )}
    </>
  )
}
