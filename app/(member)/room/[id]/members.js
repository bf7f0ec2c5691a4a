import { useLocalSearchParams } from 'expo-router'
import RoomMembers from '../../../../src/screens/RoomMembers'

export default function RoomMembersRoute () {
  return <RoomMembers id={useLocalSearchParams().id} />
}
