// Ukulele pop in C major.
export default {
  title: 'Lemonade Stand',
  mood: 'Happy',
  bpm: 120,
  chords: `
    C | G  | Am  | F
    C | G  | F G | C
    F | G  | Em  | Am
    F | Dm | C   | G`,
  parts: [
    {
      sound: 'brightPiano',
      mix: { db: 0, pan: 0.1, reverb: 0.35 },
      melody: `
        E5 . G5 . E5 D5? C5 .   | D5 . G5! - - . . D5?   | C5 . E5 . A5! - G5 E5? | F5 - C5 - - . C5? D5
        E5 . G5 . E5 G5? C6! -  | B5 . G5 - - . D5? E5   | F5 A5 - F5? D5 G5 - D5? | C5 - - . . E5? G5 -
        A5! - - C6 - A5 G5? A5  | B5! - - D6 - B5 A5? G5 | G5 - B5 - E6! - D6 B5  | C6 - A5 - - . E5? G5
        A5! - - C6 - A5 G5? F5  | F5 - A5 - D6! - C6 A5  | G5 . E5 . G5 E5? C5 -  | D5 - - - . G4? B4 D5`
    },
    {
      sound: 'ukulele',
      mix: { db: -1.5, pan: -0.35, reverb: 0.25 },
      from: 'C4',
      strumMs: 8,
      form: 'aaaa aaba aaaa aaab',
      patterns: { a: 'x! - x x? - x? x x?', b: 'x! - x x? x! - x x?' }
    },
    {
      sound: 'glockenspiel',
      mix: { db: -9, pan: 0.45, reverb: 0.5, effect: 'lowpass=6000' },
      from: 'G5',
      form: '.... ...b aaaa aaab',
      patterns: { a: '3 . . 1? . . 2 .', b: '. . . . 1? 2? 3 4' }
    },
    {
      sound: 'fingerBass',
      mix: { db: -2.5 },
      from: 'E1',
      form: 'aaaa aacb bbbb bbab',
      patterns: { a: 'r! - . r? f - . .', b: 'r! - . r f - o f?', c: 'r! - . r? r - . r?' }
    },
    {
      sound: 'studioKit',
      mix: { db: -1.5, reverb: 0.2 },
      form: 'aaaa bbbc deee eeec',
      patterns: {
        a: { kick: 'X.......X.......', clap: '....x.......x...', shaker: 'x.o.x.o.x.o.x.o.' },
        b: { kick: 'X.....o.X.......', clap: '....x.......x.o.', shaker: 'xoxoxoxoxoxoxoxo' },
        c: { kick: 'X.....o.X.......', snare: '....x...x.oox...', highTom: '.............o..', lowTom: '..............xo' },
        d: { kick: 'X.....x.X.......', snare: '....x.......x...', clap: '....x.......x...', crash: 'x...............' },
        e: { kick: 'X.....x.X.......', snare: '....x.......x...', clap: '....x.......x...', tambourine: 'x.o.X.o.x.o.X.oo' }
      }
    }
  ]
}
