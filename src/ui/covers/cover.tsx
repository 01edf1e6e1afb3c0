import { StyleSheet, Text as NativeText, View } from 'react-native'
import { host } from '../host'
import { FOIL, clothFor } from '../theme/palette'
import { radius } from '../theme/tokens'
import { Artwork } from './artwork'
import type { CoverSource } from './source'
import { useArtwork } from './use-artwork'

export interface CoverProps {
  source: CoverSource | null | undefined
  /** A smaller picture that is likely to be cached. It shows until `source` arrives, or if it fails. */
  preview?: CoverSource | null
  title: string
  /** The side of the square that the cover stands in. */
  size: number
  kind?: 'book' | 'podcast'
  /** Casts a shadow, for the one large cover of a screen. */
  raised?: boolean
}

const styles = StyleSheet.create({
  stand: { justifyContent: 'flex-end' },
  centred: { alignItems: 'center' },
  boards: { overflow: 'hidden', borderRadius: radius.md },
  book: { borderTopLeftRadius: radius.sm, borderBottomLeftRadius: radius.sm },
  raised: { boxShadow: '0 12px 32px rgba(0,0,0,0.28), 0 2px 6px rgba(0,0,0,0.18)' },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: '5.5%',
    backgroundImage:
      'linear-gradient(90deg, rgba(0,0,0,0.22) 0%, rgba(255,255,255,0.2) 22%, rgba(0,0,0,0.26) 52%, rgba(255,255,255,0.14) 68%, rgba(255,255,255,0) 100%)',
  },
})

/** Decoration only: whatever holds a cover gives the name. */
export function Cover({ source, preview, title, size, kind = 'book', raised }: CoverProps) {
  const full = useArtwork(source?.uri)
  const small = useArtwork(preview?.uri)
  const ratio = full.ratio === 1 ? small.ratio : full.ratio
  const shape = { width: size * Math.min(1, ratio), height: size / Math.max(1, ratio) }
  // Until its picture arrives, a cover is a plain binding.
  const binding = { backgroundColor: `${clothFor(title)}99` }

  return (
    <View aria-hidden style={[styles.stand, raised && styles.centred, { width: size, height: size }]}>
      <View style={[styles.boards, kind === 'book' && styles.book, raised && styles.raised, shape, binding]}>
        {(!source || full.failed) && <Cloth title={title} size={size} />}
        {preview && small.trying && (
          <Artwork source={preview} onLoad={small.onLoad} onError={small.onError} />
        )}
        {source && full.trying && <Artwork source={source} onLoad={full.onLoad} onError={full.onError} />}
        {kind === 'book' && <View style={styles.spine} />}
      </View>
    </View>
  )
}

function Cloth({ title, size }: { title: string; size: number }) {
  const small = size < 88
  const fontSize = size * (small ? 0.46 : title.length > 36 ? 0.088 : 0.108)
  return (
    <View style={[cloth.cloth, { backgroundColor: clothFor(title), padding: small ? 0 : size * 0.1 }]}>
      <View style={[cloth.stamp, !small && cloth.framed]}>
        <NativeText
          allowFontScaling={false}
          numberOfLines={4}
          style={[cloth.title, { fontSize, lineHeight: fontSize * 1.3 }]}
        >
          {small ? Array.from(title.trim())[0]?.toUpperCase() : title}
        </NativeText>
      </View>
    </View>
  )
}

const cloth = StyleSheet.create({
  cloth: { flex: 1 },
  stamp: { flex: 1, justifyContent: 'center' },
  framed: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: `${FOIL}66`, marginLeft: '4%' },
  title: { color: FOIL, fontFamily: host.serifFamily, textAlign: 'center' },
})
