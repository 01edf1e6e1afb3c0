import type { Connection } from '../api/connection'
import type { Unsubscribe } from '../async/emitter'
import type { Scheduler } from '../time/scheduler'
import { schedulerUntil, whenAborted } from '../time/until-aborted'

/** What a service needs to work for one account. All of it ends when the account is removed. */
export interface AccountScope {
  accountId: string
  signal: AbortSignal
  /** Its requests then reject as cancelled. */
  connection: Connection
  /** Its timers then never fire. */
  scheduler: Scheduler
  /** These are then called: listeners to drop, or any other clean-up. */
  own(...stops: Unsubscribe[]): void
}

export interface PerAccount<State> {
  /** Built at the first call. Undefined for an account that is not saved. */
  get(accountId: string): State | undefined
  /** Those that have been built. */
  all(): State[]
}

export function createAccountScope(scheduler: Scheduler, connection: Connection): AccountScope {
  const { accountId, signal } = connection
  return {
    accountId,
    signal,
    connection,
    scheduler: schedulerUntil(signal, scheduler),
    own: (...stops) => whenAborted(signal, () => stops.forEach((stop) => stop())),
  }
}

export function createPerAccount<State>(
  scopeOf: (accountId: string) => AccountScope | undefined,
  build: (scope: AccountScope) => State,
): PerAccount<State> {
  const states = new Map<string, State>()
  return {
    get(accountId) {
      const scope = states.has(accountId) ? undefined : scopeOf(accountId)
      if (scope) {
        states.set(accountId, build(scope))
        scope.own(() => states.delete(accountId))
      }
      return states.get(accountId)
    },
    all: () => [...states.values()],
  }
}
