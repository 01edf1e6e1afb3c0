import { fireEvent, screen } from '@testing-library/react-native'
import { launchPhone } from './support/phone'

const library = { books: [{ id: 'tide', title: 'Tide', description: '<p>Salt and rope.</p>', files: [60] }] }

test('a book that was never opened has its description, and a touch or another screen looks for the server', async () => {
  const phone = await launchPhone({ library })
  const probeCount = () => phone.server.control.requests.filter(({ path }) => path === '/status').length
  await phone.wait(3)
  const bringBack = phone.server.control.fault({ kind: 'refuse' })
  await fireEvent.press(screen.getAllByRole('button', { name: /^Tide/ })[0])
  await phone.wait(70)
  expect(screen.getByText('Salt and rope.')).toBeTruthy()

  const countBefore = probeCount()
  let view = screen.getByText('Server not reachable')
  while (view) {
    view.props.onStartShouldSetResponderCapture?.({ nativeEvent: { pageX: 0, pageY: 0 } })
    view = view.parent
  }
  await phone.wait(0.25)
  expect(probeCount()).toBe(countBefore + 1)

  await phone.wait(70)
  bringBack()
  await phone.open('/downloads')
  await phone.wait(0.25)
  expect(screen.queryByText('Server not reachable')).toBeNull()
})
