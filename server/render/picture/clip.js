import { FILTERS } from '@sotto/core/edit/filters'
import { FPS, FRAME } from '@sotto/core/edit/format'
import { rgbToYuv } from '@sotto/core/edit/grade'
import { backgroundColorOf, panesOf } from '@sotto/core/edit/layout'
import { sourceIdOf } from '@sotto/core/edit/sources'
import { AS_BT709, conformPicture } from '../../media/conform.js'
import { inputArgs, seekArgs } from '../../media/ffmpeg.js'
import { fillFilter, gradeFilters } from './color.js'
import { lasting } from './graph.js'

// Trims and WebM timestamps are rounded to milliseconds, so times this close are the same time.
const SAME_SEC = 0.00051

export const openStill = (graph, { url }) =>
  graph.open(['-protocol_whitelist', 'http,tcp', '-threads', 1, '-f', 'png_pipe', '-framerate', FPS, '-i', url], 0)

/** Half-way through the GOP that holds a time: near either end, a seek can land in the wrong one. */
function seekPoint ({ keyframeSecs, endSec }, sec) {
  const index = keyframeSecs.findLastIndex((keyframe) => keyframe <= sec)
  return index > 0 ? (keyframeSecs[index] + (keyframeSecs[index + 1] ?? endSec)) / 2 : 0
}

/** A video at 30 fps: each frame is the one that a player would have on screen at its time. */
function openVideo (graph, video, { clip, part, playedMs }) {
  const secAt = (ms) => video.startSec + (part.inMs + ms) / 1000
  const endSec = secAt(clip.outMs - clip.inMs) - SAME_SEC
  const fromSec = Math.min(secAt(playedMs) + SAME_SEC, endSec - SAME_SEC)
  const input = graph.open(['-threads', 1, '-noautorotate', ...seekArgs(seekPoint(video, fromSec)), ...inputArgs(video.url)], video.index)
  return graph.pipe(input, [
    'settb=AVTB',
    `trim=end=${endSec.toFixed(6)}`,
    'tpad=stop=-1:stop_mode=clone',
    `setpts=(PTS-${Math.round(fromSec * 1e6)})/${clip.speed}`,
    `fps=${FPS}:round=up:start_time=0`
  ])
}

function drawBackground ({ graph, edit, assets }, count) {
  if (assets.background) return graph.pipe(openStill(graph, assets.background), [...conformPicture(assets.background, FRAME), ...lasting(count)])
  const rgb = [...Buffer.from(backgroundColorOf(edit).slice(1), 'hex')].map((level) => level / 255)
  const canvas = `color=size=${FRAME.width}x${FRAME.height}:rate=${FPS},format=yuv420p,trim=end_frame=1`
  return graph.pipe([], [canvas, fillFilter(rgbToYuv(rgb)), AS_BT709, ...lasting(count)])
}

/** `count` frames of one layer of the scene: a clip's filtered panes on the background. */
export function drawClip (context, { slot: { clip }, playedMs }, count) {
  const { graph, edit, assets } = context
  const pictureOf = (part) => assets.pictures.get(sourceIdOf(part))
  const panes = panesOf(clip, pictureOf, FRAME)
  const drawnCount = panes.every(({ part }) => pictureOf(part).isStill) ? 1 : count
  const look = edit.filter ? gradeFilters(FILTERS[edit.filter].grade) : []

  function drawPane (under, { part, crop, box }) {
    const picture = pictureOf(part)
    const source = picture.isStill ? openStill(graph, picture) : openVideo(graph, picture, { clip, part, playedMs })
    const pane = graph.pipe(source, [...conformPicture(picture, box, crop), ...look, ...lasting(drawnCount)])
    const hidesAll = box.width === FRAME.width && box.height === FRAME.height && !picture.hasAlpha
    return hidesAll ? pane : graph.pipe([under ?? drawBackground(context, drawnCount), pane], [`overlay=${box.x}:${box.y}`])
  }
  return graph.pipe(panes.reduce(drawPane, null), lasting(count))
}
