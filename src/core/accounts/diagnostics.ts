import type { Connection } from '../api/connection'
import type { Foundation } from '../foundation'
import { addressesOf, type Account } from '../model/account'

/** For pasting into a bug report, so it leaves out usernames and labels. */
export function writeDiagnostics(
  { ports, log }: Foundation,
  accounts: readonly Account[],
  connectionOf: (accountId: string) => Connection,
): string {
  const { device, secrets } = ports
  const describe = (account: Account) =>
    [
      `server ${account.id.slice(0, 8)}: version ${account.serverVersion}`,
      connectionOf(account.id).status.get(),
      account.method,
      addressesOf(account)
        .map((url) => url.split(':')[0])
        .join(' and '),
      account.hasHeaders ? 'custom headers' : 'no custom headers',
      `clock offset ${connectionOf(account.id).serverNowMs() - ports.clock.nowMs()} ms`,
    ].join(', ')
  return [
    `app ${device.appVersion} on ${device.platform} (${device.model})`,
    `connection ${device.connection.get()}, ${secrets.survivesRestart ? 'keychain' : 'no keychain'}`,
    ...accounts.map(describe),
    '',
    log.text(),
  ].join('\n')
}
