import { veil } from './grade.js'

const dip = (label, level) => ({
  label,
  at: ({ isPastCut, nearness }) => ({ [isPastCut ? 'to' : 'from']: {}, grade: veil(level, nearness) })
})

/*
 * `at` says how the outgoing (`from`) and incoming (`to`) frames show, `to` on top: `opacity`, a move by
 * `x` and `y` in fractions of the frame, or `reveal`, the share of its width that shows, from the right.
 * `progress` runs from 0 up to 1; `nearness` is 1 on the cut and 0 at both ends.
 */
export const TRANSITIONS = {
  fade: { label: 'Fade', at: ({ progress }) => ({ from: {}, to: { opacity: progress } }) },
  black: dip('Black', 0),
  white: dip('White', 1),
  slide: { label: 'Slide', at: ({ progress }) => ({ from: { x: -progress }, to: { x: 1 - progress } }) },
  rise: { label: 'Rise', at: ({ progress }) => ({ from: { y: -progress }, to: { y: 1 - progress } }) },
  wipe: { label: 'Wipe', at: ({ progress }) => ({ from: {}, to: { reveal: progress } }) }
}
