import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { useFonts } from 'expo-font'
import { usePathname } from 'expo-router'
import { hideAsync } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { persistOptions, queryClient } from '../../api/queryClient'
import { COLUMN_WIDTH } from '../../consts'
import { loadSession } from '../../session'
import { AlwaysDark, ChosenTheme, themedStyles } from '../../theme'
import { FONT_FILES } from '../../theme/fonts'
import Dialogs from './components/Dialogs'
import Toasts from './components/Toasts'

function useIsReady () {
  const [hasFonts, fontError] = useFonts(FONT_FILES)
  const [hasSession, setHasSession] = useState(false)
  const isReady = hasSession && Boolean(hasFonts || fontError)
  useEffect(() => { loadSession().finally(() => setHasSession(true)) }, [])
  useEffect(() => { if (isReady) hideAsync() }, [isReady])
  return isReady
}

const DARK_SCREENS = /^\/(camera|record|editor)/

function OverScreens () {
  return (
    <AlwaysDark when={DARK_SCREENS.test(usePathname())}>
      <Dialogs />
      <Toasts />
    </AlwaysDark>
  )
}

function Column ({ children }) {
  const styles = useStyles()
  const isReady = useIsReady()
  return (
    <GestureHandlerRootView style={styles.window}>
      <View style={styles.column}>
        {isReady && children}
        <OverScreens />
      </View>
    </GestureHandlerRootView>
  )
}

/** What every screen stands on: the theme, fonts, session, cached lists, dialogs and toasts. */
export default function Shell ({ children }) {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <KeyboardProvider>
        <ChosenTheme>
          <Column>{children}</Column>
        </ChosenTheme>
      </KeyboardProvider>
    </PersistQueryClientProvider>
  )
}

const useStyles = themedStyles((theme) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: theme.surface },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden', backgroundColor: theme.background }
}))
