import { SetupError } from '../setupError.js'
import { ffmpeg, ffprobe } from './ffmpeg.js'

// Builds name themselves freely, so the version is read from a library: FFmpeg 5.1 has libavfilter 8.44.
const OLDEST_LIBAVFILTER = 8044

const FILTERS = [
  'aformat aresample asetpts atempo atrim color colorspace concat crop format fps hflip hue lut3d lutyuv mergeplanes overlay pad pan',
  'scale segment sendcmd setparams setpts setsar settb sidedata split tpad transpose trim vflip zoompan'
].join(' ').split(' ')

const ENCODERS = ['libx264', 'aac']

async function ask (tool, question) {
  const { bytes } = await tool([question]).catch((cause) => {
    throw new SetupError('Install FFmpeg 5.1 or newer, so that ffmpeg and ffprobe are on the PATH.', { cause })
  })
  return bytes.toString()
}

const missingFrom = (listing, names) => names.filter((name) => !new RegExp(`^ \\S+ ${name} `, 'm').test(listing))

export async function assertFfmpegReady () {
  const [versions, filters, encoders] = await Promise.all([
    ask(ffmpeg, '-version'), ask(ffmpeg, '-filters'), ask(ffmpeg, '-encoders'), ask(ffprobe, '-version')
  ])
  const [, major = 0, minor = 0] = versions.match(/libavfilter +(\d+)\. *(\d+)/) ?? []
  if (major * 1000 + Number(minor) < OLDEST_LIBAVFILTER) throw new SetupError('This FFmpeg is too old: install version 5.1 or newer.')
  const missing = [...missingFrom(filters, FILTERS), ...missingFrom(encoders, ENCODERS)]
  if (missing.length) throw new SetupError(`This FFmpeg lacks ${missing.join(', ')}: install a full build, such as Debian’s or Homebrew’s.`)
}
