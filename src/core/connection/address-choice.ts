import { atom } from 'nanostores'
import { ServerError } from '../api/errors'
import { addressesOf, addressForSecrets, isSecure, needsProof, type AccountRecord } from '../model/account'
import type { Scheduler } from '../time/scheduler'
import { isUnproven } from './check-address'
import type { Found } from './find-server'
import { firstToAnswer } from './first-to-answer'

/** Which of an account's addresses is in use, and whether it may be sent secrets. */
export function createAddressChoice(
  scheduler: Scheduler,
  account: AccountRecord,
  check: (address: string) => Promise<Found>,
) {
  /** An address that answers but has not shown that it is the server, while no other will do. */
  const unproven = atom<string | null>(null)
  /** The last to pass its check. */
  let chosen: string | null = null
  let lastResort: string | null = null
  let prefersChosen = false
  let networkChanges = 0

  function address() {
    const row = account.get()
    return addressesOf(row).find((each) => each === chosen) ?? addressForSecrets(row, row.baseUrl)
  }

  function withdrawProof() {
    if (chosen !== null && !isSecure(chosen)) chosen = null
  }

  async function ask(saved: string): Promise<Found> {
    const found = await check(saved)
    if (found.baseUrl === saved) return found
    const { baseUrl, secondUrl } = account.get()
    // Beside another address, an http one may be a stranger's, whose redirect must not earn it trust.
    if (secondUrl !== null || !isSecure(found.baseUrl) || baseUrl !== saved)
      throw new ServerError({ kind: 'bad-reply', cause: 'redirect' })
    account.update({ baseUrl: found.baseUrl })
    return found
  }

  async function search(): Promise<Found> {
    const row = account.get()
    const isSwapped = lastResort ? lastResort === row.baseUrl : prefersChosen && chosen === row.secondUrl
    const order = isSwapped ? addressesOf(row).reverse() : addressesOf(row)
    const doubted = new Set<string>()
    const askAndNote = (each: string) =>
      ask(each).catch((error) => {
        if (isUnproven(error)) doubted.add(each)
        throw error
      })
    const [first = row.baseUrl, second] = order
    try {
      return await (second === lastResort
        ? askAndNote(first).catch(() => askAndNote(second))
        : firstToAnswer(scheduler, order, askAndNote))
    } catch (error) {
      withdrawProof()
      unproven.set(order.find((each) => doubted.has(each)) ?? null)
      throw error
    }
  }

  /** Chooses an address that answers as the server. Rejects when none does. */
  async function choose(): Promise<Found> {
    const changesBefore = networkChanges
    const found = await search()
    if (networkChanges !== changesBefore) return choose()
    chosen = found.baseUrl
    prefersChosen = true
    unproven.set(null)
    return found
  }

  return {
    address,
    unproven,
    choose,
    mayHaveSecrets: () => chosen === address() || !needsProof(account.get(), address()),
    /** The first address gets another chance. */
    reconsider() {
      prefersChosen = false
      lastResort = null
    },
    /** What a plain-http address showed on the last network says nothing about this one. */
    networkChanged() {
      networkChanges += 1
      withdrawProof()
    },
    /** Until `reconsider`, because a different server answers there. */
    makeLastResort: () => void (lastResort ??= address()),
  }
}
