import { describe, expect, test } from 'vitest'
import { createFiles } from '@/platform/desktop/files'
import { connected, eventually } from '../../desktop/support'
import { ADDRESS, createWorld } from '../../fakes/world'
import { filesContract, library, type Subject } from './contract'

async function fake(): Promise<Subject> {
  const { control, freshDevice, wait } = createWorld({ library })
  const { files, ports } = await freshDevice({ build: async () => ({}) })
  const headers = { authorization: `Bearer ${control.accessToken()}` }
  await ports.network.setRoute('home', { baseUrl: ADDRESS, headers })
  async function until(isDone) {
    for (let tries = 0; tries < 100 && !(await isDone()); tries++) await wait(0.25)
    expect(await isDone()).toBe(true)
  }
  return { files, control, until }
}

async function desktop(): Promise<Subject> {
  const { control, window } = await connected(library.books[0].files)
  const listen = (listener) => window.socket.on('message', (data) => listener(JSON.parse(String(data))))
  const files = createFiles({ call: window.call, listen })
  return { files, control, until: (isDone) => eventually(async () => expect(await isDone()).toBe(true)) }
}

describe.each([
  ['The fake', fake],
  ['The desktop adapter with its host', desktop],
])('%s', (_, start) => {
  for (const [name, run] of Object.entries(filesContract(expect))) test(name, async () => run(await start()))
})
