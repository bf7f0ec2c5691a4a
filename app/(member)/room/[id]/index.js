import { useLocalSearchParams } from 'expo-router'
import Room from '../../../../src/screens/Room'

export default function RoomRoute () {
  return <Room id={useLocalSearchParams().id} />
}
