import type { AlreadySaved } from '@/core/sign-in/contract'
import { useTranslation } from '@/i18n'
import { Banner, ConfirmButton } from '@/ui'

interface Props {
  saved: AlreadySaved
  onAnswer(choice: 'join' | 'keepApart'): void
}

export function AlreadySavedOffer({ saved: { label, secondUrl, plainAddress }, onAnswer }: Props) {
  const { t } = useTranslation('servers')
  const details = [
    t('alreadySaved.detail'),
    secondUrl && t('alreadySaved.replaces', { address: secondUrl }),
    plainAddress && t('plainHttp.fallback', { address: plainAddress }),
  ]
  return (
    <>
      <Banner
        icon={plainAddress ? 'warning' : 'server'}
        message={t('alreadySaved.title', { label })}
        detail={details.filter(Boolean).join('\n\n')}
        style={{ marginVertical: 0 }}
      />
      <ConfirmButton title={t('alreadySaved.join')} onPress={() => onAnswer('join')} />
      <ConfirmButton
        variant="secondary"
        title={t('alreadySaved.keepApart')}
        onPress={() => onAnswer('keepApart')}
      />
    </>
  )
}
