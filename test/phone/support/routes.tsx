import { act, render } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { settle } from './time'

const ROW_HEIGHT = 80

/** Not the router's `renderRouter`, which replaces the running timers. Loaded late, for tests with no screen. */
export async function mountRoutes(href: string) {
  const { getMockContext } = jest.requireActual('expo-router/testing-library')
  const { ExpoRoot, router } = jest.requireActual('expo-router')
  const { navigationRef } = jest.requireActual('expo-router/build/global-state/navigationRef')
  const { getRouteInfoFromState } = jest.requireActual('expo-router/build/global-state/getRouteInfoFromState')
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync'
  const { container, unmount } = await render(
    <ExpoRoot context={getMockContext('src/app')} location={href} />,
  )
  const measured = new WeakSet()

  /** Nothing lays views out under jest, and a list shows no rows until it knows its size. */
  async function layOut() {
    const views = container.queryAll((view) => view.props.onLayout && !measured.has(view))
    if (views.length === 0) return
    const { width, height } = Dimensions.get('window')
    await act(async () => {
      for (const view of views) {
        measured.add(view)
        const layout = { x: 0, y: 0, width, height: view.type === 'RCTScrollView' ? height : ROW_HEIGHT }
        view.props.onLayout({ nativeEvent: { layout }, persist() {} })
      }
      await settle()
    })
    await layOut()
  }

  return {
    layOut,
    unmount,
    navigate: router.navigate,
    pathname: () => getRouteInfoFromState(navigationRef.getRootState()).pathname,
  }
}
