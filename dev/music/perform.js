import tone from '@tonejs/midi'
import { hash } from 'node:crypto'
import { INSTRUMENTS } from './instruments.js'
import { barsOf, hitsOf } from './notation.js'

const BEATS_PER_BAR = 4
const TAIL_BARS = 3
const HELD_SHARE = 0.94
const FORCE_SPREAD = 0.09
const CONTROLLERS = { bank: 0, pan: 10, reverb: 91 }

export const beatCountOf = (score) => barsOf(score.chords).length * BEATS_PER_BAR

/** From -0.5 to 0.5, and the same on every run. */
const unevenness = (seed) => hash('sha1', seed, 'buffer')[0] / 255 - 0.5

/** Delays every second sixteenth by a share of its length. Beats stay where they are. */
const swung = (position, swing) => position + swing * (1 - Math.abs(position * 16 % 2 - 1)) / 16

/** One part of a score as a MIDI file, with its swing, strum and touch. */
export function perform (score, part) {
  const { sound, strumMs = 0, mix: { pan = 0, reverb = 0 } } = part
  const { program, bank, channel } = INSTRUMENTS[sound]
  const secondsAt = (position) => swung(position, score.swing ?? 0) * BEATS_PER_BAR * 60 / score.bpm

  const midi = new tone.Midi()
  midi.header.setTempo(score.bpm)
  // A track's program is written before its controllers, so the bank has to be chosen on an earlier track.
  const setup = Object.assign(midi.addTrack(), { channel })
  setup.addCC({ number: CONTROLLERS.bank, value: bank / 127, time: 0 })
  setup.addCC({ number: CONTROLLERS.pan, value: (64 + 63 * pan) / 127, time: 0 })
  setup.addCC({ number: CONTROLLERS.reverb, value: reverb, time: 0 })
  // FluidSynth stops at the last event, so a late one lets the last notes ring out.
  setup.addCC({ number: CONTROLLERS.reverb, value: reverb, time: secondsAt(barsOf(score.chords).length + TAIL_BARS) })

  const track = Object.assign(midi.addTrack(), { channel })
  track.instrument.number = program
  for (const { at, length, pitches, force } of hitsOf(score, part)) {
    pitches.forEach((pitch, voice) => {
      const time = secondsAt(at) + voice * strumMs / 1000
      const velocity = force + FORCE_SPREAD * unevenness(`${sound} ${at} ${pitch}`)
      track.addNote({ midi: pitch, time, duration: secondsAt(at + length * HELD_SHARE) - time, velocity })
    })
  }
  return midi.toArray()
}
