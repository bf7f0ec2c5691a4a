import { useLocalSearchParams } from 'expo-router'
import Chat from '../../../../src/screens/Chat'

export default function ChatRoute () {
  const { id } = useLocalSearchParams()
  return <Chat key={id} id={id} />
}
