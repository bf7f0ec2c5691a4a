import { FILTERS } from '@sotto/core/edit/filters'
import { FPS, FRAME } from '@sotto/core/edit/format'
import { rgbToYuv } from '@sotto/core/edit/grade'
import { backgroundColorOf, panesOf } from '@sotto/core/edit/layout'
import { sourceIdOf } from '@sotto/core/edit/sources'
import { conformPicture } from '../../media/conform.js'
import { inputArgs, seekArgs } from '../../media/ffmpeg.js'
import { drawColor, drawGraded } from './color.js'
import { HOLD, lasting } from './frames.js'
import { playedRange } from './plan.js'

// Rebuilding the graph when a source changes size would lose its frame counts and its stills.
const DECODER = ['-noautorotate', '-reinit_filter', 0]

const openStill = (graph, { url }) => graph.open(['-threads', 1, '-f', 'png_pipe', '-framerate', FPS, '-i', url], 0)

/** One frame of a still that was prepared at the size it shows. */
export const drawStill = (graph, still) => graph.pipe(openStill(graph, still), conformPicture(still, still))

/** Half-way through the GOP that holds a time: near either end, a seek can land in the wrong one. */
function seekPoint ({ keyframeSecs, startSec, lengthSec }, sec) {
  const index = keyframeSecs.findLastIndex((keyframe) => keyframe <= sec)
  return index > 0 ? (keyframeSecs[index] + (keyframeSecs[index + 1] ?? startSec + lengthSec)) / 2 : 0
}

/** A video at 30 fps: each frame is the one that a player would have on screen at its time. */
function openVideo ({ graph, threads }, video, playing) {
  const { fromSec, endSec } = playedRange(video, playing)
  const input = graph.open(['-threads', threads, ...DECODER, ...seekArgs(seekPoint(video, fromSec)), ...inputArgs(video)], video.index)
  return graph.pipe(input, [
    'settb=AVTB',
    `trim=end=${endSec.toFixed(6)}`,
    HOLD,
    `setpts=(PTS-${Math.round(fromSec * 1e6)})/${playing.clip.speed}`,
    `fps=${FPS}:round=up:start_time=0`
  ])
}

function drawBackground ({ graph, edit, assets }) {
  if (assets.background) return drawStill(graph, assets.background)
  const rgb = [...Buffer.from(backgroundColorOf(edit).slice(1), 'hex')].map((level) => level / 255)
  return drawColor(graph, FRAME, rgbToYuv(rgb))
}

/** `count` frames of one layer of the scene: a clip's filtered panes on the background. */
export function drawClip (context, { slot: { clip }, playedMs }, count) {
  const { graph, edit, assets } = context
  const pictureOf = (part) => assets.pictures.get(sourceIdOf(part))
  const panes = panesOf(clip, pictureOf, FRAME)
  const isStill = panes.every(({ part }) => pictureOf(part).isStill)
  const drawn = lasting(isStill ? 1 : count)

  function drawPane (under, { part, crop, box }) {
    const picture = pictureOf(part)
    const source = picture.isStill ? openStill(graph, picture) : openVideo(context, picture, { clip, part, playedMs })
    const plain = graph.pipe(source, [...conformPicture(picture, box, crop), ...drawn])
    // A frame that may be held is shared, so whatever draws on it must copy it. The look comes last, and makes that copy.
    const pane = edit.filter ? drawGraded(graph, plain, FILTERS[edit.filter].grade, { picture, size: box }) : plain
    const hidesAll = box.width === FRAME.width && box.height === FRAME.height && !picture.hasAlpha
    // `xstack` only copies, where `overlay` blends every pixel.
    const laying = picture.hasAlpha ? `overlay=${box.x}:${box.y}` : `xstack=layout=0_0|${box.x}_${box.y}`
    return hidesAll ? pane : graph.pipe([under ?? graph.pipe(drawBackground(context), drawn), pane], [laying])
  }
  return graph.pipe(panes.reduce(drawPane, null), isStill ? lasting(count) : [])
}
