import { createWorld } from '../fakes/world'

const TOLKIEN = { authors: ['J. R. R. Tolkien'] }
const inSeries = (name, sequence) => ({ series: [{ name, sequence }] })
const book = (id, title, more = {}) => ({ id, title, durationSec: 600, authors: ['Ann Other'], ...more })
const episode = (id, title, day) => ({ id, title, durationSec: 300, publishedAtMs: Date.UTC(2026, 0, day) })

const LIBRARY = {
  books: [
    book('guide', 'A Guide to The Hobbit', TOLKIEN),
    book('hobbit', 'The Hobbit', TOLKIEN),
    book('towers', 'The Two Towers', { ...TOLKIEN, ...inSeries('The Lord of the Rings', '2') }),
    book('fellowship', 'The Fellowship of the Ring', {
      ...TOLKIEN,
      ...inSeries('The Lord of the Rings', '1'),
    }),
    book('atlas', 'Lord of the Rings Atlas'),
    book('dune', 'Dune', { authors: ['Frank Herbert'], ...inSeries('Dune', '1') }),
    book('children', 'Children of Dune', { authors: ['Frank Herbert'], ...inSeries('Dune', '2') }),
    book('lays', 'Play It as It Lays'),
    book('thief', 'The Book Thief'),
    book('mill', 'Die Mühle', { authors: ['Jörg Weiß'], narrators: ['Rufus Beck'] }),
    book('paper', 'Paper Only', { ebookOnly: true }),
  ].map((one, index) => ({ ...one, addedAtMs: Date.UTC(2025, 0, index + 1) })),
  shows: [
    {
      id: 'notes',
      title: 'Field Notes',
      episodes: [episode('e1', 'Otters', 1), episode('e2', 'Herons', 2), episode('e3', 'Beavers', 3)],
    },
  ],
}

export const nameOf = (ref) => ref?.episodeId ?? ref?.itemId

/** A signed-in phone in a car. */
export async function driving(library = LIBRARY) {
  const world = createWorld({ library })
  let isSilent = false
  const device = await world.device({
    link: (request, send) => (isSilent ? new Promise(() => {}) : send(request)),
  })
  await world.until(device.core.libraries.completeAll())
  await world.wait(2)
  const obey = (command) => world.until(device.core.car.obey(command))
  const loaded = () => nameOf(device.core.player.state.get().playable?.ref)
  return {
    world,
    device,
    obey,
    loaded,
    silenceServer: () => void (isSilent = true),
    /** What plays after these words, or why nothing does. */
    async say(words: string) {
      const outcome = await obey({ name: 'play-spoken', words })
      return outcome === 'playing' ? loaded() : outcome
    },
    async hear(itemId, episodeId = null) {
      await world.until(device.core.player.play(device.ref(itemId, episodeId), { fromSec: 100 }))
      await world.wait(3)
      device.core.player.close()
      await world.wait(1)
    },
    async download(itemId, episodeId = null) {
      device.core.downloads.add([device.ref(itemId, episodeId)])
      while (!device.core.downloads.local(device.ref(itemId, episodeId))) await world.wait(1)
    },
    /** As the car starts an app that had ended: no time passes before the first command. */
    async restartOffline() {
      await world.wait(2)
      device.setConnection('none')
      await device.core.storage.flush()
      await device.restart()
    },
  }
}
