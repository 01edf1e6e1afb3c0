import { useEffect } from 'react'
import { View } from 'react-native'
import type { Chapter } from '@/core/model/item'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { Text } from '@/ui'
import { useCore } from '@/hooks/core-context'
import { useHasTwoPlaces } from '@/hooks/use-has-two-places'
import { usePlaceText } from '@/hooks/use-place-text'
import { usePlayingElsewhere } from '@/hooks/use-playing-elsewhere'
import { useRowPart } from '@/hooks/use-value'
import { PlayControl } from './play-control'
import { ResumeOffer } from './resume-offer'

interface Props {
  playableRef: PlayableRef
  durationSec: number
  title: string
  chapters: readonly Chapter[]
}

/** The main action of an item's page: one button, or a choice when there are two places. */
export function ResumeControl({ chapters, ...control }: Props) {
  const { player, progress } = useCore()
  const { playableRef } = control
  const { accountId, itemId, episodeId } = playableRef
  const hasTwoPlaces = useHasTwoPlaces(playableRef)
  useEffect(() => progress.check({ accountId, itemId, episodeId }), [progress, accountId, itemId, episodeId])
  return (
    <>
      {hasTwoPlaces && (
        <ResumeOffer
          playableRef={playableRef}
          chapters={chapters}
          onChosen={(fromSec) => void player.play(playableRef, { fromSec })}
        />
      )}
      <PlayControl {...control} onlyPauses={hasTwoPlaces} />
      {!hasTwoPlaces && <WhereFrom playableRef={playableRef} chapters={chapters} />}
    </>
  )
}

function WhereFrom({ playableRef, chapters }: Pick<Props, 'playableRef' | 'chapters'>) {
  const { t } = useTranslation('sync')
  const format = useFormat()
  const placeText = usePlaceText(playableRef.accountId, chapters)
  const elsewhere = usePlayingElsewhere(playableRef)
  const there = useRowPart(useCore().progress.rows, keyOf(playableRef), (row) => row?.conflict?.there)
  const question =
    there && t('offer.question', { time: format.clock(there.positionSec, { withHours: true }) })
  if (!elsewhere && !question) return null
  return (
    <View aria-live="polite">
      <Text variant="small" tone={elsewhere ? 'accent' : 'ink'} center>
        {elsewhere ?? question}
      </Text>
      {there && !elsewhere && (
        <Text variant="caption" tone="soft" center>
          {placeText(there.deviceName ?? t('offer.otherDevice'), there)}
        </Text>
      )}
    </View>
  )
}
