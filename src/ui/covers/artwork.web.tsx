import type { CSSProperties } from 'react'
import type { ArtworkProps } from './source'

const sharp: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
}
// Blurring a small picture and enlarging it costs far less than blurring a window.
const blur: CSSProperties = {
  ...sharp,
  inset: '45%',
  width: '10%',
  height: '10%',
  filter: 'blur(max(8px, 1.5vw)) saturate(1.7)',
  scale: 18,
}

/** The desktop host adds the credentials, so a plain image is enough. */
export function Artwork({ source, blurred, onLoad, onError }: ArtworkProps) {
  return (
    <img
      key={source.uri}
      src={source.uri}
      alt=""
      decoding="async"
      draggable={false}
      referrerPolicy="no-referrer"
      onLoad={({ currentTarget }) => onLoad?.(currentTarget.naturalWidth, currentTarget.naturalHeight)}
      onError={onError}
      style={blurred ? blur : sharp}
    />
  )
}
