import type { ChapterState } from '@/core/model/chapters'
import { useFormat, useTranslation } from '@/i18n'
import { Icon, Row } from '@/ui'

interface Props {
  title: string
  index: number
  lengthSec: number
  state: ChapterState
  onPress?: () => void
}

export function ChapterRow({ title, index, lengthSec, state, onPress }: Props) {
  const { t } = useTranslation('item')
  const length = useFormat().clock(lengthSec)
  const name = title || t('chapterNumber', { number: index + 1 })
  const isHeard = state === 'heard'
  return (
    <Row
      divider
      lines={1}
      title={name}
      value={isHeard ? undefined : length}
      label={isHeard ? t('chapterHeard', { title: name }) : undefined}
      muted={isHeard}
      accessory={isHeard && <Icon name="check" size={18} tone="soft" />}
      current={state === 'current'}
      onPress={onPress}
    />
  )
}
