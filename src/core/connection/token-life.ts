import * as v from 'valibot'

const LONGEST_MARGIN_MS = 10 * 60_000
const IN_TRANSIT_MS = 2_000
const claimsSchema = v.pipe(v.string(), v.parseJson(), v.object({ iat: v.number(), exp: v.number() }))

/** A token is `ageing` for its last third, or ten minutes if that is less. One that tells no expiry is `fresh`. */
export function tokenLife(token: string, serverNowMs: number): 'fresh' | 'ageing' | 'spent' {
  const claims = claimsOf(token)
  if (!claims) return 'fresh'
  const leftMs = claims.exp * 1000 - serverNowMs
  const marginMs = Math.min(((claims.exp - claims.iat) * 1000) / 3, LONGEST_MARGIN_MS)
  if (leftMs > marginMs) return 'fresh'
  return leftMs > IN_TRANSIT_MS ? 'ageing' : 'spent'
}

function claimsOf(token: string) {
  try {
    const unpadded = token.split('.')[1] ?? ''
    const payload = unpadded.padEnd(Math.ceil(unpadded.length / 4) * 4, '=')
    return v.parse(claimsSchema, atob(payload.replace(/-/g, '+').replace(/_/g, '/')))
  } catch {
    return null
  }
}
