import { Chord, Interval, Note } from 'tonal'

const OCTAVE = 12

const atOrAbove = (floor, name) => floor + (Note.chroma(name) - floor % OCTAVE + OCTAVE) % OCTAVE

function chordNamed (symbol) {
  const chord = Chord.get(symbol)
  if (chord.empty) throw new Error(`"${symbol}" is not a chord`)
  return chord
}

/** From bars of chord symbols, a function that gives the chord at a position in bars. It wraps, as the track does. */
export function chordChart (bars) {
  const chords = bars.map((symbols) => symbols.map(chordNamed))
  return (position) => {
    const bar = chords[Math.floor(position) % chords.length]
    return bar[Math.floor(position % 1 * bar.length)]
  }
}

// Folding every chord into one octave makes its voices move by small steps. Rich chords leave their root to the bass.
const voicing = ({ notes }, floor) => notes.slice(-4).map((name) => atOrAbove(floor, name)).sort((a, b) => a - b)

/** The MIDI pitches that a step's symbol stands for over a chord, for a part that plays from the note `from` up. */
export function pitchesOf (symbol, { chord, nextChord, from }) {
  if (Note.get(symbol).midi) return [Note.midi(symbol)]
  const floor = Note.midi(from)
  const voices = voicing(chord, floor)
  if (/^[1-9]$/.test(symbol)) return [voices[(symbol - 1) % voices.length] + OCTAVE * Math.floor((symbol - 1) / voices.length)]

  const root = atOrAbove(floor, chord.tonic)
  switch (symbol) {
    case 'x': return voices
    case 'r': return [root]
    case 't': return [root + Interval.semitones(chord.intervals[1])]
    case 'f': return [root + Interval.semitones(chord.intervals[2])]
    case 's': return [root + Interval.semitones(chord.intervals[3])]
    case 'o': return [root + OCTAVE]
    case 'n': return [atOrAbove(floor, nextChord.tonic)]
    default: throw new Error(`"${symbol}" is not a step`)
  }
}
