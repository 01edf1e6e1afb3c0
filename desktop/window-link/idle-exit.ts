/** A page that is loading, or one whose computer has just woken, gets this many times as long. */
const SLOW_RETURN_FACTOR = 6
/** A dead connection must not keep the host for ever. What has arrived is continued at the next start. */
const SILENCE_MS = 60_000

/** Decides when nobody needs the host: a window has come and stayed away, and no download is moving. */
export function createIdleExit(graceMs: number, isMoving: (withinMs: number) => boolean) {
  let isNeeded = true
  let timer: NodeJS.Timeout | undefined
  let leave = () => {}

  function wait(delayMs: number) {
    clearTimeout(timer)
    isNeeded = false
    timer = setTimeout(() => (isMoving(SILENCE_MS) ? wait(graceMs) : leave()), delayMs).unref()
  }

  return {
    unneeded: new Promise<void>((resolve) => (leave = resolve)),
    windowOpened() {
      clearTimeout(timer)
      isNeeded = true
    },
    windowGone: (wasClosed: boolean) => wait(wasClosed ? graceMs : graceMs * SLOW_RETURN_FACTOR),
    windowExpected() {
      if (!isNeeded) wait(graceMs * SLOW_RETURN_FACTOR)
    },
  }
}
