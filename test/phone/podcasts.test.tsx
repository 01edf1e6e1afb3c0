import { act, fireEvent, screen } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { launchPhone } from './support/phone'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))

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

test('a swipe to the right queues a new episode, and Undo brings it back', async () => {
  const shows = [{ id: 'roads', title: 'Roads', episodes: episodes.slice(0, 1) }]
  const phone = await launchPhone({ library: { books: 1, shows } })
  await phone.run(async (core) => core.libraries.select(phone.server.control.libraryIds.podcast))
  await phone.open('/browse?tab=new')
  await phone.wait(1)
  const steps = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ translationX: 150, state }))
  await act(async () => fireGestureHandler(getByGestureTestId('swipe'), steps))
  await phone.wait(1)
  expect(phone.core.upNext.entries.get()).toMatchObject([{ ref: { episodeId: 'ford' } }])
  expect(screen.getByText('No new episodes')).toBeTruthy()
  await press('Undo')
  await phone.wait(1)
  expect(screen.getByRole('button', { name: 'Download The Ford' })).toBeTruthy()
})

test('the export goes to the share sheet, and the same file is read from the system’s picker', async () => {
  const shows = [{ title: 'Wege & Stege', feedUrl: 'https://feeds.example.test/wege.xml' }]
  const phone = await launchPhone({ library: { books: 1, shows }, user: 'admin', url: '/podcast-search' })
  await phone.wait(1)
  await press('Export OPML')
  await phone.until(() => jest.mocked(shareAsync).mock.calls.length > 0)
  const bytes = Uint8Array.from(new File(jest.mocked(shareAsync).mock.calls[0][0]).bytesSync())
  const result = { size: bytes.length, arrayBuffer: async () => bytes.buffer }
  File.pickFileAsync = async () => ({ result, canceled: false })

  await press('Import OPML')
  await phone.wait(1)
  await press('Choose file')
  await phone.wait(1)
  await phone.wait(0)
  expect(screen.getByText('Wege & Stege')).toBeTruthy()
  expect(screen.getByText('Already in library')).toBeTruthy()
})
