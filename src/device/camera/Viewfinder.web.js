import { Refusal } from '@sotto/core/limits'
import { useEffect, useRef } from 'react'
import { openStreams, photograph, recordStreams, stopStream } from './streams'

const sidesOf = (lens) => lens === 'dual' ? ['back', 'front'] : [lens]

const paneStyle = (side) => ({ flex: 1, minHeight: 0, width: '100%', objectFit: 'cover', scale: side === 'front' ? '-1 1' : 'none' })

/** expo-camera's browser view can neither record nor choose between two webcams, so this one holds the streams itself. */
export default function Viewfinder ({ lens, mode, onReady, onError }) {
  const panes = useRef([])

  useEffect(() => {
    const visit = new AbortController()
    const opening = openStreams(sidesOf(lens), mode === 'video')
    const onEnded = () => onError(new Refusal('The camera was disconnected.'))

    function show (stream, index) {
      stream.getVideoTracks()[0].addEventListener('ended', onEnded, { signal: visit.signal })
      return Object.assign(panes.current[index], { srcObject: stream }).play()
    }

    opening.then(async (streams) => {
      visit.signal.throwIfAborted()
      await Promise.all(streams.map(show))
      visit.signal.throwIfAborted()
      onReady({ record: () => recordStreams(streams), takePhoto: () => photograph(panes.current[0]) })
    }).catch((error) => visit.signal.aborted || onError(error))

    return () => {
      visit.abort()
      opening.then((streams) => streams.forEach(stopStream), () => {})
    }
  }, [lens, mode, onReady, onError])

  return sidesOf(lens).map((side, index) => (
    <video key={side} ref={(video) => { panes.current[index] = video }} muted playsInline aria-hidden style={paneStyle(side)} />
  ))
}
