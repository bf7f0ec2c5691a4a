import pLimit from 'p-limit'
import { createPool } from '../utils/createPool'
import { blocksOf, openSound } from './audioBlocks.web'

/* Web Audio places every sound by sample. Media elements, which expo-audio uses in a browser, leave a gap at each cut. */

export const SOUNDS_AHEAD = 16

// Decoding shares a thread with the picture, so playing needs a reserve that outlasts a stall.
const DECODE_AHEAD_MS = { playing: 6000, paused: 1000 }
const MAX_DRIFT_SEC = 0.025
const LATE_FADE_SEC = 0.005
const VOLUME_EASING_SEC = 0.015
// Stands in for the render's limiter, and holds sound back by its look-ahead.
const LIMITER = { threshold: -2, knee: 0, ratio: 20, attack: 0.002, release: 0.1 }
const LIMITER_DELAY_SEC = 0.006

// Sounds wait their turn, so Play does not stall the picture, and one that a seek has left behind never starts a decoder.
const inTurn = pLimit(2)

const endOf = ({ atMs, buffer }) => atMs + buffer.duration * 1000

function startBlock ({ atMs, buffer }, fader, zeroSec) {
  const node = new AudioBufferSourceNode(fader.context, { buffer })
  const dueSec = zeroSec + atMs / 1000
  // A start that the audio thread has already passed would shift the block, so a late one fades in a little ahead.
  const startSec = Math.max(dueSec, fader.context.currentTime + fader.context.baseLatency)
  const entrance = node.connect(new GainNode(fader.context))
  if (startSec > dueSec) entrance.gain.setValueAtTime(0, startSec).linearRampToValueAtTime(1, startSec + LATE_FADE_SEC)
  entrance.connect(fader)
  node.start(startSec, startSec - dueSec)
  return node
}

function createVoice (sound, opening, fader, onFailure) {
  let blocks = []
  let [stream, isDecoding, isClosed, placedAt] = [null, false, false, null]

  function place () {
    if (placedAt !== null) blocks.forEach((block) => { block.node ??= startBlock(block, fader, placedAt) })
  }

  function moveTo (zeroSec) {
    blocks.forEach(({ node }) => node?.stop())
    blocks = blocks.map(({ node, ...block }) => block)
    placedAt = zeroSec
  }

  const nextBlock = () => isClosed ? { done: true } : stream.next()

  async function decodeAhead (nowMs) {
    isDecoding = true
    stream ??= blocksOf(await opening, sound, Math.max(sound.startMs, nowMs))
    const untilMs = nowMs + DECODE_AHEAD_MS[placedAt === null ? 'paused' : 'playing']
    const wantsMore = () => !isClosed && (blocks.at(-1)?.atMs ?? 0) < untilMs
    while (wantsMore()) {
      const { value, done } = await inTurn(nextBlock)
      if (done) return
      blocks.push(value)
      place()
    }
    isDecoding = false
  }

  const fail = (error) => isClosed || onFailure(error)
  return {
    follow ({ volume }, nowMs, zeroSec) {
      fader.gain.setTargetAtTime(volume, fader.context.currentTime, VOLUME_EASING_SEC)
      if (zeroSec !== placedAt) moveTo(zeroSec)
      blocks = blocks.filter((block) => endOf(block) > nowMs)
      place()
      if (!isDecoding) decodeAhead(nowMs).catch(fail)
    },
    async close () {
      isClosed = true
      moveTo(null)
      fader.disconnect()
      await stream?.return()
    }
  }
}

/** The moment on the context's clock that is leaving the speaker now. */
function heardSecOf (context) {
  const { contextTime, performanceTime } = context.getOutputTimestamp()
  return performanceTime ? contextTime + (performance.now() - performanceTime) / 1000 : context.currentTime
}

export function createAudioOutput ({ pathOf, onFailure }) {
  const context = new AudioContext()
  const limiter = new DynamicsCompressorNode(context, LIMITER)
  limiter.connect(context.destination)
  const sources = createPool(({ asset }) => pathOf(asset).then(openSound), (opening) => opening.then((source) => source.close(), () => {}))
  const voices = createPool((sound) => {
    const fader = new GainNode(context, { gain: sound.volume })
    fader.connect(limiter)
    return createVoice(sound, sources.get(sound.sourceId), fader, (error) => onFailure(error, sound))
  }, (voice) => voice.close())
  let zeroSec = null

  function keepTime ({ nowMs, isPlaying }) {
    if (isPlaying && context.state !== 'running') context.resume()
    const dueSec = heardSecOf(context) - LIMITER_DELAY_SEC - nowMs / 1000
    if (!isPlaying || context.state !== 'running') zeroSec = null
    else if (zeroSec === null || Math.abs(dueSec - zeroSec) > MAX_DRIFT_SEC) zeroSec = dueSec
  }

  return {
    follow (sounds, moment) {
      keepTime(moment)
      if (moment.hasJumped) voices.keep([])
      sources.keep(sounds, 'sourceId')
      voices.keep(sounds, 'key')
      sounds.forEach((sound) => voices.get(sound.key).follow(sound, moment.nowMs, zeroSec))
    },
    close () {
      voices.keep([])
      sources.keep([])
      context.close()
    }
  }
}
