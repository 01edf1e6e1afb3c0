import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { PlayableCover } from '@/components/playable-cover'
import { useCore } from '@/hooks/core-context'
import { useItemLabel } from '@/hooks/use-item-label'
import { usePlayingElsewhere } from '@/hooks/use-playing-elsewhere'
import { useSharing } from '@/hooks/use-sharing'
import { useSelected, useValue } from '@/hooks/use-value'
import { keyOf } from '@/core/model/refs'
import { livePositionSec, type OtherDevice } from '@/core/progress/hand-off/other-device'
import { STATE_PLAYLIST_NAME } from '@/core/shared-state/contract'
import { useFormat, useTranslation } from '@/i18n'
import { Button, makeStyles, radius, READING_WIDTH, space, Text, useGutter } from '@/ui'
import { QuestionCard } from './question-card'

const COVER_SIZE = 56
const TICK_MS = 1000

const useStyles = makeStyles(({ colors }) => ({
  band: {
    maxWidth: READING_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    marginVertical: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.accentWash,
  },
  words: { flexGrow: 100, flexShrink: 1, flexBasis: 180 },
  action: { flexGrow: 1 },
}))

/** What the account's other devices are playing, and the one offer to share with them. */
export function OtherDevices({ accountId }: { accountId: string }) {
  const others = useValue(useCore().progress.handOff.playingElsewhere)
  const latestByItem = new Map([...others].reverse().map((other) => [keyOf(other.ref), other]))
  return (
    <>
      {[...latestByItem].map(
        ([key, other]) => other.ref.accountId === accountId && <PlayingThere key={key} other={other} />,
      )}
      <SharingOffer accountId={accountId} />
    </>
  )
}

function PlayingThere({ other }: { other: OtherDevice }) {
  const { player, progress } = useCore()
  const { t } = useTranslation('devices')
  const styles = useStyles()
  const gutter = useGutter()
  const { ref } = other
  const label = useItemLabel(ref)
  const where = usePlayingElsewhere(ref)
  const isOpening = useSelected(
    player.opening,
    (opening) => opening !== null && keyOf(opening) === keyOf(ref),
  )
  const title = label?.title ?? t('queue.unknown', { ns: 'player' })

  function continueHere() {
    progress.choose(ref, 'there')
    void player.play(ref)
  }

  return (
    <View role="group" aria-label={where ?? title} style={[styles.band, { marginHorizontal: gutter }]}>
      {label && <PlayableCover playable={{ ...label, ref }} size={COVER_SIZE} />}
      <View style={styles.words}>
        <Text variant="small" tone="accent" strong numberOfLines={1} aria-live="polite">
          {where}
        </Text>
        <Text variant="book" numberOfLines={1}>
          {title}
        </Text>
        <LivePlace other={other} durationSec={label?.durationSec} />
      </View>
      <Button
        icon="play"
        title={t('continueHere')}
        label={t('continueNamed', { title })}
        busy={isOpening}
        style={styles.action}
        onPress={continueHere}
      />
    </View>
  )
}

function LivePlace({ other, durationSec }: { other: OtherDevice; durationSec: number | undefined }) {
  const { accounts, player } = useCore()
  const format = useFormat()
  const { serverNowMs } = accounts.connection(other.ref.accountId)
  const [nowMs, setNowMs] = useState(serverNowMs)
  useEffect(() => {
    const timer = setInterval(() => setNowMs(serverNowMs()), TICK_MS)
    return () => clearInterval(timer)
  }, [serverNowMs])
  const positionSec = Math.min(
    livePositionSec(other, nowMs, player.speedOf(other.ref)),
    durationSec || Infinity,
  )
  return (
    <Text variant="small" tone="soft" tabular>
      {format.clock(positionSec)}
      {durationSec ? ` / ${format.clock(durationSec)}` : ''}
    </Text>
  )
}

function SharingOffer({ accountId }: { accountId: string }) {
  const { t } = useTranslation('devices')
  const { choice, choose } = useSharing(accountId)
  if (choice !== 'offered') return null
  return (
    <QuestionCard
      title={t('share.question')}
      message={t('share.explanation', { playlist: STATE_PLAYLIST_NAME })}
      yes={{ title: t('share.yes'), onPress: () => choose(true) }}
      no={{ title: t('share.no'), onPress: () => choose(false) }}
    />
  )
}
