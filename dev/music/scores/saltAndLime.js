// Bossa nova in D major.
export default {
  title: 'Salt and Lime',
  mood: 'Chill',
  bpm: 125,
  chords: `
    Dmaj7 | Bm7 | Em9      | A9
    F#m7  | B7  | Em7      | A7
    Gmaj7 | Gm6 | F#m7     | B7
    Em9   | Gm6 | F#m7 Bm7 | Em7 A7
    Dmaj7 | Bm7 | Em9      | A9`,
  parts: [
    {
      sound: 'flute',
      mix: { db: 0, pan: 0.1, reverb: 0.5 },
      melody: `
        . A4? C#5 E5 - F#5! - -  | - - D5 B4 - - - .       | . G4? B4 D5 - F#5! - E5 | - - - - - - . .
        . A4? C#5 E5 - A5! - -   | F#5 - D#5 B4 - - - .    | . G5 F#5? E5 - D5 - B4? | C#5 - - - . E5? G5 A5
        B5! - - A5? B5 - F#5 -   | Bb5! - - A5? G5 - E5 -  | A5! - - F#5? A5 - E5 -  | D#5 - F#5 A5 - - - .
        G5 - B5 D6! - - B5 -     | Bb5 - - G5 - E5? G5 -   | A5 - - E5? F#5 - D5 -   | B4 - D5 - C#5 - - .
        . A4? C#5 E5 - F#5! - -  | - - A5 F#5 - D5 - .     | E5 - - B4 - - D5? -     | C#5 - - - - - . .`
    },
    {
      sound: 'nylonGuitar',
      mix: { db: -1, pan: -0.3, reverb: 0.3 },
      from: 'G3',
      strumMs: 6,
      form: 'abab abab abab abcc abab',
      patterns: { a: 'x - x? - . x - .', b: '. x - . x - x? -', c: 'x - x? . x - x? .' }
    },
    {
      sound: 'slowStrings',
      mix: { db: -10, pan: 0.35, reverb: 0.7 },
      from: 'C#4',
      form: '.... .... aaaa aabb ....',
      patterns: { a: 'x', b: 'x x' }
    },
    {
      sound: 'uprightBass',
      mix: { db: -2 },
      from: 'E1',
      form: 'aaab aaab abab aacc aaab',
      patterns: { a: 'r! - - r? f - - f?', b: 'r! - - r? f - - n?', c: 'r! - - f? r - - f?' }
    },
    {
      sound: 'jazzKit',
      mix: { db: -3.5, reverb: 0.2 },
      form: 'abab abac dede dedc abab',
      patterns: {
        a: { kick: 'x.....o.x.....o.', rim: 'X.....X.....X...', hat: '....X.......X...', shaker: 'x.o.x.o.x.o.x.o.' },
        b: { kick: 'x.....o.x.....o.', rim: '....X.....X.....', hat: '....X.......X...', shaker: 'x.o.x.o.x.o.x.oo' },
        c: { kick: 'x.....o.x.......', rim: '....X...x.X.....', highConga: '..........o.Xo..', lowConga: '..............xo' },
        d: { kick: 'x.....o.x.....o.', rim: 'X.....X.....X...', hat: '....X.......X...', ride: 'x.o.x.o.x.o.x.o.' },
        e: { kick: 'x.....o.x.....o.', rim: '....X.....X.....', hat: '....X.......X...', ride: 'x.o.x.o.x.o.x.o.' }
      }
    }
  ]
}
