import { fireEvent, screen } from '@testing-library/react-native'
import { Alert } from 'react-native'
import { launchPhone } from './support/phone'

const library = {
  books: ['Tide', 'Weir'].map((title) => ({ id: title.toLowerCase(), title, durationSec: 9000 })),
}

test('Home asks about places that the server has lost, and once more before it erases them', async () => {
  const phone = await launchPhone({ library })
  const { control } = phone.server
  const backup = control.backup()
  for (const { id } of library.books) control.setProgress(id, { currentTime: 100 })
  const refresh = () => phone.run((core) => void core.sync.refresh(core.accounts.activeId.get()))
  await refresh()
  await phone.wait(5)
  control.restoreBackup(backup, { live: false })
  await refresh()
  await phone.wait(5)
  expect(screen.getByText('Your place in 2 titles')).toBeTruthy()
  expect(screen.queryByText('Synced')).toBeNull()

  const alert = jest.spyOn(Alert, 'alert')
  await fireEvent.press(screen.getByRole('button', { name: 'I removed them' }))
  await phone.wait(1)
  expect(screen.getByText('Continue listening')).toBeTruthy()
  await phone.run(() => alert.mock.calls[0][2][1].onPress())
  await phone.wait(2)
  expect(screen.queryByText('Continue listening')).toBeNull()
  expect(screen.getByText('Synced')).toBeTruthy()
})
