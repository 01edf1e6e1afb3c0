const TICK_SEC = 0.02
const IDLE_TICKS = 100

/**
 * Calls `tick` by the sound card's clock, since a minimised window's timers may run only once a minute. Once `tick`
 * has returned false for a while the context is suspended, to spare the battery. Gives a function that starts it.
 */
export function createAudioTicker(context: AudioContext, tick: () => boolean) {
  let idleTicks = IDLE_TICKS

  function schedule() {
    const alarm = new ConstantSourceNode(context, { offset: 0 })
    alarm.connect(context.destination)
    alarm.onended = () => {
      alarm.disconnect()
      idleTicks = tick() ? 0 : idleTicks + 1
      if (idleTicks < IDLE_TICKS) schedule()
      else void context.suspend()
    }
    alarm.start()
    alarm.stop(context.currentTime + TICK_SEC)
  }

  return function start() {
    const isStopped = idleTicks >= IDLE_TICKS
    idleTicks = 0
    void context.resume()
    if (isStopped) schedule()
  }
}
