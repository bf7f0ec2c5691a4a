import { FPS, FRAME } from '@sotto/core/edit/format'
import { even } from '@sotto/core/edit/layout'
import { AS_BT709, asRgb } from '../../media/conform.js'
import { H264 } from '../../media/encoders.js'
import { PIPED_MP4 } from '../../media/ffmpeg.js'
import { THUMBNAIL_SIDE } from '../../media/images.js'
import { drawStill } from './clip.js'
import { timedGradeFilters } from './color.js'
import { byRuns, enabledFor, perFrame, runsOf } from './frames.js'
import { createGraph } from './graph.js'
import { drawLayers } from './layers.js'
import { lengthOf, scenesOf } from './plan.js'

// Sizes go in steps of four pixels, which keeps the centre still on 4:2:0's grid of two.
const enlarged = ({ zoom }, side) => 4 * Math.round(FRAME[side] * zoom / 4)

function viewThrough (graph, stream, cameras) {
  const each = (valueOf) => `'${perFrame(cameras.map(valueOf))}'`
  const size = (side) => each((camera) => enlarged(camera, side))
  const corner = (axis, side) => each((camera) => even((FRAME[side] - enlarged(camera, side)) / 2 + camera[axis] * FRAME[side]))
  const [under, over] = graph.fork(stream, ['split'], 2)
  const close = graph.pipe(over, [`scale=${size('width')}:${size('height')}:eval=frame:flags=bilinear`])
  return graph.pipe([under, close], [`overlay=${corner('x', 'width')}:${corner('y', 'height')}`])
}

function moveCamera ({ graph }, stream, scenes) {
  const runs = runsOf(scenes.map((scene) => scene.camera), Boolean)
  return byRuns(graph, stream, runs, (part, cameras) => cameras[0] ? viewThrough(graph, part, cameras) : part)
}

function addOverlays ({ graph, assets }, stream, scenes) {
  return [...assets.overlays].reduce((under, [overlay, image]) => {
    const shows = scenes.map((scene) => scene.overlays.includes(overlay))
    if (!shows.includes(true)) return under
    return graph.pipe([under, drawStill(graph, image)], [`overlay=${image.x}:${image.y}:${enabledFor(shows)}`])
  }, stream)
}

/** Arguments that draw a span, leaving the choice of output to the caller. */
export function drawingArgs (span, edit, assets, lastFilters) {
  const context = { graph: createGraph(), edit, assets, threads: span.threads ?? 1 }
  const { graph } = context
  const scenes = scenesOf(edit, span)
  const moved = moveCamera(context, drawLayers(context, span.slot, scenes), scenes)
  const graded = graph.pipe(moved, timedGradeFilters(scenes.map((scene) => scene.grade)))
  const finished = graph.pipe(addOverlays(context, graded, scenes), lastFilters)
  return ['-copyts', '-filter_complex_threads', 1, ...graph.argsFor(finished), '-frames:v', scenes.length, '-r', FPS]
}

/** GOPs of about a second, all alike, so that no keyframe is spent on a few last frames. */
const gopLength = (frames) => Math.ceil(frames / Math.max(1, Math.round(frames / FPS)))

/** FFmpeg's arguments for a span of the finished picture, as H.264. */
export const spanArgs = (span, edit, assets) =>
  [...drawingArgs(span, edit, assets, [AS_BT709]), '-threads', span.threads, ...H264, '-g', gopLength(lengthOf(span)), ...PIPED_MP4]

export const COVER = { width: THUMBNAIL_SIDE * FRAME.width / FRAME.height, height: THUMBNAIL_SIDE, channels: 3 }

/** FFmpeg's arguments for a one-frame span, as the pixels of a cover. */
export const coverArgs = (span, edit, assets) => [...drawingArgs(span, edit, assets, [asRgb(COVER)]), '-f', 'rawvideo', 'pipe:1']
