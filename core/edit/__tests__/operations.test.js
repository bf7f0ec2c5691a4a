import assert from 'node:assert/strict'
import { test } from 'node:test'
import { EDIT_LIMITS } from '../../limits.js'
import { addClip } from '../operations/addClip.js'
import { duplicateClip, removeClip, setSpeed, splitClip } from '../operations/clips.js'
import { pairWithAsset, pairWithNext, removeSource, separatePartner, swapPartner } from '../operations/duet.js'
import { moveItem } from '../operations/items.js'
import { canBePhoto, setKind } from '../operations/kind.js'
import { setOverlay } from '../operations/looks.js'
import { setMusic } from '../operations/music.js'
import { addTake } from '../operations/takes.js'
import { trimItem } from '../operations/trim.js'
import { emptyProject } from '../project.js'
import { spanOf } from '../spans.js'
import { durationOf } from '../timeline.js'
import { cutsOf, LONG, PHOTO, SPEECH, TRACK, VIBE, VIDEO } from './samples.js'

const [CLIP, TAKE, MUSIC] = [{ list: 'clips', id: 'a' }, { list: 'takes', id: 't' }, { list: 'music' }]

const rangesOf = ({ clips }) => clips.map(({ inMs, outMs }) => [inMs, outMs].map(Math.round))
const timesOf = (project, item) => Object.values(spanOf(project, item)).map(Math.round)
const withTake = (project, atMs) => addTake(project, { id: 't', asset: SPEECH, inMs: 500, outMs: 1500, atMs })
const refusal = ({ message }) => ({ message })

test('a clip that would pass three minutes is trimmed to fit, however it gets there', () => {
  const long = addClip(emptyProject(), { id: 'a', asset: LONG })
  const stretchedPhoto = trimItem(addClip(long, { id: 'p', asset: PHOTO }), { list: 'clips', id: 'p' }, 'endMs', 999_000)
  for (const full of [addClip(long, { id: 'b', asset: LONG }), duplicateClip(long, 'a', 'b'), setSpeed(long, 'a', 0.5), stretchedPhoto]) {
    assert.equal(durationOf(full.clips), 180_000)
    assert.throws(() => addClip(full, { id: 'c', asset: PHOTO }), refusal(EDIT_LIMITS.durationMs))
    assert.equal(durationOf(splitClip(full, 179_900, 'c').clips), 180_000)
  }
})

test('a 61st clip, a sliver and a sound file are refused', () => {
  const sixty = cutsOf(...Array(60).fill([0, 1000]))
  assert.throws(() => duplicateClip(sixty, 'a', 'copy'), refusal(EDIT_LIMITS.clips))
  assert.throws(() => splitClip(sixty, 500, 'half'), refusal(EDIT_LIMITS.clips))
  assert.throws(() => splitClip(cutsOf([0, 1000]), 950, 'half'), /too near a cut/)
  assert.throws(() => setSpeed(cutsOf([0, 200]), 'a', 3), refusal(EDIT_LIMITS.clipMs))
  assert.throws(() => addClip(emptyProject(), { id: 'a', asset: SPEECH }), /only sound/)
})

test('a clip is trimmed by whole frames of the Vibe, within its footage and down to 0.1 s', () => {
  const project = cutsOf([1000, 5000, 2])
  const trims = [['startMs', 40], ['startMs', -9000], ['startMs', 9000], ['endMs', 9000], ['endMs', -9000]]
  assert.deepEqual(
    trims.flatMap(([edge, byMs]) => rangesOf(trimItem(project, CLIP, edge, byMs))),
    [[1067, 5000], [0, 5000], [4800, 5000], [1000, 10_000], [1000, 1200]]
  )
  assert.equal(trimItem(project, CLIP, 'endMs', 10), project)
})

test('a photo can be lengthened at its start, and what is over it keeps its distance from the end', () => {
  const longer = trimItem(withTake(addClip(emptyProject(), { id: 'a', asset: PHOTO }), 1000), CLIP, 'startMs', -2000)
  assert.deepEqual([rangesOf(longer), timesOf(longer, TAKE)], [[[0, 5000]], [3000, 4000]])
})

test('a duet stays in step through trims and splits', () => {
  const duet = pairWithAsset(cutsOf([1000, 5000]), 'a', VIBE)
  const offsets = ({ clips }) => clips.map((clip) => [clip.inMs, clip.partner.inMs])
  assert.deepEqual(offsets(splitClip(trimItem(duet, CLIP, 'startMs', 500), 1000, 'b')), [[1500, 500], [2500, 1500]])
  assert.equal(trimItem(duet, CLIP, 'startMs', -500), duet)
})

test('two clips can be paired, swapped and separated, with a take keeping its time', () => {
  const swapped = swapPartner(pairWithNext(withTake(cutsOf([0, 2000], [6000, 9000]), 500), 'a'), 'a')
  assert.deepEqual([rangesOf(swapped), timesOf(swapped, TAKE)], [[[6000, 8000]], [500, 1500]])
  assert.deepEqual(rangesOf(separatePartner(swapped, 'a', 'c')), [[6000, 8000], [0, 2000]])
})

test('taking a source out keeps the other half of its duet', () => {
  const remix = setMusic(pairWithAsset(addClip(emptyProject(), { id: 'a', asset: VIBE }), 'a', VIDEO), VIBE)
  const { clips, music } = removeSource(addClip(remix, { id: 'b', asset: VIBE }), VIBE.id)
  assert.deepEqual([clips.map((clip) => [clip.assetId, clip.partner]), music], [[[VIDEO.id, null]], null])
})

test('a take outlives its clip: at its time, ending with the Vibe, or waiting for the next clip', () => {
  const project = cutsOf([0, 3000], [0, 2000])
  assert.deepEqual(timesOf(removeClip(withTake(project, 400), 'a'), TAKE), [400, 1400])
  assert.deepEqual(timesOf(removeClip(withTake(project, 3500), 'b'), TAKE), [2000, 3000])
  const emptied = removeClip(removeClip(withTake(project, 400), 'a'), 'b')
  assert.deepEqual(timesOf(addClip(emptied, { id: 'c', asset: PHOTO }), TAKE), [0, 1000])
})

test('trimming the start of a take or of the music leaves the rest of its sound where it was', () => {
  const project = setMusic(withTake(cutsOf([0, 8000]), 2000), TRACK)
  const earlier = trimItem(project, TAKE, 'startMs', -900)
  assert.deepEqual([timesOf(earlier, TAKE), earlier.takes[0].inMs], [[1500, 3000], 0])
  const { startMs, inMs } = trimItem(project, MUSIC, 'startMs', 4000).music
  assert.deepEqual([startMs, inMs], [4000, 4000 - TRACK.durationMs])
})

test('music pulled back to the end follows the end again, and nothing is moved out of the Vibe', () => {
  const short = trimItem(setMusic(withTake(cutsOf([0, 8000]), 2000), TRACK), MUSIC, 'endMs', -3000)
  assert.deepEqual(timesOf(moveItem(short, MUSIC, 1000), MUSIC), [1000, 6000])
  assert.equal(trimItem(short, MUSIC, 'endMs', 5000).music.endMs, null)
  assert.deepEqual([-9000, 9000].map((byMs) => timesOf(moveItem(short, TAKE, byMs), TAKE)), [[0, 1000], [7967, 8000]])
})

test('one photo can become a photo post, where all its text shows', () => {
  const vibe = setOverlay(addClip(emptyProject(), { id: 'a', asset: PHOTO }), { id: 'o', content: 'Hi' }, 1500)
  assert.deepEqual([vibe, setMusic(vibe, TRACK), cutsOf([0, 1000])].map(canBePhoto), [true, false, false])
  assert.deepEqual(timesOf(setKind(vibe, 'photo'), { list: 'overlays', id: 'o' }), [0, 3000])
})
