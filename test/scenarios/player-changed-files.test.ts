import { describe, expect, test } from 'vitest'
import { createListener } from '../fakes/listener'

async function withBook(files: unknown[], options = {}) {
  const listener = await createListener(options)
  const { device, control, wait } = listener
  control.addBook({ id: 'tale', title: 'Tale', files, chapters: 0 })
  await wait(2)
  return {
    ...listener,
    cause: () => device.core.player.failure.get()?.cause.kind,
    async pauseAt(atSec: number) {
      await listener.play('tale', 4, { fromSec: atSec - 4 })
      device.core.player.pause()
      await wait(2)
    },
    async resume(seconds: number) {
      device.core.player.resume()
      await wait(seconds)
    },
  }
}

describe.each([
  ['hears of it live', true],
  ['has no socket', false],
])('a player that %s', (_, live) => {
  test('goes on into a file that the book has gained', async () => {
    const { pauseAt, resume, wait, phase, row, control } = await withBook([30], { live })
    await pauseAt(10)
    control.addFile('tale', 1800)
    await wait(2)
    await resume(65)
    expect([phase(), row('tale').positionSec]).toEqual(['playing', expect.closeTo(75, -0.5)])
    expect(row('tale')).toMatchObject({ finishedAtMs: null, durationSec: expect.closeTo(1830, 0) })
    expect(control.progress('tale').isFinished).toBe(false)
  })

  test('asks at the end whether the book has grown since Play', async () => {
    const { play, wait, phase, row, control } = await withBook([30], { live })
    await play('tale', 10)
    control.addFile('tale', 600)
    await wait(30)
    expect([phase(), row('tale').finishedAtMs]).toEqual(['playing', null])
    expect(row('tale').positionSec).toBeCloseTo(40, -0.5)
  })

  test('keeps a place in a file that has gone missing, says so, and plays on once it is back', async () => {
    const { device, pauseAt, resume, wait, heard, row, cause, control } = await withBook([600, 1300], {
      live,
    })
    await pauseAt(604)
    await device.restart()
    const putBack = control.removeFile('tale', 1)
    await wait(120)
    await resume(30)
    expect(cause()).toBe('ends-before-place')
    expect(row('tale')).toMatchObject({ positionSec: expect.closeTo(604, 0), finishedAtMs: null })

    putBack()
    await resume(10)
    expect([heard().phase, heard().index, cause()]).toEqual(['playing', 1, undefined])
  })

  test('does not finish a book at the end of what is left of it', async () => {
    const { pauseAt, resume, row, cause, control } = await withBook([100, 300], { live })
    await pauseAt(80)
    control.removeFile('tale', 1)
    await resume(60)
    expect([cause(), row('tale').finishedAtMs, row('tale').finishedFromSec]).toEqual([
      'audio-missing',
      null,
      null,
    ])
    expect(control.progress('tale')).toMatchObject({ isFinished: false, currentTime: expect.closeTo(100, 0) })
  })

  test('ends a book whose last file has been excluded', async () => {
    const { pauseAt, resume, row, cause, control } = await withBook([200, 200], { live })
    await pauseAt(180)
    control.excludeFile('tale', 1)
    await resume(30)
    expect([cause(), row('tale').finishedAtMs]).toEqual([undefined, expect.any(Number)])
  })

  test.each(['paused', 'playing'])(
    'skips none of the next file when its own is excluded while %s',
    async (state) => {
      const { device, pauseAt, resume, control } = await withBook([100, 100, 300], { live })
      await pauseAt(170)
      if (state === 'playing') await resume(2)
      control.excludeFile('tale', 1)
      await resume(40)
      const spans = device.audio.heard().filter(({ source }) => source.durationSec > 200)
      expect(spans[0].fromSec).toBe(0)
    },
  )

  test('plays a file that was just scanned as a file, though the event names no type', async () => {
    const { device, pauseAt, resume, wait, heard, control } = await withBook([30], { live })
    await pauseAt(25)
    control.addFile('tale', 100)
    await wait(2)
    expect(device.core.player.state.get().playable.tracks.at(-1).mimeType).toBe('audio/mpeg')
    await resume(15)
    expect(heard()).toMatchObject({ index: 1, source: { mimeType: 'audio/mpeg' } })
  })

  test('stays at the same audio when files are put before it', async () => {
    const { pauseAt, resume, wait, heard, row, control } = await withBook([100, 100], { live })
    await pauseAt(130)
    control.addFile('tale', 500, 0)
    await wait(2)
    expect(row('tale').positionSec).toBeCloseTo(130, 0)
    await resume(10)
    expect([heard().index, heard().offsetSec]).toEqual([2, expect.closeTo(40, -0.3)])
    expect(row('tale').positionSec).toBeCloseTo(640, -0.5)
  })
})

test('a place in a missing middle file is not traded for the same second of the next', async () => {
  const { pauseAt, resume, wait, row, cause, control } = await withBook([100, 100, 100], { live: true })
  await pauseAt(150)
  control.removeFile('tale', 1)
  await wait(2)
  await resume(10)
  expect([cause(), row('tale').positionSec]).toEqual(['audio-missing', expect.closeTo(150, 0)])
})

test('a place follows its file after a kill in mid-play too', async () => {
  const { device, play, resume, heard, control } = await withBook([100, 100])
  await play('tale', 10, { fromSec: 120 })
  await device.restart()
  control.addFile('tale', 500, 0)
  await resume(10)
  expect([heard().index, heard().offsetSec]).toEqual([2, expect.closeTo(39, -0.6)])
})

test('a device that never saw the whole book keeps a place past its end', async () => {
  const { device, play, wait, row, cause, control } = await withBook([600])
  control.listen('tale', { toSec: 100 })
  control.setProgress('tale', { currentTime: 900, duration: 1900 })
  device.core.progress.check(device.ref('tale'))
  await wait(5)
  await play('tale', 20)
  expect([cause(), row('tale').positionSec, row('tale').finishedAtMs]).toEqual([
    'ends-before-place',
    900,
    null,
  ])
})

test('a bookmark past the end of the audio is refused', async () => {
  const { pauseAt, play, row, cause } = await withBook([100])
  await pauseAt(20)
  await play('tale', 5, { fromSec: 500 })
  expect([cause(), row('tale').positionSec]).toEqual(['ends-before-place', expect.closeTo(20, 0)])
})

test('the end of an outdated download is not the end: offline it says so, and online the rest is streamed', async () => {
  const { device, download, play, resume, wait, heard, row, cause, control } = await withBook([30], {
    live: true,
  })
  await download('tale')
  control.addFile('tale', 300)
  await wait(2)
  device.setConnection('none')
  await play('tale', 40)
  expect([cause(), row('tale').finishedAtMs]).toEqual(['download-outdated', null])

  device.setConnection('unmetered')
  await wait(15)
  await resume(10)
  expect([heard().phase, heard().index, heard().offsetSec]).toEqual(['playing', 1, expect.closeTo(10, -0.3)])
})

test('in a book of mixed formats, a file that cannot be played is named and never passed over', async () => {
  const files = ['mp3', 'wma', 'mp3'].map((codec) => ({ codec, durationSec: 20 }))
  const { player, play, row } = await withBook(files)
  await play('tale', 30)
  const { cause } = player.failure.get()
  expect(cause).toEqual({ kind: 'format', fileNumber: 2, nextFileSec: expect.closeTo(40, 0) })
  expect(row('tale')).toMatchObject({ positionSec: expect.closeTo(20, 0), finishedAtMs: null })

  await play('tale', 25, { fromSec: cause.nextFileSec })
  expect(row('tale').finishedAtMs).not.toBeNull()
})

test('a book is transcoded as far as its first format goes, and played directly from there', async () => {
  const files = ['wma', 'mp3'].map((codec) => ({ codec, durationSec: 30 }))
  const { device, play, row } = await withBook(files)
  await play('tale', 65)
  const spans = device.audio
    .heard()
    .map(({ source, fromSec, toSec }) => [source.uri.includes('/hls/'), fromSec, toSec])
  expect(spans).toEqual([
    [true, 0, expect.closeTo(30, -0.3)],
    [false, 0, expect.closeTo(30, 0)],
  ])
  expect(row('tale').finishedAtMs).not.toBeNull()
})

test('a file that goes missing is not made up for by one that was excluded before', async () => {
  const { control, play, wait, cause, row } = await withBook([60, 100, 30], { live: true })
  control.excludeFile('tale', 1)
  await play('tale', 3)
  control.removeFile('tale', 1)
  await wait(90)
  expect([cause(), row('tale').finishedAtMs]).toEqual(['audio-missing', null])
})
