// A piano ballad in G major.
export default {
  title: 'Paper Lanterns',
  mood: 'Dreamy',
  bpm: 72,
  chords: `
    G  | D   | Em    | C
    G  | Bm  | C     | Dsus4 D
    Em | C G | Am Em | C D`,
  parts: [
    {
      sound: 'piano',
      mix: { db: 1, pan: 0.1, reverb: 0.7 },
      melody: `
        B4 - D5 G5! - - F#5? G5 | A5 - - F#5 D5 - - -     | B4 - E5 G5! - - F#5? G5 | E5 - - - - - D5? C5?
        B4 - D5 G5! - - A5? B5  | D6! - - B5 F#5 - - -    | E5 - G5 C6! - B5? G5 E5 | G5 - A5 - F#5 - A5? D6
        E6! - - D6? B5 - G5 B5  | C6! - E6 - D6 - B5 G5?  | A5 - C6 - B5 - G5 E5?   | E5 - G5 - F#5 - D5? A4?`
    },
    {
      sound: 'harp',
      mix: { db: -2.5, pan: -0.35, reverb: 0.7 },
      from: 'E3',
      form: 'aaaa aaab bbba',
      patterns: { a: '1 2? 3 4? 5 4? 3 2?', b: '1 2? 3? 4? 5 4? 3? 2? 1 2? 3? 4? 6 5? 4? 3?' }
    },
    {
      sound: 'slowStrings',
      mix: { db: -5, pan: 0.35, reverb: 0.85 },
      from: 'A3',
      form: 'aaaa aabc bccd',
      patterns: { a: 'x?', b: 'x', c: 'x x', d: 'x? x?' }
    },
    {
      sound: 'fingerBass',
      mix: { db: -4 },
      from: 'E1',
      form: 'aaaa bbbc bccc',
      patterns: { a: 'r', b: 'r - - r? r - - f?', c: 'r - - r? r - - -' }
    },
    {
      sound: 'roomKit',
      mix: { db: -4, reverb: 0.4 },
      form: 'aaaa bbbc deeb',
      patterns: {
        a: { kick: 'x.......x.......', rim: '....x.......x...', shaker: 'x.o.x.o.x.o.x.o.' },
        b: { kick: 'x.....o.x.......', rim: '....X.......X...', shaker: 'x.oox.oox.oox.oo' },
        c: { kick: 'x.....o.x.......', rim: '....X...........', highTom: '........x.oo....', floorTom: '............x.ox' },
        d: { kick: 'X.....o.x.......', snare: '....x.......x...', ride: '....x.o.x.o.x.o.', crash: 'x...............' },
        e: { kick: 'X.....o.x.o.....', snare: '....x.......x...', ride: 'x.o.x.o.x.o.x.o.' }
      }
    }
  ]
}
