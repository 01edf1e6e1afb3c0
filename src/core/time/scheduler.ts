import type { Clock } from '../ports'

export interface Scheduler {
  /** Returns a function that cancels. */
  after(delayMs: number, run: () => void): () => void
  sleep(delayMs: number): Promise<void>
  /** Runs what is due. Audio and transfer events call it, because a locked Android phone stops timers. */
  pump(): void
  stop(): void
}

interface Task {
  dueMs: number
  run: () => void
  cancelTimer: () => void
}

export function createScheduler(clock: Clock): Scheduler {
  const tasks = new Set<Task>()
  let stopped = false

  function cancel(task: Task): boolean {
    task.cancelTimer()
    return tasks.delete(task)
  }

  function fire(task: Task) {
    if (cancel(task)) task.run()
  }

  function after(delayMs: number, run: () => void) {
    if (stopped) return () => {}
    const task: Task = {
      dueMs: clock.monotonicMs() + delayMs,
      run,
      cancelTimer: clock.setTimer(delayMs, () => fire(task)),
    }
    tasks.add(task)
    return () => void cancel(task)
  }

  return {
    after,
    sleep: (delayMs) => new Promise((resolve) => after(delayMs, resolve)),
    pump() {
      const nowMs = clock.monotonicMs()
      const due = [...tasks].filter((task) => task.dueMs <= nowMs)
      due.sort((a, b) => a.dueMs - b.dueMs).forEach(fire)
    },
    stop() {
      stopped = true
      tasks.forEach(cancel)
    },
  }
}
