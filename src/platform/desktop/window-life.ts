import { yieldToOtherWindow } from './early-connection'
import { connectToHost, type HostLink } from './host-link'
import { showNotice } from './notice'

const SAVE_CHECK_MS = 20
const SAVE_CHECKS = 50

/** Resolves once this window has the app. A window that cannot have it says why, and starts nothing. */
export async function claimApp(): Promise<HostLink> {
  const { root, socket, heard } = window.earlyConnection
  const link = socket && (await connectToHost(root, socket, heard))
  if (link) return link
  if (socket) showNotice('locked')
  else showNotice('elsewhere', () => location.reload())
  return new Promise<never>(() => {})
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
    yieldToOtherWindow()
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
