import { router } from 'expo-router'
import IconButton from './ui/IconButton'

export default function RoomsButton () {
  return <IconButton icon='people-circle-outline' size={26} label='Rooms' onPress={() => router.push('/rooms')} />
}
