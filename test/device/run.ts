// Drives the installed app on a running emulator or simulator, with Maestro, against the stand-in.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import config from '../../app.config'
import { startStandIn } from '../../demo-server'
import { flowValues, library, runJourney } from './journey'

const PATIENCE_SEC = 120

async function run(program: string, args: string[]) {
  const [status] = await once(spawn(program, args, { stdio: 'inherit' }), 'exit')
  if (status !== 0) throw new Error(`Failed: ${program} ${args.join(' ')}`)
}

async function until(condition: () => boolean) {
  for (let waitedSec = 0; !condition(); waitedSec++) {
    if (waitedSec === PATIENCE_SEC) throw new Error(`The server never saw ${condition}`)
    await sleep(1000)
  }
}

async function main(platform: string) {
  if (!['android', 'ios'].includes(platform)) throw new Error('Usage: npm run test:device -- android|ios')
  const server = await startStandIn({ library })
  const values = Object.entries({ ...flowValues(server.url), APP_ID: config.android?.package })
  const options = [
    '--debug-output',
    'test-results/device',
    ...values.flatMap((pair) => ['-e', pair.join('=')]),
  ]
  const runFlow = (name: string) => run('maestro', ['test', ...options, `test/device/flows/${name}.yaml`])
  try {
    // A simulator shares this machine's loopback, and an emulator does not.
    if (platform === 'android') await run('adb', ['reverse', `tcp:${server.port}`, `tcp:${server.port}`])
    await runJourney(server, { runFlow, until })
  } finally {
    await server.close()
  }
}

main(process.argv[2]).catch((error) => {
  console.error(error.message)
  process.exitCode = 1
})
