import path from 'node:path'
import sharp from 'sharp'

// An S of two open arcs, with a quiet dot after it.
const GLYPH = `<path d="M606 368a118 118 0 1 0-114 144 118 118 0 1 1-114 148" fill="none" stroke="#fff" stroke-width="92"
  stroke-linecap="round"/><circle cx="732" cy="744" r="48" fill="#FFC2CC"/>`

const ground = (radius) => `<linearGradient id="g" x2="1" y2="1"><stop stop-color="#E2546E"/><stop offset="1" stop-color="#A82745"/>
  </linearGradient><rect width="1024" height="1024" rx="${radius}" fill="url(#g)"/>`

const ICONS = {
  icon: { size: 1024, body: ground(0) + GLYPH },
  mark: { size: 288, body: ground(260) + GLYPH },
  'adaptive-icon': { size: 1024, body: `<g transform="translate(154 154) scale(0.7)">${GLYPH}</g>` }
}

for (const [name, { size, body }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${body}</svg>`
  await sharp(Buffer.from(svg)).resize(size).png({ compressionLevel: 9 }).toFile(path.join(import.meta.dirname, `../assets/${name}.png`))
}
