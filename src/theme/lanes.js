/** Each timeline lane's ground, and the ink of its words and waveform, at 4.5:1 or more. */
export const LANE_COLORS = {
  music: { ground: '#124C45', ink: '#7DE8D3' },
  takes: { ground: '#1B4074', ink: '#A9CEFF' },
  text: { ground: '#7A3E10', ink: '#FFDDB8' },
  sticker: { ground: '#5E4D0C', ink: '#FAE795' },
  effects: { ground: '#4E318C', ink: '#DECDFF' },
  look: { ground: '#4A3F52', ink: '#D9CCE3' },
  vacant: { ground: '#201C1E', ink: '#ADA3A7' }
}
