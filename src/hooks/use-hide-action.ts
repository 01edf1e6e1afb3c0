import { statusOf } from '@/core/model/progress'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { useToast, type MenuAction } from '@/ui'
import { useCore } from './core-context'
import { useRowPart } from './use-value'

/** Hides an item from "Continue listening", or shows it there again. Null for one that is not in progress. */
export function useHideAction(ref: PlayableRef): MenuAction | null {
  const { progress } = useCore()
  const { t } = useTranslation('library')
  const toast = useToast()
  const hidden = useRowPart(progress.rows, keyOf(ref), (row) =>
    statusOf(row) === 'in-progress' ? row?.hidden : undefined,
  )
  const show = () => progress.setHidden(ref, false)
  if (hidden === undefined) return null
  if (hidden) return { title: t('unhide'), icon: 'show', onPress: show }
  return {
    title: t('hide'),
    icon: 'hide',
    onPress() {
      progress.setHidden(ref, true)
      toast({ message: t('hidden'), action: { title: t('undo', { ns: 'common' }), onPress: show } })
    },
  }
}
