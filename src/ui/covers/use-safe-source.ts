import { randomUUID } from 'expo-crypto'
import { File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { fetch } from 'expo/fetch'
import { useEffect, useEffectEvent, useState } from 'react'
import type { CoverSource } from './source'

async function seedCache({ uri, headers, cacheKey = uri }: CoverSource, signal: AbortSignal) {
  if (await Image.getCachePathAsync(cacheKey)) return
  const response = await fetch(uri, {
    headers: { ...headers, 'Cache-Control': 'no-store' },
    redirect: 'manual',
    credentials: 'omit',
    signal,
  })
  if (!response.ok || !response.headers.get('content-type')?.startsWith('image/')) {
    throw new Error(`Not a picture: ${response.status}`)
  }
  const file = new File(Paths.cache, randomUUID())
  try {
    await file.write(new Uint8Array(await response.arrayBuffer()))
    await Image.writeToCacheAsync(file.uri, cacheKey)
  } finally {
    if (file.exists) file.delete()
  }
}

/**
 * A phone's image view follows redirects, so it is given no header but the app's name. A picture that needs
 * others is put in its cache first, and the result is null until then.
 */
export function useSafeSource(source: CoverSource, onError?: () => void) {
  const { uri, headers, cacheKey = uri } = source
  const needsHeaders = Object.keys(headers ?? {}).some((name) => name !== 'User-Agent')
  const [seededKey, setSeededKey] = useState<string>()
  const seed = useEffectEvent((signal: AbortSignal) => seedCache(source, signal))
  const failed = useEffectEvent(() => onError?.())

  useEffect(() => {
    if (!needsHeaders) return
    const stopper = new AbortController()
    seed(stopper.signal).then(
      () => stopper.signal.aborted || setSeededKey(cacheKey),
      () => stopper.signal.aborted || failed(),
    )
    return () => stopper.abort()
  }, [needsHeaders, uri, cacheKey])

  if (!needsHeaders) return { uri, cacheKey, headers }
  return seededKey === cacheKey ? { uri, cacheKey } : null
}
