import { useCallback, useEffect } from 'react'
import { useCore } from '@/hooks/core-context'
import { useFailureText } from '@/hooks/use-failure-text'
import type { PlayableRef } from '@/core/model/refs'
import type { PlaybackFailure } from '@/core/playback/contract'
import { useTranslation } from '@/i18n'
import { useToast } from '@/ui'

export function usePlaybackFailureText() {
  const { t } = useTranslation('player')
  const failureText = useFailureText()
  return useCallback(
    (cause: PlaybackFailure): string => {
      if (cause.kind === 'server') return failureText(cause.failure)
      return cause.kind === 'format'
        ? t('failure.format', { number: cause.fileNumber })
        : t(`failure.${cause.kind}`)
    },
    [t, failureText],
  )
}

/** Says why there is no sound, and offers the step that can help. */
export function useFailureToast() {
  const { player, progress } = useCore()
  const { t } = useTranslation('player')
  const messageOf = usePlaybackFailureText()
  const toast = useToast()
  useEffect(() => {
    function actionFor(ref: PlayableRef, cause: PlaybackFailure) {
      if (cause.kind !== 'format')
        return { title: t('retry', { ns: 'common' }), onPress: () => void player.play(ref) }
      const fromSec = cause.nextFileSec
      return fromSec === null
        ? { title: t('markFinished', { ns: 'item' }), onPress: () => progress.markFinished(ref, 0) }
        : { title: t('skipFile'), onPress: () => void player.play(ref, { fromSec }) }
    }
    let shownMessage: string | null = null
    return player.failure.listen((failure) => {
      if (!failure) return toast((current) => (current?.message === shownMessage ? null : current))
      shownMessage = messageOf(failure.cause)
      toast({ message: shownMessage, action: actionFor(failure.ref, failure.cause) })
    })
  }, [player, progress, t, messageOf, toast])
}

export function usePassedOverToast() {
  const { upNext, items } = useCore()
  const { t } = useTranslation('player')
  const toast = useToast()
  useEffect(
    () =>
      upNext.passedOver.listen((passed) => {
        const sentences = passed.map(({ ref, title, reason }) =>
          t(`queue.passedOver.${reason}`, { title: title ?? items.label(ref)?.title ?? t('queue.unknown') }),
        )
        const [first, second] = sentences
        const more = passed.length > 2 && t('queue.passedOver.more', { number: passed.length - 2 })
        toast({ message: [first, second, more].filter(Boolean).join(' ') })
      }),
    [upNext, items, t, toast],
  )
}
