import { randomUUID } from 'node:crypto'
import { download, publishPost, upload } from '../../dev/apiClient.js'
import { decodePicture, decodeSound } from '../helpers/decode.js'
import { BT709_TAGS, generate, lavfi } from '../helpers/footage.js'
import { asFile } from './support/editor.js'
import { expect, test } from './support/fixtures.js'
import { draftOf, publishFromComposer } from './support/posting.js'

// Every frame differs from its neighbours, and a beep starts each half second.
const FOOTAGE = [
  ...lavfi("color=s=36x64:r=30000/1001:d=30,geq=lum='30+mod(N*37,200)':cb=128:cr=128"),
  ...lavfi("aevalsrc='0.1*sin(2*PI*1000*t)*lt(mod(t,0.5),0.1)':s=48000:d=30"),
  ...BT709_TAGS
]

const CODECS = {
  mp4: ['-c:v', 'libx264', '-x264-params', 'keyint=45:scenecut=0:bframes=3:b-adapt=0'],
  webm: ['-c:v', 'libvpx', '-deadline', 'realtime', '-g', 45, '-c:a', 'libopus']
}

const TRIMS = [
  { source: 0, inMs: 21_317, outMs: 21_717 },
  { source: 0, inMs: 8_840, outMs: 9_240 },
  { source: 1, inMs: 15_333, outMs: 15_733 }
]

const longFile = async ([type, codec]) => asFile(`long.${type}`, await generate(type, [...FOOTAGE, ...codec]))

function trimStoredDraft ({ key, trims }) {
  const draft = JSON.parse(localStorage.getItem(key))
  draft.project.clips = trims.map(({ source, ...trim }) => ({ ...draft.project.clips[source], ...trim }))
  localStorage.setItem(key, JSON.stringify(draft))
}

async function contentOf (bytes) {
  const [{ frames }, sound] = await Promise.all([decodePicture(bytes), decodeSound(bytes)])
  return { greys: frames.map((frame) => frame.colorAt()[0]), beepsMs: sound.toneRuns(1000).map(({ startMs }) => startMs) }
}

test('only the parts in use of long sources are uploaded, and the Vibe matches one made from the whole files', async ({ server, openApp }) => {
  const member = await server.member()
  const files = await Promise.all(Object.entries(CODECS).map(longFile))
  const page = await openApp(member, { permissions: [] })
  const draftId = await draftOf(page, files)
  const trims = TRIMS.map((trim) => ({ ...trim, id: randomUUID() }))
  await page.evaluate(trimStoredDraft, { key: `${member.id}/drafts/${draftId}`, trims })

  const uploadSizes = []
  page.on('request', (request) => request.url().endsWith('/media') && uploadSizes.push(Number(request.headers()['upload-length'])))
  await page.goto(`/app/compose/${draftId}`)
  const cut = await contentOf((await publishFromComposer(page, member)).bytes)
  expect(uploadSizes).toHaveLength(TRIMS.length)
  TRIMS.forEach(({ source }, index) => expect(uploadSizes[index]).toBeLessThan(files[source].buffer.length / 6))

  const keys = await Promise.all(files.map(({ buffer }) => upload(member, buffer)))
  const clips = TRIMS.map(({ source, ...trim }) => ({ ...trim, mediaKey: keys[source] }))
  const whole = await contentOf(await download(member, (await publishPost(member, { project: { clips } })).mediaKey))
  expect(cut.greys).toEqual(whole.greys)
  expect(whole.beepsMs).toHaveLength(TRIMS.length)
  whole.beepsMs.forEach((ms, index) => expect(Math.abs(cut.beepsMs[index] - ms)).toBeLessThan(10))
})
