import { copyFileSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { beforeEach, describe, expect, test, vi } from 'vitest'
import { keyOf } from '@/core/model/refs'
import { FORMAT_VERSION } from '@/core/store/user-store'
import { ACCOUNTS } from '../../demo-server/options'
import { openRowLog } from '../../desktop/storage/row-log'
import { tempDir } from '../desktop/support'
import { ADDRESS, createWorld } from '../fakes/world'
import { addOtherListening, SERVER } from './scene'

const FIXTURES = join(__dirname, '../fixtures')
const STORES = readdirSync(FIXTURES).filter((name) => name.startsWith('store-'))
const DAY_MS = 24 * 60 * 60_000

const readJson = (store: string, file: string) =>
  JSON.parse(readFileSync(join(FIXTURES, store, file), 'utf8'))
const tableOf = (key: string) => key.slice(0, key.indexOf(':'))

/** Each table's rows as the core first read them, before any service could change them. */
const opened = vi.hoisted(() => new Map())
vi.mock('@/core/store/user-store', async (original) => {
  const real = await original<typeof import('@/core/store/user-store')>()
  async function openUserStore(...parts: Parameters<typeof real.openUserStore>) {
    const store = await real.openUserStore(...parts)
    function table(name, schema) {
      const rows = store.table(name, schema)
      opened.set(name, rows.all())
      return rows
    }
    return { ...store, table }
  }
  return { ...real, openUserStore }
})
beforeEach(() => opened.clear())

/** A device that starts offline, a day later, on a saved store, with no cache and no secrets. */
async function startOn(store: string) {
  const world = createWorld(SERVER)
  addOtherListening(world.control)
  const device = await world.freshDevice()
  await world.wait(0)
  device.kill()
  device.disk.rows = new Map(Object.entries(readJson(store, 'rows.json')))
  for (const { path, sizeBytes, headHex } of readJson(store, 'downloads.json')) {
    device.files.volume.finished.set(path, Buffer.concat([Buffer.from(headHex, 'hex')], sizeBytes))
  }
  device.setConnection('none')
  world.time.skip(DAY_MS)
  await device.restart()
  await world.wait(5)
  return { world, device, core: device.core, control: world.control }
}

/** A refusal used to be saved with its row. Every start now tries the change again. */
const withoutRetired = (field: string, value: unknown) => (field === 'refused' ? undefined : value)

test('every table of the present format has rows in a saved store', async () => {
  await createWorld().device()
  const stores = STORES.map((store) => readJson(store, 'rows.json'))
  const present = stores.filter(({ format }) => Number(format) === FORMAT_VERSION)
  const saved = new Set(present.flatMap(Object.keys).map(tableOf))

  expect(opened.size).toBeGreaterThan(0)
  expect([...opened.keys()].filter((name) => !saved.has(name))).toEqual([])
})

describe.each(STORES)('The saved %s', (store) => {
  test('opens whole: no row is set aside, and no field is lost', async () => {
    const { core } = await startOn(store)
    const { format: _, ...rows } = readJson(store, 'rows.json')

    expect(core.storage.setAside.get()).toBeNull()
    for (const [name, read] of opened) {
      const saved = Object.keys(rows).filter((key) => tableOf(key) === name)
      expect(read, name).toMatchObject(saved.map((key) => JSON.parse(rows[key], withoutRetired)))
    }
    expect(Object.keys(rows).filter((key) => !opened.has(tableOf(key)))).toEqual([])
  })

  test("gives the same rows from the desktop host's file", async () => {
    const file = join(await tempDir(), 'rows.log')
    copyFileSync(join(FIXTURES, store, 'rows.log'), file)
    const { entries, setAside } = await (await openRowLog(file)).load()

    expect(setAside).toBeNull()
    expect(Object.fromEntries(entries)).toEqual(readJson(store, 'rows.json'))
  })

  test('plays its download offline, from the saved place and at the saved speed', async () => {
    const { world, device, core } = await startOn(store)
    expect(core.settings.values.get()).toMatchObject({ skipBackSec: 30, wifiOnly: false })
    expect(core.upNext.entries.get().map(({ ref }) => ref.itemId)).toEqual(['bells', 'notes'])
    expect(core.sleep.wayBack.get().positionSec).toBe(176)
    expect(core.progress.history.get(keyOf(device.ref('weir'))).entries.map(({ kind }) => kind)).toContain(
      'jumped',
    )

    core.player.resume()
    await world.wait(10)
    expect(device.audio.now()).toMatchObject({ phase: 'playing', rate: 1.5 })
    expect(core.player.positionSec.get()).toBeCloseTo(215, -0.5)
  })

  test('follows a book whose folder was moved before this version first ran', async () => {
    const { world, device, core, control } = await startOn(store)
    const { accountId } = device.ref('weir')
    const movedId = control.moveFolder('weir', { oldItem: 'removed' })
    device.setConnection('unmetered')
    await world.until(core.accounts.signIn({ address: ADDRESS, ...ACCOUNTS.listener, accountId }))
    await world.wait(30)

    expect(control.progress(movedId).currentTime).toBe(200)
    expect(control.bookmarks()).toContainEqual(expect.objectContaining({ libraryItemId: movedId, time: 95 }))
    expect(control.playlists()[0].items.map((item) => item.libraryItemId)).toEqual([movedId, 'bells'])
    expect(core.downloads.rows.get(keyOf(device.ref(movedId))).state).toBe('complete')
    expect(core.sync.state(accountId).get()).toMatchObject({ waiting: 0, refused: 0 })
  })

  test('sends all of its unsent work, once, after signing in', async () => {
    const { world, device, core, control } = await startOn(store)
    const { accountId } = device.ref('weir')
    device.setConnection('unmetered')
    await world.until(core.accounts.signIn({ address: ADDRESS, ...ACCOUNTS.listener, accountId }))
    await world.wait(30)

    expect(core.sync.state(accountId).get()).toMatchObject({ waiting: 0, refused: 0 })
    expect(control.progress('weir').currentTime).toBe(200)
    expect(control.progress('notes', { episode: 'e1' }).currentTime).toBe(10)
    expect(control.progress('lamp').isFinished).toBe(true)
    expect(control.progress('harbor').hideFromContinueListening).toBe(true)
    expect(
      control
        .sessions()
        .map(({ timeListening }) => timeListening)
        .sort((a, b) => a - b),
    ).toEqual([10, 23.5, 900])
    expect(control.bookmarks()).toMatchObject([{ time: 95, title: 'It\'s "here"\n雪' }])
    expect(control.playlists()).toMatchObject([
      { name: 'Evenings', items: [{ libraryItemId: 'weir' }, { libraryItemId: 'bells' }] },
    ])
    expect(core.downloads.rows.get(keyOf(device.ref('lamp'))).state).toBe('complete')
  })
})
