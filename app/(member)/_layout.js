import { Stack } from 'expo-router'
import { useRealtime } from '../../src/hooks/useRealtime'
import '../../src/outbox/posts'

export default function MemberLayout () {
  useRealtime()
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name='(tabs)' />
    </Stack>
  )
}
