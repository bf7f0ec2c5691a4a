import assert from 'node:assert/strict'
import { test } from 'node:test'
import { EDIT_LIMITS } from '../../limits.js'
import { FRAME } from '../format.js'
import { addClip } from '../operations/addClip.js'
import { duplicateOverlay, raiseOverlay, setEffect, setOverlay } from '../operations/looks.js'
import { boundedPose, overlayHolds, overlayImageSize } from '../overlays.js'
import { emptyProject } from '../project.js'
import { resolve } from '../resolve.js'

const project = addClip(emptyProject(), { id: 'clip', asset: { id: 'asset', origin: 'device', type: 'video', durationMs: 5000 } })

const withSticker = (edited, id, atMs = 0) => setOverlay(edited, { id, type: 'sticker', content: 'Fire' }, atMs)

test('a new overlay or effect starts on the frame at the playhead, or early enough to be seen', () => {
  const spans = resolve(withSticker(withSticker(project, 'a', 1030), 'b', 5000)).overlays.map(({ startMs, endMs }) => [startMs, endMs])
  assert.deepEqual(spans, [[1000, 5000], [4000, 5000]])
  assert.equal(resolve(setEffect(project, { id: 'e', type: 'flash' }, 5000)).effects[0].atMs, 4500)
})

test('new and duplicated overlays hide no other, and stop at the limit', () => {
  const three = duplicateOverlay(withSticker(withSticker(project, 'a'), 'b'), 'a', 'c')
  assert.equal(new Set(three.overlays.map(({ y }) => y)).size, 3)
  assert.deepEqual(raiseOverlay(three, 'a').overlays.map(({ id }) => id), ['b', 'c', 'a'])
  const full = Array.from({ length: EDIT_LIMITS.overlays.max }).reduce((edited, _, id) => withSticker(edited, id), project)
  assert.throws(() => withSticker(full, 'more'), { message: EDIT_LIMITS.overlays.message })
  assert.throws(() => duplicateOverlay(full, 0, 'more'), { message: EDIT_LIMITS.overlays.message })
})

test('an overlay is hit where it is drawn, and its PNG leaves out what can’t be in the frame', () => {
  const size = { width: 800, height: 100 }
  const upright = { x: 0.5, y: 0.5, scale: 1, rotation: 90 }
  assert.equal(overlayHolds(upright, size, FRAME, { x: 540, y: 1350 }, 0), true)
  assert.equal(overlayHolds(upright, size, FRAME, { x: 900, y: 960 }, 0), false)

  const extreme = boundedPose({ x: -3, y: 0.5, scale: 99, rotation: 405 })
  assert.deepEqual(extreme, { x: 0, y: 0.5, scale: 5, rotation: 45 })
  assert.deepEqual(overlayImageSize(extreme, size, FRAME), { width: 2 * FRAME.width, height: FRAME.height })
})
