import { Platform } from 'react-native'
import { installCar, removeCar } from './support/doubles/car-screen'
import { launchPhone } from './support/phone'
import { startRuntime } from './support/runtime'
import { killProcess } from './support/system'

let mockLanguage = 'en-GB'
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: mockLanguage }] }))

const onAndroid = Platform.OS === 'android'
const chapters = [
  { title: 'A Party', startSec: 0 },
  { title: 'Trolls', startSec: 200 },
]
const library = {
  books: [
    { id: 'hobbit', title: 'The Hobbit', authors: ['Tolkien'], durationSec: 600, chapters },
    { id: 'dune', title: 'Dune', authors: ['Herbert'], durationSec: 600 },
  ],
  shows: [{ id: 'notes', title: 'Notes', episodes: [{ id: 'e1', title: 'Otters', durationSec: 300 }] }],
}

afterEach(() => {
  mockLanguage = 'en-GB'
  removeCar()
})

/** Ends the app, locks the phone, and lets the car start the app with no screen. */
async function startFromCar(phone, first = (car) => car.connect()) {
  await phone.wait(3)
  await phone.run((core) => core.storage.flush())
  killProcess()
  await phone.lock()
  phone.freezeTimers()
  const car = installCar()
  first(car)
  phone.core = await startRuntime()
  await phone.wait(3)
  return car
}

const rowsOf = (car, tabId) => car.tabs.find(({ id }) => id === tabId).sections.flatMap(({ rows }) => rows)
const problemIn = (car) => (onAndroid ? car.state.problem : car.answers.at(-1))
const loadedTitle = (phone) => phone.core.player.state.get().playable?.title

test('a car starts the app offline, lists the download, plays it, and says what it cannot play', async () => {
  const phone = await launchPhone({ library, url: null })
  await phone.run((core) => core.downloads.add([phone.ref('hobbit')]))
  await phone.until(() => phone.core.downloads.local(phone.ref('hobbit')))
  await phone.run((core) => core.player.play(phone.ref('hobbit'), { fromSec: 230 }))
  await phone.wait(2)
  await phone.run((core) => core.player.close())
  await phone.goOffline()
  const car = await startFromCar(phone)

  expect(car.tabs.map(({ title }) => title)).toEqual(['Continue', 'Up Next', 'Downloads', 'New'])
  expect(car.tabs[1]).toMatchObject({ sections: [], emptyText: 'Only downloads play without your server' })
  const [row] = rowsOf(car, 'continue')
  expect(row).toMatchObject({ title: 'The Hobbit', detail: '6 min left · Tolkien' })

  car.send('play-id', { id: row.id })
  await phone.wait(2)
  expect([phone.sound().playing, problemIn(car)]).toEqual([true, null])
  expect(phone.lockScreen()).toMatchObject({ title: 'The Hobbit' })

  car.send('play-spoken', { words: 'dune' })
  await phone.wait(2)
  expect([loadedTitle(phone), problemIn(car)]).toEqual(['The Hobbit', 'That is not downloaded'])
})

test('words that come before JavaScript has started are played, with no car connected', async () => {
  const phone = await launchPhone({ library, url: null })
  await startFromCar(phone, (car) => car.send('play-spoken', { words: 'play the hobbit by tolkien' }))
  expect([loadedTitle(phone), phone.sound().playing]).toEqual(['The Hobbit', true])
})

test('nothing is sent without a car or twice, and a car that returns is sent everything', async () => {
  const phone = await launchPhone({ library, url: null })
  const car = await startFromCar(phone, () => {})
  expect([car.tabsSent, car.tasks]).toEqual([0, 0])

  car.connect()
  await phone.wait(3)
  expect(car.tabs[3].sections.map(({ title, rows }) => [title, rows.length])).toEqual([
    ['Books', 2],
    ['Episodes', 1],
  ])
  const { tabs, tabsSent } = car
  await phone.run((core) => core.libraries.refresh())
  await phone.wait(3)
  expect(car.tabsSent).toBe(tabsSent)

  car.disconnect()
  car.connect()
  await phone.wait(3)
  expect([car.tabs, car.tasks]).toEqual([tabs, onAndroid ? 1 : 0])
  car.disconnect()
  await phone.wait(1)
  expect(car.tasks).toBe(0)
})

test('before any sign-in, the car says what to do, in the language of the phone', async () => {
  mockLanguage = 'de-DE'
  const car = await startFromCar(await launchPhone({ library, url: null, user: null }))
  const shown = onAndroid ? car.state.problem : car.tabs[0].emptyText
  expect([car.tabs[0].title, shown]).toEqual(['Weiterhören', 'Melde dich am Handy an, wenn du geparkt hast'])
})

test("with the phone's screen off, a timer runs once and on time, unless it is cancelled", async () => {
  const phone = await launchPhone({ library, url: null })
  await startFromCar(phone)
  const { clock } = await jest.requireActual('@/platform/create-ports').createPorts()
  const ran: string[] = []
  clock.setTimer(2000, () => ran.push('kept'))
  clock.setTimer(2000, () => ran.push('cancelled'))()
  await phone.wait(1)
  expect(ran).toEqual([])
  await phone.wait(1)
  expect(ran).toEqual(['kept'])
  await phone.thawTimers()
  expect(ran).toEqual(['kept'])
})

if (onAndroid)
  test("Android Auto's player shows the chapter and cover, and its buttons work", async () => {
    const phone = await launchPhone({ library, url: null })
    const car = await startFromCar(phone)
    const press = (name, fields?) => (car.send(name, fields), phone.wait(1))
    await press('play-spoken', { words: 'hobbit' })
    await press('next')
    expect(car.item).toMatchObject({ title: 'The Hobbit', detail: 'Trolls', lengthSec: 400 })
    expect(phone.handset.files.has(car.item.artworkUri.replace('file://', ''))).toBe(true)
    expect(car.state.phase).toBe('playing')

    await press('pause')
    await press('seek-in-span', { offsetSec: 100 })
    await press('skip-forward')
    const { skipForwardSec } = phone.core.settings.values.get()
    expect(car.state).toMatchObject({ phase: 'paused', positionSec: 100 + skipForwardSec })
    await press('play')
    expect([car.state.phase, phone.sound().playing]).toEqual(['playing', true])
  })
