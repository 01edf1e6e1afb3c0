import { MAX_REPLY_BYTES, type ServerFailure } from '@/core/api/errors'
import { useFormat, useTranslation } from '@/i18n'

export interface FailureWords {
  title: string
  /** The cause, or what to do next. */
  detail: string
}

export function useFailureWords(): (failure: ServerFailure) => FailureWords {
  const { t } = useTranslation('servers')
  const format = useFormat()
  const unreachable = (detail: string) => ({ title: t('failure.unreachable'), detail })
  const both = (key: 'offline' | 'signedOut' | 'forbidden' | 'missing' | 'shape' | 'cancelled') => ({
    title: t(`failure.${key}.title`),
    detail: t(`failure.${key}.detail`),
  })

  function statusWords({ status, retryAfterSec }: Extract<ServerFailure, { kind: 'status' }>) {
    if (status === 403) return both('forbidden')
    if (status === 404) return both('missing')
    if (status >= 502) return unreachable(t('cause.gateway', { status }))
    if (status !== 429)
      return { title: t('failure.error.title'), detail: t('failure.error.detail', { status }) }
    const detail = retryAfterSec
      ? t('failure.tooMany.wait', { count: Math.ceil(retryAfterSec / 60) })
      : t('failure.tooMany.detail')
    return { title: t('failure.tooMany.title'), detail }
  }

  return (failure) => {
    switch (failure.kind) {
      case 'offline':
      case 'cancelled':
        return both(failure.kind)
      case 'signed-out':
        return both('signedOut')
      case 'unreachable':
        return unreachable(t(`cause.${failure.cause}`))
      case 'bad-reply':
        return failure.cause === 'shape' ? both('shape') : unreachable(t(`cause.${failure.cause}`))
      case 'too-large':
        return {
          title: t('failure.tooLarge.title'),
          detail: t('failure.tooLarge.detail', { limit: format.bytes(MAX_REPLY_BYTES) }),
        }
      case 'status':
        return statusWords(failure)
    }
  }
}

export function useFailureText(): (failure: ServerFailure) => string {
  const wordsFor = useFailureWords()
  return (failure) => {
    const { title, detail } = wordsFor(failure)
    return `${title}. ${detail}`
  }
}
