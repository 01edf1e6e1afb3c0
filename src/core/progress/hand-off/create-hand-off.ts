import { atom, computed } from 'nanostores'
import { createEmitter } from '../../async/emitter'
import type { Foundation } from '../../foundation'
import { keyOf, type PlayableRef } from '../../model/refs'
import { waitAtMost } from '../../time/wait-at-most'
import { choosePlace } from '../choose-place'
import type { Merged } from '../merge'
import type { HandOff } from './contract'
import { keepOwnPlace } from './keep-own-place'
import type { OtherDevice } from './other-device'
import { createStopRequests, SILENT_AT_MOST_MS, type HandOffParts, type Play } from './stop-requests'
import { saveTurn, standingSide } from './take-turn'
import { turnAfter } from './turn'

/** A player that has had no sound for this long is not being listened to. */
const SOUNDED_WITHIN_MS = 45_000

export type HandOffService = ReturnType<typeof createHandOff>

export function createHandOff(base: Foundation, parts: HandOffParts) {
  const { ports, scheduler } = base
  const { accounts, tables, others } = parts
  const { askToStop, awaitAnswer } = createStopRequests(base, parts)
  const overtakings = createEmitter<OtherDevice>()
  const playingKey = atom<string | null>(null)
  /** What is playing, and what is being taken over. */
  const plays = new Map<string, Play>()
  /** For each item that is being taken over, what the latest Play wants done then. */
  const starts = new Map<string, () => void>()
  const lastPlayMs = new Map<string, number>()
  const nowMsOf = (ref: PlayableRef) => tables.nowMs(ref.accountId)
  /** A client that has played on through an earlier Play here is not the one being listened to. */
  const isLeftRunning = ({ ref, isPlaying, runsThisApp, sinceMs }: OtherDevice) =>
    isPlaying && !runsThisApp && (lastPlayMs.get(keyOf(ref)) ?? -Infinity) > sinceMs

  function begin(ref: PlayableRef, isInformed: boolean): Play {
    const play = { sinceMs: nowMsOf(ref), isInformed, awaited: null }
    plays.set(keyOf(ref), play)
    lastPlayMs.set(keyOf(ref), play.sinceMs)
    return play
  }

  function turnOf(other: OtherDevice, play: Play, isUnanswered: boolean) {
    const { ref } = other
    const nowMs = nowMsOf(ref)
    tables.change()
    const { positionSec, updatedAtMs } = tables.rowOf(ref)
    const hasNewPlace = updatedAtMs >= play.sinceMs
    const own = {
      sinceMs: Math.max(play.sinceMs, tables.sessions.openSinceMs(ref)),
      deviceId: accounts.deviceInfo.deviceId,
      positionSec,
      isUninformed: (isUnanswered || !hasNewPlace) && !play.isInformed,
      awaitedDeviceId: play.awaited && nowMs < play.awaited.untilMs ? play.awaited.deviceId : null,
    }
    const turn = turnAfter(own, other, nowMs)
    const isSilent = nowMs - Math.max(updatedAtMs, play.sinceMs) > SOUNDED_WITHIN_MS
    // Until there is sound, a Play has nothing to set against a place where another device has stopped.
    const isIdle = isSilent || (!hasNewPlace && !other.isPlaying)
    return turn === 'overrule' && isIdle ? null : turn
  }

  /** Merges a record that `other` has written. `merge` is told which place stands, if a turn decides that. */
  function meet(other: OtherDevice, isUnanswered: boolean, merge: (stands?: 'here' | 'there') => Merged) {
    const play = plays.get(keyOf(other.ref))
    const turn = play ? turnOf(other, play, isUnanswered) : null
    const playsOn = turn === 'follow' || turn === 'overrule'
    tables.stampAfter(other.ref.accountId, other.atMs)
    if (turn && !playsOn) overtakings.emit(other)
    tables.change(() => {
      const merged = merge(turn ? standingSide(turn) : undefined)
      if (turn) return saveTurn(tables, turn, other, merged)
      const row = isLeftRunning(other) ? keepOwnPlace(tables.rowOf(other.ref), merged.row, other) : merged.row
      tables.put(row, merged.history)
      // The start of a session is what tells other devices when Play was pressed.
      if (!play) tables.sessions.close(other.ref)
    })
    if (!play || !playsOn) return
    play.isInformed = true
    if (other.isPlaying) {
      if (turn === 'follow' && other.runsThisApp && !play.awaited) void awaitAnswer(other, play)
      askToStop(other, play)
    } else if (turn === 'follow') {
      play.awaited?.onAnswer()
      play.awaited = null
    }
  }

  const handOff: HandOff = {
    playingElsewhere: computed([others.recent, playingKey], (recent, key) =>
      recent
        .filter((other) => other.isPlaying && keyOf(other.ref) !== key)
        .sort((a, b) => b.sinceMs - a.sinceMs),
    ),
    onOvertaken: overtakings.listen,
    onSecondDevice: others.onSecondDevice,

    mustTakeOver: (ref) =>
      starts.has(keyOf(ref)) ||
      (!plays.has(keyOf(ref)) &&
        others.playing(ref) !== undefined &&
        accounts.connection(ref.accountId).status.get() === 'online'),

    async takeOver({ ref, isPlaceChosen }, startPlaying) {
      const isUnderWay = starts.has(keyOf(ref))
      starts.set(keyOf(ref), startPlaying)
      if (isUnderWay) return
      const other = others.playing(ref)
      const keepsOwn = other && isLeftRunning(other) && !isPlaceChosen
      tables.change(() => choosePlace(tables, ref, keepsOwn ? 'here' : 'there'))
      const play = begin(ref, true)
      const answer = other?.runsThisApp ? awaitAnswer(other, play) : null
      if (other) askToStop(other, play)
      // A locked phone that makes no sound runs no timers, so it plays and lets the answer move it.
      if (answer && ports.device.inForeground.get()) await waitAtMost(scheduler, SILENT_AT_MOST_MS, answer)
      // Never before this call has returned, since the player is still taking the request.
      await Promise.resolve()
      const start = starts.get(keyOf(ref))
      starts.delete(keyOf(ref))
      start?.()
      if (playingKey.get() !== keyOf(ref)) plays.delete(keyOf(ref))
    },

    setPlaying(playing) {
      const key = playing && keyOf(playing.ref)
      if (key === playingKey.get()) return
      plays.delete(playingKey.get() ?? '')
      playingKey.set(key)
      if (!playing) return
      const { ref, isPlaceChosen } = playing
      // The system can start the sound by itself, as on a lock screen, and nothing has then been taken over.
      const other = handOff.mustTakeOver(ref) ? others.playing(ref) : undefined
      const play = plays.get(keyOf(ref)) ?? begin(ref, false)
      if (other?.runsThisApp) void awaitAnswer(other, play)
      if (other) askToStop(other, play)
      if (isPlaceChosen) Object.assign(play, { isInformed: true, awaited: null })
    },
  }

  return {
    handOff,
    meet,
    /** The server has said where the item stands. */
    informed(ref: PlayableRef) {
      const play = plays.get(keyOf(ref))
      if (play) play.isInformed = true
    },
  }
}
