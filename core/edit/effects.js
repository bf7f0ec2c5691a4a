import { grade, veil } from './grade.js'

export const DEFAULT_EFFECT_MS = 500

const SHAKE = { zoom: 1.1, reach: 0.03 }

/*
 * `at` says what an effect does to the picture under the overlays, given its progress from 0 up to 1
 * and the frames since it began: a `grade`, or a `camera` that enlarges about the centre by `zoom`
 * and then moves by `x` and `y`, in fractions of the frame. No camera uncovers an edge.
 */
export const EFFECTS = {
  flash: { label: 'Flash', at: ({ progress }) => ({ grade: veil(1, 1 - progress) }) },
  punch: { label: 'Punch', at: ({ progress }) => ({ camera: { zoom: 1 + 0.3 * (1 - progress) ** 2, x: 0, y: 0 } }) },
  shake: {
    label: 'Shake',
    at: ({ frame }) => ({
      camera: { zoom: SHAKE.zoom, x: SHAKE.reach * Math.sin(frame * 2.1 + 1), y: SHAKE.reach / 2 * Math.cos(frame * 1.7) }
    })
  },
  zoom: { label: 'Zoom', at: ({ progress }) => ({ camera: { zoom: 1 + 0.25 * progress, x: 0, y: 0 } }) },
  rainbow: { label: 'Rainbow', at: ({ progress }) => ({ grade: grade({ hue: 360 * progress }) }) },
  negative: { label: 'Negative', at: () => ({ grade: grade({ contrast: -1, hue: 180 }) }) },
  blackout: { label: 'Fade out', at: ({ progress }) => ({ grade: veil(0, progress) }) }
}
