const NAVIGATION_WIDTH = { phone: 0, rail: 88, sidebar: 240 }
export const GUTTER = { phone: 20, rail: 32, sidebar: 40 }
const CRAMPED_BELOW_WIDTH = 260
const SHORT_BELOW_HEIGHT = 500
const SHORT_RAIL_FROM_WIDTH = 560
const TINY_BELOW_HEIGHT = { phone: 420, rail: 280, sidebar: 0 }

function modeFor(width: number, short: boolean): keyof typeof GUTTER {
  if (short) return width < SHORT_RAIL_FROM_WIDTH ? 'phone' : 'rail'
  return width < 700 ? 'phone' : width < 1100 ? 'rail' : 'sidebar'
}

export function layoutFor(width: number, height: number, fontScale: number, sideInsets: number) {
  const short = height < SHORT_BELOW_HEIGHT
  const mode = modeFor(width, short)
  const navigationWidth = NAVIGATION_WIDTH[mode]
  const contentWidth = width - navigationWidth - sideInsets
  return {
    mode,
    wide: mode !== 'phone',
    /** A phone on its side: bars and headings give their height to the content. */
    short,
    /** Room for a player, and hardly for a library. */
    tiny: height < TINY_BELOW_HEIGHT[mode],
    /** Large text on a narrow screen: words need the room that other things have beside them. */
    cramped: contentWidth / fontScale < CRAMPED_BELOW_WIDTH,
    width,
    height,
    fontScale,
    navigationWidth,
    contentWidth,
    gutter: GUTTER[short ? 'phone' : mode],
  }
}
