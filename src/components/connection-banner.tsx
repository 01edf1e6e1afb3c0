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

/** What the listener must act on, or a server's error. That it is out of reach is for the shell's status line to say. */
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

  if (status === 'signed-out') {
    const action = { title: t('signIn'), onPress: () => router.push(signInAgainHref(accountId)) }
    return <Banner icon="signOut" message={t('status.signed-out')} detail={reassurance} action={action} />
  }
  if (status === 'unreachable' && unprovenAddress)
    return <UnprovenAddressBanner accountId={accountId} address={unprovenAddress} />
  if (status === 'offline' || status === 'unreachable') return null

  if (!failure || ['cancelled', 'offline', 'signed-out'].includes(failure.kind)) return null
  const { title, detail } = wordsFor(failure)
  return <Banner tone="error" message={title} detail={detail} onRetry={onRetry} />
}
