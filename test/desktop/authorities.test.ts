import { execFileSync, spawnSync } from 'node:child_process'
import { X509Certificate } from 'node:crypto'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { createServer } from 'node:https'
import { join } from 'node:path'
import { rootCertificates } from 'node:tls'
import { expect, onTestFinished, test, vi } from 'vitest'
import { macAuthorities, windowsAuthorities } from '../../desktop/relay/certificate-authorities'
import { openWindow, tempDir, testHost } from './support'

const canMakeCertificates = process.platform === 'linux' && !spawnSync('openssl', ['version']).error

test.runIf(canMakeCertificates)(
  'a private authority is refused by name until the system trusts it',
  async () => {
    const cwd = await tempDir()
    const issue = (name: string, rest: string) => {
      const fresh = `-newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout ${name}.key -out ${name}.pem`
      execFileSync('openssl', `req -x509 ${fresh} -subj /CN=${name} ${rest}`.split(' '), {
        cwd,
        stdio: 'ignore',
      })
    }
    issue('authority', '-days 2')
    issue('server', '-CA authority.pem -CAkey authority.key -addext subjectAltName=IP:127.0.0.1')
    const [key, cert] = ['server.key', 'server.pem'].map((name) => readFileSync(join(cwd, name)))
    const server = createServer({ key, cert }, (_, response) => response.end('secure')).listen(0, '127.0.0.1')
    await once(server, 'listening')
    onTestFinished(() => {
      vi.unstubAllEnvs()
      server.close().closeAllConnections()
    })
    const window = await openWindow((await testHost()).url)
    await window.route(`https://127.0.0.1:${server.address().port}`)

    expect((await window.api('/status')).text).toContain('UNABLE_TO_VERIFY_LEAF_SIGNATURE')
    vi.stubEnv('SSL_CERT_FILE', join(cwd, 'authority.pem'))
    expect((await window.api('/status')).text).toBe('secure')
  },
)

test('Windows’ list of roots is read as certificates', async () => {
  const roots = rootCertificates.slice(0, 3).map((pem) => new X509Certificate(pem).raw)
  const found = await windowsAuthorities(async () =>
    roots.map((raw) => `${raw.toString('base64')}\r\n`).join(''),
  )
  expect(found.map((pem) => new X509Certificate(pem).raw)).toEqual(roots)
})

test('a certificate that is in a Mac’s keychain but not trusted is left out', async () => {
  const [trusted, untrusted] = rootCertificates.map((pem) => pem.trim())
  const security = async (_, [verb]: string[], input?: string) =>
    verb === 'find-certificate' ? `${untrusted}\n${trusted}\n` : input === trusted ? '' : null
  expect(await macAuthorities(security)).toEqual([trusted])
})
