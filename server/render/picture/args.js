import { FPS, FRAME } from '@sotto/core/edit/format'
import { AS_BT709, AS_RGB } from '../../media/conform.js'
import { H264 } from '../../media/encoders.js'
import { PIPED_MP4 } from '../../media/ffmpeg.js'
import { drawStill } from './clip.js'
import { timedGradeFilters } from './color.js'
import { byRuns, enabledFor, perFrame, RENUMBER, runsOf } from './frames.js'
import { createGraph } from './graph.js'
import { drawLayers } from './layers.js'
import { lengthOf, scenesOf } from './plan.js'

function cameraFilters (cameras) {
  const each = (valueOf) => `'${perFrame('on', cameras.map(valueOf))}'`
  const corner = (axis, side) => each((camera) => Math.round(FRAME[side] * (0.5 - (0.5 + camera[axis]) / camera.zoom) + 0.5))
  const view = `z=${each((camera) => camera.zoom)}:x=${corner('x', 'width')}:y=${corner('y', 'height')}`
  return [`zoompan=${view}:d=1:s=${FRAME.width}x${FRAME.height}:fps=${FPS}`, 'setsar=1', AS_BT709, ...RENUMBER]
}

function moveCamera ({ graph }, stream, scenes) {
  const runs = runsOf(scenes.map((scene) => scene.camera), Boolean)
  return byRuns(graph, stream, runs, (part, cameras) => cameras[0] ? graph.pipe(part, cameraFilters(cameras)) : part)
}

function addOverlays ({ graph, assets }, stream, scenes) {
  return [...assets.overlays].reduce((under, [overlay, image]) => {
    const shows = scenes.map((scene) => scene.overlays.includes(overlay))
    if (!shows.includes(true)) return under
    return graph.pipe([under, drawStill(graph, image)], [`overlay=${image.x}:${image.y}:${enabledFor(shows)}`])
  }, stream)
}

function drawingArgs (span, edit, assets, lastFilters) {
  const context = { graph: createGraph(), edit, assets }
  const { graph } = context
  const scenes = scenesOf(edit, span)
  const moved = moveCamera(context, drawLayers(context, span.slot, scenes), scenes)
  const graded = graph.pipe(moved, timedGradeFilters(scenes.map((scene) => scene.grade)))
  const finished = graph.pipe(addOverlays(context, graded, scenes), lastFilters)
  return ['-filter_complex_threads', 1, ...graph.argsFor(finished), '-frames:v', scenes.length, '-r', FPS]
}

/** GOPs of about a second, all alike, so that no keyframe is spent on a few last frames. */
const gopLength = (frames) => Math.ceil(frames / Math.max(1, Math.round(frames / FPS)))

/** FFmpeg's arguments for a span of the finished picture, as H.264. */
export const spanArgs = (span, edit, assets) =>
  [...drawingArgs(span, edit, assets, [AS_BT709]), '-threads', 1, ...H264, '-g', gopLength(lengthOf(span)), ...PIPED_MP4]

/** The same for a one-frame span, as RGB. */
export const coverArgs = (span, edit, assets) => [...drawingArgs(span, edit, assets, [AS_RGB]), '-f', 'rawvideo', 'pipe:1']
