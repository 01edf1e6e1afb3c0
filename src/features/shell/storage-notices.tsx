import { router } from 'expo-router'
import { View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { FoundDownloadsNotice } from '@/components/found-downloads-notice'
import { useValue } from '@/hooks/use-value'
import { saveProblemOf } from '@/core/store/save-problem'
import { useTranslation } from '@/i18n'
import { Banner, useTheme } from '@/ui'

export function StorageNotices({ bottomInset = 0 }: { bottomInset?: number }) {
  const { storage, downloads } = useCore()
  const { colors } = useTheme()
  const cause = useValue(storage.saveFailure)
  const damage = useValue(storage.damage)
  const hasFoundAudio = useValue(downloads.found).length > 0
  const isShowing = cause !== null || damage !== null || hasFoundAudio
  return (
    <View style={{ backgroundColor: colors.ground, paddingBottom: isShowing ? bottomInset : 0 }}>
      {cause !== null && <SaveFailure cause={cause} />}
      <Damage />
      <FoundDownloadsNotice />
    </View>
  )
}

function SaveFailure({ cause }: { cause: string }) {
  const { t } = useTranslation('shell')
  const { storage, accounts } = useCore()
  const problem = saveProblemOf(cause)
  const canFreeSpace = useValue(accounts.activeId) !== null && problem === 'full'
  const freeSpace = { title: t('saveFailed.freeSpace'), onPress: () => router.navigate('/downloads') }
  return (
    <Banner
      tone="error"
      message={t('saveFailed.title')}
      detail={t(`saveFailed.${problem}`, { cause })}
      {...(canFreeSpace ? { action: freeSpace } : { onRetry: () => void storage.flush() })}
    />
  )
}

function Damage() {
  const { t } = useTranslation('shell')
  const { storage } = useCore()
  const damage = useValue(storage.damage)
  const place = useValue(storage.setAside)
  if (damage === null) return null
  const outcome = t(`damaged.${damage}`)
  return (
    <Banner
      tone="error"
      icon="warning"
      message={t('damaged.title')}
      detail={place === null ? outcome : `${outcome} ${t('damaged.setAside', { place })}`}
      onDismiss={storage.dismissDamage}
    />
  )
}
