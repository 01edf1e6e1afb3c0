import { dayAt } from '../state/calendar'
import type { ListeningSession, User } from '../state/model'
import { type OpenSession, PLAY_METHOD } from '../state/under-way'
import type { State } from '../state/state'
import { chaptersJson, tracksJson } from './files'
import { coverPath, expandedJson, mediaId } from './item'

export const HLS_TYPE = 'application/vnd.apple.mpegurl'

const sessionJson = (state: State, user: User, session: ListeningSession) => ({
  ...session,
  userId: user.id,
  bookId: session.episodeId ? null : mediaId(state, session.libraryItemId),
  chapters: [],
  coverPath: null,
  serverVersion: state.settings.version,
})

export function openSessionJson(state: State, { user, item, playable, record }: OpenSession) {
  const stream = {
    index: 1,
    startOffset: 0,
    duration: record.duration,
    title: record.displayTitle,
    contentUrl: `/hls/${record.id}/output.m3u8`,
    mimeType: HLS_TYPE,
    codec: null,
    metadata: null,
  }
  return {
    ...sessionJson(state, user, record),
    chapters: chaptersJson(playable),
    coverPath: coverPath(item),
    audioTracks: record.playMethod === PLAY_METHOD.transcode ? [stream] : tracksJson(item, playable),
    libraryItem: expandedJson(state, item),
  }
}

/** Newest first. */
export const sessionsJson = (state: State, user: User) =>
  user.sessions.map((session) => sessionJson(state, user, session)).sort((a, b) => b.updatedAt - a.updatedAt)

export function statsJson(state: State, user: User) {
  const sessions = sessionsJson(state, user)
  const days: Record<string, number> = {}
  const dayOfWeek: Record<string, number> = {}
  const items: Record<string, { id: string; timeListening: number; mediaMetadata: object }> = {}
  let totalTime = 0
  for (const { libraryItemId: id, timeListening, date, dayOfWeek: weekday, mediaMetadata } of sessions) {
    totalTime += timeListening
    if (timeListening > 0) days[date] = (days[date] ?? 0) + timeListening
    if (weekday) dayOfWeek[weekday] = (dayOfWeek[weekday] ?? 0) + timeListening
    const item = (items[id] ??= { id, timeListening: 0, mediaMetadata })
    item.timeListening += timeListening
  }
  const today = days[dayAt(state.now(), state.settings.timeZone).date] ?? 0
  return { totalTime, items, days, dayOfWeek, today, recentSessions: sessions.slice(0, 10) }
}
