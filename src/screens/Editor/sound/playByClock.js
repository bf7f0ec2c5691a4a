import { createAudioOutput, SOUNDS_AHEAD } from '../../../device/audioOutput'
import { assetPath } from '../../../drafts/assets'
import { store } from '../../../state'
import { notifyFailure } from '../../../utils/notify'
import { clock } from '../state'
import { heardSoundsAtom } from './state'

const STEP_MS = { playing: 25, paused: 150 }

// Only the next few sounds are made ready, so memory does not grow with the edit.
const AHEAD_MS = { playing: 4000, paused: 1500 }

const motion = () => clock.isPlaying() ? 'playing' : 'paused'

function soundsNear (sounds, nowMs) {
  const current = sounds.filter(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs)
  const coming = sounds.filter(({ startMs }) => startMs > nowMs && startMs < nowMs + AHEAD_MS[motion()])
  return [...current, ...coming.slice(0, SOUNDS_AHEAD)]
}

/** Plays the edit's sound by the clock until the function that it gives is called. */
export function playByClock (draftId) {
  const failedSources = new Set()
  function onFailure (error, { sourceId }) {
    if (!failedSources.has(sourceId)) notifyFailure(error)
    failedSources.add(sourceId)
  }
  const output = createAudioOutput({ pathOf: (asset) => assetPath(draftId, asset), onFailure })
  let hasJumped = false
  let timer

  function wait () {
    clearTimeout(timer)
    timer = setTimeout(step, STEP_MS[motion()])
  }

  function step () {
    const sounds = store.get(heardSoundsAtom)
    const loudest = Math.max(...sounds.map((sound) => sound.volume))
    const nowMs = clock.now()
    output.follow(soundsNear(sounds, nowMs), { nowMs, isPlaying: clock.isPlaying(), hasJumped, loudest })
    hasJumped = false
    wait()
  }

  const unsubscribe = clock.subscribe((event) => {
    hasJumped ||= event === 'seek'
    // Each seek of a scrub puts the next step off, so nothing is decoded until the playhead rests.
    if (event === 'seek') wait()
    else if (event !== 'tick') step()
  })
  wait()

  return () => {
    unsubscribe()
    clearTimeout(timer)
    output.close()
  }
}
