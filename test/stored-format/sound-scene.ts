import { ACCOUNTS } from '../../demo-server/options'

const ADDRESS = 'https://quiet.test'

/** Leaves a server of its own, with a book whose effects were chosen and have saved some time. */
export async function listenWithEffects(world, device) {
  world.addServer(ADDRESS, {
    seed: 78,
    library: { books: [{ id: 'hush', title: 'Hush', durationSec: 600 }] },
  })
  const { player, sound } = device.core
  await world.signIn(device, ACCOUNTS.listener, ADDRESS)
  device.audio.traits.silences = ({ uri }) => (uri.startsWith(ADDRESS) ? [[2, 8]] : [])
  await world.until(player.play(device.ref('hush')))
  sound.change({ voiceBoost: true, shortSilences: true })
  await world.wait(5)
  player.close()
  await world.wait(5)
}
