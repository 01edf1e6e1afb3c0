import type { ConnectionStatus } from '../api/connection'
import type { Foundation } from '../foundation'
import { addressesOf, type Account } from '../model/account'

/** For pasting into a bug report, so it leaves out usernames and labels. */
export function writeDiagnostics(
  { ports, log }: Foundation,
  servers: { account: Account; status: ConnectionStatus; clockOffsetMs: number }[],
): string {
  const { device, secrets } = ports
  const describe = ({ account, status, clockOffsetMs }: (typeof servers)[number]) =>
    [
      `server ${account.id.slice(0, 8)}: version ${account.serverVersion}`,
      status,
      account.method,
      addressesOf(account)
        .map((url) => url.split(':')[0])
        .join(' and '),
      account.hasHeaders ? 'custom headers' : 'no custom headers',
      `clock offset ${clockOffsetMs} ms`,
    ].join(', ')
  return [
    `app ${device.appVersion} on ${device.platform} (${device.model})`,
    `connection ${device.connection.get()}, ${secrets.survivesRestart ? 'keychain' : 'no keychain'}`,
    ...servers.map(describe),
    '',
    log.text(),
  ].join('\n')
}
