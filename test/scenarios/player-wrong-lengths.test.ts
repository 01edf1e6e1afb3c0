import { expect, test } from 'vitest'
import { createListener } from '../fakes/listener'

const LONGER = { durationSec: 17, trueDurationSec: 40 }
const SHORTER = { durationSec: 100, trueDurationSec: 20 }

async function withBook(files: unknown[]) {
  const listener = await createListener()
  listener.control.addBook({ id: 'rip', title: 'Rip', files, chapters: 0 })
  return listener
}

test.each([
  ['only', [LONGER]],
  ['first', [LONGER, 60]],
])(
  'when the %s file is longer than stated, the clock runs on and a restart resumes there',
  async (_, files) => {
    const { device, player, play, wait, heard, row, control } = await withBook(files)
    await play('rip', 24)
    player.pause()
    await wait(3)
    expect(player.positionSec.get()).toBeCloseTo(24, 0)
    expect([row('rip').finishedAtMs, control.progress('rip').isFinished]).toEqual([null, false])

    await device.restart()
    await play('rip', 5)
    expect([heard().index, heard().offsetSec]).toEqual([0, expect.closeTo(29, 0)])
    await wait(75)
    expect(row('rip').finishedAtMs).not.toBeNull()
    expect(control.stats().totalTime).toBeCloseTo(files.length === 1 ? 40 : 100, -0.4)
  },
)

test('a stream that breaks off in the overrun is not taken for the end of the book', async () => {
  const { device, play, wait, heard, row } = await withBook([LONGER])
  await play('rip', 1)
  const { source } = heard()
  device.audio.traits.endsEarlyAtSec = (playing) => (playing === source ? 25 : Infinity)
  await wait(31)
  expect([row('rip').finishedAtMs, heard().offsetSec]).toEqual([null, expect.closeTo(31, -0.5)])
  await wait(15)
  expect(row('rip').finishedAtMs).not.toBeNull()
})

test('a kill in the overrun of a file loses no more than it does elsewhere', async () => {
  const { device, play, heard } = await withBook([LONGER, 60])
  await play('rip', 30)
  await device.restart()
  await play('rip', 1)
  expect([heard().index, heard().offsetSec]).toEqual([0, expect.closeTo(30, -0.5)])
})

test('a device that knows only stated lengths misses no audio, and finds later files exactly', async () => {
  const { player, play, wait, heard, control } = await withBook([LONGER, 60])
  await play('rip', 30)
  player.pause()
  await wait(2)
  expect(control.progress('rip').currentTime).toBeLessThan(17)

  await play('rip', 30)
  player.pause()
  await wait(2)
  const { offsetSec } = heard()
  expect([player.positionSec.get(), control.progress('rip').currentTime]).toEqual([
    expect.closeTo(40 + offsetSec, 0),
    expect.closeTo(17 + offsetSec, 0),
  ])
})

test('a place past the stated end of the last file is played on a device that has not heard it', async () => {
  const { device, play, wait, heard, control } = await withBook([LONGER])
  control.setProgress('rip', { currentTime: 24, duration: 60 })
  device.core.progress.check(device.ref('rip'))
  await wait(2)
  await play('rip', 3)
  expect([heard().phase, heard().offsetSec]).toEqual(['playing', expect.closeTo(27, 0)])
})

test('chapters and the chapter timer follow the real length of earlier files', async () => {
  const { device, player, play, wait, heard, control } = await withBook([LONGER, 60])
  control.editBook('rip', {
    chapters: [0, 17, 47].map((startSec) => ({ title: `From ${startSec}`, startSec })),
  })
  await play('rip', 25)
  expect(heard().nowPlaying.chapterTitle).toBe('From 0')
  await wait(20)
  device.core.sleep.startUntilChapterEnd()
  await wait(40)
  expect([heard().phase, heard().index, heard().offsetSec]).toEqual(['paused', 1, expect.closeTo(30, 0)])
  expect(player.state.get().playable.durationSec).toBeCloseTo(100, 0)
})

test('files that are shorter than stated are played through, and the book ends', async () => {
  const { play, heard, row, control } = await withBook([SHORTER, 30, SHORTER])
  await play('rip', 76)
  expect([row('rip').finishedAtMs, heard().playedSec]).toEqual([expect.any(Number), expect.closeTo(71, -0.5)])
  expect(control.progress('rip').isFinished).toBe(true)
})

test('a connection that is closed early is not taken for the end, and leaves no long silence', async () => {
  const { device, play, wait, heard, row } = await withBook([300])
  await play('rip', 1)
  for (const cutSec of [25, 50, 75, 100]) {
    const { source } = heard()
    device.audio.traits.endsEarlyAtSec = (playing) => (playing === source ? cutSec : Infinity)
    await wait(25)
  }
  expect([heard().phase, row('rip').finishedAtMs]).toEqual(['playing', null])
  expect(heard().offsetSec).toBeGreaterThan(98)
})

test.each(['refused', 'ignored', 'restarts'])(
  'a seek that a file %s goes on through the transcode, and the place never drops',
  async (outcome) => {
    const { device, player, play, wait, heard } = await withBook([900])
    await play('rip', 5, { fromSec: 695 })
    player.pause()
    await wait(1)
    await device.restart()
    device.audio.traits.seekOutcome = ({ uri }) => (uri.includes('/file/') ? outcome : 'lands')
    const saved = []
    device.core.progress.onPlaceChanged(({ after }) => saved.push(after.positionSec))
    await play('rip', 20)
    expect([heard().source.uri.includes('/hls/'), heard().offsetSec]).toEqual([
      true,
      expect.closeTo(719, -0.7),
    ])
    expect(Math.min(...saved)).toBeGreaterThanOrEqual(700)
  },
)

test('when no source can start at the place, it says so and keeps the place', async () => {
  const { device, player, play, wait, row, control } = await withBook([900])
  await play('rip', 5, { fromSec: 695 })
  player.close()
  device.audio.traits.seekOutcome = () => 'restarts'
  await play('rip', 30)
  await wait(20)
  expect([
    player.failure.get().cause.kind,
    row('rip').positionSec,
    control.progress('rip').currentTime,
  ]).toEqual(['cannot-seek', expect.closeTo(700), expect.closeTo(700)])
})

test('a seek that is ignored in mid-play is made again by loading', async () => {
  const { device, player, play, wait, heard } = await withBook([900])
  await play('rip', 5)
  const { source } = heard()
  device.audio.traits.seekOutcome = (asked) => (asked === source ? 'ignored' : 'lands')
  player.seek(500)
  await wait(5)
  expect([heard().offsetSec, player.positionSec.get()]).toEqual([
    expect.closeTo(505, 0),
    expect.closeTo(505, 0),
  ])
})

test('a place in the overrun of a file follows the book to a new id', async () => {
  const { device, player, play, wait, heard, control } = await withBook([LONGER, 60])
  await play('rip', 30)
  player.pause()
  await wait(5)
  const id = control.moveFolder('rip', { oldItem: 'removed' })
  void device.core.libraries.refresh()
  await wait(20)
  await play(id, 1)
  expect([heard().index, heard().offsetSec]).toEqual([0, expect.closeTo(31, -0.5)])
})
