import { act, fireEvent, screen } from '@testing-library/react-native'
import { Alert } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { blockedSpot } from '@/ui/taps/last-touch'
import { launchPhone } from './support/phone'

const library = { books: [{ id: 'tide', title: 'Tide', files: [400] }] }

async function drag(phone, testId: string, event: object, endState = State.END) {
  const steps = [State.BEGAN, State.ACTIVE, endState].map((state) => ({ ...event, state }))
  await act(async () => fireGestureHandler(getByGestureTestId(testId), steps))
  await phone.wait(0.25)
}

async function inPlayer() {
  const phone = await launchPhone({ library })
  await phone.run((core) => core.player.play(phone.ref('tide')))
  await phone.run((core) => core.player.pause())
  await phone.open('/player')
  return phone
}

test('dragging the scrubber seeks, unless the system takes the touch away', async () => {
  const phone = await inPlayer()
  await drag(phone, 'slider-drag', { x: 390 / 2 })
  expect(phone.core.player.positionSec.get()).toBeCloseTo(200, 0)
  await drag(phone, 'slider-drag', { x: 10 }, State.CANCELLED)
  expect(phone.core.player.positionSec.get()).toBeCloseTo(200, 0)
})

test('a long drag down hides the player, and a short one does not', async () => {
  const phone = await inPlayer()
  await drag(phone, 'drag-to-dismiss', { translationY: 30, velocityY: 100 })
  expect(phone.pathname()).toBe('/player')
  await drag(phone, 'drag-to-dismiss', { translationY: 200, velocityY: 100 })
  expect(phone.pathname()).toBe('/')
})

test("a long swipe runs a row's action, and a short one does not", async () => {
  const alert = jest.spyOn(Alert, 'alert').mockClear()
  const phone = await launchPhone({ library, url: '/servers' })
  await drag(phone, 'swipe', { translationX: -30 })
  expect(alert).not.toHaveBeenCalled()
  await drag(phone, 'swipe', { translationX: -150 })
  expect(alert).toHaveBeenCalledTimes(1)
})

test("the system's dialog waits until a second tap has come and gone", async () => {
  const alert = jest.spyOn(Alert, 'alert').mockClear()
  const phone = await launchPhone({ library, url: '/servers' })
  const [root] = screen.container.queryAll((view) => view.props.onStartShouldSetResponderCapture)
  root.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 300, pageY: 200 } })
  await fireEvent.press(screen.getByRole('button', { name: /^Delete/ }))
  await phone.wait(0.25)
  expect(blockedSpot.get()).toMatchObject({ x: 300, y: 200 })
  expect(alert).not.toHaveBeenCalled()
  await phone.wait(0.5)
  expect(blockedSpot.get()).toBeNull()
  expect(alert).toHaveBeenCalledTimes(1)
})

test('a row of Up Next is dragged by its handle, unless the system takes the touch away', async () => {
  const ids = ['tide', 'weir', 'coda']
  const phone = await launchPhone({ library: { books: ids.map((id) => ({ id, title: id, files: [600] })) } })
  await phone.run((core) => core.upNext.add(ids.map((id) => phone.ref(id))))
  await phone.open('/up-next')
  const order = () => phone.core.upNext.entries.get().map(({ ref }) => ref.itemId)
  await phone.until(() => screen.queryByText('3 items · 30 min at your speeds'))
  // The last row's handle answers to the id.
  await drag(phone, 'drag-handle', { translationY: -500 }, State.CANCELLED)
  expect(order()).toEqual(ids)
  await drag(phone, 'drag-handle', { translationY: -500 })
  expect(order()).toEqual(['coda', 'tide', 'weir'])
})
