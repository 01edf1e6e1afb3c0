import { describe } from 'vitest'
import { libraryContract } from './library'
import { listContract } from './lists'
import { liveEventContract } from './live-events'
import { mediaContract } from './media'
import { podcastContract } from './podcasts'
import { progressContract } from './progress'
import { sessionContract } from './sessions'
import { signInContract } from './sign-in'
import { useServer } from './target'

// One file, so that the parts never write to a real server's account at the same time.
const server = useServer()

describe('Signing in', () => signInContract(server))
describe('The library', () => libraryContract(server))
describe('Files and streams', () => mediaContract(server))
describe('Progress', () => progressContract(server))
describe('Listening sessions', () => sessionContract(server))
describe('Bookmarks and playlists', () => listContract(server))
describe('Podcasts', () => podcastContract(server))
describe('Live events', () => liveEventContract(server))
