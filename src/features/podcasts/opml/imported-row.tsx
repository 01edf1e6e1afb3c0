import type { ImportedShow } from '@/core/podcasts/opml/import-shows'
import { useTranslation } from '@/i18n'
import { CheckRow, Row } from '@/ui'
import { useProblemWords } from '../adding/problem'

const ICONS = {
  waiting: 'clock',
  adding: 'cloudDownload',
  added: 'finished',
  held: 'check',
  failed: 'error',
} as const

interface Props {
  show: ImportedShow
  onChoose: (feedUrl: string, isChosen: boolean) => void
}

export function ImportedRow({ show: { title, feedUrl, state, problem }, onChoose }: Props) {
  const { t } = useTranslation('podcasts')
  const problemWords = useProblemWords()
  const row = { title, lines: 1, divider: true }
  if (state === 'chosen' || state === 'left-out') {
    // The rest of a private feed's address is its key.
    const subtitle = feedUrl ? new URL(feedUrl).host : undefined
    return (
      <CheckRow
        {...row}
        subtitle={subtitle}
        value={state === 'chosen'}
        onChange={(on) => feedUrl && onChoose(feedUrl, on)}
      />
    )
  }
  const cause = problem && problemWords(problem).title
  const subtitle = state === 'failed' ? cause : t(cause ? 'import.addedEmpty' : `import.state.${state}`)
  return <Row {...row} subtitle={subtitle} icon={ICONS[state]} danger={state === 'failed'} />
}
