import { disc, repeat, scatter, stroke } from './shapes.js'

export default function pizza (time) {
  const check = (index) => `<rect x="${index * 160}" width="80" height="1280" fill="#d8443c" fill-opacity=".3"/>
    <rect y="${index * 160}" width="720" height="80" fill="#d8443c" fill-opacity=".3"/>`
  const topping = (index) => {
    const size = Math.min(1, Math.max(0, (time + 2.4 - index * 0.22) * 4))
    const slice = disc(0, 0, 30, '#b92f26') + disc(-9, -6, 4, '#e58a72') + disc(10, 8, 5, '#e58a72')
    const leaf = '<path d="M-28 0q28-32 56 0q-28 32-56 0z" fill="#3d8b3d"/>'
    return `<g transform="rotate(${index * 137.5}) translate(${38 * Math.sqrt(index + 0.5)} 0) scale(${size})">${index % 3 ? slice : leaf}</g>`
  }
  const blister = (index) => disc(scatter(index) * 320 - 160, scatter(index + 40) * 320 - 160, 12, '#eab04c')
  return `<rect width="720" height="1280" fill="#fff5ea"/>${repeat(8, check)}${disc(368, 656, 336, '#000', 0.14)}${disc(360, 640, 332, '#fff')}
    <g transform="translate(360 640) rotate(${time * 18})">${disc(0, 0, 292, '#dc9a4a')}${disc(0, 0, 260, '#d1452b')}${disc(0, 0, 246, '#ffd977')}
    ${repeat(24, blister)}${repeat(4, (cut) => `<g transform="rotate(${cut * 45})">${stroke('M-288 0H288', '#c9862f', 3)}</g>`)}
    ${repeat(32, topping)}</g>`
}
