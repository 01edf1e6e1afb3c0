export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const
export const radius = { sm: 2, md: 4 } as const

/** The smallest side of anything that can be pressed. */
export const TARGET = 48
export const MOTION_MS = 180
export const READING_WIDTH = 720
export const RAISED = '0 6px 24px rgba(0,0,0,0.22)'

export const typeScale = {
  display: { size: 28, line: 38, face: 'serif' },
  title: { size: 24, line: 33, face: 'serif' },
  section: { size: 19, line: 26, face: 'serif' },
  book: { size: 16, line: 22, face: 'serif' },
  tile: { size: 14, line: 19, face: 'serif' },
  body: { size: 16, line: 23, face: 'regular' },
  label: { size: 15, line: 20, face: 'strong' },
  small: { size: 14, line: 20, face: 'regular' },
  tab: { size: 11, line: 14, face: 'regular' },
  caption: { size: 12, line: 16, face: 'regular' },
} as const

export type TextVariant = keyof typeof typeScale
