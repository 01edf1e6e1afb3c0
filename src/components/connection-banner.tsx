import { router } from 'expo-router'
import type { ServerFailure } from '@/core/api/errors'
import { useTranslation } from '@/i18n'
import { Banner, useLayout } from '@/ui'
import { useCore } from '@/hooks/core-context'
import { useFailureWords } from '@/hooks/use-failure-text'
import { UnprovenAddressBanner } from './unproven-address-banner'
import { signInAgainHref, useConnectionStatus, useUnprovenAddress } from '@/hooks/use-account'
import { useValue } from '@/hooks/use-value'

interface Props {
  /** Why the screen's own last request failed. */
  failure?: ServerFailure | null
  onRetry?: () => void
}

/** Says quietly why the server is out of reach, or loudly that it answered with an error. */
export function ConnectionBanner({ failure, onRetry }: Props) {
  const { t } = useTranslation('servers')
  const { accounts } = useCore()
  const accountId = useValue(accounts.activeId)
  const status = useConnectionStatus()
  const unprovenAddress = useUnprovenAddress()
  const wordsFor = useFailureWords()
  // The banner stays in view, and in large text this would take a third of a phone.
  const reassurance = useLayout().cramped ? undefined : t('keptForLater')
  if (accountId === null) return null

  const retry = () => {
    // A failure shows in the status, and so in this banner.
    accounts
      .connection(accountId)
      .ready()
      .catch(() => {})
    onRetry?.()
  }

  if (status === 'signed-out') {
    const action = { title: t('signIn'), onPress: () => router.push(signInAgainHref(accountId)) }
    return <Banner icon="signOut" message={t('status.signed-out')} detail={reassurance} action={action} />
  }
  if (status === 'offline')
    return <Banner icon="offline" message={t('status.offline')} detail={reassurance} />

  if (status === 'unreachable' && unprovenAddress)
    return <UnprovenAddressBanner accountId={accountId} address={unprovenAddress} />

  const isWorthTelling = failure && !['cancelled', 'offline', 'signed-out'].includes(failure.kind)
  const words = isWorthTelling ? wordsFor(failure) : null
  if (status === 'unreachable') {
    const detail = words?.detail ?? reassurance
    return <Banner icon="offline" message={t('status.unreachable')} detail={detail} onRetry={retry} />
  }
  return (
    words && <Banner tone="error" message={words.title} detail={words.detail} onRetry={onRetry && retry} />
  )
}
