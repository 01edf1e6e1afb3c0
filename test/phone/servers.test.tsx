import { fireEvent, screen } from '@testing-library/react-native'
import { Alert } from 'react-native'
import { launchPhone, SERVER_ADDRESS } from './support/phone'

const library = { books: [{ id: 'tide', title: 'Tide', files: [60, 60] }] }

const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text)

async function press(phone, name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }))
  await phone.wait(0.5)
}

async function connect(phone, password: string, address = 'books.test') {
  await type('Server address', address)
  await type('Username', 'listener')
  await type('Password', password)
  await press(phone, 'Connect')
}

test('Acceptance 1, First connection: Home shows the libraries, and Servers lists one active server', async () => {
  const phone = await launchPhone({ library, user: null })
  await connect(phone, 'password')
  expect(phone.pathname()).toBe('/')
  expect(screen.getAllByText('Audiobooks')).not.toHaveLength(0)
  await phone.open('/servers')
  expect(screen.getAllByText('listener · Active')).toHaveLength(1)
})

test('Acceptance 2, Wrong password: the message is inline and nothing is saved', async () => {
  const phone = await launchPhone({ library, user: null })
  await connect(phone, 'not it')
  expect(screen.getByText('Wrong username or password')).toBeTruthy()
  expect([phone.core.accounts.rows.all().length, phone.handset.keychain.size]).toEqual([0, 0])
  await connect(phone, 'password', 'elsewhere.test')
  expect(screen.getByText('Server not reachable')).toBeTruthy()
  expect(screen.getByText(/name was not found/)).toBeTruthy()
})

test('Acceptance 11, Two servers: switching changes the library and stops playback after a sync', async () => {
  const phone = await launchPhone({ library, user: null, url: null })
  phone.addServer('https://other.test', { seed: 2, library: { books: [{ title: 'Ember', files: [60] }] } })
  await phone.signIn('listener', 'https://other.test')
  await phone.signIn()
  await phone.open('/servers')
  await phone.run((core) => core.player.play(phone.ref('tide')))
  await phone.wait(5)
  await press(phone, /^other\.test/)
  expect(phone.server.control.progress('tide').currentTime).toBeCloseTo(5, 0)
  expect(phone.core.player.state.get().phase).toBe('idle')
  expect(screen.getAllByRole('button', { name: /^Ember/ })).not.toHaveLength(0)
})

test('an SSO user behind a header-checking proxy is offered SSO again when the session ends', async () => {
  const phone = await launchPhone({
    library,
    user: null,
    authMethods: ['openid'],
    openIdRedirects: ['audiobookclient://oauth'],
  })
  const { control } = phone.server
  const headers = { 'X-Gate': 'open-sesame' }
  control.fault({ kind: 'require-header', name: 'X-Gate', value: 'open-sesame' })
  const follow = async (url) => (await phone.server.fetch(url, { headers })).headers.get('location')
  phone.handset.browse = async (url) => follow(await follow(`${url}&user=listener`))

  await type('Server address', SERVER_ADDRESS)
  await press(phone, 'More options')
  await press(phone, 'Add header')
  await type('Header 1 name', 'X-Gate')
  await type('Header 1 value', 'open-sesame')
  await press(phone, 'Connect')
  await press(phone, /OpenId|SSO/i)
  await phone.run((core) => core.player.play(phone.ref('tide')))
  await phone.wait(2)
  expect(phone.sound().playing).toBe(true)

  control.expireAccessTokens()
  control.revokeRefreshTokens()
  await phone.restart()
  await phone.wait(35)
  await phone.until(() => phone.pathname() === '/add-server')
  expect(screen.queryByLabelText('Password')).toBeNull()
  await press(phone, /OpenId|SSO/i)
  expect([phone.pathname(), phone.core.accounts.rows.all().length]).toEqual(['/', 1])
  expect(control.requests.filter((request) => request.status === 403)).toEqual([])
})

test('going back from an edit asks before the typed text is lost', async () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {})
  const phone = await launchPhone({ library, url: '/servers' })
  await press(phone, /^Edit/)
  await type('Label', 'Attic')
  await press(phone, 'Back')
  expect(alert.mock.calls.map(([title]) => title)).toEqual(['Discard what you typed?'])
  await press(phone, 'Save')
  expect(phone.pathname()).toBe('/servers')
  expect(screen.getByText('Attic')).toBeTruthy()
})

test('an open edit follows what a sign-in has saved, and saves only what was changed', async () => {
  const phone = await launchPhone({ library, url: '/servers' })
  const id = phone.core.accounts.activeId.get()
  const headers = [{ name: 'X-Gate', value: 'open-sesame' }]
  await press(phone, /^Edit/)
  const request = { address: SERVER_ADDRESS, username: 'listener', password: 'password', accountId: id }
  await phone.run((core) => core.accounts.signIn({ ...request, label: 'Attic', headers }))
  expect(screen.getByLabelText('Label').props.value).toBe('Attic')
  expect(screen.getByLabelText('Header 1 name').props.value).toBe('X-Gate')
  await press(phone, 'Save')
  expect([phone.core.accounts.rows.get(id).label, await phone.core.accounts.headersOf(id)]).toEqual([
    'Attic',
    headers,
  ])
})
