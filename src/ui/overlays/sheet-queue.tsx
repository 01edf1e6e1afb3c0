import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'

export const LEAVING_MS = 60

function createQueue() {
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

const QueueContext = createContext<ReturnType<typeof createQueue> | null>(null)

/** iOS shows one sheet over a view, and drops for good any that comes before the last has left. So they queue. */
export function SheetQueue({ children }: { children: ReactNode }) {
  const [join] = useState(() => (Platform.OS === 'ios' ? createQueue() : null))
  return <QueueContext value={join}>{children}</QueueContext>
}

export function QueuedSheet({ children }: { children: ReactNode }) {
  const join = useContext(QueueContext)
  const [begun, setBegun] = useState(join === null)
  useLayoutEffect(() => join?.(() => setBegun(true)), [join])
  return begun ? children : null
}
