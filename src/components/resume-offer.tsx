import { useEffect } from 'react'
import { View } from 'react-native'
import type { Chapter } from '@/core/model/item'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { Button, makeStyles, radius, space, Text } from '@/ui'
import { useCore } from '@/hooks/core-context'
import { usePlaceText } from '@/hooks/use-place-text'
import { useRowPart } from '@/hooks/use-value'

interface ResumeOfferProps {
  playableRef: PlayableRef
  chapters: readonly Chapter[]
  /** Called once the choice has been saved. */
  onChosen?: (positionSec: number) => void
}

const useStyles = makeStyles(({ colors }) => ({
  offer: { gap: space.md, padding: space.lg, borderRadius: radius.md, backgroundColor: colors.accentWash },
  choice: { gap: space.xs },
}))

/** Shows both places when another device has one that differs, and nothing otherwise. */
export function ResumeOffer({ playableRef, chapters, onChosen }: ResumeOfferProps) {
  const { progress } = useCore()
  const { t } = useTranslation('sync')
  const format = useFormat()
  const styles = useStyles()
  const { accountId, itemId, episodeId } = playableRef
  const placeText = usePlaceText(accountId, chapters)
  const conflict = useRowPart(progress.rows, keyOf(playableRef), (row) => row?.conflict)

  useEffect(() => progress.check({ accountId, itemId, episodeId }), [progress, accountId, itemId, episodeId])

  if (!conflict) return null
  const timeOf = (positionSec: number) => format.clock(positionSec, { withHours: true })

  function choice(side: 'here' | 'there') {
    const place = conflict?.[side]
    if (!place) return null
    return (
      <View style={styles.choice}>
        <Button
          title={t(`offer.${side}`, { time: timeOf(place.positionSec) })}
          variant={side === conflict.newer ? 'primary' : 'secondary'}
          onPress={() => {
            progress.choose(playableRef, side)
            onChosen?.(place.positionSec)
          }}
        />
        <Text variant="caption" tone="soft" center>
          {placeText(t(side === 'here' ? 'offer.thisDevice' : 'offer.otherDevice'), place)}
        </Text>
      </View>
    )
  }

  return (
    <View style={styles.offer}>
      <Text strong aria-live="polite">
        {t('offer.question', { time: timeOf(conflict.there.positionSec) })}
      </Text>
      {choice('there')}
      {choice('here')}
    </View>
  )
}
