// Downtempo in A major, circling its fourth chord.
export default {
  title: 'Slow Orbit',
  mood: 'Dreamy',
  bpm: 90,
  chords: `
    Dmaj7 | Dmaj7 | Amaj7 | Amaj7
    Dmaj7 | E6    | F#m7  | F#m7
    Bm7   | C#m7  | Dmaj7 | E6
    Dmaj7 | C#m7  | Bm7   | E6`,
  parts: [
    {
      sound: 'celesta',
      mix: { db: 0, pan: 0.1, reverb: 0.8, effect: 'aecho=1:1:500|1000:0.25|0.08' },
      melody: `
        F#5 - - A5 C#6! - - -     | - - B5? A5 F#5 - E5? -   | E5 - - G#5 C#6! - - - | - - - - . . C#5? E5
        F#5 - - A5 C#6! - E6 -    | C#6 - - B5 G#5 - B5? -   | A5 - - E5 F#5 - - -   | - - - . F#5? A5 C#6 -
        D6! - - B5 F#6! - - D6    | E6! - - C#6 G#5 - B5 -   | C#6 - - A5 F#6! - E6 D6? | E6 - - B5 - - G#5 -
        F#5 - - A5 C#6! - - -     | B5 - - G#5 E5 - - -      | D5 - F#5 - A5 - - F#5? | G#5 - - - E5? - - -`
    },
    {
      sound: 'warmPad',
      mix: { db: -4, pan: 0.25, reverb: 0.9 },
      from: 'A3',
      form: 'abab aaab aaaa aaaa',
      patterns: { a: 'x', b: '-' }
    },
    {
      sound: 'jazzGuitar',
      mix: { db: -4.5, pan: -0.4, reverb: 0.7 },
      from: 'E3',
      form: 'aaaa aaaa bbbb aaaa',
      patterns: { a: '1 3? 4 2? 5 3? 4 2?', b: '1 - 3? 4? 5 - 4? - 2 - 4? 5? 6 - 4? -' }
    },
    {
      sound: 'fingerBass',
      mix: { db: -3, effect: 'lowpass=500' },
      from: 'E1',
      form: 'aaaa bbbb bbbb bbaa',
      patterns: { a: 'r - - - - r? - -', b: 'r! - - r? - r - f?' }
    },
    {
      sound: 'machineKit',
      mix: { db: -2.5, reverb: 0.35 },
      form: 'aaaa bbbc dddc bbaa',
      patterns: {
        a: { kick: 'X.........x.....', rim: '....x.......x...', hat: 'X.o.X.o.X.o.X.o.' },
        b: { kick: 'X.....o...x.....', clap: '....x.......x...', hat: 'X.o.X.o.X.o.X.oo' },
        c: { kick: 'X.....o...x..o..', clap: '....x.......x..o', hat: 'X.o.X.ooX.ooXoxx' },
        d: { kick: 'X.....x...x.....', clap: '....x.......x...', hat: 'XoxoXoxoXoxoXo..', openHat: '..............o.' }
      }
    }
  ]
}
