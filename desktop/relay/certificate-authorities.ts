import { execFile } from 'node:child_process'
import { readFile } from 'node:fs/promises'
import tls from 'node:tls'

const LINUX_BUNDLES = [
  '/etc/ssl/certs/ca-certificates.crt',
  '/etc/pki/tls/certs/ca-bundle.crt',
  '/etc/ssl/ca-bundle.pem',
  '/etc/ssl/cert.pem',
]
const LIST_WINDOWS_ROOTS =
  'Get-ChildItem Cert:\\CurrentUser\\Root | ForEach-Object { [Convert]::ToBase64String($_.RawData) }'

/** A command's output, or null when it fails. */
type Run = (command: string, args: string[], input?: string) => Promise<string | null>

const runCommand: Run = (command, args, input) =>
  new Promise((resolve) => {
    const options = { maxBuffer: 32 * 1024 * 1024, timeout: 10_000, windowsHide: true }
    const child = execFile(command, args, options, (error, output) => resolve(error ? null : output))
    child.stdin?.on('error', () => {}).end(input)
  })

const certificatesIn = (text: string | null): string[] =>
  text?.match(/-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g) ?? []

async function readBundles(files: (string | undefined)[]): Promise<string[]> {
  const texts = await Promise.all(
    files.map((file) => (file ? readFile(file, 'utf8').catch(() => null) : null)),
  )
  return texts.flatMap(certificatesIn)
}

/** The user's view of the store includes the machine's roots. */
export async function windowsAuthorities(run: Run): Promise<string[]> {
  const output = await run('powershell.exe', [
    '-NoProfile',
    '-NonInteractive',
    '-Command',
    LIST_WINDOWS_ROOTS,
  ])
  return (output?.match(/\S+/g) ?? []).map(
    (base64) =>
      `-----BEGIN CERTIFICATE-----\n${base64.replace(/.{64}(?=.)/g, '$&\n')}\n-----END CERTIFICATE-----`,
  )
}

/** A keychain also holds certificates that nobody has trusted, so the system is asked about each. */
export async function macAuthorities(run: Run): Promise<string[]> {
  const trusted = []
  for (const pem of certificatesIn(await run('/usr/bin/security', ['find-certificate', '-a', '-p']))) {
    const verdict = await run(
      '/usr/bin/security',
      ['verify-cert', '-c', '/dev/stdin', '-p', 'ssl', '-l', '-L'],
      pem,
    )
    if (verdict !== null) trusted.push(pem)
  }
  return trusted
}

async function systemAuthorities(): Promise<string[]> {
  if (process.platform !== 'win32' && process.platform !== 'darwin') {
    return readBundles([process.env.SSL_CERT_FILE, ...LINUX_BUNDLES])
  }
  // Node reads these stores itself from 22.15.
  if ('getCACertificates' in tls && typeof tls.getCACertificates === 'function') {
    return tls.getCACertificates('system')
  }
  return process.platform === 'win32' ? windowsAuthorities(runCommand) : macAuthorities(runCommand)
}

/** Node's public authorities and those that this system trusts, which Node ignores by default. */
export async function loadTrust(): Promise<tls.SecureContext> {
  const extra = await readBundles([process.env.NODE_EXTRA_CA_CERTS])
  const ca = new Set([...tls.rootCertificates, ...extra, ...(await systemAuthorities())])
  return tls.createSecureContext({ ca: [...ca] })
}
