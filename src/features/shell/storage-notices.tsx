import { useState } from 'react'
import { useCore } from '@/bindings/core-context'
import { useValue } from '@/bindings/use-value'
import { useTranslation } from '@/i18n'
import { Banner } from '@/ui'

export function StorageNotices() {
  const { t } = useTranslation('shell')
  const { storage } = useCore()
  const saveFailure = useValue(storage.saveFailure)
  const setAside = useValue(storage.setAside)
  const [seen, setSeen] = useState(false)
  return (
    <>
      {saveFailure !== null && (
        <Banner
          tone="error"
          message={t('saveFailed.title')}
          detail={t('saveFailed.detail', { cause: saveFailure })}
          onRetry={() => void storage.flush()}
        />
      )}
      {setAside !== null && !seen && (
        <Banner
          tone="error"
          icon="warning"
          message={t('setAside.title')}
          detail={t('setAside.detail', { place: setAside })}
          onDismiss={() => setSeen(true)}
        />
      )}
    </>
  )
}
