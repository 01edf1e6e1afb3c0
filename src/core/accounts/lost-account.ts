import type { Account } from '../model/account'
import type { UserStore } from '../store/user-store'

/**
 * The id of an account whose own row was damaged, if the remains name this user. Signing in under that id reunites
 * the listener with the account's unsent places and downloads.
 */
export function findLostAccountId(
  store: Pick<UserStore, 'damagedTexts' | 'loadedAccountIds'>,
  saved: readonly Account[],
  { userId, username, baseUrl }: Pick<Account, 'userId' | 'username' | 'baseUrl'>,
): string | undefined {
  const remains = store
    .damagedTexts()
    .map((text) => text.replaceAll('\\', ''))
    .filter(
      (text) =>
        text.includes(`"${userId}"`) || (text.includes(`"${baseUrl}"`) && text.includes(`"${username}"`)),
    )
  if (remains.length === 0) return undefined
  const isUnowned = (id: string) => !saved.some((account) => account.id === id)
  return store.loadedAccountIds().find((id) => isUnowned(id) && remains.some((text) => text.includes(id)))
}
