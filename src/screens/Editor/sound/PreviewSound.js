import { useEffect } from 'react'
import { enterPlaybackMode } from '../../../device/audioSession'

export default function PreviewSound () {
  useEffect(() => { enterPlaybackMode() }, [])
  return null
}
