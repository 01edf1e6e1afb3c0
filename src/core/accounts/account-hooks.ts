import type { Foundation } from '../foundation'
import { waitAtMost } from '../time/wait-at-most'

type Hook = (accountId: string) => Promise<void>

/** Other services' hooks, run in order. One that fails or overruns holds up neither the rest nor the listener. */
export function createAccountHooks({ scheduler, log }: Foundation, limitMs: number) {
  const hooks = new Set<Hook>()
  return {
    add(hook: Hook) {
      hooks.add(hook)
      return () => void hooks.delete(hook)
    },
    async run(accountId: string) {
      for (const hook of [...hooks]) {
        await waitAtMost(scheduler, limitMs, hook(accountId)).catch((error) =>
          log.note('accounts', 'a hook failed', error),
        )
      }
    },
  }
}
