import { createContext, useContext } from 'react'
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native'
import { themes, type Theme } from './palette'

export const ThemeContext = createContext<Theme>(themes.light)

export const useTheme = () => useContext(ThemeContext)

/** Returns a hook for a style sheet that is built once per theme. */
export function makeStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => T,
) {
  const sheets = new WeakMap<Theme, Readonly<T>>()
  function sheetFor(theme: Theme) {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme))
    sheets.set(theme, sheet)
    return sheet
  }
  return function useStyles() {
    return sheetFor(useTheme())
  }
}
