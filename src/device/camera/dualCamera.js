import { CommonResolutions, VisionCamera } from 'react-native-vision-camera'

/** A back and a front camera that can run together, if the phone has such a pair. */
export async function findCameraPair () {
  if (!VisionCamera.supportsMultiCamSessions) return undefined
  const { supportedMultiCamDeviceCombinations } = await VisionCamera.createDeviceFactory()
  return supportedMultiCamDeviceCombinations
    .map((devices) => ['back', 'front'].map((side) => devices.find(({ position }) => position === side)))
    .find((pair) => pair.every(Boolean))
}

// Android promises two cameras at once only up to 720p.
const rigFor = (input) => ({
  input,
  preview: VisionCamera.createPreviewOutput(),
  video: VisionCamera.createVideoOutput({ targetResolution: CommonResolutions.HD_16_9, enableAudio: input.position === 'back' })
})

const connectionOf = ({ input, preview, video }) => ({
  input,
  outputs: [{ output: preview, mirrorMode: 'auto' }, { output: video, mirrorMode: 'off' }],
  constraints: []
})

function recordOutput (output) {
  let starting
  const finished = new Promise((resolve, reject) => {
    starting = output.createRecorder({}).then(async (recorder) => {
      await recorder.startRecording((path) => resolve({ uri: `file://${path}` }), reject)
      return recorder
    }).catch(reject)
  })
  // A recorder that an interruption has already ended refuses to stop, and has delivered its file.
  return { finished, stop: () => starting.then((recorder) => recorder?.stopRecording()).catch(() => {}) }
}

/** If one camera fails, the other is stopped and its file is still given. */
function recordBoth (rigs) {
  const recordings = rigs.map(({ video }) => recordOutput(video))
  const stop = () => recordings.forEach((recording) => recording.stop())
  const finished = Promise.allSettled(recordings.map((recording) => recording.finished.finally(stop))).then((outcomes) => {
    const files = outcomes.flatMap(({ value }) => value ?? [])
    if (!files.length) throw outcomes[0].reason
    return files
  })
  return { finished, stop }
}

/** Starts both cameras in one session: their `previews`, back first, with `record` and `close`. */
export async function openDualCamera (onError) {
  const rigs = (await findCameraPair()).map(rigFor)
  const isMultiCam = true
  const session = await VisionCamera.createCameraSession(isMultiCam)
  await session.configure(rigs.map(connectionOf))
  await session.start()
  const errors = session.addOnErrorListener(onError)

  async function close () {
    errors.remove()
    await session.stop()
    // Android keeps the cameras bound to a session, even a stopped one, until it is emptied.
    await session.configure([])
  }
  return { previews: rigs.map(({ preview }) => preview), record: () => recordBoth(rigs), close }
}
