import { StyleSheet, View } from 'react-native'
import type { IconName } from '../controls/glyphs'
import { Icon } from '../controls/icon'
import { ProgressBar } from '../controls/progress'
import { Tap, type TapProps } from '../controls/tap'
import { Text } from '../text/text'
import { useTheme } from '../theme/theme'
import { radius, space, typeScale } from '../theme/tokens'
import { Cover, type CoverProps } from './cover'

interface Props
  extends
    Omit<CoverProps, 'raised'>,
    Pick<TapProps, 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'> {
  subtitle?: string
  /** From 0 to 1. The bar shows above 0. */
  progress?: number
  /** A small mark before the subtitle, such as `finished` or `downloaded`. */
  badge?: IconName
  /** The accessible name. It must start with the title. */
  label?: string
  /** For what cannot be used now. The words only soften, so that they stay readable. */
  dimmed?: boolean
  onPress: () => void
}

const CAPTION_GAP = 10

export const tileHeight = (size: number, fontScale: number) =>
  Math.ceil(size + CAPTION_GAP + 2 + (2 * typeScale.tile.line + typeScale.caption.line) * fontScale)

export function Tile(props: Props) {
  const { subtitle, progress = 0, badge, label, dimmed, source, preview, title, size, kind, ...tap } = props
  const { colors } = useTheme()
  const cover = { source, preview, title, size, kind }
  return (
    <Tap
      aria-label={label ?? (subtitle ? `${cover.title}, ${subtitle}` : cover.title)}
      feedback="dim"
      {...tap}
      style={[styles.tile, { width: cover.size }]}
    >
      <Cover {...cover} />
      {dimmed && <View style={[styles.veil, { height: size, backgroundColor: colors.ground }]} />}
      {progress > 0 && <ProgressBar value={progress} style={[styles.progress, { top: cover.size + 3 }]} />}
      <Text variant="tile" tone={dimmed ? 'soft' : 'ink'} numberOfLines={2} style={styles.title}>
        {cover.title}
      </Text>
      <View style={styles.second}>
        {badge && <Icon name={badge} size={13} tone="accent" />}
        <Text variant="caption" tone="soft" numberOfLines={1} style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
    </Tap>
  )
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.md, outlineOffset: 3 },
  veil: { position: 'absolute', left: 0, right: 0, opacity: 0.65 },
  progress: { position: 'absolute', left: 0, right: 0 },
  title: { marginTop: CAPTION_GAP },
  second: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: 2 },
  subtitle: { flex: 1 },
})
