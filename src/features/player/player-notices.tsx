import { useEffect, useMemo } from 'react'
import { useCore } from '@/bindings/core-context'
import { useFailureText } from '@/bindings/failure-text'
import { ResumeOffer } from '@/bindings/resume-offer'
import { useRowPart, useValue } from '@/bindings/use-value'
import { keyOf } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { Inset, Sheet, useHeldToast, useToast } from '@/ui'

/** What playback has to say, on whichever screen is open. */
export function PlayerNotices() {
  useUndoToast()
  useFailureToast()
  return <Question />
}

function useUndoToast() {
  const { player } = useCore()
  const { t } = useTranslation('player')
  const format = useFormat()
  const jump = useValue(player.undoable)
  const toast = useMemo(
    () =>
      jump && {
        message: t('jumped', { from: format.clock(jump.fromSec), to: format.clock(jump.toSec) }),
        action: { title: t('undo', { ns: 'common' }), onPress: player.undoJump },
      },
    [jump, player, t, format],
  )
  useHeldToast(toast)
}

function useFailureToast() {
  const { player } = useCore()
  const { t } = useTranslation('player')
  const failureText = useFailureText()
  const toast = useToast()
  useEffect(
    () =>
      player.failure.listen((failure) => {
        if (!failure) return
        const { ref, cause } = failure
        toast({
          message: cause.kind === 'server' ? failureText(cause.failure) : t(`failure.${cause.kind}`),
          action: { title: t('retry', { ns: 'common' }), onPress: () => void player.play(ref) },
        })
      }),
    [player, t, failureText, toast],
  )
}

function Question() {
  const { player, progress } = useCore()
  const playable = useValue(player.question)
  const undecided = useRowPart(progress.rows, playable && keyOf(playable.ref), (row) =>
    Boolean(row?.conflict),
  )
  useEffect(() => {
    if (!undecided) player.dismissQuestion()
  }, [player, undecided])
  if (!playable) return null
  return (
    <Sheet open title={playable.title} onClose={player.dismissQuestion}>
      <Inset>
        <ResumeOffer
          playableRef={playable.ref}
          chapters={playable.chapters}
          onChosen={(fromSec) => void player.play(playable.ref, { fromSec })}
        />
      </Inset>
    </Sheet>
  )
}
