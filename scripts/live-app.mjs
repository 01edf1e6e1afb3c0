import { spawn } from 'node:child_process'
import { request } from 'node:http'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { Hono } from 'hono'
import { proxy } from 'hono/proxy'
import { ACCOUNTS, startStandIn } from '../demo-server'
import { readArguments } from '../desktop/command/arguments'
import { runApp } from '../desktop/command/run-app'
import { listen } from '../desktop/http/listener'
import { DEFAULT_PORT } from '../desktop/product'
import { handshakeOf, tunnel } from '../desktop/relay/tunnel'
import { distDir } from './builds.mjs'
import { expoCommand } from './expo.mjs'

const defaults = ['--port', String(DEFAULT_PORT + 1), '--data-dir', join('.expo', 'desktop-data')]
const args = readArguments([...defaults, ...process.argv.slice(2)], process.cwd())

const spare = await listen(0)
await spare.close()
const metroOrigin = `http://localhost:${spare.port}`
const metro = spawn(...expoCommand(['start', '--localhost', '--port', String(spare.port)], ['ignore', 1, 2]))
process.on('exit', () => metro.kill())
metro.on('exit', (code) => process.exit(code ?? 0))
while (!(await fetch(`${metroOrigin}/status`).catch(() => null))) await sleep(250)

/** Metro's pages through the host, so that the app has its usual origin, and live reload too. */
const pages = () => ({
  app: new Hono().all('*', (c) => proxy(metroOrigin + c.env.incoming.url, { raw: c.req.raw })),
  upgrade: (incoming, socket) =>
    tunnel(request(metroOrigin + incoming.url, { headers: handshakeOf(incoming) }), socket),
})

const library = { books: 200, shows: [{ title: 'Field Notes', episodes: 40 }] }
const server = await startStandIn({ library, port: args.port && args.port + 1 })
console.log(`Test server: ${server.url} (${ACCOUNTS.admin.username} / ${ACCOUNTS.admin.password})`)
await runApp(args, { pages, command: [process.execPath, join(distDir, 'host', 'cli.mjs')] })
process.exit(0)
