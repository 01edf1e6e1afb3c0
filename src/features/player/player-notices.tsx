import { useEffect, useMemo } from 'react'
import { useCore } from '@/hooks/core-context'
import { ResumeOffer } from '@/components/resume-offer'
import { useRowPart, useValue } from '@/hooks/use-value'
import { keyOf } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { Inset, Sheet, useHeldToast } from '@/ui'
import { DriftSheet } from './sleep/drift-sheet'
import { useFailureToast, usePassedOverToast } from './use-failure-toasts'

/** What playback has to say, on whichever screen is open. */
export function PlayerNotices() {
  useUndoToast()
  useFailureToast()
  usePassedOverToast()
  return (
    <>
      <Question />
      <DriftSheet />
    </>
  )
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
          isInSheet
          playableRef={playable.ref}
          chapters={playable.chapters}
          onChosen={(fromSec) => void player.play(playable.ref, { fromSec })}
        />
      </Inset>
    </Sheet>
  )
}
