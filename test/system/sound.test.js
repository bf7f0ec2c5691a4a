import { FRAME_MS, SAMPLE_RATE } from '@sotto/core/edit/format'
import { loudnessOf, stepsOf } from '@sotto/core/edit/loudness'
import { addClip } from '@sotto/core/edit/operations/addClip'
import { cutsOffBeat, cutToBeat } from '@sotto/core/edit/operations/cutToBeat'
import { assetOfTrack, changeMusic, setMusic } from '@sotto/core/edit/operations/music'
import { addTake } from '@sotto/core/edit/operations/takes'
import { changeItem, emptyProject } from '@sotto/core/edit/project'
import { resolve } from '@sotto/core/edit/resolve'
import { sum } from '@sotto/core/numbers'
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { download, ok, publishPost, upload } from '../../dev/apiClient.js'
import { colorName, decodePicture, decodeSound, measureLoudness } from '../helpers/decode.js'
import { makeClip } from '../helpers/footage.js'
import { startTestServer } from '../helpers/server.js'
import { makeSpeech } from '../helpers/speech.js'

const server = await startTestServer()
after(() => server.stop())
const member = await server.member()
// Its kick drum marks every beat, so beats can be found in the sound alone.
const track = (await ok(member.get('/music'))).items.find(({ title }) => title === 'Roller Rink')

const publish = async (project) => download(member, (await publishPost(member, { project: resolve(project) })).mediaKey)

const videoAsset = async (color, seconds) =>
  ({ id: await upload(member, await makeClip({ color, seconds })), origin: 'device', type: 'video', durationMs: seconds * 1000 })

const lufsOf = (samples) =>
  loudnessOf(stepsOf({ sampleRate: SAMPLE_RATE, length: samples.length, numberOfChannels: 1, getChannelData: () => samples }))

const dot = (one, other) => sum(one.map((sample, at) => sample * other[at]))

/** How loud each of two known sounds is inside a mix of them, by least squares. */
function loudnessWithin (mix, one, other) {
  const shareOf = (a, b) => (dot(mix, a) * dot(b, b) - dot(mix, b) * dot(a, b)) / (dot(a, a) * dot(b, b) - dot(a, b) ** 2)
  return [[one, other], [other, one]].map(([a, b]) => lufsOf(a) + 20 * Math.log10(shareOf(a, b)))
}

test('with the Editor’s defaults, quiet and loud speech both end up 10 dB over the music', async (t) => {
  const takes = await Promise.all([[-35, 500], [-12, 4000]].map(async ([recordedLufs, atMs]) => {
    const bytes = await makeSpeech(recordedLufs)
    const { samples: spread, durationMs } = await decodeSound(bytes)
    // FFmpeg lowers mono by 3 dB to spread it over two channels.
    const samples = spread.map((sample) => sample * Math.SQRT2)
    const asset = { id: await upload(member, bytes, { kind: 'audio' }), origin: 'device', durationMs, lufs: lufsOf(samples) }
    return { recordedLufs, samples, take: { id: asset.id, asset, atMs, inMs: 0, outMs: durationMs } }
  }))
  const scored = setMusic(addClip(emptyProject(), { id: 'clip', asset: await videoAsset('red', 8) }), assetOfTrack(track))
  const vibe = await publish(takes.reduce((project, { take }) => addTake(project, take), scored))
  const [heard, music] = await Promise.all([vibe, await download(member, track.fileKey)].map(decodeSound))

  for (const { recordedLufs, samples, take } of takes) {
    const during = (sound) => sound.samples.subarray(take.atMs * SAMPLE_RATE / 1000).subarray(0, samples.length)
    const [voiceLufs, musicLufs] = loudnessWithin(during(heard), samples, during(music))
    t.diagnostic(`speech recorded at ${recordedLufs} LUFS is ${(voiceLufs - musicLufs).toFixed(1)} dB over the music`)
    assert.ok(voiceLufs - musicLufs >= 10)
  }
  const { lufs, truePeakDb } = await measureLoudness(vibe)
  assert.ok(Math.abs(lufs + 14) <= 1 && truePeakDb <= -1, `${lufs} LUFS, ${truePeakDb} dBTP`)
})

/** The moment within `reachMs` of a time at which the sound's energy rises most. */
function strongestAttack (sound, aroundMs, reachMs) {
  const powerOf = (fromMs, toMs) => 10 ** (sound.rmsDb(fromMs, toMs) / 10)
  const attacks = Array.from({ length: reachMs }, (_, step) => aroundMs - reachMs + 2 * step)
    .map((ms) => ({ ms, rise: powerOf(ms, ms + 20) - powerOf(ms - 20, ms) }))
  return attacks.reduce((best, attack) => attack.rise > best.rise ? attack : best).ms
}

test('after Cut to the beat, each of 30 cuts is within a frame of a beat heard in the Vibe', async (t) => {
  const footage = await Promise.all(['red', 'blue'].map((color) => videoAsset(color, 2)))
  let project = emptyProject()
  for (let id = 0; id <= 30; id++) {
    const speed = id % 5 ? 1 : 1.5
    const outMs = speed * (id < 30 ? 400 + id * 37 % 170 : 1300)
    project = changeItem(addClip(project, { id, asset: footage[id % 2] }), 'clips', id, { outMs, speed })
  }
  // The music starts between two beats, and late enough to loop.
  project = changeMusic(setMusic(project, assetOfTrack(track)), { inMs: track.durationSec * 1000 - 11_111 })
  assert.ok(cutsOffBeat(project) >= 25)

  const vibe = await publish(cutToBeat(project))
  const [{ frames }, sound] = await Promise.all([decodePicture(vibe, { width: 2, height: 2 }), decodeSound(vibe)])
  const colors = frames.map((frame) => colorName(frame.colorAt()))
  const cuts = colors.flatMap((color, frame) => frame && color !== colors[frame - 1] ? frame * FRAME_MS : [])
  const misses = cuts.map((ms) => Math.abs(strongestAttack(sound, ms, Math.floor(30_000 / track.bpm)) - ms))
  t.diagnostic(`the farthest cut is ${Math.max(...misses).toFixed(0)} ms from its beat`)
  assert.equal(cuts.length, 30)
  assert.ok(misses.every((ms) => ms <= FRAME_MS), misses.map(Math.round).join())
})
