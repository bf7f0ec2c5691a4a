// Disco in A minor.
export default {
  title: 'Roller Rink',
  mood: 'Groovy',
  bpm: 125,
  swing: 0.08,
  chords: `
    Am7   | Am7 | Dm7 | Em7
    Am7   | Am7 | Dm7 | E7
    Fmaj7 | G6  | Em7 | Am7
    Fmaj7 | G6  | Dm7 | E7
    Am7   | Am7 | Dm7 | Em7`,
  parts: [
    {
      sound: 'brightPiano',
      mix: { db: 0, pan: 0.1, reverb: 0.4 },
      melody: `
        E5! - . E5 . . G5 - A5! - . . G5 - E5 -   | . . C5 - D5 . E5! - - - . . . . . .
        F5! - . F5 . . E5 - D5 - . . C5 - D5 -    | E5 - B4 - - . G4? B4
        E5! - . E5 . . G5 - A5! - . . C6 - A5 -   | . . G5 - A5 . E5! - - - . . . . . .
        F5! - . F5 . . A5 - C6! - . . A5 - F5 -   | G#5 - B5 - - . E5? G#5
        A5 - - C6 - - E6! - - - - - C6 - A5 -     | B5 - - D6 - - E6! - - - D6 - B5 - - -
        G5 - - B5 - - D6! - - - - - B5 - G5 -     | A5 - C6 A5 - - E5? G5
        A5 - - C6 - - E6! - - - - - F6 - E6 -     | D6! - - B5 - - G5 - - - B5 - D6 - - -
        C6! - - A5 - - F5 - - - A5 - C6 - D6 -    | B5! - - G#5 - E5 D5? B4?
        E5! - . E5 . . G5 - A5! - . . G5 - E5 -   | . . C5 - D5 . A4! - - - . . . . . .
        . . D5 . F5 . A5! - - - G5 - F5 - D5 -    | E5 - - - . . B4? D5`
    },
    {
      sound: 'cleanGuitar',
      mix: { db: -5, pan: -0.45, reverb: 0.2 },
      from: 'C4',
      strumMs: 4,
      form: 'abab abab abab abab abab',
      patterns: { a: 'x . x? x? x! . . x . x? x . x! . x? .', b: '. . x . x! . x? x . x? x . x! . . x?' }
    },
    {
      sound: 'strings',
      mix: { db: -5, pan: 0.35, reverb: 0.6 },
      from: 'F4',
      form: '.... .b.b aaaa aaaa ...b',
      patterns: { a: 'x', b: '. . . . . . . . . . x! - . . x! -' }
    },
    {
      sound: 'fingerBass',
      mix: { db: -1 },
      from: 'E1',
      form: 'abaa abaa aaab aaaa abab',
      patterns: { a: 'r! - o . r - o . r! - o . r - o .', b: 'r! - o . r - o o? r! - f - s - o -' }
    },
    {
      sound: 'studioKit',
      mix: { db: 0.5, reverb: 0.15 },
      form: 'aaaa bbbc dbbb bbbc daae',
      patterns: {
        a: { kick: 'X...X...X...X...', clap: '....x.......x...', hat: 'o.xoo.xoo.xoo.xo' },
        b: { kick: 'X...X...X...X...', snare: '....x.......x...', hat: 'xo..xo..xo..xo..', openHat: '..x...x...x...x.' },
        c: { kick: 'X...X...X...X...', snare: '....x...ooxoxxXX', hat: 'xo..xo..x.......', openHat: '..x...x.........' },
        d: { kick: 'X...X...X...X...', snare: '....x.......x...', hat: '..x...x...x...x.', crash: 'X...............' },
        e: { kick: 'X...X...X...X...', clap: '....x.......x.xx', hat: 'o.xoo.xoo.xo....', highTom: '..........xo....' }
      }
    }
  ]
}
