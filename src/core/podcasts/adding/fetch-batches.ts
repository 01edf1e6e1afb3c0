import type { FeedEpisode } from '../../model/podcast'

/** Show notes travel with each episode, and nginx refuses a body over 1 MB unless told otherwise. */
const MOST_BYTES = 500_000

/** Each batch fits one request. */
export function batchesOf(episodes: readonly FeedEpisode[]): FeedEpisode[][] {
  const encoder = new TextEncoder()
  const batches: FeedEpisode[][] = []
  let batchBytes = Infinity
  for (const episode of episodes) {
    const bytes = encoder.encode(JSON.stringify(episode.asRead)).length
    if (batchBytes + bytes > MOST_BYTES) {
      batches.push([])
      batchBytes = 0
    }
    batches.at(-1)?.push(episode)
    batchBytes += bytes
  }
  return batches
}
