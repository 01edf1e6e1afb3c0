import { PlayerNotices } from '@/features/player/player-notices'
import { SignedOutWatcher } from '@/features/servers/signed-out-watcher'
import { AppRoot } from '@/features/shell/app-root'
import { startingCore } from '@/runtime'

export { CrashScreen as ErrorBoundary } from '@/features/shell/failure-screens'

export const unstable_settings = { anchor: '(tabs)' }

export default function RootLayout() {
  return (
    <AppRoot starting={startingCore}>
      <PlayerNotices />
      <SignedOutWatcher />
    </AppRoot>
  )
}
