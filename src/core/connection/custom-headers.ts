import { addressesOf, isSecure, type Account } from '../model/account'

export interface CustomHeader {
  name: string
  /** Empty when it was lost with the keychain. Such a header is not sent. */
  value: string
  /** The one address that it was entered for. Without this it is shared by those that need it. */
  address?: string
}

/** Every header that could go to an address. One entered for it wins over a shared one of the same name. */
export function allHeadersFor(address: string | null, headers: CustomHeader[]): Record<string, string> {
  const enteredFor = (wanted?: string | null) =>
    headers.filter((each) => each.address === wanted && each.value)
  return Object.fromEntries(
    [...enteredFor(undefined), ...enteredFor(address)].map(({ name, value }) => [name.toLowerCase(), value]),
  )
}

/** Of two addresses, the first https one takes the shared headers, and another only once it proves to need them. */
export function takesSharedHeaders(account: Account, address: string): boolean {
  const addresses = addressesOf(account)
  const needing = addresses.filter((each) => account.addressesNeedingHeaders.includes(each))
  const usual = addresses.find(isSecure) ?? needing[0] ?? account.baseUrl
  return address === usual || needing.includes(address)
}

/** The headers that an address is sent. */
export function headersFor(account: Account, address: string, headers: CustomHeader[]) {
  const isShared = takesSharedHeaders(account, address)
  return allHeadersFor(address, isShared ? headers : headers.filter((each) => each.address))
}

export const needingHeadersAt = (account: Account, address: string) => ({
  addressesNeedingHeaders: [...new Set([...account.addressesNeedingHeaders, address])],
})

/** What an account's row says about its headers. */
export const headerSummary = (headers: CustomHeader[]): Pick<Account, 'hasHeaders' | 'headerNames'> => ({
  hasHeaders: headers.length > 0,
  headerNames: headers.map(({ name, address }) => ({ name, ...(address && { address }) })),
})
