import { fireEvent, screen } from '@testing-library/react-native'
import { launchPhone } from './support/phone'

const library = { books: [{ id: 'tide', title: 'Tide', files: [60] }] }

async function press(phone, role, name) {
  await fireEvent.press(screen.getByRole(role, { name }))
  await phone.wait(0.5)
}

test('each tab keeps its own place, and a second press returns to its top', async () => {
  const phone = await launchPhone({ library })
  await press(phone, 'tab', 'Settings')
  await press(phone, 'button', /^Listening/)
  await press(phone, 'tab', 'Home')
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Home')
  expect(screen.queryByRole('switch')).toBeNull()

  await press(phone, 'tab', 'Settings')
  expect(phone.pathname()).toBe('/settings/listening')
  await press(phone, 'tab', 'Settings')
  expect(phone.pathname()).toBe('/settings')
})

test('changed settings survive a restart', async () => {
  const phone = await launchPhone({ library, url: '/settings' })
  await press(phone, 'button', /^Default speed/)
  await press(phone, 'radio', '1.3×')
  await press(phone, 'switch', 'Download on Wi-Fi only')

  await phone.restart('/settings')
  expect(phone.core.settings.values.get()).toMatchObject({ defaultSpeed: 1.3, wifiOnly: false })
  expect(screen.getByRole('switch', { name: 'Download on Wi-Fi only' })).not.toBeChecked()
})
