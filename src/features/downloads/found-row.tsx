import { useCore } from '@/hooks/core-context'
import type { FoundFolder } from '@/core/downloads/contract'
import { useFormat, useTranslation } from '@/i18n'
import { dotted, IconButton, Row, Text, useConfirm, useToast } from '@/ui'

/** Audio that belongs to no download. Nobody can say that it could be fetched again, so deleting it always asks. */
export function FoundRow({ found }: { found: FoundFolder }) {
  const { downloads } = useCore()
  const { t } = useTranslation('downloads')
  const format = useFormat()
  const confirm = useConfirm()
  const toast = useToast()
  const { folder, owner, sizeBytes, fileCount } = found
  const title = found.title ?? t('found.unknown')

  async function remove() {
    const question = { title: t('confirmRemove.title', { title }), message: t('found.warning') }
    if (!(await confirm({ ...question, confirm: t('remove', { ns: 'common' }), danger: true }))) return
    await downloads.removeFound(folder).catch(() => toast({ message: t('notRemoved') }))
  }

  return (
    <Row
      serif
      divider
      lines={2}
      icon="storage"
      title={title}
      subtitle={dotted(format.bytes(sizeBytes), t('found.files', { count: fileCount }))}
      trailing={
        <IconButton
          icon="delete"
          size={20}
          tone="soft"
          label={t('named.delete', { title })}
          onPress={() => void remove()}
        />
      }
    >
      <Text variant="caption" tone="soft">
        {owner ? t('found.belongsTo', owner) : t('found.unmatched')}
      </Text>
    </Row>
  )
}
