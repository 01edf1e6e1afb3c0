import type { Catalogue, LibraryFailure } from '@/core/catalogue/contract'
import { useFormat, useTranslation } from '@/i18n'
import { Banner, EmptyState, ErrorState, Inset, LoadingState, ProgressBar, space, Text } from '@/ui'
import { ConnectionBanner } from './connection-banner'
import { useCore } from '@/hooks/core-context'
import { useSelected, useValue } from '@/hooks/use-value'

function useFailure(catalogue: Catalogue): LibraryFailure | null {
  const listFailure = useSelected(useCore().libraries.listStatus, ({ failure }) => failure)
  return useSelected(catalogue.status, ({ failure }) => failure) ?? listFailure
}

/** Says why a library may be out of date. */
export function LibraryBanner({ catalogue }: { catalogue: Catalogue }) {
  const { libraries } = useCore()
  const { t } = useTranslation('library')
  const { number } = useFormat()
  const failure = useFailure(catalogue)
  if (failure?.kind === 'too-many-items') {
    return (
      <Banner
        tone="error"
        message={t('tooMany', { total: number(failure.total), limit: number(failure.limit) })}
      />
    )
  }
  return <ConnectionBanner failure={failure} onRetry={() => void libraries.refresh(catalogue.libraryId)} />
}

export function CopyProgress({ catalogue }: { catalogue: Catalogue }) {
  const { t } = useTranslation('library')
  const { number } = useFormat()
  const { copying } = useValue(catalogue.status)
  if (!copying || copying.count >= copying.total) return null
  return (
    <Inset gap={space.xs} style={{ paddingVertical: space.xs }}>
      <Text variant="caption" tone="soft" tabular>
        {t('copying', { done: number(copying.count), total: number(copying.total) })}
      </Text>
      <ProgressBar value={copying.count / copying.total} />
    </Inset>
  )
}

/** Stands in for a list while the library has no copy yet. The status line or a banner gives the cause. */
export function AwaitingCopy({ catalogue }: { catalogue: Catalogue }) {
  const { t } = useTranslation('library')
  const failure = useFailure(catalogue)
  const loaded = useSelected(catalogue.listing, (listing) => listing !== null)
  if (!failure || !loaded) return <LoadingState />
  const message = failure.kind === 'too-many-items' ? undefined : t('notCopiedHint')
  return <ErrorState icon="offline" title={t('notCopied')} message={message} />
}

/** Stands in for a screen while the account has no library to show. */
export function NoLibrary() {
  const { libraries } = useCore()
  const { t } = useTranslation('library')
  const { known, failure } = useValue(libraries.listStatus)
  const retry = () => void libraries.refresh()
  return (
    <>
      <ConnectionBanner failure={failure} onRetry={retry} />
      {known ? (
        <EmptyState
          title={t('noLibraries')}
          message={t('noLibrariesHint')}
          action={{ title: t('refresh'), onPress: retry }}
        />
      ) : failure ? (
        <ErrorState icon="offline" title={t('notCopied')} message={t('notCopiedHint')} />
      ) : (
        <LoadingState />
      )}
    </>
  )
}
