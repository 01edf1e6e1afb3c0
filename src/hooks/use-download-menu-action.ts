import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import type { MenuAction } from '@/ui'
import { useCore } from './core-context'
import { useDownloadActions } from './use-download-actions'
import { useRow } from './use-value'

/** A menu's entry that downloads an item, or cancels or removes its download. */
export function useDownloadMenuAction(ref: PlayableRef): MenuAction {
  const { t } = useTranslation('downloads')
  const actions = useDownloadActions()
  const download = useRow(useCore().downloads.rows, keyOf(ref))
  if (!download || download.state === 'failed')
    return { title: t('download'), icon: 'download', onPress: () => actions.add([ref]) }
  const title = t(download.state === 'complete' ? 'remove' : 'cancel')
  return { title, icon: 'delete', onPress: () => void actions.remove(download) }
}
