import { View } from 'react-native'
import type { Chapter } from '@/core/model/item'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { Button, IconButton, makeStyles, radius, space, Text } from '@/ui'
import { useCore } from '@/hooks/core-context'
import { usePlaceText } from '@/hooks/use-place-text'
import { useRowPart } from '@/hooks/use-value'

interface ResumeOfferProps {
  playableRef: PlayableRef
  chapters: readonly Chapter[]
  /** Called once the choice has been saved. */
  onChosen: (positionSec: number) => void
  /** The sheet has a Close of its own, which decides nothing. */
  isInSheet?: boolean
}

const useStyles = makeStyles(({ colors }) => ({
  offer: { gap: space.sm, padding: space.md, borderRadius: radius.md, backgroundColor: colors.accentWash },
  heading: { flexDirection: 'row', alignItems: 'center' },
  question: { flex: 1 },
  close: { margin: -space.md, marginLeft: 0 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  choice: { flexGrow: 1, flexBasis: 150, gap: space.xs },
  button: { paddingHorizontal: space.xs },
}))

/** Lets the listener choose between two places. Closing it keeps the newer, and History has the other. */
export function ResumeOffer({ playableRef, chapters, onChosen, isInSheet }: ResumeOfferProps) {
  const { progress } = useCore()
  const { t } = useTranslation('sync')
  const format = useFormat()
  const styles = useStyles()
  const placeText = usePlaceText(playableRef.accountId, chapters)
  const conflict = useRowPart(progress.rows, keyOf(playableRef), (row) => row?.conflict)
  if (!conflict) return null
  const timeOf = (positionSec: number) => format.clock(positionSec, { withHours: true })

  function choice(side: 'here' | 'there') {
    const place = conflict?.[side]
    if (!place) return null
    const device = side === 'here' ? t('offer.thisDevice') : (place.deviceName ?? t('offer.otherDevice'))
    return (
      <View style={styles.choice}>
        <Button
          title={t(`offer.${side}`, { time: timeOf(place.positionSec) })}
          variant={side === conflict.newer ? 'primary' : 'secondary'}
          style={styles.button}
          onPress={() => {
            progress.choose(playableRef, side)
            onChosen(place.positionSec)
          }}
        />
        <Text variant="caption" tone="soft" center numberOfLines={2}>
          {placeText(device, place)}
        </Text>
      </View>
    )
  }

  return (
    <View style={styles.offer}>
      <View style={styles.heading}>
        <Text variant="small" strong aria-live="polite" style={styles.question}>
          {t('offer.question', { time: timeOf(conflict.there.positionSec) })}
        </Text>
        {!isInSheet && (
          <IconButton
            icon="close"
            size={18}
            label={t('offer.close')}
            style={styles.close}
            onPress={() => progress.choose(playableRef, conflict.newer)}
          />
        )}
      </View>
      <View style={styles.choices}>
        {choice('there')}
        {choice('here')}
      </View>
    </View>
  )
}
