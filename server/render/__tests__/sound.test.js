import assert from 'node:assert/strict'
import { test } from 'node:test'
import { decodeSound, measureLoudness } from '../../../test/helpers/decode.js'
import { generate, lavfi, makeClip, makeTone } from '../../../test/helpers/footage.js'
import { assertNear, audio, clipOf, published, video } from './_studio.js'

// A remix of this Vibe copies its picture, so a long one costs little.
const backdrop = await published({ clips: [clipOf(await video(makeClip({ seconds: 3, hz: 300 })), 3000)] })

const lasting = (seconds, volume = 0) =>
  Array.from({ length: seconds / 3 }, () => ({ sourcePostId: backdrop.id, inMs: 0, outMs: 3000, volume }))

const heard = async (project) => decodeSound((await published(project)).bytes)

const withTake = async (source, seconds, volume = 1) => (await published({
  clips: lasting(seconds),
  voiceovers: [{ mediaKey: await audio(generate('wav', [...lavfi(source), '-t', seconds, '-c:a', 'pcm_f32le'])), volume }]
})).bytes

test('each take starts within 10 ms of its place, also at the end of a 180 s Vibe', async () => {
  const lateTone = lavfi('aevalsrc=0.2*sin(2*PI*900*t)*gte(t\\,0.4):s=48000:d=1')
  const [m4a, webm] = await Promise.all(['m4a', 'webm'].map((format) => audio(generate(format, lateTone))))
  const takes = [
    { mediaKey: m4a, atMs: 17, dueMs: 417 },
    { mediaKey: webm, atMs: 90_011, inMs: 123, outMs: 700, dueMs: 90_288, endMs: 90_588 },
    { mediaKey: m4a, atMs: 179_503, inMs: 333, dueMs: 179_570, endMs: 180_000 }
  ]
  const sound = await heard({ clips: lasting(180), voiceovers: takes })
  assertNear(sound.durationMs, 180_000, 22)
  for (const { dueMs, endMs = dueMs + 600 } of takes) {
    const [run] = sound.toneRuns(900, dueMs - 300, Math.min(endMs + 100, 180_000))
    assertNear(run.startMs, dueMs, 10, 'Its start')
    assertNear(run.endMs, endMs, 10, 'Its end')
  }
})

test('music and clip sound are 12 dB lower under a take, unless ducking is off', async () => {
  for (const [ducking, dropDb] of [[true, 12], [false, 0]]) {
    const voiceovers = [{ mediaKey: await audio(makeTone({ hz: 2000, db: -40 })), atMs: 1000 }]
    const sound = await heard({ clips: lasting(6, 0.5), musicKey: await audio(makeTone({ hz: 800, seconds: 6 })), voiceovers, ducking })
    for (const hz of [300, 800]) {
      const before = sound.toneDb(hz, 300, 840)
      assertNear(before - sound.toneDb(hz, 1000, 2000), dropDb, 0.5, `The drop at ${hz} Hz`)
      assertNear(sound.toneDb(hz, 2410, 2900), before, 0.5, `The level after the take at ${hz} Hz`)
    }
  }
})

const MIXES = {
  'a quiet tone': ['aevalsrc=0.07*sin(2*PI*997*t)', 1],
  'a full-scale tone at volume 8': ['aevalsrc=sin(2*PI*3000*t)', 8],
  'white noise': ['anoisesrc=seed=1', 1],
  'sharp bursts of noise': ['aevalsrc=(2*random(0)-1)*exp(-40*mod(t\\,0.4))', 1],
  'peaks that fall between samples': ['aevalsrc=sin(2*PI*12000*t+PI/4)*if(lt(mod(t\\,1)\\,0.004)\\,1\\,0.05):s=48000', 1],
  'a buzz with pauses, like speech': ['aevalsrc=sin(2*PI*600*t)*exp(-900*mod(t\\,0.01))*pow(sin(2*PI*2*t)\\,4)', 1]
}

for (const [name, [source, volume]] of Object.entries(MIXES)) {
  test(`${name}: -14 LUFS with a true peak of at most -1 dB`, async () => {
    const { lufs, truePeakDb } = await measureLoudness(await withTake(source, 3, volume))
    assertNear(lufs, -14, 1, 'The loudness')
    assert.ok(truePeakDb <= -1, `The true peak is ${truePeakDb}`)
  })
}

test('a long mix, which is encoded in parts, has no seam', async () => {
  const { samples, toneDb } = await decodeSound(await withTake('aevalsrc=0.2*sin(2*PI*437*t):s=48000', 36))
  const height = 10 ** (toneDb(437, 1000, 2000) / 20)
  const errors = samples.map((sample, at) => Math.abs(sample - height * Math.sin(2 * Math.PI * 437 * at / 48_000)))
  assertNear(errors.subarray(4800, -4800).reduce((most, error) => Math.max(most, error)) / height, 0, 0.05, 'The largest error')
})

test('a 30 dB contrast is kept', async () => {
  const sound = await decodeSound(await withTake('aevalsrc=sin(2*PI*500*t)*if(lt(t\\,3)\\,0.0158\\,0.5)', 6))
  assertNear(sound.rmsDb(3500, 5500) - sound.rmsDb(500, 2500), 30, 0.5)
})

test('a faint sound is raised by 12 dB and no more', async () => {
  assertNear((await decodeSound(await withTake('aevalsrc=0.001*sin(2*PI*500*t)', 3))).toneDb(500), -48, 0.5)
})

test('silence stays silent', async () => {
  const sound = await heard({ clips: [clipOf(await video(makeClip())), ...lasting(3)] })
  assertNear(sound.durationMs, 3100, 22)
  assert.equal(sound.rmsDb(), -Infinity)
})

test('clips with no sound, mono, 5.1 and 44.1 kHz mix correctly, and speed keeps pitch', async () => {
  const wave = '0.1*sin(2*PI*600*t)'
  const clipWith = (source) => video(generate('mp4', [...lavfi('color=s=72x128'), ...lavfi(source), '-t', 1.2]))
  const [silent, mono, centre, leftOnly] = await Promise.all([
    video(makeClip()), clipWith(`aevalsrc=${wave}:s=48000`),
    clipWith(`aevalsrc=0|0|${wave}|0|0|0:c=5.1`), clipWith(`aevalsrc=${wave}|0:s=44100`)
  ])
  const sound = await heard({
    clips: [
      ...[mono, silent, centre, leftOnly].map((key) => clipOf(key, 400)),
      ...[3, 0.5].map((speed) => clipOf(mono, 400 * speed, { speed }))
    ]
  })
  const fullDb = sound.toneDb(600, 100, 300)
  const due = [[0, 0], [-40, -40], [-3, -3], [0, -40], [0, 0], [0, 0]]
  due.forEach((levels, clip) => [sound, sound.right].forEach((channel, side) => {
    const level = Math.max(-40, channel.toneDb(600, clip * 400 + 100, clip * 400 + 300) - fullDb)
    assertNear(level, levels[side], 0.5, `Side ${side} of clip ${clip}`)
  }))
  for (const endMs of [2000, 2400]) assertNear(sound.toneDb(600, endMs - 50, endMs - 20), fullDb, 1.5, `The level up to ${endMs} ms`)
})

test('a duet plays both sounds at their volumes, and a partner that has ended is silent', async () => {
  const partner = { mediaKey: await video(makeClip({ hz: 900 })), inMs: 500, volume: 0.5 }
  const sound = await heard({ clips: [clipOf(await video(makeClip({ hz: 400 })), 900, { partner })] })
  assertNear(sound.toneDb(400, 50, 450) - sound.toneDb(900, 50, 450), 6, 0.5)
  assertNear(sound.toneRuns(900).at(-1).endMs, 500, 10)
})

test('music starts part-way in, loops to its start without a seam, and fades over its last second', async () => {
  const musicKey = await audio(generate('m4a', lavfi('aevalsrc=0.2*sin(2*PI*t*if(lt(t\\,0.5)\\,600\\,1400)):s=48000:d=1')))
  const sound = await heard({ clips: lasting(6), musicKey, musicInMs: 700, musicStartMs: 500, musicEndMs: 5300 })
  sound.toneRuns(600, 0, 4000).forEach((run, loop) => assertNear(run.startMs, 800 + 1000 * loop, 3, `The start of loop ${loop}`))
  assertNear(sound.toneRuns(1400, 0, 1000)[0].startMs, 500, 10)
  assertNear(sound.toneDb(600, 5030, 5070) - sound.toneDb(600, 900, 1200), -12, 1)
  assert.ok(sound.rmsDb(5350) < -80)
})

test('another Vibe’s sound can be the music', async () => {
  const sound = await heard({ clips: lasting(3), musicPostId: backdrop.id })
  assert.ok(sound.toneDb(300, 200, 1800) > -15)
})

test('a cut through a waveform makes no click', async () => {
  const mediaKey = await video(makeClip({ hz: 100 }))
  const { samples } = await heard({ clips: [102.5, 307.5, 502.5].map((inMs) => ({ mediaKey, inMs, outMs: inMs + 200 })) })
  const steepest = samples.reduce((most, sample, index) => Math.max(most, Math.abs(sample - (samples[index - 1] ?? 0))), 0)
  assertNear(steepest, 0.01, 0.009, 'The largest step between samples')
})
