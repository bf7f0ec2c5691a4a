import { addClip } from '../operations/addClip.js'
import { changeItem, emptyProject } from '../project.js'

export const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`

const assetOf = (number, facts) =>
  ({ id: idOf(number), origin: 'device', type: 'video', name: 'Sample', width: 1920, height: 1080, hasAudio: true, ...facts })

export const VIDEO = assetOf(1, { durationMs: 10_000 })
export const BLINK = assetOf(2, { durationMs: 166.67 })
export const LONG = assetOf(3, { durationMs: 97_431.3 })
export const VIBE = assetOf(4, { origin: 'post', durationMs: 4016.7, hasMusic: true })
export const PHOTO = assetOf(5, { type: 'image', hasAudio: false })
export const SPEECH = assetOf(6, { type: 'audio', durationMs: 2500 })
export const TRACK = assetOf(7, { origin: 'track', type: 'audio', durationMs: 3800, beatsMs: [0, 475, 950, 1425, 1900, 2375, 2850, 3325] })

/** A project of stretches of VIDEO, each written `[inMs, outMs, speed]`. Its clips' ids are a, b, c and so on. */
export const cutsOf = (...stretches) => stretches.reduce((project, [inMs, outMs, speed = 1], index) => {
  const id = String.fromCharCode(97 + index)
  return changeItem(addClip(project, { id, asset: VIDEO }), 'clips', id, { inMs, outMs, speed })
}, emptyProject())
