// Island pop in F major.
export default {
  title: 'Mango Season',
  mood: 'Happy',
  bpm: 100,
  swing: 0.06,
  chords: `
    F  | Am | Bb   | C
    F  | Am | Bb C | F
    Bb | C  | Am   | Dm
    Bb | C  | F Dm | Gm C`,
  parts: [
    {
      sound: 'steelDrums',
      mix: { db: 0, pan: 0.1, reverb: 0.45 },
      melody: `
        A4 - - C5 - - F5! - - - E5? - F5 - . .   | E5 - - C5 - - A4 - - - - - . . . .
        Bb4 - - D5 - - F5! - - - G5 - F5 - D5? - | E5 - C5 - - - . G4?
        A4 - - C5 - - F5! - - - G5? - A5! - . .  | A5 - - E5 - - C5 - - - - - . . C5? -
        D5 - - F5 - - D5 - E5 - - G5 - - E5 -    | F5! - - - . C5? F5 A5
        Bb5! - - Bb5 - - A5? - F5 - - - D5 - F5 - | G5! - - G5 - - F5? - E5 - - - C5 - E5 -
        A5! - - A5 - - G5? - E5 - - - C6! - - -  | A5 - F5 D5 - - F5? A5
        Bb5! - - Bb5 - - A5? - F5 - - - D5 - F5 - | G5! - - G5 - - A5? - C6! - - - G5 - - -
        A5 - - F5 - - C5 - D5 - - F5 - - A5 -    | G5 - D5 - E5 - C5? .`
    },
    {
      sound: 'marimba',
      mix: { db: -3, pan: -0.35, reverb: 0.3 },
      from: 'A3',
      form: 'aaaa aaaa bbbb bbaa',
      patterns: { a: 'x! . . x . . x . x? . . x . . x .', b: 'x! . 1? x . 2? x . x? . 1? x . 3? x 4?' }
    },
    {
      sound: 'steelGuitar',
      mix: { db: -7, pan: 0.45, reverb: 0.3 },
      from: 'E3',
      strumMs: 10,
      form: '.... aaaa bbbb bbaa',
      patterns: { a: '. x . x? . x . x?', b: 'x - x? x - x? x x?' }
    },
    {
      sound: 'fingerBass',
      mix: { db: -2 },
      from: 'F1',
      form: 'aaaa aaba aaaa aabb',
      patterns: { a: 'r! - - r . . f - r - - r . . o? -', b: 'r! - - r . . f - r! - - r . . f -' }
    },
    {
      sound: 'studioKit',
      mix: { db: -1, reverb: 0.18 },
      form: 'aaab aaac deee eeec',
      patterns: {
        a: { kick: 'X...x...X...x...', rim: '...x..X....x..X.', shaker: 'x.xox.xox.xox.xo' },
        b: { kick: 'X...x...X...x...', rim: '...x..X.........', highConga: '........x.ox....', lowConga: '.............ox.' },
        c: { kick: 'X...x...X...x...', snare: '...o..x.x.ox....', highTom: '............xo..', lowTom: '..............xx' },
        d: { kick: 'X...X...X...X...', snare: '...o..x....o..x.', shaker: 'xoxoxoxoxoxoxoxo', crash: 'x...............' },
        e: { kick: 'X...X...X...X...', snare: '...o..x....o..x.', shaker: 'xoxoxoxoxoxoxoxo', highConga: '..x....o..x..o..' }
      }
    }
  ]
}
