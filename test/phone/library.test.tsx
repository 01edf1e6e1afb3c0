import { fireEvent, screen } from '@testing-library/react-native'
import { launchPhone } from './support/phone'

const books = [
  { id: 'ten', title: 'A Tenth Winter', narrators: ['Ruth Calloway, PhD'] },
  { id: 'one', title: 'First Light', narrators: ['Ruth Calloway'] },
  { id: 'two', title: 'Échos du Nord', narrators: ['Bo Lind', 'Ruth Calloway, PhD'] },
  { id: 'paper', title: 'Paper Only', narrators: [], ebookOnly: true },
].map((book) => ({ ...book, authors: ['Ida Moss'], series: [], durationSec: 600 }))

const shownBooks = () =>
  books
    .filter(({ title }) => screen.queryByRole('button', { name: new RegExp(`^${title},`) }))
    .map(({ id }) => id)

async function launch(url: string) {
  const phone = await launchPhone({ library: { books }, url })
  await phone.wait(1)
  async function press(role: 'button' | 'tab', name: string | RegExp) {
    await fireEvent.press(screen.getByRole(role, { name }))
    await phone.wait(0.5)
  }
  async function type(label: string, text: string) {
    await fireEvent.changeText(screen.getByPlaceholderText(label), text)
    await phone.wait(0.5)
  }
  return { phone, press, type }
}

test('Acceptance 3, Browse by narrator: only items naming that narrator appear', async () => {
  const { press } = await launch('/browse')
  await press('tab', 'Narrators')
  await press('button', 'Ruth Calloway, PhD, 2 books')
  expect(shownBooks()).toEqual(['ten', 'two'])
})

test('offline, a book is found with a typo, marked finished and then found by the filters', async () => {
  const { phone, press, type } = await launch('/browse')
  await phone.goOffline()
  await press('button', 'Search')
  await type('Search', 'nord ehcos')
  expect(shownBooks()).toEqual(['two'])
  await press('button', /^Échos/)
  await press('button', 'Mark finished')
  await press('button', 'Back')
  await press('button', 'Back')

  await press('button', 'Finished')
  expect(shownBooks()).toEqual(['two'])
  await press('button', 'Not started')
  await type('Filter', 'PAPER')
  expect(shownBooks()).toEqual(['paper'])
  await press('button', /^Paper Only/)
  expect(screen.getByText(/has no audio, so it cannot play/)).toBeTruthy()
})

test('a download that is gone from the server still opens and plays', async () => {
  const { phone, press } = await launch('/')
  await phone.run(async (core) => core.downloads.add([phone.ref('one')]))
  await phone.until(() => phone.core.home.downloaded.get().length === 1)
  phone.server.control.removeItem('one')
  await phone.wait(1)

  await press('button', /^First Light,/)
  expect(screen.getByText('This book is no longer on the server')).toBeTruthy()
  await press('button', /^Play/)
  await phone.wait(2)
  expect(phone.sound().playing).toBe(true)
})

test('a book that is longer than stated shows the length that its share is of', async () => {
  const { phone, press } = await launch('/browse')
  phone.server.control.setProgress('one', { currentTime: 900, duration: 1800 })
  await phone.run((core) => core.sync.refresh(phone.ref('one').accountId))
  await press('button', /^First Light/)
  expect(screen.getByText(/30 min.*50% heard/)).toBeTruthy()
})

test('holding a cover opens its menu, which puts the book on Want to listen', async () => {
  const { phone, press } = await launch('/browse')
  await fireEvent(screen.getByRole('button', { name: /^First Light,/ }), 'longPress')
  await phone.wait(1)
  await press('button', 'Want to listen')
  await phone.wait(2)
  expect(phone.server.control.playlists()).toMatchObject([
    { name: 'Want to listen', items: [{ libraryItemId: 'one' }] },
  ])
})
