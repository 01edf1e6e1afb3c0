import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import type { Details } from '../catalogue/contract'
import type { Activities } from './queue/activities'
import type { Transfers } from './queue/transfers'
import type { WaitReasons } from './queue/wait-reasons'
import type { Tables } from './saved/tables'

/** What the pieces of the download service share. */
export interface DownloadContext extends Foundation {
  accounts: Accounts
  details: Details
  tables: Tables
  transfers: Transfers
  activities: Activities
  waitReasons: WaitReasons
}
