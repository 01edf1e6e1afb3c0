import { useCore } from '@/hooks/core-context'
import { useActiveAccount } from '@/hooks/use-account'
import { useValue } from '@/hooks/use-value'
import { isUnderWay, type ShowImport } from '@/core/podcasts/opml/import-shows'
import { OPML_LIMITS } from '@/core/podcasts/opml/read-opml'
import { useFormat, useTranslation } from '@/i18n'
import { Banner, Button, EmptyState, LoadingState, Screen, space } from '@/ui'
import { ImportList } from './import-list'
import { useOpmlFile } from './use-opml-file'

export function ImportScreen() {
  const { accounts, podcasts } = useCore()
  const accountId = useValue(accounts.activeId)
  return accountId === null ? null : <Importing key={accountId} job={podcasts.importOf(accountId)} />
}

function Importing({ job }: { job: ShowImport }) {
  const { t } = useTranslation('podcasts')
  const format = useFormat()
  const canAdd = useActiveAccount()?.canAddPodcasts
  const shows = useValue(job.shows)
  const { isReading, problem, choose } = useOpmlFile(job)
  const limits = { size: format.bytes(OPML_LIMITS.bytes), shows: format.number(OPML_LIMITS.shows) }
  const offersAnother = shows.length > 0 && !shows.some(isUnderWay)

  function body() {
    if (!canAdd)
      return (
        <EmptyState
          icon="lock"
          title={t('problem.not-allowed.title')}
          message={t('problem.not-allowed.detail')}
        />
      )
    if (isReading) return <LoadingState />
    if (shows.length > 0) return <ImportList job={job} shows={shows} />
    return (
      <EmptyState icon="feed" title={t('import.prompt')} message={t('import.promptHint')}>
        <Button title={t('import.choose')} style={{ marginTop: space.md }} onPress={choose} />
      </EmptyState>
    )
  }

  return (
    <Screen
      title={t('import.title')}
      back
      narrow
      scroll={false}
      actions={
        offersAnother && (
          <Button variant="quiet" shortIcon="folder" title={t('import.another')} onPress={choose} />
        )
      }
    >
      {problem && <Banner tone="error" message={t(`import.problem.${problem}`, limits)} />}
      {body()}
    </Screen>
  )
}
