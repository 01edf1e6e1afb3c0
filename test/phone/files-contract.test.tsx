import { filesContract } from '../contracts/files/contract'
import { GATE, start, startServer } from './support/adapters'
import { handset } from './support/handset'
import { pass } from './support/time'

beforeEach(startServer)

async function until(isDone) {
  for (let tries = 0; tries < 100 && !(await isDone()); tries++) await pass(0.25)
  expect(await isDone()).toBe(true)
}

describe.each([
  ['With a token', {}],
  ['With a custom header', GATE],
])('%s', (_name, headers) => {
  for (const [name, run] of Object.entries(filesContract(expect)))
    test(name, async () =>
      run({ files: (await start(headers)).files, control: handset.server.control, until }),
    )
})
