import { createHash } from 'node:crypto'

export { randomUUID } from 'node:crypto'
export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' }
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' }

export async function digestStringAsync(algorithm, text, { encoding = 'hex' } = {}) {
  return createHash(algorithm.replace('-', '')).update(text).digest(encoding)
}
