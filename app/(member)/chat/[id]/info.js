import { useLocalSearchParams } from 'expo-router'
import ChatInfo from '../../../../src/screens/ChatInfo'

export default function ChatInfoRoute () {
  return <ChatInfo id={useLocalSearchParams().id} />
}
