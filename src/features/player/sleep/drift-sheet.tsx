import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import type { DriftStep } from '@/core/playback/drift/contract'
import { useFormat, useTranslation } from '@/i18n'
import { Button, Inset, ProgressBar, Sheet, Text, blockSecondTap, dotted, space } from '@/ui'
import { usePlaybackFailureText } from '../use-failure-toasts'

/** Shows the search for the last thing remembered, on whichever screen is open. */
export function DriftSheet() {
  const { drift } = useCore()
  const { t } = useTranslation('bedtime')
  const format = useFormat()
  const step = useValue(drift.step)
  const leftOut = useValue(drift.leftOut).at(-1)
  if (!step) return null
  const { place, isFound, answerCount, questionCount } = step
  const time = format.clock(place.positionSec)

  // A second tap would answer for a sample that has yet to be heard.
  function answer(isRemembered: boolean) {
    blockSecondTap()
    drift.answer(isRemembered)
  }

  return (
    <Sheet open title={t('drift.title')} onClose={drift.cancel}>
      <Inset gap={space.lg}>
        <ProgressBar value={isFound ? 1 : answerCount / questionCount} height={2} />
        <View aria-live="polite" style={styles.words}>
          <Text variant="title" center>
            {t(isFound ? 'drift.found' : 'drift.question')}
          </Text>
          <Text tone="soft" center tabular numberOfLines={2}>
            {dotted(time, place.title)}
          </Text>
          {isFound ? (
            <Text variant="small" tone="soft" center>
              {t('drift.foundHint')}
            </Text>
          ) : (
            <SampleStatus step={step} />
          )}
          {leftOut && (
            <Text variant="small" tone="soft" center>
              {t('drift.leftOut', { title: leftOut.title })}
            </Text>
          )}
        </View>
        {isFound ? (
          <Button
            icon="play"
            title={t('drift.play', { time })}
            style={styles.tall}
            onPress={() => void drift.accept()}
          />
        ) : (
          <View style={styles.row}>
            <Button
              variant="secondary"
              title={t('drift.no')}
              style={styles.answer}
              onPress={() => answer(false)}
            />
            <Button
              variant="secondary"
              title={t('drift.yes')}
              style={styles.answer}
              onPress={() => answer(true)}
            />
          </View>
        )}
        <View style={styles.row}>
          <Button
            variant="quiet"
            icon="undo"
            title={t('drift.back')}
            disabled={answerCount === 0}
            onPress={drift.takeBackAnswer}
          />
          {!isFound && (
            <Button variant="quiet" icon="volume" title={t('drift.replay')} onPress={drift.replay} />
          )}
        </View>
      </Inset>
    </Sheet>
  )
}

function SampleStatus({ step }: { step: DriftStep }) {
  const { drift } = useCore()
  const { t } = useTranslation('bedtime')
  const failureText = usePlaybackFailureText()
  const phase = useValue(drift.samplePhase)
  const failure = useValue(drift.sampleFailure)
  const count = t('drift.count', { number: step.answerCount + 1, total: step.questionCount })
  return (
    <Text variant="small" tone={failure ? 'danger' : 'soft'} center>
      {failure ? failureText(failure) : dotted(count, phase !== 'over' && t(`drift.${phase}`))}
    </Text>
  )
}

const ANSWER_HEIGHT = 64

const styles = StyleSheet.create({
  words: { gap: space.xs, paddingVertical: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  tall: { minHeight: ANSWER_HEIGHT },
  answer: { flex: 1, minHeight: ANSWER_HEIGHT },
})
