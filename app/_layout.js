import { Stack } from 'expo-router'
import { useAtomValue } from 'jotai'
import Shell from '../src/screens/Shell'
import { sessionAtom } from '../src/state'

export { default as ErrorBoundary } from '../src/screens/Crash'

export default function RootLayout () {
  const isMember = Boolean(useAtomValue(sessionAtom)?.isConfirmed)
  return (
    <Shell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isMember}>
          <Stack.Screen name='(member)' />
        </Stack.Protected>
        <Stack.Protected guard={!isMember}>
          <Stack.Screen name='welcome' />
          <Stack.Screen name='restore' />
        </Stack.Protected>
      </Stack>
    </Shell>
  )
}
