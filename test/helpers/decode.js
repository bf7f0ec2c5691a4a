import { frameShownAt, SAMPLE_RATE } from '@sotto/core/edit/format'
import sharp from 'sharp'
import { COLORS, runTool, withFileOf } from './footage.js'

const onFile = (bytes, command, argsFor) => withFileOf(bytes, (file) => runTool(command, argsFor(file)))

const decode = (bytes, args) => onFile(bytes, 'ffmpeg', (file) => ['-nostdin', '-nostats', '-i', file, ...args, '-'])

const dbOf = (gain) => 20 * Math.log10(gain)

/** The largest difference on any channel between two colours, each `[r, g, b]` or a name in COLORS. */
export const colorDistance = (one, other) =>
  Math.max(...(COLORS[one] ?? one).map((level, channel) => Math.abs(level - (COLORS[other] ?? other)[channel])))

/** The name in COLORS that an `[r, g, b]` is nearest to. */
export const colorName = (rgb) => Object.keys(COLORS).sort((one, other) => colorDistance(rgb, one) - colorDistance(rgb, other))[0]

/** RGB `data`, and `colorAt(x, y)` in fractions of the picture. */
function pictureOf (data, width, height) {
  function colorAt (x = 0.5, y = 0.5) {
    const start = 3 * (Math.min(height - 1, Math.floor(y * height)) * width + Math.min(width - 1, Math.floor(x * width)))
    return [...data.subarray(start, start + 3)]
  }
  return { data, width, height, colorAt }
}

export async function decodeImage (bytes) {
  const { data, info } = await sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true })
  return pictureOf(data, info.width, info.height)
}

/** Every frame of a BT.709 video, scaled down: `frames`, `frameAt(ms)` and `colorAt(ms, x, y)`. */
export async function decodePicture (bytes, { width = 54, height = 96 } = {}) {
  const scale = `scale=${width}:${height}:in_color_matrix=bt709:flags=area+accurate_rnd+full_chroma_int,format=rgb24`
  const { stdout } = await decode(bytes, ['-map', '0:v:0', '-vf', scale, '-fps_mode', 'passthrough', '-f', 'rawvideo'])
  const size = 3 * width * height
  const frames = Array.from({ length: stdout.length / size },
    (_, index) => pictureOf(stdout.subarray(index * size, (index + 1) * size), width, height))
  const frameAt = (ms) => frames[frameShownAt(ms)]
  return { frames, frameAt, colorAt: (ms, x, y) => frameAt(ms).colorAt(x, y) }
}

function toneLevel (samples, hz) {
  let [real, imaginary] = [0, 0]
  samples.forEach((sample, index) => {
    const windowed = sample * (1 - Math.cos(2 * Math.PI * index / samples.length))
    real += windowed * Math.cos(2 * Math.PI * hz * index / SAMPLE_RATE)
    imaginary += windowed * Math.sin(2 * Math.PI * hz * index / SAMPLE_RATE)
  })
  return 2 * Math.hypot(real, imaginary) / samples.length
}

const ONSET_WINDOW_MS = 20

function channelOf (samples) {
  const durationMs = samples.length * 1000 / SAMPLE_RATE
  const between = (fromMs = 0, toMs = durationMs) =>
    samples.subarray(...[Math.max(0, fromMs), toMs].map((ms) => Math.round(ms * SAMPLE_RATE / 1000)))

  function toneRuns (hz, fromMs = 0, toMs = durationMs) {
    const levelAt = (ms) => toneLevel(between(ms - ONSET_WINDOW_MS / 2, ms + ONSET_WINDOW_MS / 2), hz)
    const levels = Array.from({ length: toMs - fromMs }, (_, step) => levelAt(fromMs + step))
    const threshold = levels.reduce((most, level) => Math.max(most, level / 2), 0.003)
    const edges = [...levels, 0].flatMap((level, step) => (level > threshold) === (levels[step - 1] > threshold) ? [] : fromMs + step)
    return edges.flatMap((startMs, index) => index % 2 ? [] : { startMs, endMs: edges[index + 1] })
  }

  function rmsDb (fromMs, toMs) {
    const stretch = between(fromMs, toMs)
    return dbOf(Math.sqrt(stretch.reduce((total, sample) => total + sample ** 2, 0) / stretch.length))
  }
  return { samples, durationMs, toneRuns, rmsDb, toneDb: (hz, fromMs, toMs) => dbOf(toneLevel(between(fromMs, toMs), hz)) }
}

/**
 * A file's left channel, with the other as `right`. Each has its `samples`, `durationMs` and, over an
 * optional `fromMs` and `toMs`: `toneDb(hz)`, a tone's peak level; `toneRuns(hz)`, the
 * `{ startMs, endMs }` of each stretch where it is within 6 dB of its loudest; and `rmsDb()`.
 */
export async function decodeSound (bytes) {
  const { stdout } = await decode(bytes, ['-map', '0:a:0', '-ac', 2, '-ar', SAMPLE_RATE, '-f', 'f32le'])
  const [left, right] = [0, 4].map((offset) =>
    channelOf(new Float32Array(stdout.length / 8).map((_, index) => stdout.readFloatLE(8 * index + offset))))
  return { ...left, right }
}

export async function measureLoudness (bytes) {
  const { stderr } = await decode(bytes, ['-map', '0:a:0', '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null'])
  const figure = (label) => Number(String(stderr).split(label).at(-1).trim().split(' ')[0].replace('inf', 'Infinity'))
  return { lufs: figure(' I:'), truePeakDb: figure(' Peak:') }
}

/** What ffprobe says of a file: its `format`, its `streams`, and the first `video` and `audio` among them. */
export async function inspect (bytes) {
  const { stdout } = await onFile(bytes, 'ffprobe', (file) => ['-v', 'error', '-of', 'json', '-show_format', '-show_streams', file])
  const { format, streams } = JSON.parse(stdout)
  const first = (type) => streams.find((stream) => stream.codec_type === type)
  return { format, streams, video: first('video'), audio: first('audio') }
}
