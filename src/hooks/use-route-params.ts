import { useRoute } from 'expo-router'

/** The screen's parameters as they were linked. The router's `useLocalSearchParams` decodes them a second time. */
export const useRouteParams = <Params extends object = Record<string, string | undefined>>() =>
  (useRoute().params ?? {}) as Params
