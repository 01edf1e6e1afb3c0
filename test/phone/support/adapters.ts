import { Platform } from 'react-native'
import { createStandIn } from '../../../demo-server/stand-in'
import { createPorts } from '@/platform/create-ports'
import { handset } from './handset'

export const onIos = Platform.OS === 'ios'
export const onlyOn = (platform: string) => (Platform.OS === platform ? test : () => {})
const library = { books: [{ id: 'tide', title: 'Tide', files: [60, 60, 60] }] }

export function startServer() {
  const server = createStandIn({ now: () => Date.now(), library })
  handset.server = { ...server, at: () => server }
}

export const GATE = { 'X-Gate': 'open' }

export const signIn = (ports, baseUrl = 'https://books.test', customHeaders = {}) =>
  ports.network.setRoute('home', {
    baseUrl,
    headers: { Authorization: `Bearer ${handset.server.control.accessToken()}`, ...customHeaders },
  })

export async function start(customHeaders = {}) {
  const ports = await createPorts()
  await signIn(ports, undefined, customHeaders)
  const events = []
  ports.audio.listen((event) => events.push(event))
  ports.files.listen((event) => events.push(event))
  const all = (type) => events.filter((event) => event.type === type)
  return { ...ports, events, all, last: (type) => all(type).at(-1) }
}

export const trackPaths = () =>
  handset.server.control.item('tide').media.audioFiles.map(({ ino }) => `/api/items/tide/file/${ino}`)
