import { fireEvent, screen } from '@testing-library/react-native'
import { launchPhone } from './support/phone'

const episodes = [
  { id: 'ford', title: 'The Ford', durationSec: 60 },
  { id: 'toll', title: 'The Toll', durationSec: 60 },
]
const library = { books: 1, shows: [{ id: 'roads', title: 'Roads', episodes }] }

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }))

test('Acceptance 9, Episode download: only that episode shows as complete in Downloads', async () => {
  const phone = await launchPhone({ library, url: '/podcast/roads' })
  await phone.wait(1)
  await press('Download The Toll')
  await phone.until(() => phone.core.downloads.local(phone.ref('roads', 'toll')) !== null)

  await phone.open('/downloads')
  await phone.wait(1)
  expect(screen.getAllByText(/^Complete/)).toHaveLength(1)
  expect(screen.getByText('The Toll')).toBeTruthy()
  expect(screen.queryByText('The Ford')).toBeNull()
})

test('Acceptance 10, Podcast search and add: it appears in the library, then as "Already in library"', async () => {
  const phone = await launchPhone({ library, user: 'admin', url: '/podcast-search' })
  async function search() {
    await fireEvent.changeText(screen.getByLabelText('Search'), 'history')
    await phone.wait(1)
    await phone.wait(0)
  }
  await search()
  expect(screen.queryByText('Already in library')).toBeNull()
  await press('Add A History of Canals')
  await phone.wait(1)
  await press('Add')
  await phone.until(() => phone.pathname().startsWith('/podcast-episodes/'))

  await phone.run(async (core) => core.libraries.select(phone.server.control.libraryIds.podcast))
  await phone.open('/browse')
  await phone.wait(1)
  expect(screen.getByRole('button', { name: /^A History of Canals/ })).toBeTruthy()
  await press('Add podcast')
  await search()
  expect(screen.getAllByText('Already in library')).toHaveLength(1)

  await phone.goOffline()
  expect(screen.getByText('Podcast search needs a connection')).toBeTruthy()
})
