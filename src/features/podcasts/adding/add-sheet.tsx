import { router } from 'expo-router'
import { useCallback, useState } from 'react'
import { useCore } from '@/hooks/core-context'
import type { DirectoryResult } from '@/core/model/podcast'
import type { PodcastProblem } from '@/core/podcasts/adding/contract'
import { MAX_FOLDER_NAME_LENGTH, safeFolderName, serverPathOf } from '@/core/podcasts/adding/folder-name'
import { useTranslation } from '@/i18n'
import { Button, Cover, dotted, EmptyState, Inset, LoadingState, Row, Sheet, space, TextField } from '@/ui'
import { fetchHref } from '../links'
import { useEpisodeWords } from '../use-episode-words'
import { ProblemBanner, ProblemState, useProblemWords } from './problem'
import { useFolderChoice } from './use-folder-choice'
import { useOutcome } from './use-outcome'

export function AddSheet({ result, onClose }: { result: DirectoryResult; onClose: () => void }) {
  const { podcasts } = useCore()
  const { t } = useTranslation('podcasts')
  const words = useEpisodeWords()
  const problemWords = useProblemWords()
  const read = useCallback(
    (signal: AbortSignal) =>
      podcasts.readFeed(result.directoryId ? result : { feedUrl: result.feedUrl, directoryId: null }, signal),
    [podcasts, result],
  )
  const { outcome, retry } = useOutcome(read)
  const feed = outcome && !outcome.problem ? outcome.value : null
  const folder = useFolderChoice()
  const [typedName, setName] = useState<string | null>(null)
  const place = feed && folder && { ...folder.place, folderName: typedName ?? safeFolderName(feed.title) }
  const [busy, setBusy] = useState(false)
  const [problem, setProblem] = useState<PodcastProblem | null>(null)
  const nameProblem =
    problem?.kind === 'folder-taken' || problem?.kind === 'folder-refused' ? problemWords(problem) : null

  async function add() {
    if (!feed || !place || busy) return
    setBusy(true)
    const added = await podcasts.add(feed, result.directoryId, place).finally(() => setBusy(false))
    setProblem(added.problem)
    if (added.problem) return
    onClose()
    router.push(fetchHref(added.value, { justAdded: true }))
  }

  function body() {
    if (outcome?.problem) return <ProblemState problem={outcome.problem} onRetry={retry} />
    if (!feed) return <LoadingState message={t('add.reading')} />
    if (!place)
      return <EmptyState icon="folder" title={t('add.noLibrary')} message={t('add.noLibraryHint')} />
    return (
      <>
        <Row
          serif
          lines={2}
          title={feed.title}
          subtitle={dotted(feed.author, t('episodeCount', words.counted(feed.episodes.length)))}
          leading={
            <Cover
              source={feed.artworkUrl ? { uri: feed.artworkUrl } : null}
              title={feed.title}
              size={64}
              kind="podcast"
            />
          }
        />
        {folder?.rows}
        <Inset style={{ paddingTop: space.sm }}>
          <TextField
            label={t('add.folderName')}
            value={place.folderName}
            maxLength={2 * MAX_FOLDER_NAME_LENGTH}
            hint={t('add.path', { path: serverPathOf(place) })}
            error={nameProblem ? `${nameProblem.title}. ${nameProblem.detail}` : undefined}
            onChangeText={(name) => {
              setName(name)
              setProblem(null)
            }}
            onSubmitEditing={() => void add()}
          />
        </Inset>
        {problem && !nameProblem && <ProblemBanner problem={problem} />}
      </>
    )
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('add.title')}
      footer={place && <Button title={t('add', { ns: 'common' })} busy={busy} onPress={() => void add()} />}
    >
      {body()}
    </Sheet>
  )
}
