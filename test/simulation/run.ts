// Usage: npm run simulate -- FROM [TO] [WORKERS]. One seed alone prints its trace.
// With ABS_URL and an admin account, it runs against that server.
import { fork } from 'node:child_process'
import { once } from 'node:events'
import { realBackend } from './backends'
import { simulateBetweenDevices } from './between-devices/simulate'
import { simulate } from './simulate'

interface Failure {
  seed: number
  message: string
}

/** A fresh process for each batch keeps a long run's memory flat. */
const SEEDS_PER_PROCESS = 2000
const BETWEEN_DEVICES_EVERY = 10

const [from = 1, to = process.argv[2] ? from : 1000, workers = 1] = process.argv.slice(2).map(Number)
const { ABS_URL, ABS_ADMIN_USERNAME = 'admin', ABS_ADMIN_PASSWORD = 'admin' } = process.env
const optionsNow = () =>
  ABS_URL && {
    openBackend: realBackend(ABS_URL, { username: ABS_ADMIN_USERNAME, password: ABS_ADMIN_PASSWORD }),
    startMs: Date.now(),
  }

async function runSeeds(report: (failure: Failure) => void) {
  const trace = from === to && !process.send ? console.log : undefined
  for (let seed = from; seed <= to; seed++) {
    const goesOn = seed % BETWEEN_DEVICES_EVERY === 0 && !ABS_URL
    await simulate(seed, { ...optionsNow(), trace })
      .then(() => goesOn && simulateBetweenDevices(seed))
      .catch((error) => report({ seed, message: error.rule ? error.message : `error: ${error.stack}` }))
  }
}

async function runWorkers(report: (failure: Failure) => void) {
  const size = Math.min(SEEDS_PER_PROCESS, Math.ceil((to - from + 1) / workers))
  let next = from
  async function work() {
    while (next <= to) {
      const [first, last] = [next, Math.min((next += size) - 1, to)]
      const child = fork(process.argv[1], [String(first), String(last)]).on('message', report)
      const [code] = await once(child, 'close')
      if (code !== 0) throw new Error(`The worker for seeds ${first} to ${last} crashed`)
    }
  }
  await Promise.all(Array.from({ length: workers }, work))
}

async function main() {
  if (process.send) return runSeeds((failure) => process.send(failure))
  const failures: Failure[] = []
  const startedAtMs = performance.now()
  await (workers > 1 ? runWorkers : runSeeds)((failure) => {
    failures.push(failure)
    console.log(`Seed ${failure.seed}: ${failure.message}`)
  })
  const ruleOf = ({ message }: Failure) => message.split(':')[0]
  for (const rule of new Set(failures.map(ruleOf).sort())) {
    const seeds = failures.filter((failure) => ruleOf(failure) === rule).map(({ seed }) => seed)
    console.log(`${rule} (${seeds.length}): ${seeds.sort((a, b) => a - b).join(' ')}`)
  }
  const seconds = Math.round((performance.now() - startedAtMs) / 1000)
  console.log(`${to - from + 1 - failures.length} passed, ${failures.length} failed, in ${seconds} s`)
  process.exitCode = failures.length > 0 ? 1 : 0
}

void main()
