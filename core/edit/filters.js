import { grade } from './grade.js'

const filter = (label, changes) => ({ label, grade: grade(changes) })

export const FILTERS = {
  vivid: filter('Vivid', { contrast: 1.04, saturation: 1.3 }),
  golden: filter('Golden', { brightness: 0.02, saturation: 1.1, tint: [-0.04, 0.028] }),
  frost: filter('Frost', { brightness: 0.015, saturation: 0.9, tint: [0.035, -0.028] }),
  blush: filter('Blush', { brightness: 0.04, contrast: 0.92, tint: [0.008, 0.036] }),
  film: filter('Film', { brightness: 0.015, contrast: 0.82, saturation: 0.78, tint: [-0.014, 0.004] }),
  drama: filter('Drama', { brightness: -0.03, contrast: 1.22, saturation: 0.85 }),
  lagoon: filter('Lagoon', { contrast: 1.06, saturation: 1.1, hue: 14, tint: [0.006, -0.03] }),
  sepia: filter('Sepia', { contrast: 0.95, saturation: 0, tint: [-0.06, 0.045] }),
  mono: filter('Mono', { saturation: 0 }),
  noir: filter('Noir', { brightness: -0.05, contrast: 1.4, saturation: 0 })
}
