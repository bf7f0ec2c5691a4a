import { useLocalSearchParams } from 'expo-router'
import Camera from '../../../src/screens/Camera'

export default function RecordRoute () {
  const { draftId, duet } = useLocalSearchParams()
  return <Camera draftId={draftId} duetClipId={duet} />
}
