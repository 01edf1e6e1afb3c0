import { ACCOUNTS } from '../../demo-server/options'
import { ADDRESS, createWorld } from '../fakes/world'

const LIBRARY = { books: [{ id: 'b1', title: 'Tide', files: [600, 600] }] }
export const GATE = { name: 'X-Gate', value: 'open-sesame' }

/** A device, not yet signed in, whose every request is recorded. `intercept` may answer in a server's place. */
export async function setUp(serverOptions = {}, deviceOptions = {}) {
  const world = createWorld({ library: LIBRARY, ...serverOptions })
  const sent: { url: URL; headers: Record<string, string>; body: string }[] = []
  const link = { intercept: (_url: URL, _request: Request): Response | Promise<Response> | void => {} }
  const device = await world.freshDevice({
    async link(request, send) {
      const url = new URL(request.url)
      sent.push({ url, headers: Object.fromEntries(request.headers), body: await request.clone().text() })
      return link.intercept(url, request) ?? send(request)
    },
    ...deviceOptions,
  })
  const accounts = () => device.core.accounts
  const id = () => accounts().activeId.get()
  const connection = () => accounts().connection(id())
  const run = async (work) => {
    const result = await world.until<Record<string, unknown>>(work)
    await world.wait(0.1)
    return result
  }

  return {
    world,
    control: world.control,
    device,
    sent,
    link,
    accounts,
    id,
    connection,
    run,
    account: () => accounts().rows.get(id()),
    status: () => connection().status.get(),
    signIn: (request = {}) => run(accounts().signIn({ address: ADDRESS, ...ACCOUNTS.listener, ...request })),
    edit: (change) => run(accounts().edit(id(), change)),
    /** 'ok', or why an ordinary request failed. */
    ask: (request = {}) =>
      run(
        connection()
          .request({ path: '/api/libraries', ...request })
          .then(
            () => 'ok',
            (error) => error.failure,
          ),
      ),
    calls: (path: string) => world.control.requests.filter((request) => request.path === path),
    async download() {
      device.core.downloads.add([device.ref('b1')])
      await world.wait(2)
    },
    isDownloaded: () => device.core.downloads.local(device.ref('b1')) !== null,
    async listen(seconds: number) {
      await run(device.core.player.play(device.ref('b1')))
      await world.wait(seconds)
      device.core.player.pause()
      await world.wait(1)
    },
    serverSec: () => world.control.progress('b1')?.currentTime ?? 0,
  }
}

export async function signedIn(serverOptions = {}, deviceOptions = {}) {
  const context = await setUp(serverOptions, deviceOptions)
  await context.signIn()
  return context
}

export const redirect = (to: string) => new Response(null, { status: 301, headers: { location: to } })

export function failWith(code: string): never {
  throw new TypeError(`fetch failed: ${code}`)
}
