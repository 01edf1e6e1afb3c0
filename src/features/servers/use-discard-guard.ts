import { usePreventRemove } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from '@/i18n'
import { useConfirm } from '@/ui'

/** Asks before a back button or gesture throws typed text away. */
export function useDiscardGuard(isDirty: boolean) {
  const { t } = useTranslation('servers')
  const confirm = useConfirm()
  const [isDiscarded, setDiscarded] = useState(false)
  usePreventRemove(isDirty && !isDiscarded, async ({ repeat }) => {
    const words = { title: t('discard.title'), confirm: t('discard.confirm'), cancel: t('discard.cancel') }
    if (!(await confirm({ ...words, danger: true }))) return
    setDiscarded(true)
    repeat()
  })
}
