import { useEffect, useState } from 'react'
import { failureOf, type ServerFailure } from '@/core/api/errors'
import { useCore } from '@/hooks/core-context'
import { useFailureWords } from '@/hooks/use-failure-text'
import { useTranslation } from '@/i18n'
import { Button, Inset, Sheet, Text, space } from '@/ui'

interface Props {
  accountId: string
  title: string
  onClose: () => void
}

/** Tries the server as it opens, and gives the cause. Success takes the status line away, and this with it. */
export function OutageSheet({ accountId, title, onClose }: Props) {
  const { accounts } = useCore()
  const { t } = useTranslation('servers')
  const wordsFor = useFailureWords()
  const [attempt, setAttempt] = useState(0)
  const [last, setLast] = useState<{ attempt: number; failure: ServerFailure | null }>()
  useEffect(() => {
    const settle = (error?: unknown) => setLast({ attempt, failure: failureOf(error) ?? null })
    accounts
      .connection(accountId)
      .ready()
      .then(() => settle(), settle)
  }, [accounts, accountId, attempt])

  const retry = (
    <Button
      title={t('retry', { ns: 'common' })}
      busy={last?.attempt !== attempt}
      onPress={() => setAttempt(attempt + 1)}
    />
  )
  return (
    <Sheet open title={title} onClose={onClose} footer={retry}>
      <Inset gap={space.sm}>
        {last?.failure && <Text aria-live="polite">{wordsFor(last.failure).detail}</Text>}
        <Text tone="soft">{t('keptForLater')}</Text>
      </Inset>
    </Sheet>
  )
}
