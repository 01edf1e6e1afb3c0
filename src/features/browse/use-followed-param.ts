import { useNavigation } from 'expo-router'
import { useEffect, useState } from 'react'
import { useRouteParams } from '@/hooks/use-route-params'

/**
 * A choice that a link can make. Later changes stay in the screen, since going through the router would draw
 * the whole shell again. The parameter is cleared once read, so that the same link works a second time.
 */
export function useFollowedParam<Value extends string>(name: string, values: readonly [Value, ...Value[]]) {
  const navigation = useNavigation<{ setParams(params: object): void }>()
  const param = useRouteParams()[name]
  const linked = values.find((value) => value === param)
  const [value, setValue] = useState(linked ?? values[0])
  if (linked && linked !== value) setValue(linked)
  useEffect(() => {
    if (linked) navigation.setParams({ [name]: undefined })
  }, [linked, name, navigation])
  return [value, setValue] as const
}
