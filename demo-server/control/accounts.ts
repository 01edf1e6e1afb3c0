import { durationOf, itemNamed } from '../state/catalogue'
import { fractionOf, progressOf, type ProgressWrite, writeProgress } from '../state/progress'
import { reportSession } from '../activity/sessions'
import { nextId, type State } from '../state/state'
import { issueAccessToken, issueApiKey } from '../state/tokens'
import { sessionsJson, statsJson } from '../wire/session'
import { announceUser } from '../wire/user'
import { mediaNamed, userNamed, type Which, type Whose } from './find-by-name'

const OTHER_DEVICE = {
  deviceId: 'other-device',
  clientName: 'Other Client',
  clientVersion: '1.0',
  model: 'Tablet',
}

/** What a listener owns, read directly or changed as another device would. Reads give copies. */
export function accountControl(state: State) {
  return {
    progress: (item: string, which: Which = {}) =>
      structuredClone(progressOf(userNamed(state, which), mediaNamed(state, item, which.episode).ref)),
    sessions: (whose?: Whose) => sessionsJson(state, userNamed(state, whose)),
    openSessions: () => [...state.memory.openSessions.values()].map(({ record }) => ({ ...record })),
    stats: (whose?: Whose) => statsJson(state, userNamed(state, whose)),
    bookmarks: (whose?: Whose) => structuredClone(userNamed(state, whose).bookmarks),
    playlists: (whose?: Whose) => structuredClone(userNamed(state, whose).playlists),

    /** Unlike a real first write, it honours `lastUpdate`. */
    setProgress(item: string, write: ProgressWrite & Which) {
      const user = userNamed(state, write)
      const { ref, playable } = mediaNamed(state, item, write.episode)
      const duration = durationOf(playable)
      const progress = write.currentTime === undefined ? undefined : fractionOf(write.currentTime, duration)
      const record = writeProgress(state, user, ref, { duration, progress, ...write })
      record.lastUpdate = write.lastUpdate ?? state.now()
      announceUser(state, user)
    },

    listen(item: string, heard: { toSec: number; listenedSec?: number; atMs?: number } & Which) {
      const { toSec, listenedSec = 0, atMs = state.now() } = heard
      const user = userNamed(state, heard)
      const { ref } = mediaNamed(state, item, heard.episode)
      if (!progressOf(user, ref))
        Object.assign(writeProgress(state, user, ref, {}), { lastUpdate: atMs, startedAt: atMs })
      const report = {
        ...ref,
        id: nextId(state),
        startTime: Math.max(0, toSec - listenedSec),
        currentTime: toSec,
        timeListening: listenedSec,
        startedAt: atMs - listenedSec * 1000,
        updatedAt: atMs,
      }
      reportSession(state, user, report, OTHER_DEVICE)
    },

    /** What the web client writes when a page of the ebook is turned: no place, but a newer record. */
    readEbook(item: string, whose?: Whose) {
      const user = userNamed(state, whose)
      writeProgress(state, user, mediaNamed(state, item).ref, {
        ebookLocation: `epubcfi(/6/${++state.serial})`,
        ebookProgress: 0.1,
      })
      announceUser(state, user)
    },

    /** "Reset progress" in the web client, which deletes the record and leaves the sessions. */
    resetProgress(item: string, which: Which = {}) {
      const user = userNamed(state, which)
      const record = progressOf(user, mediaNamed(state, item, which.episode).ref)
      user.progress = user.progress.filter((other) => other !== record)
      announceUser(state, user)
    },

    /** As by a forbidden tag: it answers 403 and leaves the lists, but not playlists. Gives the way back. */
    hideItem(item: string, whose?: Whose): () => void {
      const user = userNamed(state, whose)
      const { id } = itemNamed(state, item)
      const setHidden = (ids: string[]) => {
        user.hiddenItemIds = ids
        state.memory.sortedLists.clear()
      }
      setHidden([...(user.hiddenItemIds ?? []), id])
      return () => setHidden(user.hiddenItemIds?.filter((other) => other !== id) ?? [])
    },

    addBookmark(item: string, bookmark: { time: number; title: string } & Whose) {
      const user = userNamed(state, bookmark)
      const { libraryItemId } = mediaNamed(state, item).ref
      user.bookmarks.push({
        libraryItemId,
        time: bookmark.time,
        title: bookmark.title,
        createdAt: state.now(),
      })
      announceUser(state, user)
    },

    accessToken: (whose?: Whose) => issueAccessToken(state, userNamed(state, whose)),
    createApiKey: (whose?: Whose) => issueApiKey(state, userNamed(state, whose)),
    expireAccessTokens() {
      state.oldestAccessSerial = state.serial + 1
    },
    revokeRefreshTokens() {
      for (const user of state.users) user.signIns = []
    },
  }
}
