import type { Log } from './log/log'
import type { Ports } from './ports'
import type { Settings } from './settings/settings'
import type { UserStore } from './store/user-store'
import type { Scheduler } from './time/scheduler'

/** What every service is built on. */
export interface Foundation {
  ports: Ports
  scheduler: Scheduler
  log: Log
  store: UserStore
  settings: Settings
}
