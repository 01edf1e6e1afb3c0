import { ACCOUNTS } from '../../demo-server/options'
import { ADDRESS } from './world'

/** Signs in as some other app would, and gives a function that calls the server. */
export async function signInAsClient(server) {
  const headers = { 'content-type': 'application/json', authorization: '' }
  const call = (method: string, path: string, body?: object) =>
    server.fetch(`${ADDRESS}${path}`, { method, headers, body: JSON.stringify(body) })
  const { user } = await (await call('POST', '/login', ACCOUNTS.listener)).json()
  headers.authorization = `Bearer ${user.accessToken}`
  return call
}
