import { expect, test } from 'vitest'
import { createListener } from '../fakes/listener'

/** Paused here at 1:00:00, while another device has listened on to 3:00:00. */
async function overtaken({ told = true } = {}) {
  const listener = await createListener()
  const { device, player, play, wait, control } = listener
  await play('long', 10, { fromSec: 3590 })
  player.pause()
  await wait(30)
  if (!told) control.fault({ kind: 'block-sockets' })
  if (!told) device.ports.device.inForeground.set(false)
  await wait(1)
  control.listen('long', { toSec: 10_800, listenedSec: 7200 })
  if (told) device.core.progress.check(device.ref('long'))
  await wait(5)
  return listener
}

test('Acceptance 6, Progress on another device: opening the item offers 1:00:00, and Play starts there', async () => {
  const { device, play, wait, heard, row, control } = await createListener()
  control.listen('long', { toSec: 3600, listenedSec: 3600 })
  device.core.progress.check(device.ref('long'))
  await wait(120)
  expect(row('long').conflict.there.positionSec).toBe(3600)
  await play('long', 1)
  expect(heard().positionSec).toBeCloseTo(3601)
})

test('Play offers the newer place of another device, and sends nothing before the listener chooses', async () => {
  const { device, player, play, wait, heard, control } = await overtaken()
  expect(player.positionSec.get()).toBe(10_800)
  player.resume()
  await wait(30)
  expect([player.question.get().title, heard().phase]).toEqual(['Long', 'paused'])
  expect(control.progress('long').currentTime).toBe(10_800)

  device.core.progress.choose(device.ref('long'), 'here')
  await play('long', 20, { fromSec: 3600 })
  expect([player.question.get(), heard().positionSec]).toEqual([null, expect.closeTo(3620)])
  expect(control.progress('long').currentTime).toBeCloseTo(3615, -1)
})

test('a media key starts at the newer place, and the older one stays in the history', async () => {
  const { device, wait, heard } = await overtaken()
  device.audio.press({ name: 'play' })
  await wait(2)
  expect(heard().positionSec).toBeCloseTo(10_802)
  expect(device.core.progress.history.all()[0].entries).toContainEqual(
    expect.objectContaining({ kind: 'replaced', positionSec: expect.closeTo(3600) }),
  )
})

test('a locked phone that learns of a newer place after Play jumps there, and never sends the old one', async () => {
  const { device, wait, heard, delay, control } = await overtaken({ told: false })
  delay('/api/me', 2000)
  device.setLocked(true)
  device.audio.press({ name: 'play' })
  await wait(1)
  expect([heard().phase, heard().positionSec]).toEqual(['playing', expect.closeTo(3601)])
  await wait(30)
  expect(heard().positionSec).toBeCloseTo(10_829, -1)
  expect(control.progress('long').currentTime).toBeGreaterThan(10_800)
})

test('a listener at the screen is asked when the newer place turns up after Play', async () => {
  const { device, player, wait, heard, delay, control } = await overtaken({ told: false })
  delay('/api/me', 2000)
  device.ports.device.inForeground.set(true)
  player.resume()
  await wait(1)
  expect(heard().phase).toBe('playing')
  await wait(30)
  expect([player.question.get()?.title, heard().phase]).toEqual(['Long', 'paused'])
  expect(control.progress('long').currentTime).toBe(10_800)
})

test.each([
  [30, 150],
  [90, 147],
  [2 * 3600, 130],
  [2 * 86_400, 120],
])(
  'after a pause of %d s, playback picks up at %d s, and the saved place waits for sound',
  async (pauseSec, atSec) => {
    const { player, play, wait, time, heard, row } = await createListener()
    await play('weir', 5, { fromSec: 145 })
    player.pause()
    await wait(1)
    time.skip(pauseSec * 1000)
    const before = row('weir')
    player.resume()
    expect(player.positionSec.get()).toBeCloseTo(atSec)
    expect(row('weir')).toEqual(before)
    await wait(2)
    expect(heard().positionSec).toBeCloseTo(atSec + 2, 0)
  },
)

test.each([
  ['when it is switched off', 150, false],
  ['over the start of a chapter', 200, true],
  ['on an item that shows as finished', 472, true],
])('there is no rewind %s', async (_, atSec, smartRewind) => {
  const { device, player, play, time } = await createListener()
  device.core.settings.change({ smartRewind })
  await play('weir', 2, { fromSec: atSec - 2 })
  player.pause()
  time.skip(86_400_000)
  player.resume()
  expect(player.positionSec.get()).toBeCloseTo(atSec)
})

test.each(['playing', 'paused'])(
  'a book marked finished while %s stays finished, with the same date',
  async (how) => {
    const { device, player, play, wait, heard, row, control } = await createListener()
    await play('weir', 5.3, { fromSec: 355 })
    if (how === 'paused') player.pause()
    device.core.progress.markFinished(device.ref('weir'), 480)
    const { finishedAtMs } = row('weir')
    await wait(5)
    expect(heard().phase).toBe('paused')
    player.close()
    await wait(1)
    await device.restart()
    await wait(35)
    expect([row('weir').finishedAtMs, control.progress('weir').isFinished]).toEqual([finishedAtMs, true])
  },
)

test('only the true end finishes a book, and Play then starts it over', async () => {
  const { player, play, wait, heard, phase, row } = await createListener()
  await play('weir', 8, { fromSec: 470 })
  expect([phase(), row('weir').finishedAtMs]).toEqual(['playing', null])
  await wait(4)
  expect([phase(), row('weir').finishedAtMs]).toEqual(['paused', expect.any(Number)])
  player.resume()
  await wait(3)
  expect([heard().positionSec, row('weir').finishedAtMs]).toEqual([expect.closeTo(3), null])
})

test.each([
  ['closing it', ({ player }) => player.close()],
  ['switching server', ({ device, until }, otherId) => until(device.core.accounts.switchTo(otherId))],
])('an idle player leaves the newer place of an episode alone on %s', async (_, leave) => {
  const shows = [{ id: 'notes', title: 'Notes', episodes: [{ id: 'e1', title: 'One', durationSec: 3600 }] }]
  const listener = await createListener({ server: { library: { shows } } })
  const { device, player, play, wait, until, control, addServer, signIn } = listener
  const { accountId } = device.ref('notes')
  addServer('https://other.test', { seed: 2 })
  const otherId = await signIn(device, undefined, 'https://other.test')
  await until(device.core.accounts.switchTo(accountId))
  await play('notes', 10, { episodeId: 'e1', fromSec: 290 })
  player.pause()
  device.setLocked(true)
  await wait(30)

  control.listen('notes', { episode: 'e1', toSec: 1500, listenedSec: 1200 })
  device.setLocked(false)
  await leave(listener, otherId)
  await wait(40)
  expect(control.progress('notes', { episode: 'e1' }).currentTime).toBe(1500)
})
