import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import type { Details } from '../library/contract'
import type { Meters } from './meters'
import type { Obstacles } from './obstacles'
import type { Records } from './records'
import type { Transfers } from './transfers'

/** What the pieces of the download service share. */
export interface Parts extends Foundation {
  accounts: Accounts
  details: Details
  records: Records
  transfers: Transfers
  meters: Meters
  obstacles: Obstacles
}
