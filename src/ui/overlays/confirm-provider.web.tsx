import { useCallback, useState, type ReactNode } from 'react'
import { useTranslation } from '@/i18n'
import { Button } from '../controls/button'
import { Inset } from '../layout/section'
import { Text } from '../text/text'
import { ConfirmContext, type Question } from './confirm'
import { Sheet } from './sheet'

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  const [waiting, setWaiting] = useState<(Question & { answer: (yes: boolean) => void })[]>([])
  const ask = useCallback(
    (question: Question) =>
      new Promise<boolean>((answer) => setWaiting((others) => [...others, { ...question, answer }])),
    [],
  )
  const [question] = waiting

  function reply(yes: boolean) {
    question?.answer(yes)
    setWaiting((all) => all.filter((other) => other !== question))
  }

  return (
    <ConfirmContext value={ask}>
      {children}
      {question && (
        <Sheet
          open
          title={question.title}
          onClose={() => reply(false)}
          footer={
            <>
              <Button
                variant="secondary"
                title={question.cancel ?? t('cancel')}
                onPress={() => reply(false)}
              />
              <Button
                variant={question.danger ? 'danger' : 'primary'}
                title={question.confirm}
                onPress={() => reply(true)}
              />
            </>
          }
        >
          <Inset>
            <Text tone="soft">{question.message}</Text>
          </Inset>
        </Sheet>
      )}
    </ConfirmContext>
  )
}
