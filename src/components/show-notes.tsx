import type { Episode } from '@/core/model/item'
import { useFormat, useTranslation } from '@/i18n'
import { Inset, RichText, Text, useToast } from '@/ui'

interface Props {
  episode: Episode
  collapsible?: boolean
  onJump: (positionSec: number) => void
}

export function ShowNotes({ episode: { descriptionHtml, durationSec }, collapsible, onJump }: Props) {
  const { t } = useTranslation('podcasts')
  const format = useFormat()
  const toast = useToast()

  // Notes also hold times of day, and a jump to the end would mark the episode played.
  function followTimestamp(positionSec: number) {
    if (durationSec === 0 || positionSec < durationSec) onJump(positionSec)
    else toast({ message: t('pastTheEnd', { duration: format.clock(durationSec) }) })
  }

  return (
    <Inset>
      {descriptionHtml ? (
        <RichText html={descriptionHtml} collapsible={collapsible} onTimestamp={followTimestamp} />
      ) : (
        <Text tone="soft">{t('noShowNotes')}</Text>
      )}
    </Inset>
  )
}
