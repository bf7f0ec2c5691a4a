import { Stack } from 'expo-router'
import { useLiveChats } from '../../src/hooks/useLiveChats'
import '../../src/outbox/posts'

export default function MemberLayout () {
  useLiveChats()
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name='(tabs)' />
    </Stack>
  )
}
