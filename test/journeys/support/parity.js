import { expect } from './fixtures.js'

const MAX_MEAN_DIFFERENCE = 6
const MAX_OFFSET = 0.01

// A wrong frame of numbered footage turns a whole cell from black to white, which a mean over the picture would hide.
const MAX_CELL_DIFFERENCE = 40
const CELLS = { across: 12, down: 20 }

const SEARCH = 0.025
const WHOLE = { x: 0, y: 0, width: 1, height: 1 }
const MIDDLE = { x: 0.1, y: 0.1, width: 0.8, height: 0.8 }

/** The mean difference per channel, out of 255, over an area given in fractions, with `other` moved by whole pixels. */
function difference (one, other, area, { dx = 0, dy = 0, stride = 1 } = {}) {
  const [left, right] = [area.x, area.x + area.width].map((x) => Math.round(x * one.width))
  const [top, bottom] = [area.y, area.y + area.height].map((y) => Math.round(y * one.height))
  const shift = 3 * (dy * one.width + dx)
  let [total, count] = [0, 0]
  for (let y = top; y < bottom; y++) {
    for (let at = 3 * (y * one.width + left) + y % stride; at < 3 * (y * one.width + right); at += stride, count++) {
      total += Math.abs(one.data[at] - other.data[at + shift])
    }
  }
  return total / count
}

const steps = (count, first = 0) => Array.from({ length: count }, (_, step) => first + step)

/** How far an area must move to match best, as a share of the frame. Flat areas match anywhere, so the nearer wins a tie. */
function offsetOf (one, other, area) {
  const around = (side) => steps(2 * Math.round(side * SEARCH) + 1, -Math.round(side * SEARCH))
  const stride = area === MIDDLE ? 23 : 2
  const [best] = around(one.width).flatMap((dx) => around(one.height).map((dy) => (
    { dx, dy, cost: difference(one, other, area, { dx, dy, stride }) + 0.03 * Math.hypot(dx, dy) }
  ))).sort((a, b) => a.cost - b.cost)
  return Math.max(Math.abs(best.dx) / one.width, Math.abs(best.dy) / one.height)
}

const cells = steps(CELLS.across).flatMap((column) => steps(CELLS.down).map((row) => (
  { x: column / CELLS.across, y: row / CELLS.down, width: 1 / CELLS.across, height: 1 / CELLS.down }
)))

/** Checks a preview against the published picture of the same size, as a whole and around each overlay. Gives what it measured. */
export function expectParity (name, preview, published, overlays = []) {
  const areas = [MIDDLE, ...overlays.map(({ x, y }) => ({ x: x - 0.1, y: y - 0.06, width: 0.2, height: 0.12 }))]
  const mean = difference(preview, published, WHOLE)
  const cell = Math.max(...cells.map((area) => difference(preview, published, area)))
  const offset = Math.max(...areas.map((area) => offsetOf(preview, published, area)))
  expect.soft(mean, `${name}: mean difference`).toBeLessThanOrEqual(MAX_MEAN_DIFFERENCE)
  expect.soft(cell, `${name}: worst cell`).toBeLessThanOrEqual(MAX_CELL_DIFFERENCE)
  expect.soft(offset, `${name}: position`).toBeLessThanOrEqual(MAX_OFFSET)
  return { name, mean, cell, offset }
}

export function reportParity (results) {
  const worst = (field) => results.reduce((most, result) => result[field] > most[field] ? result : most)
  const [mean, offset] = [worst('mean'), worst('offset')]
  console.log(`${results.length} frames. Worst mean difference ${mean.mean.toFixed(2)}/255 (${mean.name}), ` +
    `worst position ${(100 * offset.offset).toFixed(2)}% (${offset.name}), worst cell ${worst('cell').cell.toFixed(0)}/255`)
}
