import { fireEvent, screen } from '@testing-library/react-native'
import { launchPhone } from './support/phone'

const library = { books: [{ id: 'tide', title: 'Tide', description: '<p>Salt and rope.</p>', files: [60] }] }

test('a book that was never opened has its description while the server is away', async () => {
  const phone = await launchPhone({ library })
  await phone.wait(3)
  phone.server.control.fault({ kind: 'refuse' })
  await fireEvent.press(screen.getAllByRole('button', { name: /^Tide/ })[0])
  await phone.wait(1)
  expect(screen.getByText('Salt and rope.')).toBeTruthy()
})
