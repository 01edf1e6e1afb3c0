import { atom, computed } from 'nanostores'
import type { Unsubscribe } from '@/core/async/emitter'
import type { CarProblem } from '@/core/car/contract'
import type { Core } from '@/core/create-core'
import { chapterIndexAt } from '@/core/model/chapters'
import type { CarScreen } from '@/core/ports'
import { playbackOf } from './playback'
import { tabsOf } from './tabs'
import { createCarWords, type CarWords } from './words'

/** The car moves its own clock on in between. No skip is shorter. */
const POSITION_STEP_SEC = 5

/** Puts the core's lists and player into words for a car, for as long as one is connected. */
export function showInCar(core: Core, screen: CarScreen) {
  const { accounts, car, player } = core
  const refusal = atom<CarProblem | null>(null)
  let created: CarWords | undefined
  const words = () => (created ??= createCarWords())

  function showTabs(): Unsubscribe {
    let shown = ''
    return car.watchLists((lists) => {
      const accountId = accounts.activeId.get()
      const status = accountId === null ? 'signed-out' : accounts.connection(accountId).status.get()
      const cause = status === 'signed-out' ? words().t('problem.signed-out') : words().t('empty.offline')
      const tabs = tabsOf(lists, words(), status === 'online' ? null : cause)
      // A car redraws a list that it is sent again, and may lose the driver's place in it.
      if (JSON.stringify(tabs) === shown) return
      shown = JSON.stringify(tabs)
      screen.showTabs(tabs)
    })
  }

  function showPlayback(): Unsubscribe[] {
    const show = () => screen.showPlayback(playbackOf(core, words(), refusal.get()))
    const step = computed(
      [player.state, player.positionSec],
      ({ playable }, positionSec) =>
        `${chapterIndexAt(playable?.chapters ?? [], positionSec)} ${Math.floor(positionSec / POSITION_STEP_SEC)}`,
    )
    refusal.set(accounts.activeId.get() === null ? 'signed-out' : null)
    show()
    return [
      ...[player.state, accounts.activeId].map((source) => source.listen(() => refusal.set(null))),
      ...[player.state, player.opening, player.speed, step, refusal].map((source) => source.listen(show)),
    ]
  }

  let stops: Unsubscribe[] = []
  screen.isConnected.subscribe((isConnected) => {
    stops.forEach((stop) => stop())
    stops = isConnected ? [showTabs(), ...showPlayback()] : []
  })

  screen.listen(async (command) => {
    refusal.set(null)
    const outcome = await car.obey(command)
    if (outcome === null) return
    if (outcome === 'playing') return screen.answer(null)
    refusal.set(outcome)
    screen.answer({ text: words().t(`problem.${outcome}`), dismissLabel: words().t('dismiss') })
  })
}
