import type { Episode } from '../../model/item'
import { statusOf, type Progress } from '../../model/progress'
import { fold, matcherFor } from '../../model/text'

export const EPISODE_FILTERS = ['all', 'unplayed', 'in-progress', 'downloaded'] as const
export type EpisodeFilter = (typeof EPISODE_FILTERS)[number]

export interface EpisodeFacts {
  progressOf(episode: Episode): Progress | undefined
  isDownloaded(episode: Episode): boolean
}

export function passing(episodes: readonly Episode[], filter: EpisodeFilter, facts: EpisodeFacts) {
  if (filter === 'all') return episodes
  if (filter === 'downloaded') return episodes.filter(facts.isDownloaded)
  return episodes.filter((episode) => {
    const status = statusOf(facts.progressOf(episode))
    return filter === 'unplayed' ? status !== 'finished' : status === 'in-progress'
  })
}

export function titled<Entry extends { title: string }>(entries: readonly Entry[], typed: string) {
  if (typed.trim() === '') return entries
  const matches = matcherFor(typed)
  return entries.filter(({ title }) => matches(fold(title)))
}

/** The episode heard last if it is unfinished, else the first unplayed one. */
function nextAmong(inOrder: readonly Episode[], facts: EpisodeFacts): Episode | undefined {
  const heardAtMs = (episode: Episode) => facts.progressOf(episode)?.updatedAtMs ?? 0
  const [heardLast] = [...passing(inOrder, 'in-progress', facts)].sort((a, b) => heardAtMs(b) - heardAtMs(a))
  return heardLast ?? inOrder.find((episode) => statusOf(facts.progressOf(episode)) !== 'finished')
}

/** What a show's Play button plays. Without the server, a download comes first. */
export function episodeToPlay(inOrder: readonly Episode[], facts: EpisodeFacts, isOnline: boolean) {
  const downloaded = isOnline ? [] : passing(inOrder, 'downloaded', facts)
  return nextAmong(downloaded, facts) ?? nextAmong(inOrder, facts)
}
