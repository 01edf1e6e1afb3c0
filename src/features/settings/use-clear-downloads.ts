import { useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { useOnlyCopyWarning } from '@/hooks/use-only-copy-warning'
import { useTranslation } from '@/i18n'
import { useConfirm, useToast } from '@/ui'

export function useClearDownloads() {
  const { t } = useTranslation('settings')
  const { downloads } = useCore()
  const confirm = useConfirm()
  const toast = useToast()
  const warnOfOnlyCopies = useOnlyCopyWarning()
  const [isChecking, setChecking] = useState(false)

  async function clear() {
    const rows = downloads.rows.all()
    const foundCount = downloads.found.get().length
    const count = rows.length + foundCount
    if (isChecking) return
    if (count === 0) return toast({ message: t('clear.nothing') })
    setChecking(true)
    const warnings = await warnOfOnlyCopies(rows)
    setChecking(false)
    if (foundCount > 0) warnings.push(t('onlyCopies.found', { ns: 'downloads', count: foundCount }))
    const message = [t('clear.warning', { count }), ...warnings].join('\n\n')
    if (!(await confirm({ title: t('clear.question'), message, confirm: t('clear.confirm'), danger: true })))
      return
    const cleared = await downloads.removeAll().then(
      () => true,
      () => false,
    )
    toast({ message: t(cleared ? 'clear.done' : 'clear.failed') })
  }

  return { clear, isChecking }
}
