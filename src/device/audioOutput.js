import { gainAt } from '@sotto/core/edit/mix'
import { clamp } from '@sotto/core/numbers'
import { createAudioPlayer } from 'expo-audio'
import { Platform } from 'react-native'
import { createPool } from '../utils/createPool'
import { extractSound } from './audioFiles'
import { fileUri, removeFile, writeFile } from './files'

/** How many sounds to make ready before they start. */
export const SOUNDS_AHEAD = 4

// A player takes a moment to start, so it is started early, and runs in silence up to its cut where there is footage.
const START_LAG_MS = 40
const RUN_UP_MS = 400
// Volume is set too seldom to draw the short fades at a sound's edges, so it is read from just inside them.
const EDGE_MS = 5

const CHECK_EVERY_MS = 250
const DRIFT_MS = { ignored: 20, steered: 150 }
const STEERING = 0.05
// expo-audio plays no faster. A faster clip keeps up by skipping ahead.
const TOP_RATE = 2

function createVoice ({ startMs, inMs, speed, loops, asset }, uri) {
  // Without this, pausing a player deactivates the iOS session under a recording.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true })
  Object.assign(player, { volume: 0, loop: loops, shouldCorrectPitch: true })
  const cueMs = startMs - Math.min(RUN_UP_MS, inMs / speed)
  const unwrappedAt = (ms) => inMs + (Math.max(ms, cueMs) - startMs) * speed
  const sourceMsAt = (ms) => loops ? unwrappedAt(ms) % asset.durationMs : unwrappedAt(ms)
  const setRate = (share) => player.setPlaybackRate(Math.min(speed * share, TOP_RATE))
  let [isLoaded, isRunning, isSeeking] = [false, false, false]
  let [restsAtMs, checkedAtMs] = [null, 0]

  function seek (sourceMs) {
    isSeeking = true
    restsAtMs = sourceMs
    player.seekTo(sourceMs / 1000, 0, 0).finally(() => { isSeeking = false })
  }

  function keepTime (nowMs) {
    checkedAtMs = nowMs
    const offMs = sourceMsAt(nowMs) - player.currentTime * 1000
    const lateMs = (loops ? offMs - Math.round(offMs / asset.durationMs) * asset.durationMs : offMs) / speed
    if (Math.abs(lateMs) > DRIFT_MS.steered) seek(sourceMsAt(nowMs + START_LAG_MS))
    else setRate(Math.abs(lateMs) > DRIFT_MS.ignored ? 1 + Math.sign(lateMs) * STEERING : 1)
  }

  function run (nowMs) {
    if (Math.abs(restsAtMs - sourceMsAt(nowMs)) > DRIFT_MS.ignored) seek(sourceMsAt(nowMs))
    checkedAtMs = nowMs
    setRate(1)
    player.play()
  }

  function rest (nowMs) {
    if (isRunning) player.pause()
    if (isRunning || restsAtMs !== sourceMsAt(nowMs)) seek(sourceMsAt(nowMs))
  }

  function follow (sound, { nowMs, isPlaying, loudest }) {
    if (!(isLoaded ||= player.isLoaded)) return
    player.volume = nowMs < startMs ? 0 : gainAt(sound, clamp(nowMs, startMs + EDGE_MS, sound.endMs - EDGE_MS)) / Math.max(1, loudest)
    const shouldRun = isPlaying && nowMs >= cueMs - START_LAG_MS && sourceMsAt(nowMs) < asset.durationMs
    if (!shouldRun) rest(nowMs)
    else if (!isRunning) run(nowMs)
    else if (!isSeeking && Math.abs(nowMs - checkedAtMs) > CHECK_EVERY_MS) keepTime(nowMs)
    isRunning = shouldRun
  }

  function close () {
    player.pause()
    player.remove()
    player.release()
  }

  return { follow, close }
}

// Android's player decodes a video's picture even with nowhere to show it, and the preview needs those decoders.
async function copyWithoutPicture (path) {
  await writeFile(`${path}.sound`, new Uint8Array((await extractSound(path)).bytes))
  return `${path}.sound`
}

/**
 * The device's speaker. `follow(sounds, moment)` makes it play just those sounds, each with a `key` and its `asset`, as
 * they are at `moment.nowMs`. Phone players stop at volume 1, so every gain is divided by `moment.loudest`.
 */
export function createAudioOutput ({ pathOf, onFailure }) {
  const copies = new Map()
  function playablePathOf (asset) {
    if (Platform.OS !== 'android' || asset.type !== 'video') return pathOf(asset)
    if (!copies.has(asset.id)) copies.set(asset.id, pathOf(asset).then(copyWithoutPicture))
    return copies.get(asset.id)
  }

  function open (sound) {
    const seat = { isOpen: true }
    playablePathOf(sound.asset).then(fileUri)
      .then((uri) => { if (seat.isOpen) seat.voice = createVoice(sound, uri) })
      .catch((error) => onFailure(error, sound))
    return seat
  }
  const seats = createPool(open, (seat) => {
    seat.isOpen = false
    seat.voice?.close()
  })

  return {
    follow (sounds, moment) {
      seats.keep(sounds, 'key')
      sounds.forEach((sound) => seats.get(sound.key).voice?.follow(sound, moment))
    },
    close () {
      seats.keep([])
      copies.forEach((copying) => copying.then((path) => removeFile(path), () => {}))
    }
  }
}
