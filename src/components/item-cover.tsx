import { useCallback, useSyncExternalStore } from 'react'
import type { MediaType } from '@/core/model/item'
import { keyOf, type ItemRef } from '@/core/model/refs'
import { Cover, type CoverSource } from '@/ui'
import { useCore } from '@/hooks/core-context'
import { useRowPart } from '@/hooks/use-value'

/** Up to here the lists' cover serves, which is already on the device. The server takes a moment to make another. */
const LARGE_FROM = 240

export function useCoverSource(
  ref: ItemRef,
  coverVersion: number | null,
  size: 'small' | 'large',
): CoverSource | null {
  const { accounts, downloads, items } = useCore()
  const route = accounts.rows.get(ref.accountId) && accounts.connection(ref.accountId).routeVersion
  // Both sources change outside React: one with the address and token, the other with the download.
  useSyncExternalStore(
    useCallback((notify: () => void) => route?.listen(notify) ?? (() => {}), [route]),
    () => route?.get(),
  )
  useRowPart(downloads.rows, keyOf(ref), () => downloads.cover(ref)?.uri)
  return items.cover(ref, coverVersion, size)
}

interface Props {
  itemRef: ItemRef
  coverVersion: number | null
  title: string
  size: number
  mediaType: MediaType
  raised?: boolean
}

export function ItemCover({ itemRef, coverVersion, mediaType, ...cover }: Props) {
  const source = useCoverSource(itemRef, coverVersion, cover.size > LARGE_FROM ? 'large' : 'small')
  const small = useCoverSource(itemRef, coverVersion, 'small')
  return (
    <Cover source={source} preview={small?.uri === source?.uri ? null : small} kind={mediaType} {...cover} />
  )
}
