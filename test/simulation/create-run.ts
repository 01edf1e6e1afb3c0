import { createTime } from '../fakes/clock'
import { standInBackend } from './backends'
import { createDice } from './dice'
import { createNetwork } from './network'
import { FILE_CHANGES, MOVES, OTHER_CLIENTS, RESTORES } from './server-changes'

/** Each seed meets only some of these, so that one kind does not drown out the others. In percent. */
const HAZARDS = { network: 50, kills: 30, engine: 35, lengths: 35, threshold: 25, downloads: 15, locks: 25 }
const SERVER_HAZARDS = [
  {},
  FILE_CHANGES,
  FILE_CHANGES,
  FILE_CHANGES,
  OTHER_CLIENTS,
  { ...FILE_CHANGES, ...OTHER_CLIENTS },
  RESTORES,
  MOVES,
]
const FINISH_RULES = [{ markAsFinishedPercentComplete: 80 }, { markAsFinishedTimeRemaining: 40 }]

export class Violation extends Error {
  constructor(
    readonly rule: string,
    detail: string,
  ) {
    super(`${rule}: ${detail}`)
  }
}

/** Deals out one seed's books and hazards, and holds all that its steps share. */
export async function createRun(seed: number, { openBackend = standInBackend, startMs, trace }) {
  const dice = createDice(seed)
  const time = createTime(startMs)
  const firstMs = time.nowMs()
  const has = Object.fromEntries(
    Object.entries(HAZARDS).map(([name, percent]) => [name, dice.chance(percent)]),
  )
  const unusedLengthsSec = Array.from({ length: 40 }, (_, index) => 30 + 2 * index)
  const saves = new Map()
  function newFile(book) {
    const [statedSec] = unusedLengthsSec.splice(dice.between(0, unusedLengthsSec.length - 1), 1)
    return { book, statedSec, trueSec: statedSec + (has.lengths ? dice.pick([0, -12, 12]) : 0) }
  }
  const backend = await openBackend({
    time,
    newFile,
    finishRule: has.threshold ? dice.pick(FINISH_RULES) : undefined,
  })
  const serverChanges = backend.control ? dice.pick(SERVER_HAZARDS) : {}
  const network = createNetwork(dice, time)
  const run = {
    ...{ dice, time, has, backend, network, newFile, serverChanges },
    books: backend.books,
    control: backend.control,
    devices: [],
    bookmarks: { kept: new Set(), undecided: new Set(), lastSec: 0 },
    mayHaveLostTime: serverChanges === RESTORES || serverChanges === MOVES,
    violation: null,
    /** Every saved place and mark in a book, in the order of true time. */
    savesIn: (book) => saves.get(book) ?? saves.set(book, []).get(book),
    note: (text: () => string) =>
      trace?.(`${((time.nowMs() - firstMs) / 1000).toFixed(1).padStart(7)}  ${text()}`),
    fail(rule: string, detail: string) {
      run.note(() => `BROKEN ${rule}: ${detail}`)
      run.violation ??= new Violation(rule, detail)
    },
    heal(device) {
      Object.assign(network, { faultPercent: 0, serverDown: false })
      device.setConnection('unmetered')
    },
  }
  run.note(
    () => `hazards: ${[...Object.keys(has).filter((name) => has[name]), ...Object.keys(serverChanges)]}`,
  )
  for (const { title, versions } of run.books)
    run.note(
      () =>
        `${title} is ${versions[0].files.map(({ statedSec, trueSec }) => `${statedSec}/${trueSec}`).join(' ')}`,
    )
  return run
}
