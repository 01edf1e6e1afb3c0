import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { useConnectionStatus } from '@/hooks/use-account'
import { useValue } from '@/hooks/use-value'
import type { TripPlan } from '@/core/trips/create-trips'
import { readHours, TRIP_HOURS } from '@/core/trips/proposal'
import { useTranslation } from '@/i18n'
import { EmptyState, ErrorState, Inset, LoadingState, Screen, TextField } from '@/ui'
import { TripChoices } from './trip-choices'

/** The last plan stays while the next is made. */
function usePlan(accountId: string | null, hours: number) {
  const { trips } = useCore()
  const isOnline = useConnectionStatus() === 'online'
  const [plan, setPlan] = useState<TripPlan | 'failed'>()
  const [tryCount, setTryCount] = useState(0)
  useEffect(() => {
    let isWanted = true
    const making = accountId && isOnline ? trips.plan(accountId, hours) : Promise.reject(new Error('offline'))
    void making.catch(() => 'failed' as const).then((made) => isWanted && setPlan(made))
    return () => void (isWanted = false)
  }, [trips, accountId, hours, isOnline, tryCount])
  return { plan, retry: () => setTryCount(tryCount + 1) }
}

export function TripScreen() {
  const accountId = useValue(useCore().accounts.activeId)
  const { t } = useTranslation('downloads')
  const [typed, setTyped] = useState(String(TRIP_HOURS.usual))
  const [hours, setHours] = useState(TRIP_HOURS.usual)
  const { plan, retry } = usePlan(accountId, hours)

  function type(text: string) {
    setTyped(text)
    setHours(readHours(text) ?? hours)
  }

  return (
    <Screen title={t('trip.title')} back narrow>
      <Inset>
        <TextField
          kind="number"
          label={t('trip.hours')}
          value={typed}
          onChangeText={type}
          error={typed !== '' && readHours(typed) === null ? t('trip.badHours', TRIP_HOURS) : undefined}
        />
      </Inset>
      {!plan || !accountId ? (
        <LoadingState />
      ) : plan === 'failed' ? (
        <ErrorState title={t('trip.needsServer')} onRetry={retry} />
      ) : plan.candidates.length === 0 ? (
        <EmptyState
          icon="download"
          title={t('trip.nothing')}
          message={t('trip.nothingHint')}
          action={{ title: t('empty.action'), onPress: () => router.navigate('/browse') }}
        />
      ) : (
        <TripChoices accountId={accountId} plan={plan} hours={hours} />
      )}
    </Screen>
  )
}
