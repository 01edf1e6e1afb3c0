import { useEffect, useRef, type CSSProperties } from 'react'
import type { ArtworkProps } from './source'

const fill: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' }
const cropped: CSSProperties = { ...fill, objectFit: 'cover' }
const BLUR_SIDE = 48

/** The desktop host adds the credentials, so a plain image is enough. */
export function Artwork({ source, blurred, onLoad, onError }: ArtworkProps) {
  if (blurred) return <Blur key={source.uri} uri={source.uri} />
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
      style={cropped}
    />
  )
}

/** Blurs once, on a few pixels. A CSS filter would blur the whole window at every paint. */
function Blur({ uri }: { uri: string }) {
  const canvas = useRef<HTMLCanvasElement>(null)
  useEffect(() => {
    const image = new Image()
    image.referrerPolicy = 'no-referrer'
    image.onload = () => {
      const context = canvas.current?.getContext('2d')
      if (!context) return
      context.filter = `blur(${BLUR_SIDE / 6}px) saturate(1.9)`
      context.drawImage(image, -BLUR_SIDE / 3, -BLUR_SIDE / 3, (BLUR_SIDE * 5) / 3, (BLUR_SIDE * 5) / 3)
    }
    image.src = uri
  }, [uri])
  return <canvas ref={canvas} width={BLUR_SIDE} height={BLUR_SIDE} style={fill} />
}
