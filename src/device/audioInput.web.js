import { Refusal } from '@sotto/core/limits'

/* expo-audio's browser recorder loses the recording when the microphone goes away, and can't turn voice processing off. */

const RAW = { echoCancellation: false, noiseSuppression: false, autoGainControl: false }
// Stopping drops the packet that is being filled, and with it the last syllable.
const RUN_OUT_MS = 200

async function openStream (isExact) {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1, ...(isExact && RAW) } })
  } catch (cause) {
    if (cause.name === 'NotAllowedError') return null
    throw new Refusal('No microphone answered. Connect one, or close the app that is using it.', { cause })
  }
}

function listenTo (stream) {
  const context = new AudioContext()
  const analyser = context.createMediaStreamSource(stream).connect(context.createAnalyser())
  const samples = new Float32Array(analyser.fftSize)
  function readDb () {
    analyser.getFloatTimeDomainData(samples)
    return 10 * Math.log10(samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length)
  }
  return { readDb, close: () => context.close() }
}

const once = (target, type) => new Promise((resolve) => target.addEventListener(type, resolve, { once: true }))

/** A recorder says 'start' when sound first arrives. After that, a recording begins the moment it is asked to. */
async function wake (stream) {
  const trial = new MediaRecorder(stream)
  trial.start()
  await Promise.race([once(trial, 'start'), once(trial, 'stop')])
  trial.stop()
}

export async function captureMicrophone ({ isExact }) {
  const stream = await openStream(isExact)
  if (!stream) return null
  const meter = listenTo(stream)
  await wake(stream)
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 128_000 })
  const recorded = once(recorder, 'dataavailable')
  // What arrives first was spoken a moment earlier.
  const delayMs = -1000 * (stream.getAudioTracks()[0].getSettings().latency ?? 0)
  recorder.start()
  const startedAt = performance.now()

  const read = () => ({ isLive: recorder.state === 'recording', durationMs: performance.now() - startedAt, db: meter.readDb() })
  async function finish () {
    if (isExact) await new Promise((resolve) => setTimeout(resolve, RUN_OUT_MS))
    recorder.stop()
    const { data: file } = await recorded
    stream.getTracks().forEach((track) => track.stop())
    meter.close()
    const [mimeType] = file.type.split(';')
    return { file, fileName: `Voice.${mimeType.split('/').at(-1)}`, mimeType, delayMs }
  }
  return { read, finish }
}
