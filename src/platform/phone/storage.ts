import { createTurns } from '@/core/async/one-at-a-time'
import type { Clock, Storage } from '@/core/ports'
import { isDamage, mayBeFullDisk } from './database'
import { type Changes, createEntriesFile } from './store/entries-file'
import { checkAfter, checkRowOf, recoverEntries, type Snapshot } from './store/recover-entries'

/** A database and a copy of it. `clearCaches` makes room when the disk is full. */
export function createStorage(clock: Pick<Clock, 'nowMs'>, clearCaches = async () => {}): Storage {
  const main = createEntriesFile('store', 'FULL')
  const copy = createEntriesFile('store-copy', 'NORMAL')
  const inTurn = createTurns()
  let saved: Snapshot | null = null
  /** Whether each database holds just what `saved` does, so that a save need only add its own rows. */
  const isCurrent = { main: false, copy: false }

  async function makingRoom<Result>(attempt: () => Promise<Result>): Promise<Result> {
    try {
      return await attempt()
    } catch (error) {
      if (isDamage(error)) await setMainAside()
      else if (mayBeFullDisk(error)) await clearCaches().catch(() => {})
      else throw error
      return attempt()
    }
  }

  async function setMainAside() {
    const name = `store-damaged-${clock.nowMs()}`
    isCurrent.main = false
    await main.moveTo(name)
    return name
  }

  async function load() {
    const [mainJson, copyJson] = await Promise.all([makingRoom(main.read), copy.read().catch(() => null)])
    const { snapshot, damage } = recoverEntries(mainJson, copyJson)
    isCurrent.main = !damage
    isCurrent.copy = !damage && copyJson === mainJson
    const setAside = damage && mainJson !== '{}' ? await setMainAside().catch(() => null) : null
    return { snapshot, damage, setAside }
  }

  async function write(changes: Changes) {
    const before = (saved ??= (await load()).snapshot)
    const check = checkAfter(before, changes)
    const batch = [...changes, checkRowOf(check)]
    const saveTo = (file: typeof main, isFileCurrent: boolean) =>
      file.save(isFileCurrent ? batch : [...before.rows, ...batch], { replacesAll: !isFileCurrent })

    await makingRoom(() => saveTo(main, isCurrent.main))
    isCurrent.main = true
    try {
      await saveTo(copy, isCurrent.copy)
      isCurrent.copy = true
    } catch (error) {
      // The save already stands, and the next one writes the copy anew.
      isCurrent.copy = false
      if (isDamage(error)) await copy.delete().catch(() => {})
    }
    Object.assign(before, check)
    for (const [key, json] of changes) {
      if (json === null) before.rows.delete(key)
      else before.rows.set(key, json)
    }
  }

  return {
    load: () =>
      inTurn(async () => {
        const { snapshot, ...found } = await load()
        saved = snapshot
        return { entries: [...snapshot.rows], ...found, needsSave: !isCurrent.copy }
      }),
    write: (changes) => inTurn(() => write(changes)),
  }
}
