import { router } from 'expo-router'
import { useCallback, useState } from 'react'
import {
  canBeImported,
  isUnderWay,
  type ImportedShow,
  type ShowImport,
} from '@/core/podcasts/opml/import-shows'
import { useFormat, useTranslation } from '@/i18n'
import {
  Banner,
  blockSecondTap,
  Button,
  dotted,
  EmptyState,
  Inset,
  List,
  ProgressBar,
  rowHeight,
  Section,
  space,
  SwitchRow,
  useLayout,
} from '@/ui'
import { useFolderChoice } from '../adding/use-folder-choice'
import { useEpisodeWords } from '../use-episode-words'
import { ImportedRow } from './imported-row'

const keyOfShow = ({ feedUrl }: ImportedShow, index: number) => feedUrl ?? String(index)

export function ImportList({ job, shows }: { job: ShowImport; shows: readonly ImportedShow[] }) {
  const { t } = useTranslation('podcasts')
  const { number } = useFormat()
  const { counted } = useEpisodeWords()
  const { fontScale } = useLayout()
  const folder = useFolderChoice()
  const [fetchesEpisodes, setFetchesEpisodes] = useState(true)
  const renderShow = useCallback(
    (show: ImportedShow) => <ImportedRow show={show} onChoose={job.choose} />,
    [job],
  )
  if (!folder) return <EmptyState icon="folder" title={t('add.noLibrary')} message={t('add.noLibraryHint')} />

  const countOf = (state: ImportedShow['state']) => shows.filter((show) => show.state === state).length
  const underWay = shows.filter(isUnderWay).length
  const due = shows.filter(canBeImported).length
  const tally = dotted(
    ...(['added', 'held', 'failed'] as const).map(
      (state) => countOf(state) > 0 && t(`import.tally.${state}`, { number: number(countOf(state)) }),
    ),
  )

  function start() {
    blockSecondTap()
    if (folder) void job.start({ ...folder.place, fetchesEpisodes })
  }

  function finish() {
    job.close()
    router.dismissTo('/browse')
  }

  const header = (
    <>
      {folder.rows}
      <SwitchRow
        title={t('import.fetch')}
        subtitle={t('import.fetchHint')}
        value={fetchesEpisodes}
        onChange={setFetchesEpisodes}
      />
      <Section title={t('import.shows')} detail={number(shows.length)} />
    </>
  )
  const running = t('import.running', { number: number(underWay) })
  const retry = due > 0 ? start : undefined

  return (
    <>
      <List
        data={shows}
        keyOf={keyOfShow}
        renderItem={renderShow}
        itemHeight={rowHeight(fontScale)}
        header={header}
      />
      {underWay > 0 ? (
        <Banner icon="cloudDownload" message={running} detail={tally} />
      ) : (
        countOf('chosen') === 0 && tally !== '' && <Banner icon="check" message={tally} onRetry={retry} />
      )}
      <Inset style={{ paddingVertical: space.md }}>
        {underWay > 0 ? (
          <>
            <ProgressBar value={1 - underWay / (shows.length - countOf('left-out'))} label={running} />
            <Button
              variant="secondary"
              title={t('fetch.stop')}
              disabled={countOf('waiting') === 0}
              onPress={job.stop}
            />
          </>
        ) : countOf('chosen') > 0 ? (
          <Button icon="add" title={t('import.submit', counted(due))} onPress={start} />
        ) : (
          <Button title={t('done', { ns: 'common' })} onPress={finish} />
        )}
      </Inset>
    </>
  )
}
