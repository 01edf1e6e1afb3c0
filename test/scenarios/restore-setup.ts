import { expect } from 'vitest'
import { keyOf } from '@/core/model/refs'
import { createWorld } from '../fakes/world'

const episodes = ['Frost', 'Thaw'].map((title) => ({
  id: title,
  title,
  guid: `guid-${title}`,
  durationSec: 300,
}))
const library = {
  books: [
    { id: 'tide', title: 'Tide', authors: ['Ada Marsh'], files: [300, 300] },
    { id: 'moor', title: 'Moor', authors: ['Ada Marsh'], durationSec: 400 },
    { id: 'fen', title: 'Fen', authors: ['Ivo Lind'], durationSec: 200 },
  ],
  shows: [{ id: 'notes', title: 'Notes', episodes }],
}

export const entryOf = (itemId: string) => ({
  itemId,
  episodeId: null,
  title: itemId,
  byline: '',
  durationSec: 1,
  coverVersion: null,
})

export async function setUp(deviceOptions = {}) {
  const world = createWorld({ library })
  const { control } = world

  async function addDevice(options = deviceOptions) {
    const device = await world.device(options)
    device.core.settings.change({ smartRewind: false })
    await world.wait(5)
    const keyFor = (itemId: string, episodeId?: string) => keyOf(device.ref(itemId, episodeId))
    const accountId = () => device.core.accounts.activeId.get()
    return Object.assign(device, {
      keyFor,
      row: (itemId: string, episodeId?: string) => device.core.progress.rows.get(keyFor(itemId, episodeId)),
      history: (itemId: string) => device.core.progress.history.get(keyFor(itemId))?.entries ?? [],
      marks: (itemId: string) =>
        device.core.bookmarks.rows.get(keyFor(itemId))?.marks.map(({ title }) => title) ?? [],
      playlists: () =>
        device.core.playlists.rows.all().filter((row) => row.accountId === accountId() && !row.gone),
      question: () => device.core.restore.question.get(),

      async listen(itemId: string, seconds: number, episodeId?: string) {
        await world.until(device.core.player.play(device.ref(itemId, episodeId)))
        await world.wait(seconds)
        device.core.player.pause()
        await world.wait(10)
      },
      async addPlaylist(name: string, ...itemIds: string[]) {
        const id = device.core.playlists.create(
          accountId(),
          control.libraryIds.book,
          name,
          itemIds.map(entryOf),
        )
        await world.wait(1)
        return id
      },
      async answer(isYes: boolean) {
        device.core.restore.answer(device.core.restore.question.get(), isYes)
        await world.wait(10)
      },
      /** Runs `meanwhile` while the device has no network, and lets it catch up. */
      async whileAway(meanwhile: () => unknown) {
        device.setConnection('none')
        await world.wait(5)
        await meanwhile()
        await world.wait(5)
        device.setConnection('unmetered')
        await world.wait(30)
      },
      expectSettled() {
        expect(device.core.restore.question.get()).toBeNull()
        expect(device.core.sync.losses.rows.all()).toEqual([])
        expect(device.core.sync.state(accountId()).get()).toMatchObject({ waiting: 0, refused: 0 })
      },
    })
  }

  return {
    world,
    control,
    addDevice,
    phone: await addDevice(),
    serverMarks: (itemId: string) =>
      control
        .bookmarks()
        .filter(({ libraryItemId }) => libraryItemId === itemId)
        .map(({ title }) => title),
    serverPlaylists: () =>
      control.playlists().map(({ name, items }) => [name, ...items.map((item) => item.libraryItemId)]),
  }
}
