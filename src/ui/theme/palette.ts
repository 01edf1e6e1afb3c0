const light = {
  ground: '#F1F2F3',
  surface: '#FFFFFF',
  sunken: '#E4E6E9',
  rule: '#D3D6DA',
  outline: '#7B7F87',
  ink: '#1A1B1E',
  inkSoft: '#565A61',
  accent: '#7A1F2B',
  onAccent: '#FFFFFF',
  accentWash: '#EEDFE1',
  danger: '#B02A12',
  pressed: 'rgba(26,27,30,0.11)',
  track: 'rgba(26,27,30,0.14)',
  scrim: 'rgba(14,14,16,0.5)',
}

export type Colors = typeof light

const dark: Colors = {
  ground: '#131416',
  surface: '#1D1F22',
  sunken: '#2A2D31',
  rule: '#35383D',
  outline: '#7D828A',
  ink: '#ECEDEF',
  inkSoft: '#A6AAB1',
  accent: '#EE9AA0',
  onAccent: '#2B0A0E',
  accentWash: '#3A2428',
  danger: '#FFA285',
  pressed: 'rgba(236,237,239,0.13)',
  track: 'rgba(236,237,239,0.18)',
  scrim: 'rgba(0,0,0,0.65)',
}

/** Pixels that are off give no light in a dark room. */
const black: Colors = {
  ...dark,
  ground: '#000000',
  surface: '#000000',
  sunken: '#1D1F22',
  scrim: 'rgba(0,0,0,0.8)',
}

export type ThemeName = 'light' | 'dark' | 'black'
export type ThemeChoice = ThemeName | 'system'

export interface Theme {
  name: ThemeName
  dark: boolean
  colors: Colors
}

export const themes = {
  light: { name: 'light', dark: false, colors: light },
  dark: { name: 'dark', dark: true, colors: dark },
  black: { name: 'black', dark: true, colors: black },
} satisfies Record<ThemeName, Theme>

/** How much of a cover shows through a backdrop. The tinted themes stay readable over any artwork. */
export const TINT_OPACITY = 0.28

export const tintedThemes = {
  light: { ...themes.light, colors: { ...light, inkSoft: '#383B40', accent: '#741C28', danger: '#751A09' } },
  dark: { ...themes.dark, colors: { ...dark, inkSoft: '#CDD0D5', accent: '#F6BEC2', danger: '#FFC2AE' } },
} satisfies Record<string, Theme>

export const CLOTHS = [
  '#6E2230',
  '#23405C',
  '#2C4F41',
  '#7A4A1D',
  '#46355E',
  '#1F5157',
  '#7C3823',
  '#3B4048',
] as const
export const FOIL = '#F3E7CB'

export const bindingTheme: Theme = {
  ...themes.dark,
  colors: { ...dark, ink: FOIL, inkSoft: FOIL, accent: FOIL, track: `${FOIL}55` },
}

export function clothFor(title: string) {
  let hash = 0
  for (let at = 0; at < title.length; at++) hash = (hash * 31 + title.charCodeAt(at)) % 65_521
  return CLOTHS[hash % CLOTHS.length] ?? CLOTHS[0]
}
