import { readFile, writeFile } from 'node:fs/promises'
import { loadModules } from '../../server/loadModules.js'
import { packetsIn } from '../../server/music/encodeLoop.js'
import { bundledAudioPath, CATALOGUE_PATH } from '../../server/music/library.js'
import { masterTrack } from '../../server/music/master.js'
import { mixdown } from './mixdown.js'

async function render (score) {
  const { title, mood, bpm } = score
  const loop = await mixdown(score)
  if (!Number.isInteger(packetsIn(loop))) throw new Error(`${title} would loop with a gap: bars × 11250 ÷ bpm must be whole`)
  const { bytes, ...facts } = await masterTrack(loop, { bpm })
  await writeFile(bundledAudioPath(title), bytes)
  console.log(`${title}: ${facts.durationSec.toFixed(1)} s, ${Math.round(bytes.length / 1024)} KB`)
  return { title, mood, ...facts }
}

const scores = new Map(await loadModules(new URL('scores/', import.meta.url)))
const names = process.argv.slice(2)
const unknown = names.find((name) => !scores.has(name))
if (unknown) throw new Error(`No score is called ${unknown}. There are: ${[...scores.keys()].join(', ')}`)

const previous = JSON.parse(await readFile(CATALOGUE_PATH))
const lines = []
for (const [name, score] of scores) {
  const kept = names.length && !names.includes(name) && previous.find((track) => track.title === score.title)
  lines.push(JSON.stringify(kept || await render(score)))
}
await writeFile(CATALOGUE_PATH, `[\n${lines.join(',\n')}\n]\n`)
