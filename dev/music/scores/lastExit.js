// Synthwave in G minor.
export default {
  title: 'Last Exit',
  mood: 'Dramatic',
  bpm: 112.5,
  chords: `
    Gm | Eb | Bb | F
    Gm | Eb | Cm | D
    Eb | F  | Gm | Bb
    Eb | F  | Cm | Dsus4 D`,
  parts: [
    {
      sound: 'sawLead',
      mix: { db: 0, reverb: 0.6, effect: 'lowpass=4500,aecho=1:1:400:0.22' },
      melody: `
        G4 - - Bb4 D5! - - C5? | Bb4 - - G4 - - - .      | F4 - - Bb4 D5! - F5 -   | C5 - - - - - . .
        G4 - - Bb4 D5! - - F5? | G5! - - Eb5 - - Bb4 -   | C5 - - Eb5 G5 - F5? Eb5 | D5 - - - F#5 - A5 -
        Bb5! - - G5 - - Eb5 G5 | A5! - - F5 - - C5 F5    | G5 - - D5 G5 A5? Bb5! - | F5 - - - D5 - F5 -
        Bb5! - - G5 - - Eb5 G5 | C6! - - A5 - - F5 A5    | G5 - - Eb5 - - C5 Eb5   | D5 - - - A4 - F#4? -`
    },
    {
      sound: 'polysynth',
      mix: { db: -7, pan: -0.45, reverb: 0.5 },
      from: 'G3',
      form: 'aaaa bbbb bbbb bbba',
      patterns: { a: '1 . 3? . 4 . 3? . 2 . 3? . 4 . 3? .', b: '1! 2? 3 4? 5 4? 3 2? 1! 2? 3 4? 5 4? 3 2?' }
    },
    {
      sound: 'synthStrings',
      mix: { db: -5, pan: 0.4, reverb: 0.8 },
      from: 'G3',
      form: 'aaaa aaaa bbbb bbbc',
      patterns: { a: 'x?', b: 'x', c: 'x x?' }
    },
    {
      sound: 'synthBass',
      mix: { db: -1.5 },
      from: 'F1',
      form: 'aaaa aaab bbbb bbba',
      patterns: { a: 'r! r r r r! r r o', b: 'r! . r r o . r r r! . r r o . r r' }
    },
    {
      sound: 'powerKit',
      mix: { db: 0, reverb: 0.35 },
      form: 'aaaa bbbc dbbb dbbc',
      patterns: {
        a: { kick: 'X.......X.......', snare: '....x.......x...', hat: 'x.o.x.o.x.o.x.o.' },
        b: { kick: 'X...x...X...x...', snare: '....X.......X...', hat: 'xoxoxoxoxoxoxoxo' },
        c: { kick: 'X...x...X...x...', snare: '....X...........', highTom: '........Xoxo....', floorTom: '............XoXx' },
        d: { kick: 'X...x...X...x...', snare: '....X.......X...', hat: '....xoxoxoxoxoxo', crash: 'X...............' }
      }
    }
  ]
}
