import { useCallback, useRef, useState, type ReactNode } from 'react'
import { useTranslation } from '@/i18n'
import { Button } from '../controls/button'
import { ConfirmButton } from '../controls/confirm-button'
import { Inset } from '../layout/section'
import { Text } from '../text/text'
import { ConfirmContext, type Question } from './confirm'
import { Sheet } from './sheet'

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  const [waiting, setWaiting] = useState<(Question & { id: number; answer: (yes: boolean) => void })[]>([])
  const lastId = useRef(0)
  const ask = useCallback(
    (question: Question) =>
      new Promise<boolean>((answer) => {
        const id = ++lastId.current
        setWaiting((others) => [...others, { ...question, id, answer }])
      }),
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
          key={question.id}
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
              <ConfirmButton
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
