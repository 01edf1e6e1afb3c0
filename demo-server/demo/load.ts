import { join } from 'node:path'
import { accountControl } from '../control/accounts'
import { mediaNamed, userNamed } from '../control/find-by-name'
import { durationOf, loadLibrary } from '../state/catalogue'
import { nextId, type State } from '../state/state'
import { DAY_MS, demoLibrary } from './library'

/** What the demo account has heard: the share of each item, spread over these days before today. */
const HISTORY = [
  { item: 'The Midnight Timetable', share: 1, daysAgo: [41, 40, 38, 37, 36] },
  { item: 'The Fox Who Kept Winter', share: 1, daysAgo: [33, 32] },
  { item: 'The Keeper of Small Lights', share: 1, daysAgo: [29, 28, 27, 25, 24, 22, 21] },
  { item: 'Small Hours', episode: 'The Quietest Ward', share: 1, daysAgo: [19] },
  { item: 'Bitter Oranges', share: 0.72, daysAgo: [18, 17, 15, 14, 11] },
  { item: 'The Slow Orbit', share: 0.31, daysAgo: [12, 10, 8] },
  { item: 'Root & Branch', episode: 'Birch: First to Arrive', share: 0.6, daysAgo: [6] },
  { item: 'Small Hours', episode: 'Last Bus, First Bus', share: 0.4, daysAgo: [4] },
  { item: 'What the Moths Know', share: 0.45, daysAgo: [8, 5, 2] },
  { item: 'A Tide for the Taking', share: 0.42, daysAgo: [4, 3, 2, 1] },
]

const PLAYLISTS = {
  'For the Train': ['A Key for Every Door', 'Contour Lines', 'Rooms Facing West'],
  'Want to listen': ['A Short History of Stairs', 'Signal from Ardent', 'Contour Lines'],
}

function loadHistory(state: State): void {
  const account = accountControl(state)
  for (const { item, episode, share, daysAgo } of HISTORY) {
    const totalSec = durationOf(mediaNamed(state, item, episode).playable) * share
    const weight = (day: number) => 2 + ((day * 7) % 5)
    const totalWeight = daysAgo.reduce((sum, day) => sum + weight(day), 0)
    let toSec = 0
    let atMs = 0
    for (const day of daysAgo) {
      const listenedSec = Math.floor((totalSec * weight(day)) / totalWeight)
      toSec += listenedSec
      atMs = state.now() - day * DAY_MS
      account.listen(item, { episode, toSec, listenedSec, atMs })
    }
    if (share === 1) account.setProgress(item, { episode, finishedAt: atMs, lastUpdate: atMs })
  }
  account.addBookmark('A Tide for the Taking', { time: 1312, title: 'The table laid for two' })
  account.addBookmark('A Tide for the Taking', { time: 4260, title: 'Who sent the lemons?' })
  for (const [name, titles] of Object.entries(PLAYLISTS)) {
    userNamed(state).playlists.push({
      id: nextId(state),
      name,
      libraryId: state.libraryIds.book,
      description: null,
      createdAt: state.now(),
      lastUpdate: state.now(),
      items: titles.map((title) => mediaNamed(state, title).ref),
    })
  }
}

export function loadDemo(state: State, assetsDir = join(__dirname, 'assets')): void {
  const { library, feeds } = demoLibrary(assetsDir, state.now())
  state.settings.feeds = feeds
  loadLibrary(state, library)
  loadHistory(state)
}
