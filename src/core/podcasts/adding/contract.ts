import type { ServerFailure } from '../../api/errors'
import type { DirectoryResult, EpisodeIdentity } from '../../model/podcast'

export type ShowSource = Pick<DirectoryResult, 'feedUrl' | 'directoryId'> & Partial<DirectoryResult>

export type PodcastProblem =
  | { kind: 'not-allowed' }
  | { kind: 'directory-timed-out' }
  | { kind: 'no-feed' }
  | { kind: 'unreadable-feed' }
  | { kind: 'already-in-library' }
  | { kind: 'folder-taken' }
  /** The server could not make the folder. */
  | { kind: 'folder-refused' }
  | { kind: 'server'; failure: ServerFailure }

export type Outcome<Value> = { value: Value; problem: null } | { problem: PodcastProblem }

/** An episode that the server was asked to fetch. One that has `left` the queue is yet to be found in the show. */
export interface ServerFetch extends EpisodeIdentity {
  /** One that vanished while it was out of sight is `interrupted`: a server that restarts forgets its queue. */
  state: 'waiting' | 'fetching' | 'left' | 'done' | 'failed' | 'interrupted'
  wasOutOfSight?: boolean
}
