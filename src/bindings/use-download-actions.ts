import type { Download } from '@/core/downloads/contract'
import { removalRisk } from '@/core/downloads/removal-risk'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { useConfirm, useToast } from '@/ui'
import { useCore } from './core-context'

export function useDownloadActions() {
  const { downloads, accounts } = useCore()
  const { t } = useTranslation('downloads')
  const confirm = useConfirm()
  const toast = useToast()

  /** Returns whether they were queued. */
  function add(refs: PlayableRef[]) {
    const isQueued = downloads.add(refs) === 'queued'
    if (!isQueued) toast({ message: t('notAllowed') })
    return isQueued
  }

  async function remove(download: Download) {
    const { ref, title, state } = download
    const risk = removalRisk(download, accounts.connection(ref.accountId).status.get())
    if (risk) {
      const question = { title: t('confirmRemove.title', { title }), message: t(`confirmRemove.${risk}`) }
      if (!(await confirm({ ...question, confirm: t('remove', { ns: 'common' }), danger: true }))) return
    } else if (state === 'complete') {
      toast({
        message: t('removed'),
        action: { title: t('undo', { ns: 'common' }), onPress: () => add([ref]) },
      })
    }
    await downloads.remove(ref)
  }

  return { add, remove }
}
