import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { signInAgainHref, useActiveAccount } from '@/hooks/use-account'

/** Reopens Add Server, once, when the active account was signed out by anyone but the listener. */
export function SignedOutWatcher() {
  const account = useActiveAccount()
  const pathname = usePathname()
  const lapsedId = account?.signedOut && account.signedOutBy !== 'listener' ? account.id : null

  const offerSignIn = useEffectEvent((accountId: string) => {
    if (pathname !== '/add-server') router.push(signInAgainHref(accountId))
  })
  useEffect(() => {
    if (lapsedId !== null) offerSignIn(lapsedId)
  }, [lapsedId])

  return null
}
