import type { Foundation } from '../foundation'
import type { PlayableRef } from '../model/refs'
import { canPlayNow } from '../playback/can-play'
import type { CarCommand } from '../ports'
import { createUrgentSlicer } from '../time/slicer'
import { chooseSpoken } from './choose-spoken'
import type { Car, CarOutcome, CarProblem, CarServices } from './contract'
import { refOfId } from './entry-ids'
import { patiently } from './patience'
import { problemOf } from './problem'
import { watchLists } from './watch-lists'

export function createCar(base: Foundation, others: Omit<CarServices, 'canPlay'>): Car {
  const { accounts, player, remote } = others
  const services: CarServices = { ...others, canPlay: (ref) => canPlayNow(others, ref) }
  let turns = 0

  async function choose(accountId: string, command: CarCommand): Promise<PlayableRef | CarProblem> {
    if (command.name !== 'play-id')
      return chooseSpoken(base, services, accountId, command.name === 'play-spoken' ? command.words : '')
    const ref = refOfId(command.id)
    return ref?.accountId === accountId ? ref : 'not-found'
  }

  async function play(command: CarCommand, isLatest: () => boolean): Promise<CarOutcome | null> {
    const accountId = accounts.activeId.get()
    const choice = accountId === null ? 'signed-out' : await choose(accountId, command)
    if (!isLatest()) return null
    if (typeof choice === 'string') return choice
    if (accountId !== accounts.activeId.get()) return 'not-found'
    // A slow start counts as playing: the car's player shows the wait.
    let outcome: CarOutcome = 'playing'
    await patiently(
      base,
      remote.play(choice).then((failure) => failure && (outcome = problemOf(failure))),
    )
    return isLatest() ? outcome : null
  }

  return {
    watchLists: (listener) => watchLists(services, createUrgentSlicer(base), listener),
    async obey(command) {
      if (command.name !== 'play-id' && command.name !== 'play-spoken') {
        if (command.name === 'pause') turns++
        if (command.name !== 'play' || player.state.get().playable) {
          remote.obey(command)
          return null
        }
      }
      const turn = ++turns
      return play(command, () => turn === turns).catch((error: unknown) => {
        base.log.note('car', 'could not play', error)
        return 'unplayable'
      })
    },
  }
}
