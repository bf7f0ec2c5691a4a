import { Refusal } from '@sotto/core/limits'
import { CameraView } from 'expo-camera'
import { useKeepAwake } from 'expo-keep-awake'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { NativePreviewView } from 'react-native-vision-camera'
import { enterPlaybackMode, enterRecordingMode } from '../audioSession'
import { openDualCamera } from './dualCamera'

// Every browser and phone can preview H.264; an iPhone would choose HEVC.
const H264 = { codec: 'avc1' }

const unavailable = (cause) => new Refusal('The camera didn’t start. Close any other app that is using it.', { cause })

// The cameras and the audio session have one holder at a time, so each viewfinder waits for the last one to let go.
let lastRelease = Promise.resolve()

function SingleCamera ({ lens, mode, onReady, onError }) {
  const view = useRef()
  const camera = {
    takePhoto: async () => ({ ...await view.current.takePictureAsync({ quality: 0.92 }), fileName: 'Photo' }),
    record: () => ({ finished: Promise.all([view.current.recordAsync(H264)]), stop: () => view.current?.stopRecording() })
  }
  return (
    <CameraView
      ref={view}
      facing={lens}
      mode={mode === 'photo' ? 'picture' : 'video'}
      videoQuality='1080p'
      onCameraReady={() => onReady(camera)}
      onMountError={(cause) => onError(unavailable(cause))}
      style={styles.pane}
    />
  )
}

/**
 * The live picture of a `lens` ('back', 'front' or 'dual') in a `mode` ('video' or 'photo'). Mount a new one for each pair.
 * `onReady` gets the camera: `takePhoto()` gives a file, and `record()` gives `{ stop, finished }`, a promise of one file a camera.
 */
export default function Viewfinder (props) {
  const { lens, mode, onReady, onError } = props
  const [held, setHeld] = useState(null)
  useKeepAwake()

  useEffect(() => {
    let isWanted = true
    const fail = (cause) => isWanted && onError(unavailable(cause))
    const taking = lastRelease.then(async () => {
      if (mode === 'video') await enterRecordingMode()
      const dual = isWanted && lens === 'dual' ? await openDualCamera(fail) : null
      setHeld({ dual })
      if (dual && isWanted) onReady(dual)
      return dual
    })
    taking.catch(fail)
    return () => {
      isWanted = false
      lastRelease = taking.then((dual) => dual?.close()).finally(enterPlaybackMode).catch(() => {})
    }
  }, [lens, mode, onReady, onError])

  if (!held) return null
  if (!held.dual) return <SingleCamera {...props} />
  return held.dual.previews.map((preview, index) => (
    <NativePreviewView key={index} previewOutput={preview} resizeMode='cover' implementationMode='compatible' style={styles.pane} />
  ))
}

const styles = StyleSheet.create({ pane: { flex: 1 } })
