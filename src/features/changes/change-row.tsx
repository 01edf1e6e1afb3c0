import { useCore } from '@/hooks/core-context'
import type { ListedChange } from '@/core/sync/contract'
import { useTranslation } from '@/i18n'
import { Button, Row, Text, useConfirm } from '@/ui'
import { useChangeWords } from './use-change-words'
import { useWaitReason } from './use-wait-reason'

const ICONS = {
  progress: 'headphones',
  marks: 'podcast',
  bookmark: 'bookmark',
  playlist: 'playlist',
  'shared-state': 'device',
} as const

export function ChangeRow({ accountId, change }: { accountId: string; change: ListedChange }) {
  const { sync } = useCore()
  const { t } = useTranslation('sync')
  const confirm = useConfirm()
  const { title, what, loss } = useChangeWords(change.subject)
  const reason = useWaitReason(accountId, change)

  async function discard() {
    const question = { title: t('changes.discardQuestion'), message: `${title}: ${what}\n\n${loss}` }
    if (await confirm({ ...question, confirm: t('changes.discard'), danger: true }))
      sync.discard(accountId, change.id)
  }

  return (
    <Row
      serif
      divider
      icon={ICONS[change.subject.kind]}
      title={title}
      subtitle={what}
      trailing={
        <Button
          variant="quiet"
          shortIcon="delete"
          title={t('changes.discard')}
          label={t('changes.discardNamed', { title, what })}
          onPress={() => void discard()}
        />
      }
    >
      <Text variant="small" tone={change.isRefused ? 'danger' : 'soft'}>
        {reason}
      </Text>
    </Row>
  )
}
