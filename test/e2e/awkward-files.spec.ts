import { expect, expectSound, soundOf, test } from './support'
import { button, openPlayer, pressPlay } from './support/controls'
import { makeFile, risingTone } from './support/real-audio'

test.use({ serverOptions: { library: { books: [] } } })

const offsetSec = async (page) => (await soundOf(page))?.offsetSec

test('an old rip resumes beyond its estimated length, and is not finished there', async ({
  app,
  page,
  server,
}) => {
  const inputs =
    '-f lavfi -i anoisesrc=d=20:r=44100 -f lavfi -i sine=300:d=280 -filter_complex concat=n=2:v=0:a=1'
  const file = makeFile('rip.mp3', `${inputs} -q:a 2 -write_xing 0`)
  server.control.addBook({ id: 'rip', title: 'Rip', files: [file] })
  server.control.setProgress('rip', { currentTime: file.durationSec - 11, duration: file.durationSec })
  await app.signIn()
  await app.open('/item/rip')
  await pressPlay(page)
  await expectSound(page)
  await openPlayer(page)
  await button(page, /^Speed/).click()
  await button(page, '2.0×').click()
  await button(page, 'Close').click()
  await expect.poll(() => offsetSec(page), { timeout: 60_000 }).toBeGreaterThan(file.durationSec + 5)
  await button(page, 'Pause').click()
  await expect.poll(() => server.control.progress('rip').currentTime).toBeGreaterThan(file.durationSec + 4)

  await app.restart('/player')
  await button(page, 'Play').click()
  await expectSound(page)
  expect(await offsetSec(page)).toBeGreaterThan(file.durationSec + 1)
})

test('a book of mixed formats stops at the file that cannot be played, and names it', async ({
  app,
  page,
  server,
}) => {
  const files = [
    makeFile('1.mp3', risingTone(2)),
    makeFile('2.wma', risingTone(30)),
    makeFile('3.mp3', risingTone(30)),
  ]
  server.control.addBook({ id: 'mixed', title: 'Mixed', files })
  await app.signIn()
  await app.open('/item/mixed')
  await pressPlay(page)
  await expect(page.getByText(/^File 2 of this book/).first()).toBeVisible()
  await expect
    .poll(() => server.control.progress('mixed'))
    .toMatchObject({ currentTime: expect.closeTo(2, 0), isFinished: false })
})

test('chapters that overlap or lie past the end lead nowhere outside the audio', async ({
  app,
  page,
  server,
}) => {
  const spans = [
    [150, 260],
    [20, 100],
    [80, 150],
    [400, 500],
    [500, 600],
  ]
  const chapters = spans.map(([startSec, endSec]) => ({ title: `From ${startSec}`, startSec, endSec }))
  const files = [makeFile('odd.mp3', '-f lavfi -i sine=440:d=300:r=22050 -b:a 32k')]
  server.control.addBook({ id: 'odd', title: 'Odd', files, chapters })
  server.control.setProgress('odd', { currentTime: 85, duration: 300 })
  await app.signIn()
  await app.open('/item/odd')
  await pressPlay(page)
  await expectSound(page)
  await openPlayer(page)
  await button(page, 'Next chapter').click()
  await expect.poll(() => offsetSec(page)).toBeGreaterThan(150)
  await expect(button(page, 'Next chapter')).toBeDisabled()
  await expect(button(page, /^From [45]00/)).toHaveCount(0)
  await button(page, 'Pause').click()
  await expect.poll(() => server.control.progress('odd').currentTime).toBeGreaterThan(150)
  expect(server.control.progress('odd').isFinished).toBe(false)
})

test('Resume behind a proxy without ranges starts at the place, and keeps it', async ({
  app,
  page,
  server,
}) => {
  const files = [makeFile('tone.mp3', '-f lavfi -i sine=440:d=900:r=22050 -b:a 32k')]
  server.control.addBook({ id: 'tone', title: 'Tone', files })
  server.control.setProgress('tone', { currentTime: 700, duration: 900 })
  server.control.fault({ kind: 'no-ranges' })
  await app.signIn()
  await app.open('/item/tone')
  await pressPlay(page)
  await expect.poll(() => offsetSec(page)).toBeGreaterThan(701)
  await button(page, /^Pause/)
    .first()
    .click()
  await expect.poll(() => server.control.progress('tone').currentTime).toBeGreaterThan(701)
  expect(server.control.requests.filter(({ path }) => path.includes('/hls/'))).toEqual([])
})
