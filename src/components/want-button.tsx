import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { ToolButton } from '@/ui'
import { useWant } from '@/hooks/use-want'

export function WantButton({ bookRef, libraryId }: { bookRef: PlayableRef; libraryId: string }) {
  const { t } = useTranslation('library')
  const { wanted, toggle } = useWant(bookRef, libraryId)
  return (
    <ToolButton
      icon="want"
      title={t(wanted ? 'want.listed' : 'shelf.wantToListen')}
      filled={wanted}
      tone={wanted ? 'accent' : undefined}
      onPress={toggle}
    />
  )
}
