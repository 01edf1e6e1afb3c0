import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'

export const LEAVING_MS = 60

function createTurns() {
  const waiting = new Set<() => void>()
  let holder: (() => void) | undefined

  function callNext() {
    holder = [...waiting][0]
    holder?.()
  }

  return function join(begin: () => void) {
    waiting.add(begin)
    if (!holder) callNext()
    return () => {
      waiting.delete(begin)
      if (holder === begin) setTimeout(callNext, LEAVING_MS)
    }
  }
}

const TurnsContext = createContext<ReturnType<typeof createTurns> | null>(null)

/** iOS shows one sheet over a view, and drops for good any that comes before the last has left. So they queue. */
export function SheetTurns({ children }: { children: ReactNode }) {
  const [join] = useState(() => (Platform.OS === 'ios' ? createTurns() : null))
  return <TurnsContext value={join}>{children}</TurnsContext>
}

export function InTurn({ children }: { children: ReactNode }) {
  const join = useContext(TurnsContext)
  const [begun, setBegun] = useState(join === null)
  useLayoutEffect(() => join?.(() => setBegun(true)), [join])
  return begun ? children : null
}
