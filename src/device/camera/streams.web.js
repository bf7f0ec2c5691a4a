import { Refusal } from '@sotto/core/limits'

const PICTURE = { width: 1280, height: 720, frameRate: 30 }

// Noise suppression takes music for noise. Echo cancellation stays, to keep a duet's source out of the recording.
const SOUND = { noiseSuppression: false }

const QUALITY = { videoBitsPerSecond: 6_000_000, audioBitsPerSecond: 128_000, videoKeyFrameIntervalDuration: 1000 }

export const stopStream = (stream) => stream.getTracks().forEach((track) => track.stop())

/** The `front` and `back` camera. Where they don't say which way they face, the first is the front. */
export async function findCameras () {
  const cameras = (await navigator.mediaDevices.enumerateDevices()).filter(({ kind }) => kind === 'videoinput')
  const facing = (way) => (camera) => camera.getCapabilities?.().facingMode?.includes(way)
  const front = cameras.find(facing('user')) ?? cameras[0]
  const others = cameras.filter((camera) => camera !== front)
  return { front, back: others.find(facing('environment')) ?? others[0] }
}

/** One stream for each side, the first with the microphone if there is one and `withSound`. */
export async function openStreams (sides, withSound) {
  const cameras = await findCameras()
  const hasSound = withSound && (await navigator.mediaDevices.enumerateDevices()).some(({ kind }) => kind === 'audioinput')
  const opening = await Promise.allSettled(sides.map(async (side, index) => navigator.mediaDevices.getUserMedia({
    video: { ...PICTURE, deviceId: { exact: cameras[side].deviceId } },
    audio: hasSound && index === 0 && SOUND
  })))
  const streams = opening.flatMap(({ value }) => value ?? [])
  if (streams.length === sides.length) return streams
  streams.forEach(stopStream)
  throw new Refusal('No camera answered. Connect one, or close the app that is using it.')
}

const askBeforeUnload = (event) => event.preventDefault()

// Without a timeslice the recorder gives one file at its end, also when the camera is unplugged.
function recordStream (stream) {
  const recorder = new MediaRecorder(stream, QUALITY)
  recorder.start()
  const startedAt = performance.now()
  const finished = new Promise((resolve) => recorder.addEventListener('dataavailable', ({ data: file }) => resolve({ file, startedAt })))
  return { finished, stop: () => recorder.stop() }
}

export function recordStreams (streams) {
  const recordings = streams.map(recordStream)
  addEventListener('beforeunload', askBeforeUnload)
  return {
    stop: () => recordings.forEach(({ stop }) => stop()),
    finished: Promise.all(recordings.map(({ finished }) => finished)).finally(() => removeEventListener('beforeunload', askBeforeUnload))
  }
}

export async function photograph (video) {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight)
  canvas.getContext('2d').drawImage(video, 0, 0)
  return { file: await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 }), fileName: 'Photo' }
}
