import { existsSync, mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { FORMAT_VERSION } from '@/core/store/user-store'
import { openRowLog } from '../../desktop/storage/row-log'
import { createWorld } from '../fakes/world'
import { liveThroughLosses } from './losses-scene'
import { addOtherListening, SERVER } from './scene'
import { startSharing } from './sharing-scene'
import { listenWithEffects } from './sound-scene'

const folder = join(__dirname, '../fixtures', process.argv[2] ?? `store-${FORMAT_VERSION}`)
const entryOf = (itemId: string, episodeId: string | null = null) => ({
  itemId,
  episodeId,
  title: episodeId ?? itemId,
  byline: 'Someone',
  durationSec: 30,
  coverVersion: null,
})

async function liveOnline(world, { core, ref }) {
  const { accountId } = ref('weir')
  core.settings.change({ skipBackSec: 30, wifiOnly: false, smartRewind: false })
  core.libraries.select(world.control.libraryIds.podcast)
  core.libraryViews.change(accountId, world.control.libraryIds.book, { layout: 'list' })
  core.shows.change({ accountId, itemId: 'notes' }, { order: 'oldest' })
  core.downloads.add([ref('weir'), ref('bells'), ref('notes', 'e1')])
  await world.wait(5)
  await world.until(core.downloads.remove(ref('bells')))
  core.trips.pack(accountId, [ref('weir')])
  await world.until(core.stats.refresh(accountId))
  const { documents } = await world.until(core.libraries.details.refresh(ref('harbor')))
  await world.until(core.downloads.openDocument(ref('harbor'), documents[0]))
}

async function liveOffline(world, { core, ref }) {
  const { player, progress } = core
  const episode = ref('notes', 'e1')
  await world.until(player.play(episode))
  await world.wait(10)
  await world.until(player.play(ref('weir')))
  player.setSpeed(1.5)
  await world.wait(4)
  player.seek(170)
  await world.wait(4)
  core.sleep.startUntilChapterEnd()
  await world.wait(30)
  core.bookmarks.add(ref('weir'), 95, 'It\'s "here"\n雪')
  progress.markFinished(ref('lamp'), 600)
  progress.setHidden(ref('harbor'), true)
  core.upNext.add([ref('bells'), episode])
  core.playlists.create(episode.accountId, world.control.libraryIds.book, 'Evenings', [
    entryOf('weir'),
    entryOf('bells'),
  ])
  core.downloads.add([ref('lamp')])
  await world.wait(1)
}

const quoted = (text: string) => `'${text.replaceAll("'", "''")}'`

/** Has the real core make a rich store, and saves it in each platform's form. */
async function save() {
  if (existsSync(folder))
    throw new Error(`${folder} exists, and a saved store is never changed. Name another.`)
  const world = createWorld(SERVER)
  addOtherListening(world.control)
  const device = await world.freshDevice({ live: true })
  await world.wait(0)
  const batches = [[...device.disk.rows]]
  device.disk.beforeWrite = (changes) => batches.push(changes)
  await liveThroughLosses(world, device)
  await listenWithEffects(world, device)
  await startSharing(world, device)
  await world.signIn(device)
  await liveOnline(world, device)
  device.setConnection('none')
  await liveOffline(world, device)
  await device.core.storage.flush()

  const rows = [...device.disk.rows].sort(([a], [b]) => (a < b ? -1 : 1))
  const files = [...device.files.volume.finished].map(([path, bytes]) => ({
    path,
    sizeBytes: bytes.length,
    headHex: bytes.subarray(0, 64).toString('hex'),
  }))
  mkdirSync(folder, { recursive: true })
  const writeLines = (name: string, lines: string[]) =>
    writeFileSync(join(folder, name), `${lines.join('\n')}\n`)
  writeLines('rows.json', [JSON.stringify(Object.fromEntries(rows), null, 2)])
  writeLines('downloads.json', [JSON.stringify(files, null, 2)])
  writeLines('entries.sql', [
    'CREATE TABLE entries (key TEXT PRIMARY KEY, value TEXT NOT NULL);',
    ...rows.map((row) => `INSERT INTO entries VALUES (${row.map(quoted).join(', ')});`),
  ])
  const log = await openRowLog(join(folder, 'rows.log'))
  for (const changes of batches) await log.write(changes)
}

void save()
