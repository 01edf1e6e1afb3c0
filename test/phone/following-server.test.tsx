import { fireEvent, screen } from '@testing-library/react-native'
import { launchPhone } from './support/phone'

const books = ['Tide', 'Tideway'].map((title) => ({ id: title.toLowerCase(), title, durationSec: 600 }))
const library = { books, collections: [{ name: 'Coast', books: ['tide'] }] }

async function launch() {
  const phone = await launchPhone({ library, url: '/browse' })
  await phone.wait(2)
  async function press(role: 'button' | 'tab', name: string | RegExp) {
    await fireEvent.press(screen.getByRole(role, { name }))
    await phone.wait(2)
  }
  return { phone, press, control: phone.server.control }
}

test('a book that is hidden from the account leaves Search', async () => {
  const { phone, press, control } = await launch()
  control.hideItem('tideway')
  await phone.wait(60)
  await press('button', 'Search')
  await fireEvent.changeText(screen.getByPlaceholderText('Search'), 'tide')
  await phone.wait(2)
  expect(screen.getByRole('button', { name: /^Tide\b/ })).toBeTruthy()
  expect(screen.queryByRole('button', { name: /^Tideway/ })).toBeNull()
})

test('a collection that is renamed shows its new name once it is open', async () => {
  const { press, control } = await launch()
  await press('tab', 'Collections')
  control.renameCollection('Coast', 'Shore')
  await press('button', /^Coast,/)
  expect(screen.getByRole('heading', { name: 'Shore' })).toBeTruthy()
  expect(screen.queryByRole('heading', { name: 'Coast' })).toBeNull()
})
