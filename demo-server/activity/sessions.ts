import { metadataJson } from '../wire/metadata'
import { progressJson } from '../wire/user'
import { dayAt } from '../state/calendar'
import { durationOf, playableOf } from '../state/catalogue'
import type { DeviceInfo, Item, ListeningSession, Playable, User } from '../state/model'
import { fractionOf, progressOf, writeProgress } from '../state/progress'
import { emit, nextId, type State } from '../state/state'
import { type OpenSession, PLAY_METHOD } from '../state/under-way'

interface SessionReport {
  id: string
  libraryItemId: string
  episodeId?: string | null
  displayTitle?: string | null
  playMethod?: number
  mediaPlayer?: string | null
  date?: string | null
  dayOfWeek?: string | null
  startTime?: number
  currentTime: number
  timeListening: number
  startedAt?: number
  updatedAt?: number
}

export function newSession(
  state: State,
  item: Item,
  playable: Playable & { id: string; title: string },
  deviceInfo: DeviceInfo,
): ListeningSession {
  return {
    id: nextId(state),
    libraryId: state.libraryIds[item.mediaType],
    libraryItemId: item.id,
    episodeId: item.mediaType === 'podcast' ? playable.id : null,
    mediaType: item.mediaType,
    mediaMetadata: metadataJson(state, item),
    displayTitle: playable.title,
    displayAuthor: (item.mediaType === 'book' ? item.authors?.join(', ') : item.author) ?? '',
    duration: durationOf(playable),
    playMethod: PLAY_METHOD.direct,
    mediaPlayer: null,
    deviceInfo,
    ...dayAt(state.now(), state.settings.timeZone),
    timeListening: 0,
    startTime: 0,
    currentTime: 0,
    startedAt: state.now(),
    updatedAt: state.now(),
  }
}

function applyPosition(state: State, user: User, session: ListeningSession, lastUpdate?: number): void {
  const { currentTime, duration, deviceInfo } = session
  const progress = fractionOf(currentTime, duration)
  const record = writeProgress(state, user, session, {
    currentTime,
    duration,
    progress,
    lastUpdate,
    ...state.settings.finishRule,
  })
  const payload = () => ({
    id: record.id,
    sessionId: session.id,
    deviceDescription: `${deviceInfo.model ?? null} / v${deviceInfo.clientVersion ?? state.settings.version}`,
    data: progressJson(state, user, record),
  })
  emit(state, 'user_item_progress_updated', payload, user)
}

/** Overwrites whatever a local report stored under the same id. */
function store({ user, record }: OpenSession): void {
  if (record.timeListening)
    user.sessions = [...user.sessions.filter(({ id }) => id !== record.id), { ...record }]
}

export function syncSession(
  state: State,
  open: OpenSession,
  currentTime: number,
  listenedSec: number,
): boolean {
  if (!state.items.has(open.item.id)) return false
  open.record.currentTime = currentTime
  if (listenedSec) {
    open.record.timeListening += listenedSec
    open.record.updatedAt = state.now()
  }
  applyPosition(state, open.user, open.record)
  store(open)
  return true
}

export function closeSession(state: State, open: OpenSession): void {
  store(open)
  state.memory.openSessions.delete(open.record.id)
  emit(state, 'user_session_closed', () => open.record.id, open.user)
}

export function reportSession(state: State, user: User, report: SessionReport, deviceInfo: DeviceInfo) {
  const { id, currentTime, timeListening, updatedAt = report.startedAt ?? state.now() } = report
  const item = state.items.get(report.libraryItemId)
  const playable = item && playableOf(item, report.episodeId)
  if (!item || !playable) return { id, success: false, error: 'Media item not found' }

  const latest = { currentTime, timeListening, updatedAt, ...dayAt(updatedAt, state.settings.timeZone) }
  let session = user.sessions.find((stored) => stored.id === id)
  if (session) {
    Object.assign(session, latest)
  } else {
    session = {
      ...newSession(state, item, playable, deviceInfo),
      ...latest,
      ...(report.date ? { date: report.date, dayOfWeek: report.dayOfWeek ?? null } : {}),
      id,
      displayTitle: report.displayTitle || item.title,
      playMethod: report.playMethod ?? PLAY_METHOD.local,
      mediaPlayer: report.mediaPlayer ?? null,
      startTime: report.startTime ?? 0,
      startedAt: report.startedAt ?? updatedAt,
    }
    user.sessions.push(session)
  }

  // A known session moves the book that the report names, but the episode that it was first stored with.
  const heard = session.episodeId ? session : { ...session, libraryItemId: item.id }
  const progressSynced = (progressOf(user, heard)?.lastUpdate ?? -Infinity) <= updatedAt
  if (progressSynced) applyPosition(state, user, heard, updatedAt)
  return { id, success: true, progressSynced }
}
