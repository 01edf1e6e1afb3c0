import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import type { Details, Libraries } from '../catalogue/contract'
import type { Activities } from './transfer/activities'
import type { Transfers } from './transfer/transfers'
import type { WaitReasons } from './transfer/wait-reasons'
import type { Tables } from './rows/tables'

/** What the pieces of the download service share. */
export interface DownloadContext extends Foundation {
  accounts: Accounts
  details: Details
  libraries: Pick<Libraries, 'summary' | 'catalogue' | 'catalogues' | 'listStatus'>
  tables: Tables
  transfers: Transfers
  activities: Activities
  waitReasons: WaitReasons
}
