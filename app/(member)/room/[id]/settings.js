import { useLocalSearchParams } from 'expo-router'
import RoomSettings from '../../../../src/screens/RoomSettings'

export default function RoomSettingsRoute () {
  return <RoomSettings id={useLocalSearchParams().id} />
}
