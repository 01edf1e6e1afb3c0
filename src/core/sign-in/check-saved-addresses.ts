import { checkAddress, isUnproven, type AddressCheck } from '../connection/check-address'
import type { Found } from '../connection/find-server'
import { firstToAnswer } from '../connection/first-to-answer'
import type { Scheduler } from '../time/scheduler'
import { ProblemError } from './problem'

/**
 * The first of an account's addresses at which its server answers. When only an unproven one does, the listener
 * is asked, and `allowHttp` is their answer for that one address.
 */
export async function checkSavedAddresses(
  scheduler: Scheduler,
  check: AddressCheck,
  { addresses, allowHttp }: { addresses: string[]; allowHttp?: boolean },
): Promise<Found> {
  const unproven = new Set<string>()
  try {
    return await firstToAnswer(scheduler, addresses, (address) =>
      checkAddress(check, address).catch((error) => {
        if (isUnproven(error)) unproven.add(address)
        throw error
      }),
    )
  } catch (error) {
    const address = addresses.find((each) => unproven.has(each))
    if (!address) throw error
    if (!allowHttp) throw new ProblemError({ kind: 'unproven', address })
    return checkAddress({ ...check, isTrusted: true }, address)
  }
}
