import { act, render, screen } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { Platform, Text } from 'react-native'
import { Artwork } from '@/ui/covers/artwork'
import { QueuedSheet, SheetQueue } from '@/ui/overlays/sheet-queue'
import { ACCOUNTS } from '../../demo-server/options'
import { pathOfUri } from './support/doubles/file-system'
import { launchPhone, SERVER_ADDRESS } from './support/phone'
import { pass } from './support/time'

const library = { books: [{ id: 'tide', title: 'Tide', files: [60, 60] }] }

describe('Behind a proxy that wants a header', () => {
  async function launch() {
    const phone = await launchPhone({ library, url: null, user: null })
    const elsewhere = phone.addServer('https://elsewhere.test')
    phone.server.control.fault({ kind: 'require-header', name: 'x-gate', value: 'open' })
    const headers = [{ name: 'X-Gate', value: 'open' }]
    await phone.run((core) =>
      core.accounts.signIn({ address: SERVER_ADDRESS, ...ACCOUNTS.listener, headers }),
    )
    const cached = new Map()
    jest.spyOn(Image, 'getCachePathAsync').mockImplementation(async (key) => (cached.has(key) ? key : null))
    jest.spyOn(Image, 'writeToCacheAsync').mockImplementation(async (uri, key) => {
      cached.set(key, phone.handset.files.get(pathOfUri(uri)))
    })
    const redirect = (route) =>
      phone.server.control.fault({ kind: 'redirect', to: 'https://elsewhere.test/', route })
    const cover = phone.core.libraries.cover(phone.ref('tide'), 1, 'small')
    return { phone, cached, cover, redirect, strayed: elsewhere.control.requests }
  }
  const shownSources = () => screen.container.queryAll((view) => view.props.source)[0].props.source

  test('a cover is fetched once, without the token, and the image view gets no header', async () => {
    const { phone, cached, cover } = await launch()
    for (let showing = 0; showing < 2; showing++) {
      await render(<Artwork source={cover} />)
      await phone.wait(0)
      expect(shownSources()).toEqual([{ uri: cover.uri, cacheKey: cover.cacheKey }])
    }
    const asked = phone.server.control.requests.filter(({ path }) => path.includes('/cover'))
    expect(asked.map(({ headers }) => headers.authorization)).toEqual([undefined])
    expect(cached.get(cover.cacheKey).length).toBeGreaterThan(0)
    expect([...phone.handset.files.keys()].filter((path) => /^\/app\/cache\/[^/]+$/.test(path))).toEqual([])
  })

  test('a redirected cover fails, and nothing reaches the other host', async () => {
    const { phone, cached, cover, redirect, strayed } = await launch()
    const onError = jest.fn()
    redirect(/cover/)
    await render(<Artwork source={cover} onError={onError} />)
    await phone.wait(0)
    expect(onError).toHaveBeenCalledTimes(1)
    expect([shownSources(), cached.size, strayed]).toEqual([[], 0, []])
  })

  test('redirected audio and downloads send nothing to the other host, and work once the redirect is gone', async () => {
    const { phone, redirect, strayed } = await launch()
    const restore = redirect(/\/(file|hls|cover)\b/)
    await phone.run((core) => core.downloads.add([phone.ref('tide')]))
    await phone.run((core) => core.player.play(phone.ref('tide')))
    await phone.wait(3)
    expect([phone.sound().playing, strayed]).toEqual([false, []])
    restore()
    await phone.until(() => phone.sound().playing && phone.core.downloads.local(phone.ref('tide')))
  })
})

test("a cover's request names the app, and carries no token", async () => {
  const phone = await launchPhone({ library, url: null })
  expect(phone.core.libraries.cover(phone.ref('tide'), 1, 'small').headers).toEqual({
    'User-Agent': expect.stringMatching(/^AudiobookClient\//),
  })
})

test('on iOS a second sheet waits until the first has left, while one inside it does not', async () => {
  const sheets = (first: boolean) => (
    <SheetQueue>
      {first && (
        <QueuedSheet>
          <SheetQueue>
            <QueuedSheet>
              <Text>inner</Text>
            </QueuedSheet>
          </SheetQueue>
        </QueuedSheet>
      )}
      <QueuedSheet>
        <Text>second</Text>
      </QueuedSheet>
    </SheetQueue>
  )
  const shown = () => screen.queryAllByText(/./).map(({ props }) => props.children)
  const second = Platform.OS === 'ios' ? [] : ['second']
  await render(sheets(true))
  expect(shown()).toEqual(['inner', ...second])
  await screen.rerender(sheets(false))
  expect(shown()).toEqual(second)
  await act(() => pass(0.25))
  expect(shown()).toEqual(['second'])
})
