import { ACCOUNTS } from '../../demo-server/options'
import type { StandIn } from '../../demo-server/stand-in'

const CHAPTER_SEC = 600

export const library = { books: [{ id: 'tide', title: 'Tide', files: [900, 900], chapters: 3 }] }

export const flowValues = (address: string) => ({
  ADDRESS: address,
  USERNAME: ACCOUNTS.listener.username,
  PASSWORD: ACCOUNTS.listener.password,
})

interface Driver {
  runFlow(name: string): Promise<void>
  until(condition: () => boolean): Promise<void>
}

/** The flows in their order, with what the server must have heard after each. */
export async function runJourney({ control }: Pick<StandIn, 'control'>, { runFlow, until }: Driver) {
  const placeSec = () => control.progress('tide')?.currentTime ?? 0

  await runFlow('sign-in')
  await runFlow('play-download-and-leave')
  const leftAtSec = placeSec()
  // More than leaving could have sent, so this was played in the background.
  await until(() => placeSec() > leftAtSec + 25)

  await runFlow('return-and-skip')
  await until(() => placeSec() >= CHAPTER_SEC + 30)

  const reconnect = control.fault({ kind: 'refuse' })
  await runFlow('restart-and-play')
  reconnect()
  await runFlow('restart')
  await until(() => placeSec() >= 2 * CHAPTER_SEC + 4)
}
