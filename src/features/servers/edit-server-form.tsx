import { useEffect, useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { MAX_LABEL_LENGTH } from '@/core/model/account'
import type { Account, CustomHeader } from '@/core/accounts/contract'
import type { EditResult } from '@/core/sign-in/contract'
import { useTranslation } from '@/i18n'
import { Button, ConfirmButton, Inset, TextField, goBack, useToast } from '@/ui'
import { HeaderFields } from './header-fields'
import { ProblemNotice } from './problem-notice'
import { useFormValues } from './use-form-values'
import { useDiscardGuard } from './use-discard-guard'
import { errorAt, isHttpWarning, useProblemWords } from './use-problem-words'

export function EditServerForm({ account, headers }: { account: Account; headers: CustomHeader[] }) {
  const { t } = useTranslation('servers')
  const { accounts } = useCore()
  const toast = useToast()
  const form = useFormValues({
    label: account.label,
    address: account.baseUrl,
    secondAddress: account.secondUrl ?? '',
    headers,
  })
  const { values } = form
  const [allowed, setAllowed] = useState({})
  const [result, setResult] = useState<EditResult | { outcome: 'busy' } | null>(null)
  const failed = result?.outcome === 'failed' ? result : null
  const problem = failed?.problem ?? null
  const words = useProblemWords(problem)
  const isSaved = result?.outcome === 'saved'

  useDiscardGuard(!isSaved && form.isDirty)
  useEffect(() => {
    if (isSaved) goBack()
  }, [isSaved])

  function change(part: Partial<typeof values>) {
    form.change(part)
    setAllowed({})
    setResult(null)
  }

  async function save(consent = {}) {
    setAllowed({ ...allowed, ...consent })
    setResult({ outcome: 'busy' })
    const next = await accounts.edit(account.id, { ...form.changes, ...allowed, ...consent })
    setResult(next)
    if (next.outcome === 'saved') toast({ message: t('edit.saved') })
  }

  const consent = isHttpWarning(problem)
    ? { allowHttp: true }
    : failed?.isUnreachable
      ? { allowUnreachable: true }
      : null
  const isFallback = problem?.kind === 'plain-http' && values.secondAddress.trim() !== ''
  const unreachableDetail =
    failed?.isUnreachable && words?.place === 'notice'
      ? `${words.detail} ${t('edit.unreachable', { address: values[failed.field].trim() })}`
      : undefined
  const addressField = (field: 'address' | 'secondAddress') => ({
    label: t(`field.${field}`),
    value: values[field],
    readOnly: result?.outcome === 'busy',
    onChangeText: (text: string) => change({ [field]: text }),
    onSubmitEditing: () => void save(),
    error: failed?.field === field ? errorAt(words, 'address') : null,
  })

  return (
    <Inset>
      <TextField
        label={t('field.label')}
        maxLength={MAX_LABEL_LENGTH}
        value={values.label}
        onChangeText={(label) => change({ label })}
        onSubmitEditing={() => void save()}
      />
      <TextField kind="url" {...addressField('address')} />
      <TextField kind="url" hint={t('field.secondAddressHint')} {...addressField('secondAddress')} />
      <HeaderFields
        headers={values.headers}
        onChange={(next) => change({ headers: next })}
        error={errorAt(words, 'headers')}
      />
      <ProblemNotice
        problem={problem}
        detail={isFallback ? t('plainHttp.fallback', { address: problem.address }) : unreachableDetail}
        onUseAddress={(address) => failed && change({ [failed.field]: address })}
      />
      {consent ? (
        <ConfirmButton title={t('edit.saveAnyway')} onPress={() => void save(consent)} />
      ) : (
        <Button
          title={t('save', { ns: 'common' })}
          busy={result?.outcome === 'busy'}
          onPress={() => void save()}
        />
      )}
    </Inset>
  )
}
