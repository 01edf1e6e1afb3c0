import * as v from 'valibot'
import type { Tokens } from '../api/auth'
import type { Foundation } from '../foundation'
import { createTurns } from '../async/one-at-a-time'
import type { CustomHeader } from './custom-headers'

/** A refresh token that the server has yet to revoke, and the addresses that could have it at the sign-out. */
export type Unrevoked = v.InferOutput<typeof unrevokedSchema>

/** One account's secrets. Every call rejects while the keychain is locked or broken. */
export interface SecretStorage {
  readTokens(): Promise<Tokens | null>
  writeTokens(tokens: Tokens | null): Promise<void>
  readHeaders(): Promise<CustomHeader[]>
  writeHeaders(headers: CustomHeader[]): Promise<void>
  readUnrevoked(): Promise<Unrevoked | null>
  writeUnrevoked(unrevoked: Unrevoked | null): Promise<void>
}

const tokensSchema = v.object({ accessToken: v.string(), refreshToken: v.nullable(v.string()) })
const unrevokedSchema = v.object({ refreshToken: v.string(), addresses: v.array(v.string()) })
const headersSchema = v.array(
  v.object({ name: v.string(), value: v.string(), address: v.optional(v.string()) }),
)

export function createSecretStorage({ ports: { secrets } }: Foundation, accountId: string): SecretStorage {
  const inTurn = createTurns()

  async function read<Value>(name: string, schema: v.GenericSchema<unknown, Value>) {
    const json = await secrets.get(`${name}.${accountId}`)
    const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json)
    return parsed.success ? parsed.output : null
  }

  // In order, so that a slow save of refreshed tokens cannot undo a sign-out.
  function write(name: string, value: object | null) {
    const key = `${name}.${accountId}`
    return inTurn(() => (value ? secrets.set(key, JSON.stringify(value)) : secrets.remove(key)))
  }

  return {
    readTokens: () => read('tokens', tokensSchema),
    writeTokens: (tokens) => write('tokens', tokens),
    readHeaders: async () => (await read('headers', headersSchema)) ?? [],
    writeHeaders: (headers) => write('headers', headers.length > 0 ? headers : null),
    readUnrevoked: () => read('unrevoked', unrevokedSchema),
    writeUnrevoked: (unrevoked) => write('unrevoked', unrevoked),
  }
}
