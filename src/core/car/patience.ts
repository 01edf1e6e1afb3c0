import type { Foundation } from '../foundation'
import { waitAtMost } from '../time/wait-at-most'

/** A car or an assistant waits only some seconds for an answer. */
const PATIENCE_MS = 5000

/** Resolves with whether the work was done in time. */
export const patiently = ({ scheduler }: Foundation, work: Promise<unknown>) =>
  waitAtMost(scheduler, PATIENCE_MS, work)
