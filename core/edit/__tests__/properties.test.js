import assert from 'node:assert/strict'
import { test } from 'node:test'
import { timeOfAnchor } from '../anchors.js'
import { FRAME_MS, frameStartMs } from '../format.js'
import { historyOf, record, redone, undone } from '../history.js'
import { emptyProject, itemOf, withoutUnusedAssets } from '../project.js'
import { resolve } from '../resolve.js'
import { vibeEditSchema } from '../schema.js'
import { partsOf } from '../sources.js'
import { durationOf, slotAt, slotOf, slotsOf } from '../timeline.js'
import { EDITS, forRandomSessions, laneItemsOf } from './randomEdits.js'

const HAIR_MS = 0.01

const isNear = (one, other) => Math.abs(one - other) < HAIR_MS

const forEachEdit = (check) => forRandomSessions((steps) => steps.filter((step) => step.after !== step.before).forEach(check))

/** Each source on screen at a time, and how far into it the Vibe is. */
function footageAt ({ clips }, ms) {
  const { clip, startMs } = slotAt(clips, ms)
  return partsOf(clip).map((part) => ({ assetId: part.assetId, ms: part.inMs + (ms - startMs) * clip.speed }))
}

const shows = (project, ms, footage) =>
  footageAt(project, ms).some((shown) => shown.assetId === footage.assetId && isNear(shown.ms, footage.ms))

const startOf = (project, item) => timeOfAnchor(project.clips, itemOf(project, item).anchor)

test('the random sessions make every kind of edit many times', (context) => {
  const counts = Object.fromEntries(Object.keys(EDITS).map((name) => [name, 0]))
  forEachEdit(({ name }) => { counts[name]++ })
  assert.deepEqual(Object.keys(counts).filter((name) => counts[name] < 50), [])
  context.diagnostic(`${Object.values(counts).reduce((total, count) => total + count)} edits`)
})

test('after any edits, the server accepts the project and every range lies inside its footage', () => forEachEdit(({ name, after }) => {
  const project = withoutUnusedAssets(after)
  if (!project.clips.length) return
  assert.equal(vibeEditSchema.safeParse(resolve(project)).error, undefined)
  for (const { assetId, outMs } of [...project.clips, ...project.takes]) {
    assert.ok(outMs <= (project.assets[assetId].durationMs ?? Infinity) + HAIR_MS, name)
  }
  for (const item of laneItemsOf(project)) {
    assert.ok(slotOf(project.clips, itemOf(project, item).anchor.clipId), name)
    assert.ok(startOf(project, item) < durationOf(project.clips), name)
  }
}))

test('undo goes back through every project, and redo forward again', () => forRandomSessions((steps) => {
  let history = historyOf(emptyProject())
  const seen = [JSON.stringify(history.present)]
  for (const { after } of steps) {
    history = record(history, after)
    const text = JSON.stringify(withoutUnusedAssets(after))
    if (text !== seen.at(-1)) seen.push(text)
  }
  for (const [step, texts] of [[undone, [...seen].reverse()], [redone, seen]]) {
    for (const text of texts) {
      assert.equal(JSON.stringify(history.present), text)
      history = step(history)
    }
  }
}))

test('a split changes no output time', () => forEachEdit(({ name, before, after }) => {
  if (name !== 'split') return
  assert.equal(durationOf(after.clips), durationOf(before.clips))
  for (const ms of slotsOf(after.clips).flatMap((slot) => [slot.startFrame, slot.endFrame - 1]).map(frameStartMs)) {
    assert.ok(footageAt(before, ms).every((footage) => shows(after, ms, footage)))
  }
  for (const item of laneItemsOf(before)) assert.ok(isNear(startOf(after, item), startOf(before, item)))
  const transitionsOf = (project) =>
    resolve(project).transitions.map(({ afterClip, type }) => [slotsOf(project.clips)[afterClip].endMs, type])
  assert.deepEqual(transitionsOf(after), transitionsOf(before))
  assert.ok(isNear(resolve(after).coverMs, resolve(before).coverMs))
  assert.equal(after.music, before.music)
}))

// A clip's last frame can be rounded away when the cuts before it move.
const stillHolds = (clip, { assetId, ms }) =>
  clip?.assetId === assetId && ms >= clip.inMs && ms < clip.outMs - FRAME_MS * clip.speed

test('a take, overlay or effect stays over its source frame for as long as that frame survives', () => {
  let checked = 0
  forEachEdit(({ name, before, after }) => {
    if (after.clips === before.clips || !before.clips.length || name === 'swap') return
    for (const item of laneItemsOf(before)) {
      const [footage] = footageAt(before, startOf(before, item))
      const { clipId, sourceMs } = itemOf(before, item).anchor
      const isOverItsFrame = isNear(sourceMs, footage.ms) && before.assets[footage.assetId].type === 'video'
      if (!isOverItsFrame || !stillHolds(slotOf(after.clips, clipId)?.clip, footage)) continue
      assert.ok(shows(after, startOf(after, item), footage), name)
      checked++
    }
  })
  assert.ok(checked > 5000)
})

test('no edit to the clips loses a take, an overlay or an effect', () => forEachEdit(({ before, after }) => {
  if (after.clips !== before.clips) assert.deepEqual(laneItemsOf(after), laneItemsOf(before))
}))

test('a project reads back equal from the JSON that a draft is saved as', () => forEachEdit(({ after }) => {
  assert.deepEqual(JSON.parse(JSON.stringify(after)), after)
}))
