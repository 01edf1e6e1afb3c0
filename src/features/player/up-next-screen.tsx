import { useCore } from '@/hooks/core-context'
import { useSelected } from '@/hooks/use-value'
import { useTranslation } from '@/i18n'
import { IconButton, Screen, useConfirm } from '@/ui'
import { UpNextList } from './up-next-list'

export function UpNextScreen() {
  const { upNext } = useCore()
  const { t } = useTranslation('player')
  const confirm = useConfirm()
  const isEmpty = useSelected(upNext.entries, (entries) => entries.length === 0)

  async function clear() {
    const question = { title: t('queue.clearConfirm'), confirm: t('clear', { ns: 'common' }), danger: true }
    if (await confirm(question)) upNext.clear()
  }

  return (
    <Screen
      back
      narrow
      scroll={false}
      title={t('queue.title')}
      actions={!isEmpty && <IconButton icon="delete" label={t('queue.clear')} onPress={() => void clear()} />}
    >
      <UpNextList />
    </Screen>
  )
}
