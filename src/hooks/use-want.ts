import { useSyncExternalStore } from 'react'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { useToast } from '@/ui'
import { useCore } from './core-context'
import { usePlaylistEntry } from './use-playlist-entry'

/** Whether a book is on Want to listen, and the one tap that changes it. */
export function useWant(ref: PlayableRef, libraryId: string) {
  const { wantToListen } = useCore()
  const { t } = useTranslation('library')
  const toast = useToast()
  const entry = usePlaylistEntry(ref)
  const library = { accountId: ref.accountId, libraryId }
  const wanted = useSyncExternalStore(wantToListen.watchAll, () => wantToListen.has(library, ref.itemId))
  const add = () => wantToListen.add(library, entry, t('shelf.wantToListen'))
  const remove = () => wantToListen.remove(library, ref.itemId)

  function toggle() {
    const [change, undo] = wanted ? [remove, add] : [add, remove]
    change()
    toast({
      message: t(wanted ? 'want.removed' : 'want.added'),
      action: { title: t('undo', { ns: 'common' }), onPress: undo },
    })
  }

  return { wanted, toggle, title: t(wanted ? 'want.remove' : 'shelf.wantToListen') }
}
