import { expandedEpisodeJson, expandedJson } from '../wire/item'
import { addEpisode, touch } from '../state/catalogue'
import type { Show } from '../state/model'
import { emit, nextId, type State } from '../state/state'
import type { EpisodeFetch } from '../state/under-way'

function fetchJson(state: State, fetch: EpisodeFetch, outcome?: 'done' | 'failed') {
  return {
    id: fetch.id,
    episodeDisplayTitle: fetch.episode.title,
    url: fetch.episode.url,
    libraryItemId: fetch.show.id,
    libraryId: state.libraryIds.podcast,
    isFinished: outcome !== undefined,
    failed: outcome === 'failed',
    appendRandomId: false,
    startedAt: fetch.startedAtMs,
    createdAt: fetch.createdAtMs,
    finishedAt: outcome ? state.now() : null,
    podcastTitle: fetch.show.title,
    podcastExplicit: false,
    season: '',
    episode: '',
    episodeType: '',
    publishedAt: fetch.episode.publishedAtMs ?? null,
    guid: fetch.episode.guid ?? null,
  }
}

function start(state: State, fetch: EpisodeFetch, atMs: number): void {
  fetch.startedAtMs = atMs
  emit(state, 'episode_download_started', () => fetchJson(state, fetch))
}

function finish(state: State, fetch: EpisodeFetch): void {
  const { show, episode } = fetch
  const source = state.settings.feeds
    .flatMap(({ episodes }) => episodes)
    .find(({ url }) => url === episode.url)
  const succeeded = source && !source.broken && state.items.has(show.id)
  if (succeeded) {
    const added = addEpisode(state, show, {
      ...episode,
      durationSec: source.durationSec ?? undefined,
      ...source.file,
    })
    touch(state, show)
    emit(state, 'item_updated', () => expandedJson(state, show))
    emit(state, 'episode_added', () => ({
      ...expandedEpisodeJson(state, show, added),
      libraryItem: expandedJson(state, show),
    }))
  }
  emit(state, 'episode_download_finished', () => fetchJson(state, fetch, succeeded ? 'done' : 'failed'))
}

/** Driven by the injected clock rather than a timer, so that a test with a manual clock owns it. */
export function advanceEpisodeQueue(state: State): void {
  const queue = state.memory.episodeQueue
  for (let current = queue[0]; current; current = queue[0]) {
    const dueAtMs = (current.startedAtMs ?? current.createdAtMs) + state.settings.episodeFetchMs
    if (state.now() < dueAtMs) return
    queue.shift()
    finish(state, current)
    if (queue[0]) start(state, queue[0], dueAtMs)
  }
}

/** Refuses only what is in the queue already: a stored episode is fetched again. */
export function queueEpisode(state: State, show: Show, episode: EpisodeFetch['episode']): void {
  const queue = state.memory.episodeQueue
  if (queue.some((fetch) => fetch.show === show && fetch.episode.url === episode.url)) return
  const fetch = { id: nextId(state), show, episode, createdAtMs: state.now(), startedAtMs: null }
  if (queue.push(fetch) === 1) start(state, fetch, state.now())
  else emit(state, 'episode_download_queued', () => fetchJson(state, fetch))
}

export function queueJson(state: State, show?: Show) {
  const all = state.memory.episodeQueue
    .filter((fetch) => !show || fetch.show === show)
    .map((fetch) => fetchJson(state, fetch))
  return {
    current: all.filter(({ startedAt }) => startedAt !== null),
    waiting: all.filter(({ startedAt }) => startedAt === null),
  }
}
