import assert from 'node:assert/strict'
import { test } from 'node:test'
import { anchorAt, timeOfAnchor } from '../anchors.js'
import { FRAME_MS } from '../format.js'
import { historyOf, reachableAssets, record, UNDO_STEPS, undone } from '../history.js'
import { addClip } from '../operations/addClip.js'
import { moveClip } from '../operations/clips.js'
import { changePartner, pairWithAsset } from '../operations/duet.js'
import { setAllTransitions, setOverlay } from '../operations/looks.js'
import { setMusic } from '../operations/music.js'
import { addTake } from '../operations/takes.js'
import { changeItem } from '../project.js'
import { resolve } from '../resolve.js'
import { snapped, snapStopsOf } from '../snap.js'
import { durationOf, slotAt, slotsOf, transitionWindows } from '../timeline.js'
import { cutsOf, PHOTO, SPEECH, TRACK, VIBE, VIDEO } from './samples.js'

test('cuts are rounded to frames without the errors adding up', () => {
  const { clips } = cutsOf(...Array(60).fill([0, 110]))
  assert.equal(durationOf(clips), 6600)
  for (const { index, endMs } of slotsOf(clips)) assert.ok(Math.abs(endMs - (index + 1) * 110) <= FRAME_MS / 2 + 1e-6)
})

test('a cut belongs to the clip after it, and the end to the last clip', () => {
  const { clips } = cutsOf([0, 1000], [0, 4000, 2])
  assert.deepEqual([0, 999, 1000, 3000, 9000].map((ms) => slotAt(clips, ms).clip.id), ['a', 'a', 'b', 'b', 'b'])
})

test('a transition takes 15 frames around its cut, and at most half of a short clip', () => {
  const edit = resolve(setAllTransitions(cutsOf([0, 2000], [0, 2000], [0, 200]), 'fade'))
  assert.deepEqual(transitionWindows(edit).map(({ startFrame, endFrame }) => [startFrame, endFrame]), [[53, 68], [117, 123]])
})

test('an anchor follows its picture, and waits at the nearer edge while that is trimmed off', () => {
  const project = cutsOf([0, 1000], [2000, 6000, 2])
  const anchor = anchorAt(project.clips, 1500)
  const timeWith = (changes) => timeOfAnchor(changeItem(project, 'clips', 'b', changes).clips, anchor)
  assert.deepEqual(anchor, { clipId: 'b', sourceMs: 3000 })
  assert.equal(timeOfAnchor(moveClip(project, 'b', 0).clips, anchor), 500)
  assert.deepEqual([{ speed: 1 }, { inMs: 2800 }, { inMs: 4000 }, { outMs: 2400 }].map(timeWith), [2000, 1100, 1000, 1200 - FRAME_MS])
})

test('resolving names each source by its origin and gives absolute times', () => {
  const clips = changeItem(addClip(cutsOf([0, 2000]), { id: 'v', asset: VIBE }), 'clips', 'v', { muted: true, transition: 'wipe' })
  const voiced = addTake(setMusic(clips, TRACK), { id: 't', asset: SPEECH, inMs: 0, outMs: 900, atMs: 2500 })
  const edit = resolve(setOverlay(voiced, { id: 'o', type: 'text', content: 'Hi', durationMs: 700 }, 3000))
  assert.deepEqual(edit.clips.map((clip) => [clip.mediaKey, clip.sourcePostId, clip.volume]), [[VIDEO.id, undefined, 1], [undefined, VIBE.id, 0]])
  assert.deepEqual(edit.transitions, [])
  assert.equal(edit.musicTrackId, TRACK.id)
  assert.deepEqual(edit.voiceovers.map((take) => [take.mediaKey, take.atMs]), [[SPEECH.id, 2500]])
  assert.deepEqual(edit.overlays.map((text) => [text.startMs, text.endMs]), [[3000, 3700]])
})

test('a partner that has ended before its clip begins resolves to its last frame', () => {
  const project = changePartner(pairWithAsset(cutsOf([8000, 9000]), 'a', VIBE), 'a', { inMs: 8000 })
  assert.equal(resolve(project).clips[0].partner.inMs, VIBE.durationMs)
})

test('edges snap to the playhead, cuts and beats, and otherwise move by whole frames', () => {
  const project = setOverlay(setMusic(cutsOf([0, 2200], [0, 3000]), TRACK), { id: 'o', content: 'Hi', durationMs: 600 }, 1000)
  const landing = (selection, edge, ms) => Math.round(snapped(ms, snapStopsOf(project, selection, edge, 3100), 60))
  const text = { list: 'overlays', id: 'o' }
  assert.deepEqual([560, 1460, 330, 1010].map((ms) => 1600 + landing(text, 'endMs', ms)), [2200, 3100, 1900, 2600])
  assert.equal(landing(text, undefined, 580), 600)
  assert.equal(2200 - landing({ list: 'clips', id: 'a' }, 'startMs', 270), 1900)
})

test('an asset stays reachable only while an undo step has it', () => {
  const start = cutsOf([0, 1000])
  const undoneAdd = undone(record(historyOf(start), addClip(start, { id: 'p', asset: PHOTO })))
  assert.deepEqual(reachableAssets(undoneAdd), [VIDEO, PHOTO])
  assert.equal(record(undoneAdd, changeItem(start, 'clips', 'a', { speed: 1 })), undoneAdd)
  let history = undoneAdd
  for (let step = 1; step <= UNDO_STEPS + 5; step++) history = record(history, changeItem(start, 'clips', 'a', { inMs: step }))
  assert.deepEqual(reachableAssets(history), [VIDEO])
  assert.equal(history.past.length, UNDO_STEPS)
})
