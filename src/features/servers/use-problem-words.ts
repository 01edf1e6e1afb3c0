import { useFailureWords } from '@/hooks/use-failure-text'
import { MAX_HEADER_LENGTH, MAX_HEADERS } from '@/core/sign-in/check-headers'
import { OLDEST_SERVER } from '@/core/model/server-version'
import type { Problem } from '@/core/sign-in/problem'
import { useTranslation } from '@/i18n'

/** A field's own error is one line beside it. Anything else is a notice above the form's button. */
type ProblemWords =
  | { place: 'address' | 'password' | 'apiKey' | 'headers'; title: string }
  | { place: 'notice'; title: string; detail?: string }

export function useProblemWords(problem: Problem | null): ProblemWords | null {
  const { t } = useTranslation('servers')
  const wordsFor = useFailureWords()
  const notice = (title: string, detail?: string) => ({ place: 'notice', title, detail }) as const
  const plain = (key: 'notSetUp' | 'openIdFailed' | 'otherServer' | 'notSaved') =>
    notice(t(`problem.${key}.title`), t(`problem.${key}.detail`))

  switch (problem?.kind) {
    case undefined:
    case 'cancelled':
      return null
    case 'bad-address':
      return { place: 'address', title: t(`problem.address.${problem.cause}`) }
    case 'bad-header': {
      const values = { name: problem.name, limit: MAX_HEADERS, length: MAX_HEADER_LENGTH }
      return { place: 'headers', title: t(`problem.header.${problem.cause}`, values) }
    }
    case 'wrong-password':
      return { place: 'password', title: t('problem.wrongPassword') }
    case 'wrong-api-key':
      return { place: 'apiKey', title: t('problem.wrongApiKey') }
    case 'plain-http':
      return notice(t('plainHttp.title'), t('plainHttp.detail', { address: problem.address }))
    case 'unproven':
      return notice(t('unproven.title'), t('unproven.detail', { address: problem.address }))
    case 'headers-refused':
      return { place: 'headers', title: t('problem.headersRefused', { address: problem.address }) }
    case 'moved':
      return notice(t('problem.moved.title'), t('problem.moved.detail', { address: problem.address }))
    case 'https-needed':
      return notice(t('failure.unreachable'), t('problem.httpsNeeded', { address: problem.address }))
    case 'request-failed': {
      const { title, detail } = wordsFor(problem.failure)
      return notice(problem.failure.kind === 'offline' ? t('failure.unreachable') : title, detail)
    }
    case 'not-a-server':
      return notice(t('problem.notAServer.title'), t(`problem.notAServer.${problem.cause}`))
    case 'too-old': {
      const needs = t('problem.tooOld.detail', { oldest: `${OLDEST_SERVER.major}.${OLDEST_SERVER.minor}` })
      const has = problem.version ? ` ${t('problem.tooOld.has', { version: problem.version })}` : ''
      return notice(t('problem.tooOld.title'), needs + has)
    }
    case 'method-not-offered':
      // The form itself changes to single sign-on and says why.
      return !problem.server.hasPassword && problem.server.openId ? null : notice(t('problem.notOffered'))
    case 'redirect-not-allowed':
      return notice(
        t('problem.redirectNotAllowed.title'),
        t('problem.redirectNotAllowed.detail', { redirectUri: problem.redirectUri }),
      )
    case 'not-set-up':
      return plain('notSetUp')
    case 'openid-failed':
      return plain('openIdFailed')
    case 'other-server':
      return plain('otherServer')
    case 'not-saved':
      return plain('notSaved')
  }
}

/** The listener may go on in spite of these, with `allowHttp`. */
export const isHttpWarning = (problem: Problem | null) =>
  problem?.kind === 'plain-http' || problem?.kind === 'unproven'

export const errorAt = (words: ProblemWords | null, place: ProblemWords['place']) =>
  words?.place === place ? words.title : null
