/** A page that is loading, or one whose computer has just woken, gets this many times as long. */
const DOUBT = 6

/** Decides when nobody needs the host: a window has come and stayed away, and no download is running. */
export function createDeparture(graceMs: number, isBusy: () => boolean) {
  let state: 'needed' | 'waiting' | 'deserted' = 'needed'
  let timer: NodeJS.Timeout | undefined
  let leave = () => {}

  function check() {
    if (state === 'deserted' && !isBusy()) leave()
  }

  function wait(delayMs: number) {
    clearTimeout(timer)
    state = 'waiting'
    timer = setTimeout(() => {
      state = 'deserted'
      check()
    }, delayMs).unref()
  }

  return {
    unneeded: new Promise<void>((resolve) => (leave = resolve)),
    check,
    windowOpened() {
      clearTimeout(timer)
      state = 'needed'
    },
    windowGone: (wasClosed: boolean) => wait(wasClosed ? graceMs : graceMs * DOUBT),
    windowExpected() {
      if (state !== 'needed') wait(graceMs * DOUBT)
    },
  }
}
