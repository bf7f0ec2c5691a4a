import { Refusal } from '@sotto/core/limits'

/* expo-audio's browser recorder loses the recording when the microphone goes away, and can't turn voice processing off. */

const RAW = { echoCancellation: false, noiseSuppression: false, autoGainControl: false }

async function openStream (isRaw) {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1, ...(isRaw && RAW) } })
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

export async function captureMicrophone ({ isRaw }) {
  const stream = await openStream(isRaw)
  if (!stream) return null
  const meter = listenTo(stream)
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 128_000 })
  const recorded = new Promise((resolve) => recorder.addEventListener('dataavailable', ({ data }) => resolve(data)))
  recorder.start()
  const startedAt = performance.now()

  const read = () => ({ isLive: recorder.state === 'recording', durationMs: performance.now() - startedAt, db: meter.readDb() })
  async function finish () {
    recorder.stop()
    const file = await recorded
    stream.getTracks().forEach((track) => track.stop())
    meter.close()
    const [mimeType] = file.type.split(';')
    return { file, fileName: `Voice.${mimeType.split('/').at(-1)}`, mimeType }
  }
  return { read, finish }
}
