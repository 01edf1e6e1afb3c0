import { connectToHost, type HostLink } from './host-link'
import { showNotice } from './notice'
import { takeWindowKey } from './window-key'

const STANDBY = 'standing-by'
const SAVE_CHECK_MS = 20
const SAVE_CHECKS = 50

const never = () => new Promise<never>(() => {})

/** Resolves once this window has the app. A window that cannot have it says why, and starts nothing. */
export async function claimApp(): Promise<HostLink> {
  const key = takeWindowKey()
  if (sessionStorage.getItem(STANDBY)) {
    sessionStorage.removeItem(STANDBY)
    showNotice('elsewhere', () => location.reload())
    return never()
  }
  const link = key ? await connectToHost(key) : null
  if (link) return link
  showNotice('locked')
  return never()
}

/** `windDown` stops the sound and makes the core save, without waiting for anything. */
export function watchWindowLife(link: HostLink, windDown: () => void): void {
  let hideNotice: (() => void) | null = null

  async function handOver() {
    windDown()
    for (let checks = 0; checks === 0 || (link.hasOpenCalls() && checks < SAVE_CHECKS); checks++) {
      await new Promise((resolve) => setTimeout(resolve, SAVE_CHECK_MS))
    }
    link.close()
    // Only a new page is sure to have nothing of the old core still running.
    sessionStorage.setItem(STANDBY, 'yes')
    if (matchMedia('(display-mode: standalone)').matches) window.close()
    location.reload()
  }

  addEventListener('pagehide', windDown)
  addEventListener('pageshow', ({ persisted }) => persisted && location.reload())
  link.listen(({ type }) => {
    if (type === 'replaced') void handOver()
    if (type === 'outdated') {
      link.close()
      location.reload()
    }
    if (type === 'lost' && !hideNotice) {
      windDown()
      hideNotice = showNotice('stopped')
    }
    if (type === 'restored') {
      hideNotice?.()
      hideNotice = null
    }
  })
}
