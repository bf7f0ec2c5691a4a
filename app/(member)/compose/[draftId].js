import { useLocalSearchParams } from 'expo-router'
import Composer from '../../../src/screens/Composer'

export default function ComposerRoute () {
  return <Composer draftId={useLocalSearchParams().draftId} />
}
