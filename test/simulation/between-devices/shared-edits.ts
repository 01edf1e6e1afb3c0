import assert from 'node:assert/strict'
import { keyOf } from '@/core/model/refs'

const QUEUED = ['q1', 'q2', 'q3', 'q4', 'q5']
const queueOf = (device) => device.core.upNext.entries.get().map(({ ref }) => ref.itemId)
const episodeOf = (device) => device.ref('notes', 'e1')
const marksOf = (device) => device.core.bookmarks.rows.get(keyOf(episodeOf(device)))?.marks ?? []

export const SHARED_LIBRARY = {
  books: QUEUED.map((id) => ({ id, title: id, durationSec: 60 })),
  shows: [{ id: 'notes', title: 'Notes', episodes: [{ id: 'e1', title: 'One', durationSec: 60 }] }],
}

/** All that is shared, as one device has it. */
function valuesOn(device, playedIds: string[]) {
  const { order, skipStartSec } = device.core.shows.of(device.ref('notes'))
  return new Map<string, unknown>([
    ...QUEUED.map((id) => [`queued ${id}`, queueOf(device).includes(id)]),
    ...playedIds.map((id) => [`speed ${id}`, device.core.player.speedOf(device.ref(id))]),
    ...[1, 2, 3].map((sec) => [`mark ${sec}`, marksOf(device).find(({ timeSec }) => timeSec === sec)?.title]),
    ['order', order],
    ['skip', skipStartSec],
  ])
}

/** Edits what is shared, and holds what each value must come to: the last edit, by true time. */
export function createSharedEdits(dice, playedIds: string[]) {
  const expected = new Map<string, unknown>()

  function reorder(device) {
    const queue = queueOf(device)
    if (queue.length < 2) return
    device.core.upNext.move(device.ref(dice.pick(queue)), dice.between(0, queue.length - 1))
    // A move is an edit of what it moves, which may have been removed elsewhere.
    for (const id of queue) if (expected.get(`queued ${id}`) === false) expected.delete(`queued ${id}`)
  }

  const edits = [
    reorder,
    function toggleQueued(device) {
      const id = dice.pick(QUEUED)
      if (queueOf(device).includes(id)) device.core.upNext.remove(device.ref(id))
      else device.core.upNext[dice.pick(['add', 'playNext'])]([device.ref(id)])
    },
    (device) => device.core.player.setSpeed(dice.pick([0.8, 1.2, 2])),
    (device) =>
      device.core.shows.change(
        device.ref('notes'),
        dice.pick([{ order: 'oldest' }, { order: 'newest' }, { skipStartSec: dice.between(0, 2) }]),
      ),
    (device) =>
      device.core.bookmarks[dice.pick(['add', 'add', 'rename', 'remove'])](
        episodeOf(device),
        dice.between(1, 3),
        `by ${device.name}`,
      ),
  ]

  return {
    edit(device) {
      const before = valuesOn(device, playedIds)
      dice.pick([...edits, edits[1]])(device)
      for (const [key, value] of valuesOn(device, playedIds))
        if (value !== before.get(key)) expected.set(key, value)
    },
    check(devices) {
      const [first] = devices
      for (const device of devices) {
        const values = valuesOn(device, playedIds)
        assert.deepEqual(queueOf(device), queueOf(first), `${device.name} has another Up Next`)
        assert.deepEqual(values, valuesOn(first, playedIds), `${device.name} has not converged`)
        for (const [key, value] of expected)
          assert.equal(values.get(key), value, `${key} is not the last edit`)
      }
    },
  }
}
