import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import type { Described, RestoreQuestion as Question } from '@/core/restore/contract'
import { useFormat, useTranslation } from '@/i18n'
import { dotted, useConfirm } from '@/ui'
import { QuestionCard, type Line } from './question-card'

const MAX_NAMED = 3
const MAX_PAIRS = 5

interface Props<Kind extends Question['kind']> {
  question: Extract<Question, { kind: Kind }>
  answer: (isYes: boolean) => void
}

function Lost({ question: { places, bookmarkCount, playlistNames }, answer }: Props<'lost'>) {
  const { t } = useTranslation('restore')
  const { items, libraries } = useCore()
  const confirm = useConfirm()
  // Titles arrive with the library's copy.
  useValue(libraries.catalogues)

  function listed(names: string[], count: number) {
    const more = names.length > 0 && count > names.length && t('more', { count: count - names.length })
    return dotted(...names, more)
  }

  async function discard() {
    const words = {
      title: t('lost.confirmTitle'),
      message: t('lost.confirmMessage'),
      confirm: t('lost.confirm'),
    }
    if (await confirm({ ...words, danger: true })) answer(false)
  }

  const titles = places.slice(0, MAX_NAMED).flatMap((ref) => items.label(ref)?.title ?? [])
  const counted = [
    { name: 'places', count: places.length, names: titles },
    { name: 'bookmarks', count: bookmarkCount, names: [] },
    { name: 'playlists', count: playlistNames.length, names: playlistNames.slice(0, MAX_NAMED) },
  ] as const
  return (
    <QuestionCard
      title={t('lost.title')}
      message={t('lost.message')}
      lines={counted
        .filter(({ count }) => count > 0)
        .map(({ name, count, names }) => ({
          text: t(`lost.${name}`, { count }),
          detail: listed([...names], count),
        }))}
      yes={{ title: t('lost.yes'), onPress: () => answer(true) }}
      no={{ title: t('lost.no'), onPress: () => void discard() }}
    />
  )
}

function Moved({ question: { pairs }, answer }: Props<'moved'>) {
  const { t } = useTranslation('restore')
  const format = useFormat()
  const count = pairs.length
  const described = ({ title, byline, durationSec }: Described) =>
    dotted(title, byline, format.duration(durationSec))
  const lines: Line[] = pairs
    .slice(0, MAX_PAIRS)
    .map(({ from, to }) => ({ text: described(to), detail: t('moved.was', { title: described(from) }) }))
  if (count > MAX_PAIRS) lines.push({ text: t('more', { count: count - MAX_PAIRS }) })
  return (
    <QuestionCard
      title={t('moved.title', { count })}
      message={t('moved.message', { count })}
      lines={lines}
      yes={{ title: t('moved.yes'), onPress: () => answer(true) }}
      no={{ title: t('moved.no'), onPress: () => answer(false) }}
    />
  )
}

/** Asks when the server has lost something and the right thing to do is not certain. */
export function RestoreQuestion() {
  const { t } = useTranslation('restore')
  const { restore } = useCore()
  const question = useValue(restore.question)
  if (!question) return null
  const answer = (isYes: boolean) => restore.answer(question, isYes)

  switch (question.kind) {
    case 'lost':
      return <Lost question={question} answer={answer} />
    case 'moved':
      return <Moved question={question} answer={answer} />
    case 'replaced':
      return (
        <QuestionCard
          title={t('replaced.title')}
          message={t('replaced.message', { username: question.previousUsername })}
          yes={{ title: t('replaced.yes'), onPress: () => answer(true) }}
          no={{ title: t('replaced.no'), onPress: () => answer(false) }}
        />
      )
    case 'unmatched':
      return (
        <QuestionCard
          title={t('unmatched.title', { count: question.count })}
          message={t('unmatched.message', { server: question.previousLabel })}
          yes={{ title: t('unmatched.yes'), onPress: () => answer(true) }}
        />
      )
  }
}
