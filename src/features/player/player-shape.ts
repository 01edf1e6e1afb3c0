import type { useLayout } from '@/ui'

/**
 * `stacked`: the cover above the controls. `beside`: the cover at their left.
 * `spread`: beside, with the chapters under the controls. `compact`: the cover is part of the top bar.
 */
export type PlayerShape = 'stacked' | 'beside' | 'spread' | 'compact'

const BESIDE_FROM_WIDTH = 640
const SPREAD_FROM_HEIGHT = 680

export function playerShapeFor({ width, height, short, tiny }: ReturnType<typeof useLayout>): PlayerShape {
  if (tiny || (short && width < BESIDE_FROM_WIDTH)) return 'compact'
  if (width < BESIDE_FROM_WIDTH || width <= height) return 'stacked'
  return height < SPREAD_FROM_HEIGHT ? 'beside' : 'spread'
}

export const isSideBySide = (shape: PlayerShape) => shape === 'beside' || shape === 'spread'
