import { useLocalSearchParams } from 'expo-router'
import MemberProfile from '../../../src/screens/Profile/MemberProfile'

export default function UserRoute () {
  return <MemberProfile handle={useLocalSearchParams().handle} />
}
