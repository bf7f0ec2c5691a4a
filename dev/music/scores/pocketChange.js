// Funk in E Dorian, with a bridge in E minor.
export default {
  title: 'Pocket Change',
  mood: 'Groovy',
  bpm: 96,
  swing: 0.16,
  chords: `
    Em7   | A9  | Em7 | A9
    Em7   | A9  | Em7 | A9
    Cmaj7 | Bm7 | Am7 | B7
    Em7   | A9  | Em7 | Am7 B7`,
  parts: [
    {
      sound: 'brass',
      mix: { db: 0, pan: 0.15, reverb: 0.3 },
      melody: `
        E5! - . . . . B4 D5 E5 . G5! - E5 . . .   | . . . . G5 - F#5? E5 - . C#5 - . . . .
        E5! - . . . . B4 D5 E5 . D5 - B4 . A4? G4 | A4! - - . . . . . . . . . . . B4? D5
        E5! - . . . . B4 D5 E5 . G5! - B5! - . .  | . . A5 . A5! - G5? E5 - . G5 - A5 . . .
        B5! - . G5 . . E5 - D5 . E5 - G5 . E5 .   | C#5! - - . . . . . . . A4 . C#5 . E5 .
        G5! - - - - E5? G5 B5                     | A5! - - F#5 - - D5 .
        E5! - - - - C5? E5 G5                     | F#5! - . F#5 . . A5! - . . B5! - - - . .
        E5! - . . . . B4 D5 E5 . G5! - E5 . . .   | . . . . G5 - F#5? E5 - . A5! - . . . .
        B5! - . G5 . . E5 - D5 . E5 - G5 . E5 .   | C5! - . C5 . . E5 . D#5! - . B4 - . . .`
    },
    {
      sound: 'cleanGuitar',
      mix: { db: -5, pan: -0.45, reverb: 0.15 },
      from: 'C4',
      strumMs: 4,
      form: 'abab abab aaab abab',
      patterns: { a: '. . x? . x! . . x . x? . . x! . x? .', b: '. x? x . x! . . x . x? x . x! . . x?' }
    },
    {
      sound: 'organ',
      mix: { db: -6, pan: 0.45, reverb: 0.3 },
      from: 'E4',
      form: '.b.b abab cccc abad',
      patterns: { a: 'x - . . . . . .', b: '. . . x - - . x?', c: 'x', d: 'x x' }
    },
    {
      sound: 'slapBass',
      mix: { db: -1 },
      from: 'E1',
      form: 'abab abab cccb abac',
      patterns: {
        a: 'r! - . r? . . o! . . r? r - s . o .',
        b: 'r! - . r? . . f - s . o! . f? . t -',
        c: 'r! - - r? . . o . r! - - r? . . f -'
      }
    },
    {
      sound: 'roomKit',
      mix: { db: 0, reverb: 0.12 },
      form: 'aaab aaac deec aaac',
      patterns: {
        a: { kick: 'X..o..x...X.....', snare: '....X..o.o..X...', hat: 'X.x.X.x.X.x.X.xo' },
        b: { kick: 'X..o..x...X..x..', snare: '....X..o.o..X..o', hat: 'X.x.X.x.X.x.X...', openHat: '..............x.' },
        c: { kick: 'X..o..x.X.......', snare: '....X..o.oxoX...', hat: 'X.x.X.x.X.......', lowTom: '.............xxo' },
        d: { kick: 'X..o....X.x.....', snare: '....X.......X..o', ride: '....x.o.x.o.x.o.', crash: 'x...............' },
        e: { kick: 'X..o....X.x.....', snare: '....X..o....X..o', ride: 'x.o.x.o.x.o.x.o.' }
      }
    }
  ]
}
