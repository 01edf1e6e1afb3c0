import { setImmediate as nextTurn } from 'node:timers/promises'

/** Lets promises, and replies from the in-process stand-in, run to completion. */
async function settle(turns = 3) {
  for (let turn = 0; turn < turns; turn++) await nextTurn()
}

/** True time, shared by the server and every device. It moves only when a test says so. */
export function createTime(startMs = Date.UTC(2027, 0, 12, 9)) {
  let nowMs = startMs
  const timers = new Set<{ dueMs: number; run: () => void; canRun: () => boolean }>()

  function nextDue(untilMs: number) {
    let next
    for (const timer of timers) {
      if (timer.dueMs <= untilMs && (!next || timer.dueMs < next.dueMs) && timer.canRun()) next = timer
    }
    return next
  }

  return {
    nowMs: () => nowMs,
    setTimer(delayMs: number, run: () => void, canRun = () => true) {
      const timer = { dueMs: nowMs + delayMs, run, canRun }
      timers.add(timer)
      return () => void timers.delete(timer)
    },
    /** Runs each timer on the way, and the work that it starts. */
    async advance(durationMs: number) {
      const untilMs = nowMs + durationMs
      await settle()
      for (let timer = nextDue(untilMs); timer; timer = nextDue(untilMs)) {
        timers.delete(timer)
        nowMs = Math.max(nowMs, timer.dueMs)
        timer.run()
        await settle()
      }
      nowMs = untilMs
    },
    /** Jumps ahead as a sleeping device would: timers that fell due run at the next `advance`. */
    skip(durationMs: number) {
      nowMs += durationMs
    },
  }
}

export type Time = ReturnType<typeof createTime>

/** One process's view of time: its clock may be wrong, and its JavaScript timers may be frozen. */
export function createManualClock(time = createTime(), skewMs = 0) {
  const bootMs = time.nowMs()
  let frozen = false
  let alive = true
  return {
    nowMs: () => time.nowMs() + skewMs,
    monotonicMs: () => time.nowMs() - bootMs,
    setTimer: (delayMs: number, run: () => void) => time.setTimer(delayMs, run, () => alive && !frozen),
    /** For fakes of native code, which goes on when JavaScript timers are frozen. */
    setNativeTimer: (delayMs: number, run: () => void) => time.setTimer(delayMs, run, () => alive),
    freezeTimers: (value = true) => void (frozen = value),
    kill: () => void (alive = false),
    advance: time.advance,
  }
}

export type ManualClock = ReturnType<typeof createManualClock>
