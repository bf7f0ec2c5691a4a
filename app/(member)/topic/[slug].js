import { useLocalSearchParams } from 'expo-router'
import Topic from '../../../src/screens/Topic'

export default function TopicRoute () {
  return <Topic slug={useLocalSearchParams().slug} />
}
