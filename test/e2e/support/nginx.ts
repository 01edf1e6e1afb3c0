import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { connect, createServer, type AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect } from '@playwright/test'

export const GATE = { name: 'X-Gate', value: 'open-sesame' }

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

const isListening = (port: number) =>
  once(connect(port, '127.0.0.1').end(), 'connect').then(
    () => true,
    () => false,
  )

function issueCertificates(cwd: string) {
  const issue = (name: string, more: string) => {
    const key = `-newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout ${name}.key`
    const args = `req -x509 -days 2 -subj /CN=${name} ${key} -out ${name}.pem ${more}`
    execFileSync('openssl', args.trim().split(' '), { cwd, stdio: 'pipe' })
  }
  issue('authority', '')
  issue('site', '-CA authority.pem -CAkey authority.key -addext subjectAltName=IP:127.0.0.1')
}

const configOf = (port: number, upstream: string) => `
daemon off; master_process off; pid nginx.pid; events {}
http {
  log_format brief '$status $http_x_gate $request_method $request_uri';
  access_log access.log brief;
  ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((kind) => `${kind}_temp_path temp;`).join(' ')}
  map $http_upgrade $connection_kind { default upgrade; '' close; }
  server {
    listen 127.0.0.1:${port} ssl;
    ssl_certificate site.pem;
    ssl_certificate_key site.key;
    location /basic/ { auth_basic Private; auth_basic_user_file /dev/null; }
    location = /sorry { internal; return 404 '<html>Sorry</html>'; }
    location /books/ {
      if ($http_x_gate != "${GATE.value}") { return 403; }
      proxy_pass ${upstream}/;
      proxy_http_version 1.1;
      proxy_buffering off;
      proxy_intercept_errors on;
      error_page 404 /sorry;
      proxy_set_header Upgrade $http_upgrade;
      proxy_set_header Connection $connection_kind;
    }
  }
}`

/** nginx on loopback, with TLS from a new authority. It serves `upstream` under /books to those with the header. */
export async function startNginx(upstream: string) {
  const dir = await mkdtemp(join(tmpdir(), 'audiobook-client-nginx-'))
  const port = await freePort()
  issueCertificates(dir)
  await writeFile(join(dir, 'nginx.conf'), configOf(port, upstream.replace(/\/$/, '')))
  const env = { PATH: `${process.env.PATH}:/usr/sbin` }
  const nginx = spawn('nginx', ['-p', dir, '-c', 'nginx.conf', '-e', 'stderr'], { env, stdio: 'inherit' })
  const ended = once(nginx, 'exit')
  await once(nginx, 'spawn')
  await expect.poll(() => isListening(port)).toBe(true)
  return {
    origin: `https://127.0.0.1:${port}`,
    authorityFile: join(dir, 'authority.pem'),
    /** Status, the header's value or a dash, method and path of each request so far. */
    requests: async () => (await readFile(join(dir, 'access.log'), 'utf8')).trim().split('\n'),
    async close() {
      nginx.kill()
      await ended
      await rm(dir, { recursive: true })
    },
  }
}
