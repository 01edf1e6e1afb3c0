import { useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { useTranslation } from '@/i18n'
import { Button, useToast } from '@/ui'

/** A retry that fails leaves the list as it was, so the outcome is put into words. */
export function RetryButton({ accountId }: { accountId: string }) {
  const { sync } = useCore()
  const { t } = useTranslation('sync')
  const toast = useToast()
  const [busy, setBusy] = useState(false)

  async function retry() {
    setBusy(true)
    await sync.refresh(accountId)
    setBusy(false)
    const count = sync.changes(accountId).get().length
    if (count > 0) toast({ message: t('changes.stillUnsent', { count }) })
  }

  return (
    <Button
      variant="quiet"
      icon="refresh"
      shortIcon="refresh"
      title={t('retry', { ns: 'common' })}
      busy={busy}
      onPress={() => void retry()}
    />
  )
}
