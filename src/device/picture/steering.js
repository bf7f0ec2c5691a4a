const MAX_DRIFT_MS = 100

// A player that was just started or moved is left alone for this long, and reading its time can block the thread.
const CHECK_EVERY_MS = 700

const MAX_LEAD_MS = 500

/**
 * Turns cues into orders for a phone's player, which runs on a clock of its own.
 * `transport` is `{ play(rate), pause(), seek(ms), isSeeking(), timeMs() }`.
 */
export function createSteering (transport) {
  let rate = 0
  let parkedMs = null
  let wantedMs = null
  let checkedAt = 0
  let leadMs = 0

  function park (ms) {
    if (rate) transport.pause()
    rate = 0
    if (ms === parkedMs || transport.isSeeking()) return
    parkedMs = ms
    transport.seek(ms)
  }

  // A seek lands late by the time that it takes, so each one aims ahead by what the last one missed.
  function correctDrift (ms) {
    checkedAt = performance.now()
    const behindMs = (ms - transport.timeMs()) / rate
    if (Math.abs(behindMs) <= MAX_DRIFT_MS) return
    leadMs = Math.max(0, Math.min(MAX_LEAD_MS, leadMs + behindMs))
    transport.seek(ms + leadMs * rate)
  }

  function run (cue) {
    const fromMs = rate ? wantedMs : parkedMs
    const isJump = fromMs === null || cue.ms < fromMs || cue.ms - fromMs > (rate ? MAX_LEAD_MS : MAX_DRIFT_MS) * cue.rate
    if (isJump) transport.seek(cue.ms)
    if (rate !== cue.rate) transport.play(cue.rate)
    if (isJump || rate !== cue.rate) checkedAt = performance.now()
    rate = cue.rate
    parkedMs = null
    if (performance.now() - checkedAt > CHECK_EVERY_MS) correctDrift(cue.ms)
  }

  return {
    cue (cue) {
      if (cue.rate) run(cue)
      else park(cue.ms)
      wantedMs = cue.ms
    },
    isSettled: () => rate > 0 || (parkedMs === wantedMs && !transport.isSeeking())
  }
}

/** A source that ends before its clip does holds its last frame. */
export function heldWithin ({ durationMs }, cue) {
  const lastMs = durationMs - 20
  return cue.ms < lastMs ? cue : { ms: lastMs, rate: 0 }
}
