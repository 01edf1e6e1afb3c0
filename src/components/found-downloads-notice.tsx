import { useState } from 'react'
import { useFormat, useTranslation } from '@/i18n'
import { Banner } from '@/ui'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'

/** Tells of audio that outlived the app's records: while nobody is signed in, and when it has been given back. */
export function FoundDownloadsNotice() {
  const { downloads, accounts } = useCore()
  const { t } = useTranslation('downloads')
  const format = useFormat()
  const found = useValue(downloads.found)
  const count = useValue(downloads.recoveredCount)
  const hasAccount = useValue(accounts.activeId) !== null
  const [seenCount, setSeenCount] = useState(0)

  if (count > seenCount)
    return (
      <Banner
        icon="downloaded"
        message={t('found.recovered', { count })}
        onDismiss={() => setSeenCount(count)}
      />
    )
  if (hasAccount || found.length === 0) return null
  const size = format.bytes(found.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0))
  const owner = found.find((folder) => folder.owner)?.owner
  return (
    <Banner
      icon="storage"
      message={t('found.notice', { count: found.length, size })}
      detail={owner ? t('found.signInAs', owner) : t('found.signIn')}
    />
  )
}
