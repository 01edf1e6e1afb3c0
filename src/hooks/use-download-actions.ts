import { useRef } from 'react'
import type { Download } from '@/core/downloads/contract'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { useConfirm, useToast } from '@/ui'
import { useCore } from './core-context'

export function useDownloadActions() {
  const { downloads } = useCore()
  const { t } = useTranslation('downloads')
  const confirm = useConfirm()
  const toast = useToast()
  const leaving = useRef(new Set<string>())

  /** Returns whether they were queued. */
  function add(refs: PlayableRef[]) {
    const isQueued = downloads.add(refs) === 'queued'
    if (!isQueued) toast({ message: t('notAllowed') })
    return isQueued
  }

  async function askAndRemove(download: Download) {
    const { ref, title, state, folder } = download
    const risk = (await downloads.removalRisks([download]))[0]?.risk
    if (risk) {
      const question = { title: t('confirmRemove.title', { title }), message: t(`confirmRemove.${risk}`) }
      if (!(await confirm({ ...question, confirm: t('remove', { ns: 'common' }), danger: true }))) return
    }
    if (downloads.rows.get(keyOf(ref))?.folder !== folder) return
    await downloads.remove(ref)
    // Undo downloads it again, which the server has just shown to be possible.
    const undo = { title: t('undo', { ns: 'common' }), onPress: () => add([ref]) }
    if (!risk && state === 'complete') toast({ message: t('removed'), action: undo })
  }

  /** A second tap while the server is being asked does nothing. */
  async function remove(download: Download) {
    if (leaving.current.has(download.folder)) return
    leaving.current.add(download.folder)
    await askAndRemove(download).catch(() => toast({ message: t('notRemoved') }))
    leaving.current.delete(download.folder)
  }

  return { add, remove }
}
