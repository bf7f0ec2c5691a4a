import { chordChart, pitchesOf } from './harmony.js'
import { DRUMS } from './instruments.js'

const PLAIN_FORCE = 0.72
const MARKED_FORCE = { '!': 0.88, '?': 0.52 }
const DRUM_FORCE = { X: 0.92, x: 0.72, o: 0.46 }

const stepsOf = (bar) => bar.trim().split(/\s+/)

export const barsOf = (text) => text.trim().split(/[|\n]/).map(stepsOf)

function patternsInOrder ({ form, patterns }, silence) {
  return [...form.replaceAll(' ', '')].map((letter) => {
    if (letter !== '.' && !patterns[letter]) throw new Error(`The form "${form}" has no pattern "${letter}"`)
    return patterns[letter] ?? silence
  })
}

const drumHits = (bars) => bars.flatMap((rows, bar) => Object.entries(rows).flatMap(([drum, row]) =>
  [...row].flatMap((mark, step) => mark === '.'
    ? []
    : { at: bar + step / row.length, length: 1 / row.length, pitches: [DRUMS[drum]], force: DRUM_FORCE[mark] })))

function pitchedHits (bars, chordAt, from) {
  const hits = []
  bars.forEach((steps, bar) => steps.forEach((text, step) => {
    const at = bar + step / steps.length
    const length = 1 / steps.length
    if (text === '-') {
      hits.at(-1).length += length
    } else if (text !== '.') {
      const pitches = pitchesOf(text.replace(/[!?]$/, ''), { chord: chordAt(at), nextChord: chordAt(bar + 1), from })
      hits.push({ at, length, pitches, force: MARKED_FORCE[text.at(-1)] ?? PLAIN_FORCE })
    }
  }))
  return hits
}

function barsOfPart (part) {
  if (part.melody) return barsOf(part.melody)
  return part.from ? patternsInOrder(part, '.').map(stepsOf) : patternsInOrder(part, {})
}

/** What a part plays, as written: `{ at, length, pitches, force }`, with times in bars. docs/music.md has the notation. */
export function hitsOf (score, part) {
  const chords = barsOf(score.chords)
  const bars = barsOfPart(part)
  if (bars.length !== chords.length) throw new Error(`${score.title}: ${part.sound} has ${bars.length} of ${chords.length} bars`)
  return part.melody || part.from ? pitchedHits(bars, chordChart(chords), part.from) : drumHits(bars)
}
