import { useAtomValue } from 'jotai'
import { createContext, use } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import { themeChoiceAtom } from '../state'
import { DARK, LIGHT } from './palettes'

export { RADIUS, TYPE } from './scale'

const ThemeContext = createContext(LIGHT)

export const useTheme = () => use(ThemeContext)

export function ChosenTheme ({ children }) {
  const system = useColorScheme()
  const choice = useAtomValue(themeChoiceAtom)
  return <ThemeContext value={(choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT}>{children}</ThemeContext>
}

export function AlwaysDark ({ when = true, children }) {
  const outer = useTheme()
  return <ThemeContext value={when ? DARK : outer}>{children}</ThemeContext>
}

/** Turns a style factory into a hook. Each theme's sheet is built once. */
export function themedStyles (factory) {
  const sheets = new Map()
  return function useStyles () {
    const theme = useTheme()
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(factory(theme)))
    return sheets.get(theme)
  }
}
