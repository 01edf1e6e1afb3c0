import { filesContract } from '../contracts/files/contract'
import { start, startServer } from './support/adapters'
import { handset } from './support/handset'
import { pass } from './support/time'

beforeEach(startServer)

async function until(isDone) {
  for (let tries = 0; tries < 100 && !(await isDone()); tries++) await pass(0.25)
  expect(await isDone()).toBe(true)
}

for (const [name, run] of Object.entries(filesContract(expect)))
  test(name, async () => run({ files: (await start()).files, control: handset.server.control, until }))
