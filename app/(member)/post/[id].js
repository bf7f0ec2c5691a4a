import { useLocalSearchParams } from 'expo-router'
import Post from '../../../src/screens/Post'

export default function PostRoute () {
  return <Post id={useLocalSearchParams().id} />
}
