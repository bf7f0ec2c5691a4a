export const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('')

/** A scatter from 0 to 1 that is the same in every frame. */
export const scatter = (seed) => Math.abs(Math.sin(seed * 127.1) * 43758.5) % 1

export function sky (colors, height = 1280) {
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`).join('')
  return `<linearGradient id="sky" x2="0" y2="1">${stops}</linearGradient><rect width="720" height="${height}" fill="url(#sky)"/>`
}

/** Everything under the line `heightAt(x)`. */
export const land = (color, heightAt) =>
  `<path fill="${color}" d="M0 1280${repeat(73, (step) => `L${step * 10} ${heightAt(step * 10).toFixed(1)}`)}V1280z"/>`

export const disc = (x, y, radius, color, opacity = 1) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" fill-opacity="${opacity}"/>`

export const stroke = (path, color, width) => `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`
