import { makeStyles } from '../theme/theme'
import { radius } from '../theme/tokens'

export const useTrackStyles = makeStyles(({ colors }) => ({
  area: { flex: 1, justifyContent: 'center' },
  track: { height: 4, backgroundColor: colors.track, pointerEvents: 'none' },
  fill: { height: 4, backgroundColor: colors.accent },
  /** Hangs on the end of the fill, so that one width moves both. */
  thumb: {
    position: 'absolute',
    top: -8,
    right: -3,
    width: 6,
    height: 20,
    borderRadius: radius.sm,
    backgroundColor: colors.accent,
  },
  held: { transform: [{ scale: 1.4 }] },
}))
