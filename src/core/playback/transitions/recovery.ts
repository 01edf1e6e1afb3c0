import type { PlaybackFailure } from '../contract'
import { isPlayIntended, type Delivery, type PlaybackFault } from '../state'
import type { ItemDraft } from './draft'
import { fail } from './play-and-pause'
import { goBackTo } from './jumps'
import { cancelTask, openSources } from './load-sources'

const OUTAGE_RETRY_MS = 3000
const PATIENCE_MS = { beforeSound: 45_000, afterSound: 30 * 60_000 }
const STRIKE_DELAY_MS = { step: 200, max: 4000 }
const CLEAR_OF_FAULT_SEC = 5

/** How often a way of playing may fail, with the server in good health, before the next is tried. */
function strikesAllowed(delivery: Delivery, fault: PlaybackFault, hasSounded: boolean): number {
  if (fault === 'seek') return 0
  if (delivery === 'local') return 1
  if (fault === 'misplaced' || (fault === 'stalled' && !hasSounded)) return 2
  // A segment that the server has yet to make answers 404, which players report in any of these ways.
  if (delivery === 'transcode') return 15
  return hasSounded && fault !== 'decode' && fault !== 'cut-short' ? 30 : 2
}

function check({ item, emit }: ItemDraft, fault: PlaybackFault | 'outage', delayMs: number) {
  const { delivery, strikes } = item.recovery
  item.task = { kind: 'checking', fault }
  emit({ type: 'check-sources', delivery, delayMs, isRepeated: strikes > 0 })
}

/** Players name causes badly, so the server is asked what is wrong. */
export function recoverFrom(draft: ItemDraft, fault: PlaybackFault) {
  const { item, emit } = draft
  item.meter = null
  // What has only stalled may yet go on by itself.
  if (fault !== 'stalled') item.loaded = null
  if (!isPlayIntended(item)) return
  item.isSounding = false
  if (item.task) return
  const { delivery, strikes } = item.recovery
  item.recovery = { ...item.recovery, lastFault: { fault, atSec: item.positionSec } }
  emit({
    type: 'log',
    message: `${delivery} playback failed at ${Math.round(item.positionSec)} s: ${fault}`,
  })
  check(draft, fault, Math.min(strikes * STRIKE_DELAY_MS.step, STRIKE_DELAY_MS.max))
}

function countStrike({ item, emit }: ItemDraft, fault: PlaybackFault) {
  const { delivery, strikes, abandoned } = item.recovery
  if (!delivery) return
  item.recovery = { ...item.recovery, strikes: strikes + 1 }
  if (strikes < strikesAllowed(delivery, fault, item.hasSounded.ever)) return
  item.recovery = { ...item.recovery, strikes: 0, abandoned: [...abandoned, delivery] }
  emit({ type: 'log', message: `gave up ${delivery} playback` })
}

/** The server is well. Unless an outage or an old token explains the fault, it counts against the source. */
export function sourcesChecked(draft: ItemDraft) {
  const { task, isRouteOutdated } = draft.item
  if (task?.kind !== 'checking') return
  if (task.fault !== 'outage' && !isRouteOutdated) countStrike(draft, task.fault)
  openSources(draft)
}

export function sourcesUnavailable(draft: ItemDraft, cause: PlaybackFailure, mayPass: boolean) {
  const { item, facts } = draft
  if (!item.task) return
  const beforeJump = item.intent.kind === 'play' && !item.hasSounded.sincePlay && item.intent.beforeJump
  if (beforeJump) {
    // The server turns out to be away, so the tap is refused as it would have been had we known.
    fail(draft, cause)
    return goBackTo(draft, beforeJump, [beforeJump])
  }
  const outageSinceMs = item.recovery.outageSinceMs ?? facts.nowMs
  const patienceMs = item.hasSounded.ever ? PATIENCE_MS.afterSound : PATIENCE_MS.beforeSound
  const isHopeless = !mayPass || (cause.kind === 'not-downloaded' && !item.hasSounded.ever)
  if (isHopeless || facts.nowMs - outageSinceMs >= patienceMs) return fail(draft, cause)
  // An outage says nothing about a file, so an early end has to be seen twice more.
  item.recovery = { ...item.recovery, outageSinceMs, earlyEnd: null }
  check(draft, 'outage', OUTAGE_RETRY_MS)
}

export function serverReturned(draft: ItemDraft) {
  if (draft.item.task && draft.item.recovery.outageSinceMs !== null) check(draft, 'outage', 0)
}

export function soundReturned(draft: ItemDraft) {
  const { item } = draft
  const { lastFault, strikes } = item.recovery
  cancelTask(draft)
  const isClear = !lastFault || Math.abs(item.positionSec - lastFault.atSec) > CLEAR_OF_FAULT_SEC
  item.recovery = { ...item.recovery, outageSinceMs: null, strikes: isClear ? 0 : strikes }
}
