import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useCore } from '@/hooks/core-context'
import { goBack, host, useLayout } from '@/ui'

/** A desktop window that is made tiny turns into the compact player, and back when it grows. */
export function TinyWindow() {
  const { player } = useCore()
  const { tiny } = useLayout()
  const isPlayerOpen = usePathname() === '/player'
  const hasOpenedPlayer = useRef(false)
  const follow = useEffectEvent((isTiny: boolean) => {
    const opens = isTiny && !isPlayerOpen && player.state.get().playable !== null
    if (opens) router.navigate('/player')
    else if (!isTiny && isPlayerOpen && hasOpenedPlayer.current) goBack()
    hasOpenedPlayer.current = opens
  })
  useEffect(() => {
    if (host.hasPointer) follow(tiny)
  }, [tiny])
  return null
}
