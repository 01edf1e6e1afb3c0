import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useRowPart } from '@/hooks/use-value'
import type { Account, CustomHeader } from '@/core/accounts/contract'
import type { AlreadySaved, SignInMethod, SignInResult } from '@/core/sign-in/contract'
import type { Problem, ServerInfo } from '@/core/sign-in/problem'
import { host } from '@/ui'
import { useFormValues } from './use-form-values'

type Way = 'form' | 'openid' | 'demo'

export type SignIn = ReturnType<typeof useSignIn>

/** The state of the Add Server form. `account` is signing in again; `beside` lends its server to another person. */
export function useSignIn(account: Account | undefined, savedHeaders: CustomHeader[], beside?: Account) {
  const { accounts } = useCore()
  // An address in use has shown that it is the server, so it needs no second warning about http.
  const [provenAddress] = useState(() => (beside ? accounts.addressInUse(beside.id).get() : null))
  const form = useFormValues({
    address: provenAddress ?? (account ?? beside)?.baseUrl ?? '',
    label: (account ?? beside)?.label ?? '',
    username: account?.username ?? '',
    password: '',
    apiKey: '',
    usesApiKey: account?.method === 'api-key',
    headers: savedHeaders,
  })
  const { values, changes } = form
  // The sign-in that the server refused may turn out to work while this form is open.
  const isSignedOut = useRowPart(accounts.rows, account?.id ?? null, (row) => row?.signedOut)
  const hasRecovered = account?.signedOut === true && isSignedOut === false
  // These two hold for one address only.
  const [httpAllowedFor, setHttpAllowedFor] = useState(provenAddress)
  const [found, setFound] = useState<{ address: string; server: ServerInfo } | null>(null)
  const [problem, setProblem] = useState<Problem | null>(null)
  const [alreadySaved, setAlreadySaved] = useState<AlreadySaved | null>(null)
  const [lacksUsername, setLacksUsername] = useState(false)
  const [way, setWay] = useState<Way>('form')
  const [state, setState] = useState<'editing' | 'busy' | 'signed-in'>('editing')
  const attempt = useRef<AbortController>(null)

  const { address } = values
  const given = beside ? values : changes
  const target = { address, headers: given.headers, accountId: account?.id }
  const server = found?.address === address ? found.server : null
  // Until the server answers, someone who used single sign-on is not shown a password field.
  const presumesOpenId = !server && account?.method === 'openid' && changes.address === undefined
  const offersOpenId = presumesOpenId || Boolean(server?.openId)
  const offersPassword = !presumesOpenId && (server?.hasPassword ?? true)

  const inspect = (allowHttp = httpAllowedFor === address, signal?: AbortSignal) =>
    accounts.inspect({ ...target, allowHttp, signal }).then((result) => {
      if (result.outcome === 'found') setFound({ address, server: result.server })
      return result
    })

  async function run(next: Way, allowHttp: boolean, signal: AbortSignal): Promise<SignInResult | null> {
    const signIn = (method: SignInMethod) =>
      accounts.signIn({ ...target, ...method, label: given.label, allowHttp, signal })
    if (next === 'demo') return accounts.tryDemo?.() ?? null
    if (next === 'openid') return signIn({ method: 'openid' })
    if (values.usesApiKey) return signIn({ method: 'api-key', apiKey: values.apiKey })
    if (values.username.trim() !== '') return signIn({ username: values.username, password: values.password })
    // With no username, Connect still finds out whether one is needed at all.
    const result = await inspect(allowHttp, signal)
    if (result.outcome === 'failed') return result
    setLacksUsername(!result.server.openId)
    return null
  }

  async function follow(work: Promise<SignInResult | null>) {
    setState('busy')
    setProblem(null)
    setAlreadySaved(null)
    const result = await work
    setState(result?.outcome === 'signed-in' ? 'signed-in' : 'editing')
    if (result?.outcome === 'already-saved') setAlreadySaved(result)
    if (result?.outcome === 'failed') setProblem(result.problem)
    return result
  }

  async function submit(next: Way, allowHttp = httpAllowedFor === address) {
    if (state !== 'editing') return
    // The outcome appears at the foot of the form, which the keyboard would cover.
    if (!host.hasKeyboard) Keyboard.dismiss()
    attempt.current = new AbortController()
    setWay(next)
    const result = await follow(run(next, allowHttp, attempt.current.signal))
    if (result?.outcome !== 'failed') return
    if (result.problem.kind === 'method-not-offered') setFound({ address, server: result.problem.server })
    else if (allowHttp && !server) void inspect(true)
  }

  const inspectSaved = useEffectEvent(() => (account ?? beside) && void inspect())
  useEffect(() => {
    inspectSaved()
    return () => attempt.current?.abort()
  }, [])

  return {
    values,
    problem,
    alreadySaved,
    lacksUsername,
    isAddressEdited: changes.address !== undefined,
    isServerGiven: beside !== undefined,
    offersOpenId,
    offersPassword,
    openIdText: server?.openId?.buttonText ?? null,
    busyWith: state === 'editing' ? null : way,
    isSignedIn: state === 'signed-in' || (hasRecovered && state === 'editing'),
    isDirty: form.isDirty,
    change(change: Partial<typeof values>) {
      // A warning about the old address must not be accepted for the new one.
      if (change.address !== undefined) attempt.current?.abort()
      form.change(change)
      setProblem(null)
      setAlreadySaved(null)
      setLacksUsername(false)
    },
    /** Quietly learns the server's ways to sign in. */
    lookAhead: () => void (address.trim() !== '' && !server && inspect()),
    submit: (next: Way) => void submit(next),
    answer: (choice: 'join' | 'keepApart') => void (alreadySaved && follow(alreadySaved[choice]())),
    acceptHttp() {
      setHttpAllowedFor(address)
      void submit(way, true)
    },
    cancel: () => attempt.current?.abort(),
  }
}
