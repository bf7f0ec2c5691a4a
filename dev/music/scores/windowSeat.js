// Lo-fi hip hop in E flat major.
export default {
  title: 'Window Seat',
  mood: 'Chill',
  bpm: 80,
  swing: 0.22,
  chords: `
    Fm9    | Bb9 | Ebmaj9 | Cm7
    Fm9    | Bb9 | Ebmaj9 | Cm7
    Abmaj7 | Gm7 | Fm7    | Gm7 Cm7
    Fm9    | Bb9 | Ebmaj9 | Gm7 C7`,
  parts: [
    {
      sound: 'vibraphone',
      mix: { db: 0, pan: 0.15, reverb: 0.55 },
      melody: `
        . . C5 Eb5 G5! - F5 Eb5? | F5 - - D5 - - . Bb4?    | D5 - Bb4 G4 - - - .    | . . . G4? Bb4 C5 Eb5 D5?
        C5 - . Eb5 G5! - Ab5 G5? | F5 - - C6! - Bb5 - F5?  | G5 - - - - - F5? D5    | Eb5 - - - . G5? Bb5 -
        C6! - - Bb5? C6 - Eb6! C6 | Bb5 - - G5? Bb5 - D6! Bb5 | Ab5 - - G5? Ab5 C6! - Ab5? | G5 - F5 D5 Eb5 - - .
        . . C5 Eb5 G5! - F5 Eb5? | F5 - - D5 - F5? Ab5 -   | G5! - F5? D5 Eb5 - - - | . . D5? Bb4 G4 - - .`
    },
    {
      sound: 'rhodes',
      mix: { db: -1.5, pan: -0.2, reverb: 0.4 },
      from: 'Ab3',
      strumMs: 9,
      form: 'abab abac bbbc abac',
      patterns: { a: 'x - - - - - - .', b: 'x - - x? - - - .', c: 'x - - . x - - x?' }
    },
    {
      sound: 'uprightBass',
      mix: { db: -2 },
      from: 'F1',
      form: 'aaab abab bbbc abac',
      patterns: {
        a: 'r! - - - - - . r? . . r - - - - .',
        b: 'r! - - - - - . r? . . f - - . o? -',
        c: 'r! - - - - . f? - r - - - - . f -'
      }
    },
    {
      sound: 'roomKit',
      mix: { db: -1, reverb: 0.12, effect: 'lowpass=9000' },
      form: 'aaab cccd eeed cccb',
      patterns: {
        a: { kick: 'X......o..x.....', rim: '....X.......X...', hat: 'x.o.x.o.x.o.x.o.' },
        b: { kick: 'X......o..x..o..', rim: '....X.......X..o', hat: 'x.o.x.oox.o.x.xo' },
        c: { kick: 'X......o..x.....', snare: '....x.......x...', hat: 'x.o.x.o.x.oox.o.' },
        d: { kick: 'X......ox.x.....', snare: '....x....o..x.oo', hat: 'x.o.x.o.x.o.x...' },
        e: { kick: 'X..o...o..x.....', snare: '....x.......x..o', ride: 'x.o.x.oox.o.x.o.' }
      }
    }
  ]
}
