import { ACCOUNTS } from '../../demo-server/options'

const ADDRESS = 'https://other.test'
const HEATH = { title: 'Heath', authors: ['Ada Marsh'], durationSec: 600 }

/** Leaves a second server that was reinstalled and restored, with its questions open. */
export async function liveThroughLosses(world, device) {
  const { control } = world.addServer(ADDRESS, { seed: 77, library: { books: [HEATH] } })
  const { player, playlists, restore } = device.core
  await world.signIn(device, ACCOUNTS.listener, ADDRESS)
  control.reinstall()
  const accountId = await world.signIn(device, ACCOUNTS.listener, ADDRESS)
  restore.answer(restore.question.get(), false)

  const itemId = control.itemId('Heath')
  await world.until(player.play(device.ref(itemId)))
  await world.wait(10)
  player.close()
  const entry = { ...HEATH, itemId, episodeId: null, byline: 'Ada Marsh', coverVersion: null }
  playlists.create(accountId, control.libraryIds.book, 'Walks', [entry])
  await world.wait(10)
  control.removeItem('Heath')
  control.addBook({ ...HEATH, durationSec: 700 })
  await world.wait(10)

  const backup = control.backup()
  control.restoreBackup(backup)
  await world.wait(10)
  playlists.create(accountId, control.libraryIds.book, 'Later')
  await world.wait(10)
  control.restoreBackup(backup, { live: false })
  world.sockets.breakAll()
  await world.wait(10)
}
