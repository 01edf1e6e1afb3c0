import type { Files } from '../../ports'
import type { Download } from '../contract'

const AT_ONCE = 2
const AT_ONCE_WHILE_AWAY = 20

/** The listener's own downloads go before automatic ones. */
export const inQueueOrder = (a: Download, b: Download) =>
  Number(a.automatic) - Number(b.automatic) || a.serial - b.serial

/** How many of its files one download hands to the platform. */
export const filesAtOnce = (transferLimit: number) => Math.ceil(transferLimit / AT_ONCE)

/** A sleeping app can start nothing, so as it leaves, a platform with a queue of its own gets all that it takes. */
export function mayRunBeside(running: Download[], next: Download, files: Files, inForeground: boolean) {
  const { transferLimit, hasSystemQueue } = files
  if (running.length < AT_ONCE) return true
  if (inForeground || !hasSystemQueue || running.length >= AT_ONCE_WHILE_AWAY) return false
  const handedOver = ({ fileCount }: Download) => Math.min(fileCount, filesAtOnce(transferLimit))
  return [...running, next].reduce((sum, row) => sum + handedOver(row), 0) <= transferLimit
}
