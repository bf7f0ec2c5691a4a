import fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { EDIT_LIMITS } from '../../limits.js'
import { beatTimesOf } from '../beats.js'
import { addClip } from '../operations/addClip.js'
import { cutsOffBeat, cutToBeat } from '../operations/cutToBeat.js'
import { musicFader, originalFader, takeFader, voiceFader } from '../operations/faders.js'
import { changeMusic, newRivalSongs, setMusic, setSourcesMuted, slideMusic, startOnBeat } from '../operations/music.js'
import { addTake, roomForTake, trimLeadIn } from '../operations/takes.js'
import { changeItem, emptyProject } from '../project.js'
import { clipLengthMs, exactLengthMs, slotsOf } from '../timeline.js'

const track = { id: 'track', origin: 'track', durationMs: 2000, beatsMs: [0, 500, 1000, 1500] }

const video = (id, durationMs, more) => ({ id, origin: 'device', type: 'video', durationMs, hasAudio: true, ...more })

/** Each clip is `{ footageMs, ...fields }`. */
const projectOf = (...clips) => clips.reduce((project, { footageMs, ...fields }, id) =>
  changeItem(addClip(project, { id, asset: video(`video${id}`, footageMs) }), 'clips', id, fields), emptyProject())

const withTake = (project, id, atMs, lengthMs, more) =>
  addTake(project, { id, asset: { id, lufs: -14, ...more }, atMs, inMs: 0, outMs: lengthMs })

const cutsOf = ({ clips }) => slotsOf(clips).slice(1).map(({ startMs }) => Math.round(startMs))

test('beats follow the music’s place, its start in the track and its loop', () => {
  const project = changeMusic(setMusic(projectOf({ footageMs: 5000 }), track), { startMs: 1000, endMs: 3300, inMs: 1200 })
  assert.deepEqual(beatTimesOf(project), [1300, 1800, 2300, 2800])
  assert.deepEqual(beatTimesOf(setMusic(project, { id: 'own', durationMs: 9000 })), [])
})

test('sliding the music stays inside its track and settles on a beat', () => {
  const project = setMusic(projectOf({ footageMs: 5000 }), track)
  assert.deepEqual([-900, 620, 9000].map((byMs) => startOnBeat(slideMusic(project, byMs)).music.inMs), [0, 500, 1500])
})

test('a cut moves to the nearest beat that its footage reaches', () => {
  const clips = [{ footageMs: 3000, outMs: 900 }, { footageMs: 950 }, { footageMs: 200 }, { footageMs: 3000 }]
  const cut = cutToBeat(setMusic(projectOf(...clips), track))
  assert.deepEqual(cutsOf(cut), [1000, 1500, 1700])
  assert.equal(cutsOffBeat(cut), 1)
})

test('Cut to the beat leaves cuts away from the music, and never passes three minutes', () => {
  const early = changeMusic(setMusic(projectOf(...[900, 3200, 1000].map((outMs) => ({ footageMs: 9000, outMs }))), track), { endMs: 2000 })
  assert.deepEqual(cutsOf(cutToBeat(early)), [1000, 4200])
  assert.deepEqual(cutsOf(cutToBeat(setMusic(projectOf({ footageMs: 3000, outMs: 900 }, { footageMs: 200_000 }), track))), [500])
})

test('Cut to the beat keeps any project valid, and lands every cut that has footage to spare', () => {
  const clip = fc.record({ inMs: fc.nat(900), lengthMs: fc.integer({ min: 300, max: 1400 }), speed: fc.constantFrom(0.5, 1, 1.5, 3) })
  fc.assert(fc.property(fc.array(clip, { minLength: 1, maxLength: 50, size: 'max' }), fc.constantFrom(0, 3000), fc.nat(5000), (clips, spareMs, inMs) => {
    const fields = clips.map(({ lengthMs, ...one }) => ({ ...one, outMs: one.inMs + lengthMs, footageMs: one.inMs + lengthMs + spareMs }))
    const cut = cutToBeat(changeMusic(setMusic(projectOf(...fields, { footageMs: 600 }), track), { inMs }))
    assert.ok(cut.clips.every((one) => clipLengthMs(one) > EDIT_LIMITS.clipMs.min - 1e-6 && one.outMs <= cut.assets[one.assetId].durationMs))
    assert.ok(exactLengthMs(cut.clips) <= EDIT_LIMITS.durationMs.max)
    if (!spareMs) return
    assert.equal(cutsOffBeat(cut), 0)
    assert.equal(cutToBeat(cut), cut)
  }), { seed: 4 })
})

test('a source’s song is a rival once, whether it or the music came first', () => {
  const vibe = video('vibe', 3000, { origin: 'post', hasMusic: true })
  const plain = projectOf({ footageMs: 1000 })
  const [remix, scored] = [addClip(plain, { id: 'a', asset: vibe }), setMusic(plain, track)]
  const both = setMusic(remix, track)
  const duet = changeItem({ ...scored, assets: both.assets }, 'clips', 0, { partner: { assetId: 'vibe', volume: 1 } })
  assert.deepEqual([newRivalSongs(remix, both), newRivalSongs(scored, both), newRivalSongs(scored, duet)], [['vibe'], ['vibe'], ['vibe']])
  assert.deepEqual([newRivalSongs(plain, remix), newRivalSongs(both, addClip(both, { id: 'b', asset: vibe }))], [[], []])
  assert.deepEqual(setSourcesMuted(both, ['vibe'], true).clips.map((one) => one.muted), [false, true])
  assert.ok(setSourcesMuted(duet, ['vibe'], true).clips[0].partner.muted)
})

test('a take has room from the first free moment up to the next take', () => {
  const project = withTake(withTake(projectOf({ footageMs: 10_000 }), 'late', 6000, 1000), 'early', 2000, 1000)
  const roomAt = (...args) => Object.values(roomForTake(project, ...args))
  assert.deepEqual([roomAt(500), roomAt(2500), roomAt(10_000), roomAt(2000, 'early')], [[500, 2000], [3000, 6000], [0, 2000], [2000, 6000]])
  assert.throws(() => roomForTake(withTake(project, 'all', 0, 9900), 0), /no room/)

  const full = Array.from({ length: 20 }).reduce((one, _, id) => withTake(one, `take${id}`, id * 400, 100), projectOf({ footageMs: 10_000 }))
  assert.throws(() => roomForTake(full, 9000), /20 voiceover takes/)
  assert.deepEqual(roomForTake(full, 0, 'take0'), { startMs: 0, endMs: 400 })
})

test('the countdown and the recorder’s delay are taken out of a take', () => {
  assert.deepEqual(trimLeadIn({ cueMs: 3000, delayMs: 188, fileMs: 4812, roomMs: 9000 }), { inMs: 2812, outMs: 4812 })
  assert.deepEqual(trimLeadIn({ cueMs: 3000, delayMs: 0, fileMs: 5000, roomMs: 1500 }), { inMs: 3000, outMs: 4500 })
  assert.throws(() => trimLeadIn({ cueMs: 3000, delayMs: 50, fileMs: 3000, roomMs: 9000 }), /too short/)
})

test('first volumes come from loudness, and show as the same level', () => {
  const project = setMusic(withTake(projectOf({ footageMs: 9000 }), 'take', 0, 500, { lufs: -26 }), { id: 'loud', lufs: -8 })
  assert.deepEqual([project.takes[0].volume.toFixed(1), project.music.volume.toFixed(1)], ['4.0', '0.3'])
  assert.deepEqual([voiceFader.levelIn(project), musicFader.levelIn(project).toFixed(2)], [1, '0.60'])
  assert.equal(withTake(project, 'faint', 1000, 500, { lufs: -50 }).takes[1].volume, EDIT_LIMITS.volume.max)
})

test('a fader keeps the balance between its sounds, and unmutes only when all are muted', () => {
  const clips = projectOf({ footageMs: 3000 }, { footageMs: 3000, volume: 0.5 }, { footageMs: 3000, muted: true })
  const heard = (project) => project.clips.map(({ volume, muted }) => muted ? 'muted' : volume)
  assert.deepEqual(heard(originalFader.setLevel(clips, 0.5)), [0.5, 0.25, 'muted'])
  assert.deepEqual(heard(originalFader.setLevel(originalFader.setLevel(clips, 0), 1)), [1, 1, 'muted'])
  assert.deepEqual(heard(originalFader.setLevel(projectOf({ footageMs: 3000, muted: true }), 0.3)), [0.3])

  const takes = takeFader('b').setLevel(withTake(withTake(clips, 'a', 0, 500), 'b', 1000, 500), 0.5)
  assert.deepEqual(voiceFader.setLevel(takes, 2).takes.map((take) => take.volume), [2, 1])
  assert.deepEqual([voiceFader.topIn(takes), musicFader.topIn(takes)], [2, 0])
})
