import type { Foundation } from '../foundation'

type Hook = (accountId: string) => Promise<void>

/** Waits for `work`, but no longer than `limitMs`. */
export function atMost({ scheduler }: Foundation, limitMs: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancel = scheduler.after(limitMs, resolve)
    work.finally(cancel).then(() => resolve(), reject)
  })
}

/** Other services' steps, run in order. One that fails or overruns holds up neither the rest nor the listener. */
export function createAccountHooks(base: Foundation, limitMs: number) {
  const steps = new Set<Hook>()
  return {
    add(step: Hook) {
      steps.add(step)
      return () => void steps.delete(step)
    },
    async run(accountId: string) {
      for (const step of [...steps]) {
        await atMost(base, limitMs, step(accountId)).catch((error) =>
          base.log.note('accounts', 'a step failed', error),
        )
      }
    },
  }
}
