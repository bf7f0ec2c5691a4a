import { useIsFocused } from 'expo-router'

/** Query options that rest while their screen is covered, and refresh when the user comes back to it. */
export const useWhileFocused = (options) => ({ ...options, subscribed: useIsFocused() })
