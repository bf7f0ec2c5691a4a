import { useLocalSearchParams } from 'expo-router'
import Editor from '../../../src/screens/Editor'

export default function EditorRoute () {
  return <Editor draftId={useLocalSearchParams().draftId} />
}
