// An orchestral chase in D minor.
export default {
  title: 'Above the Treeline',
  mood: 'Dramatic',
  bpm: 150,
  chords: `
    Dm | Dm | Bb | Bb | F  | C  | Dm    | A
    Dm | Dm | Bb | Gm | F  | C  | Asus4 | A
    Bb | C  | Dm | F  | Gm | Bb | Asus4 | A`,
  parts: [
    {
      sound: 'horns',
      mix: { db: 1, pan: -0.1, reverb: 0.75 },
      melody: `
        D4 - - A3      | D4 - - E4? F4 - A4 - | F4! - - D4 | Bb3 - - .  | C4 - F4 A4  | G4! - E4 C4 | D4 - F4 D4 | E4 - - .
        D4 - - A3      | D4 - - E4? F4 - A4 - | Bb4! - - F4 | G4 - Bb4 - | A4 - F4 A4 | C5! - G4 -  | A4 - D5 -  | C#5! - - .
        D5! - - Bb4    | C5! - G4 C5          | D5! - - E5 F5! - D5 - | C5! - A4 - | Bb4! - D5 Bb4 | F4 - Bb4 F4 | E4 - D4 - | C#4 - - .`
    },
    {
      sound: 'strings',
      mix: { db: -2, pan: 0.35, reverb: 0.55 },
      from: 'D4',
      form: 'aaaaaaaa bbbbbbbb ccccccaa',
      patterns: { a: '1! 1 1 3! 1 1 2! 1', b: '4! 1 3 4! 1 3 5! 3', c: '6! 4 5 6! 4 5 7! 5' }
    },
    {
      sound: 'piano',
      mix: { db: -7, pan: -0.45, reverb: 0.5 },
      from: 'D3',
      form: 'aaaaaaaa aaaaaaaa bbbbbbaa',
      patterns: { a: 'x! . . x . . x .', b: 'x! x x! x' }
    },
    {
      sound: 'slowStrings',
      mix: { db: -6, pan: -0.25, reverb: 0.9 },
      from: 'F3',
      form: '........ acacaaaa bbbbbbaa',
      patterns: { a: 'x?', b: 'x!', c: 'x' }
    },
    {
      sound: 'contrabass',
      mix: { db: -3, reverb: 0.3 },
      from: 'F1',
      form: 'aaaaaaaa bbbbbbbb bbbbbbaa',
      patterns: { a: 'r', b: 'r! - - r - - r -' }
    },
    {
      sound: 'powerKit',
      mix: { db: 0, reverb: 0.5 },
      form: 'aaabaaab cccbcccd efffeffd',
      patterns: {
        a: { kick: 'X.......x.......', floorTom: 'x.....o.....x...', rim: '....X.......X...' },
        b: { kick: 'X.......x.......', floorTom: 'x.....o.....X.x.', rim: '....X...........', lowTom: '........x.oo....' },
        c: { kick: 'X.....x.X.......', floorTom: 'x.....x.....x...', snare: '....x.oo....x.o.' },
        d: { kick: 'X...x...X...x...', snare: 'x.oox.oox.xx....', lowTom: '............Xx..', floorTom: '..............Xx' },
        e: { kick: 'X.....x.X.......', snare: '....X.......X...', floorTom: 'X.....x.......x.', crash: 'X...............' },
        f: { kick: 'X.....x.X.......', snare: '....X.....ooX...', floorTom: 'x.....x.......x.', ride: 'x...x...x...x...' }
      }
    }
  ]
}
