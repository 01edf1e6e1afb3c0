import type { Files, TransferEvent } from '@/core/ports'

export const library = { books: [{ id: 'tide', title: 'Tide', files: [60, 60, 60] }] }

/** One adapter, with a route named "home" to a stand-in that has `library`. */
export interface Subject {
  files: Files
  control
  /** Lets the adapter work until `isDone` says so. */
  until(isDone: () => boolean | Promise<boolean>): Promise<void>
}

const PATH = 'book/one.mp3'
const PART_BYTES = 20_000

function using({ files, control, until }: Subject) {
  const events: TransferEvent[] = []
  files.listen((event) => events.push(event))
  const endings = () => events.filter(({ type }) => type !== 'progressed')
  const requests = () =>
    control.requests.filter(
      ({ path, headers }) => path.endsWith('/download') && headers.range !== 'bytes=0-0',
    )

  function start(path = PATH, index = 0) {
    const sourcePath = `${control.item('tide').media.tracks[index].contentUrl}/download`
    return files.start({ path, routeId: 'home', sourcePath, allowCellular: true })
  }

  return {
    start,
    endings,
    requests,
    original: (index = 0): Buffer => Buffer.from(control.fileBytes('tide', index)),
    saved: async (path = PATH) =>
      Buffer.from(await files.readBytes(path, 0, (await files.inspect(path)).sizeBytes)),
    async transfer(path = PATH, index = 0) {
      const count = endings().length
      await start(path, index)
      await until(() => endings().length > count)
      return endings().at(-1)
    },
    async stallPartWay() {
      const endStall = control.fault({ kind: 'stall', route: '/download', afterBytes: PART_BYTES })
      await start()
      await until(async () => (await files.list('book'))[0]?.sizeBytes === PART_BYTES)
      endStall()
    },
  }
}

/** What the core relies on from every `Files` adapter. `expect` is the runner's own. */
export const filesContract = (expect): Record<string, (subject: Subject) => Promise<void>> => ({
  async 'a finished file has the server’s bytes, and nothing else is listed beside it'(subject) {
    const { files } = subject
    const { transfer, original, saved } = using(subject)
    expect(await transfer()).toEqual({ type: 'finished', path: PATH })
    expect((await saved()).equals(original())).toBe(true)
    expect(await files.list('book')).toEqual([
      { name: 'one.mp3', sizeBytes: original().length, isFinished: true },
    ])
    expect([...(await files.inspect(PATH)).head]).toEqual([...original().subarray(0, 64)])
    expect([...(await files.readBytes(PATH, original().length - 5, 64))]).toEqual([
      ...original().subarray(-5),
    ])
    expect([await files.folders(), await files.reattach()]).toEqual([['book'], []])
  },

  async 'an unfinished file is listed with its true size, running or paused, and cannot be opened'(subject) {
    const { files } = subject
    const { stallPartWay, endings } = using(subject)
    await stallPartWay()
    const listed = [{ name: 'one.mp3', sizeBytes: PART_BYTES, isFinished: false }]
    expect([await files.list('book'), await files.inspect(PATH)]).toEqual([listed, null])
    await files.pause(PATH)
    expect([await files.list('book'), await files.inspect(PATH), endings()]).toEqual([listed, null, []])
  },

  async 'a paused transfer goes on by byte range'(subject) {
    const { stallPartWay, transfer, requests, original, saved } = using(subject)
    await stallPartWay()
    await subject.files.pause(PATH)
    await transfer()
    expect(requests().map(({ status }) => status)).toEqual([200, 206])
    expect((await saved()).equals(original())).toBe(true)
  },

  async 'a file that was replaced during a pause is never spliced'(subject) {
    const { stallPartWay, transfer, original, saved } = using(subject)
    await stallPartWay()
    await subject.files.pause(PATH)
    subject.control.replaceFile('tide', 0)
    await transfer()
    expect((await saved()).equals(original())).toBe(true)
  },

  async 'a refusal comes with its status, leaves no file, and is not tried again'(subject) {
    const { transfer, requests } = using(subject)
    subject.control.fault({ kind: 'status', status: 403, route: '/download' })
    expect(await transfer()).toEqual({ type: 'failed', path: PATH, reason: 'refused', status: 403 })
    expect([await subject.files.inspect(PATH), requests().length]).toEqual([null, 1])
  },

  async 'a stalled folder holds up no other'(subject) {
    const { stallPartWay, start, transfer } = using(subject)
    await stallPartWay()
    const endStall = subject.control.fault({
      kind: 'stall',
      route: subject.control.item('tide').media.tracks[1].contentUrl,
    })
    await start('book/two.mp3', 1)
    expect(await transfer('other/one.mp3', 2)).toEqual({ type: 'finished', path: 'other/one.mp3' })
    endStall()
  },

  async 'removing a folder ends its transfers, and leaves other folders alone'(subject) {
    const { files } = subject
    const { stallPartWay, transfer, endings } = using(subject)
    await transfer('books/one.mp3', 1)
    await stallPartWay()
    await files.writeText('book/download.json', '{}')
    await files.remove('book')
    await files.remove('never-there')
    expect([await files.list('book'), await files.folders(), await files.reattach()]).toEqual([
      [],
      ['books'],
      [],
    ])
    expect(endings()).toHaveLength(1)
  },

  async 'text is kept as written, is replaced whole, and makes its folder'({ files }) {
    expect([await files.readText('new/download.json'), await files.list('new')]).toEqual([null, []])
    await files.writeText('new/download.json', 'a first and longer text')
    await files.writeText('new/download.json', '„Größe“ 雪')
    expect(await files.readText('new/download.json')).toBe('„Größe“ 雪')
    expect(await files.list('new')).toEqual([{ name: 'download.json', sizeBytes: 17, isFinished: true }])
    expect(await files.folders()).toEqual(['new'])
  },
})
