import { fireEvent, screen } from '@testing-library/react-native'
import { Alert } from 'react-native'
import { launchPhone } from './support/phone'

const library = {
  books: ['Tide', 'Weir'].map((title) => ({ id: title.toLowerCase(), title, durationSec: 9000 })),
}
const refOf = (core, itemId: string) => ({ accountId: core.accounts.activeId.get(), itemId, episodeId: null })
const press = (name: string | RegExp, role = 'button') => fireEvent.press(screen.getByRole(role, { name }))

test('a refused change is listed by name with its reason, and is discarded after a question', async () => {
  const phone = await launchPhone({ library })
  await phone.wait(2)
  phone.server.control.removeItem('tide')
  await phone.run((core) => core.progress.markFinished(refOf(core, 'tide'), 9000))
  await phone.wait(2)
  await press(/1 change not accepted/, 'link')
  await phone.wait(1)
  expect(screen.getByText('Not accepted. The server no longer has this.')).toBeTruthy()

  await press('Retry')
  await phone.wait(1)
  expect(screen.getByText('1 change could not be sent')).toBeTruthy()

  const alert = jest.spyOn(Alert, 'alert')
  await press('Discard Tide: Finished')
  await phone.wait(1)
  expect(screen.queryByText('Nothing is waiting')).toBeNull()
  await phone.run(() => alert.mock.calls[0][2][1].onPress())
  await phone.wait(1)
  expect(screen.getByText('Nothing is waiting')).toBeTruthy()
})

test('without a connection, Home says when it was last synced and a change says what it waits for', async () => {
  const phone = await launchPhone({ library })
  await phone.wait(2)
  expect(screen.getByText('Synced')).toBeTruthy()
  await phone.goOffline()
  expect(screen.getByText(/^Synced as of Mar/)).toBeTruthy()
  await phone.run((core) => core.bookmarks.add(refOf(core, 'weir'), 5, 'Storm'))
  await press(/1 change waiting/, 'link')
  await phone.wait(1)
  expect(screen.getByText('New bookmark “Storm”')).toBeTruthy()
  expect(screen.getByText('Waiting for a network connection.')).toBeTruthy()
})

test('a playlist follows a renamed book, and leaves out one that is hidden from the account', async () => {
  const phone = await launchPhone({ library, url: '/playlists' })
  const { control } = phone.server
  const entries = ['tide', 'weir'].map((itemId) => ({
    itemId,
    episodeId: null,
    title: '',
    byline: '',
    durationSec: 0,
    coverVersion: null,
  }))
  await phone.run((core) =>
    core.playlists.create(core.accounts.activeId.get(), control.libraryIds.book, 'Road', entries),
  )
  await phone.wait(2)
  await press(/^Road, 2 items/)
  await phone.wait(1)
  control.editBook('tide', { title: 'Ebb' })
  control.editBook('weir', { explicit: true })
  await phone.run((core) => core.libraries.refresh())
  await phone.wait(2)
  expect(screen.getByText('Ebb')).toBeTruthy()
  expect(screen.queryByText('Weir')).toBeNull()
})
