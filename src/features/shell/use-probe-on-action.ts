import { useNavigation } from 'expo-router'
import { useCallback, useEffect } from 'react'
import type { ViewProps } from 'react-native'
import { useCore } from '@/hooks/core-context'

/** Looks for an absent server at each change of screen, and each touch inside the view that takes the result. */
export function useProbeOnAction(): ViewProps {
  const { accounts } = useCore()
  const navigation = useNavigation()
  const probe = useCallback(() => {
    const accountId = accounts.activeId.get()
    if (accountId !== null) accounts.connection(accountId).probeIfAway()
  }, [accounts])
  useEffect(() => navigation.addListener('state', probe), [navigation, probe])
  return {
    onStartShouldSetResponderCapture() {
      probe()
      return false
    },
  }
}
