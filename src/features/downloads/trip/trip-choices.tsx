import { useState } from 'react'
import { PlayableCover } from '@/components/playable-cover'
import { useCore } from '@/hooks/core-context'
import { keyOf } from '@/core/model/refs'
import type { TripPlan } from '@/core/trips/create-trips'
import { totalsOf, TRIP_REASONS, type TripCandidate } from '@/core/trips/proposal'
import { useFormat, useTranslation } from '@/i18n'
import { Button, CheckRow, dotted, goBack, Inset, Section, space, Text, useToast } from '@/ui'

const COVER_SIZE = 44

export function TripChoices({
  accountId,
  plan,
  hours,
}: {
  accountId: string
  plan: TripPlan
  hours: number
}) {
  const { trips } = useCore()
  const { t } = useTranslation('downloads')
  const format = useFormat()
  const toast = useToast()
  // The listener's own ticks outlast a change of the hours.
  const [ticks, setTicks] = useState<Record<string, boolean>>({})
  const isChosen = (one: TripCandidate) => ticks[keyOf(one.ref)] ?? plan.proposed.includes(one)
  const chosen = plan.candidates.filter(isChosen)
  const { listenSec, missingBytes } = totalsOf(chosen)
  const fits = missingBytes <= plan.roomBytes
  const shortSec = hours * 3600 - listenSec
  const sizes = { size: format.bytes(missingBytes), free: format.bytes(plan.roomBytes) }

  function pack() {
    const refs = chosen.map(({ ref }) => ref)
    if (trips.pack(accountId, refs) === 'queued') goBack()
    else toast({ message: t('notAllowed') })
  }

  return (
    <>
      <Inset gap={space.sm} style={{ marginTop: space.lg }}>
        <Text variant="section" aria-live="polite">
          {t('trip.chosen', { time: format.duration(listenSec) })}
        </Text>
        <Text variant="small" tone={fits ? 'soft' : 'danger'} tabular>
          {dotted(
            t(fits ? 'trip.space' : 'trip.tooLarge', sizes),
            shortSec >= 60 && t('trip.short', { time: format.duration(shortSec) }),
          )}
        </Text>
        <Button
          icon="download"
          title={t('download')}
          disabled={!fits || chosen.length === 0}
          onPress={pack}
        />
      </Inset>
      {TRIP_REASONS.map((reason) => {
        const candidates = plan.candidates.filter((one) => one.reason === reason)
        return (
          candidates.length > 0 && (
            <Section key={reason} title={t(`trip.reason.${reason}`)}>
              {candidates.map((one) => (
                <CheckRow
                  key={keyOf(one.ref)}
                  serif
                  title={one.title}
                  subtitle={dotted(
                    format.duration(one.listenSec),
                    one.missingBytes > 0 ? format.bytes(one.missingBytes) : t('trip.isHere'),
                    one.byline,
                  )}
                  lines={2}
                  leading={<PlayableCover playable={one} size={COVER_SIZE} />}
                  value={isChosen(one)}
                  onChange={(isTicked) => setTicks({ ...ticks, [keyOf(one.ref)]: isTicked })}
                />
              ))}
            </Section>
          )
        )
      })}
    </>
  )
}
