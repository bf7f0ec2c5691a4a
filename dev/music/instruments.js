const preset = (program, bank = 0) => ({ program, bank, channel: 0 })
const kit = (program) => ({ program, bank: 0, channel: 9 })

/** Presets of the Fluid R3 soundfont. */
export const INSTRUMENTS = {
  piano: preset(0),
  brightPiano: preset(1),
  rhodes: preset(4),
  celesta: preset(8),
  glockenspiel: preset(9),
  vibraphone: preset(11),
  marimba: preset(12),
  organ: preset(17),
  nylonGuitar: preset(24),
  ukulele: preset(24, 8),
  steelGuitar: preset(25),
  jazzGuitar: preset(26),
  cleanGuitar: preset(27),
  uprightBass: preset(32),
  fingerBass: preset(33),
  slapBass: preset(36),
  synthBass: preset(38),
  contrabass: preset(43),
  harp: preset(46),
  strings: preset(48),
  slowStrings: preset(49),
  synthStrings: preset(50),
  horns: preset(60),
  brass: preset(61),
  flute: preset(73),
  sawLead: preset(81),
  warmPad: preset(89),
  polysynth: preset(90),
  steelDrums: preset(114),
  studioKit: kit(0),
  roomKit: kit(8),
  powerKit: kit(16),
  machineKit: kit(25),
  jazzKit: kit(32)
}

/** General MIDI percussion keys. */
export const DRUMS = {
  kick: 36,
  rim: 37,
  snare: 38,
  clap: 39,
  floorTom: 41,
  hat: 42,
  lowTom: 45,
  openHat: 46,
  highTom: 48,
  crash: 49,
  ride: 51,
  tambourine: 54,
  highConga: 63,
  lowConga: 64,
  shaker: 70
}
