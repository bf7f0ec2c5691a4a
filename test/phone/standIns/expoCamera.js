import { Component } from 'react'
import { cacheFile } from './fileSystem'

/* A captured file holds, as JSON, what probing it would find. Recorders run on `performance.now()`, so fake timers move them. */

export const cameraDevice = { answers: {}, granted: {}, prompts: [], view: null }

let captures = 0

export const captureFile = (facts) => cacheFile(`capture-${++captures}.mov`, JSON.stringify({ width: 1080, height: 1920, ...facts }))

const read = (subject) => async () => ({ granted: Boolean(cameraDevice.granted[subject]) })

const request = (subject) => () => {
  cameraDevice.prompts.push(subject)
  cameraDevice.granted[subject] = cameraDevice.answers[subject] ?? true
  return read(subject)()
}

export const Camera = {
  getCameraPermissionsAsync: read('camera'),
  getMicrophonePermissionsAsync: read('microphone'),
  requestCameraPermissionsAsync: request('camera'),
  requestMicrophonePermissionsAsync: request('microphone')
}

export class CameraView extends Component {
  componentDidMount () {
    cameraDevice.view = this
    this.props.onCameraReady()
  }

  /** As on iOS, a recording is lost with its view. */
  componentWillUnmount () {
    cameraDevice.view = null
    this.recording?.reject(new Error('Camera unmounted during recording'))
  }

  async takePictureAsync () { return { uri: captureFile({ type: 'image', side: this.props.facing }) } }

  recordAsync () {
    return new Promise((resolve, reject) => {
      if (this.props.mode !== 'video' || !cameraDevice.granted.microphone) throw new Error('Not ready to record')
      this.recording = { resolve, reject, startedAt: performance.now() }
    })
  }

  stopRecording () {
    const { resolve, startedAt } = this.recording
    resolve({ uri: captureFile({ type: 'video', side: this.props.facing, hasAudio: true, durationMs: performance.now() - startedAt }) })
  }

  render () { return null }
}
