import type { Scheduler } from '../time/scheduler'

/** How long the preferred address may take before the other is tried too. */
const HEAD_START_MS = 500

/** Asks one address or two. When neither answers, it rejects as the first did. */
export function firstToAnswer<Answer>(
  scheduler: Scheduler,
  [first = '', second]: string[],
  ask: (address: string) => Promise<Answer>,
): Promise<Answer> {
  if (second === undefined) return ask(first)
  return new Promise((resolve, reject) => {
    let secondAnswer: Promise<Answer> | undefined
    const askSecond = () => (secondAnswer ??= ask(second))
    const cancel = scheduler.after(HEAD_START_MS, () => void askSecond().then(resolve, () => {}))
    ask(first)
      .finally(cancel)
      .then(resolve, (error) => askSecond().then(resolve, () => reject(error)))
  })
}
