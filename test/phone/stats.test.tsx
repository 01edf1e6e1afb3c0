import { fireEvent, screen } from '@testing-library/react-native'
import { launchPhone } from './support/phone'

const library = { books: [{ id: 'tide', title: 'Tide', durationSec: 9000 }] }

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }))

test('Acceptance 12, Statistics offline: cached numbers show with an "as of" date', async () => {
  const phone = await launchPhone({ library, url: null })
  phone.server.control.listen('tide', { toSec: 60, listenedSec: 4500, atMs: Date.now() - 86_400_000 })
  await phone.restart('/statistics')
  await phone.wait(2)
  expect(screen.getByLabelText('Total time listened: 1 h 15 min')).toBeTruthy()
  expect(screen.queryByText(/as of/)).toBeNull()

  await phone.goOffline()
  await phone.restart('/statistics')
  await phone.wait(1)
  expect(screen.getByText(/^as of Mar [23], 2026/)).toBeTruthy()
  expect(screen.getByLabelText('Total time listened: 1 h 15 min')).toBeTruthy()
  expect(screen.getByLabelText('Current streak: 1 day')).toBeTruthy()
  expect(screen.getByRole('button', { name: 'Tide, 1 h 15 min' })).toBeTruthy()
})

test('a book goes into a new playlist, which then plays', async () => {
  const phone = await launchPhone({ library, url: '/item/tide' })
  await phone.wait(1)
  await press('More')
  await press('Add to playlist')
  await phone.wait(1)
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Road')
  await press('Create playlist')
  await phone.wait(2)
  expect(phone.server.control.playlists()).toMatchObject([
    { name: 'Road', items: [{ libraryItemId: 'tide' }] },
  ])

  await phone.open('/playlists')
  await phone.wait(1)
  await press(/^Road, 1 item/)
  await phone.wait(1)
  await press('Play playlist')
  await phone.until(() => phone.sound().playing)
  expect(phone.lockScreen()).toMatchObject({ title: 'Tide' })
})
