import { FRAME } from '@sotto/core/edit/format'
import { even } from '@sotto/core/edit/layout'
import { drawClip } from './clip.js'
import { byRuns, runsOf } from './frames.js'

/** The part of a posed layer that is in the frame, and where it lands. */
function placeOf ({ x, y, reveal }) {
  const [moveX, moveY] = [even(x * FRAME.width), even(y * FRAME.height)]
  const [left, top] = [Math.max(even((1 - reveal) * FRAME.width), -moveX), Math.max(0, -moveY)]
  const [width, height] = [FRAME.width - Math.max(0, moveX) - left, FRAME.height - Math.max(0, moveY) - top]
  return {
    isEmpty: width <= 0 || height <= 0,
    isWhole: width === FRAME.width && height === FRAME.height,
    crop: `crop=${width}:${height}:${left}:${top}`,
    at: `${left + moveX}:${top + moveY}`
  }
}

function place (graph, under, stream, layer) {
  const { isWhole, crop, at } = placeOf(layer)
  if (under) return graph.pipe([under, graph.pipe(stream, [crop])], [`overlay=${at}`])
  return isWhole ? stream : graph.pipe(stream, [crop, `pad=${FRAME.width}:${FRAME.height}:${at}`])
}

function stack (graph, under, stream, layer) {
  if (layer.opacity === 1) return place(graph, under, stream, layer)
  const [bare, covered] = placeOf(layer).isWhole ? [under] : graph.fork(under, ['split'], 2)
  return graph.pipe([place(graph, covered, stream, layer), bare], [`blend=all_mode=normal:all_opacity=${layer.opacity.toFixed(4)}`])
}

/** A slot's own clip, with the held edge frames of its neighbours wherever a transition shows them. */
export function drawLayers (context, slot, scenes) {
  const { graph } = context
  const frames = scenes.map(({ layers }) => layers.filter((layer) => layer.opacity > 0 && !placeOf(layer).isEmpty))
  const isOwn = (layer) => layer.slot === slot
  const held = new Map(runsOf(frames.flat().filter((layer) => !isOwn(layer)), (layer) => layer.slot).map((uses) => (
    [uses[0].slot, graph.fork(drawClip(context, uses[0], 1), [`split=${uses.length}`], uses.length)]
  )))

  const own = drawClip(context, frames[0].find(isOwn), frames.length)
  const runs = runsOf(frames, (layers) => layers.length > 1 ? layers : null)
  return byRuns(graph, own, runs, (stream, [layers]) => layers.length === 1
    ? stream
    : layers.reduce((under, layer) => stack(graph, under, isOwn(layer) ? stream : held.get(layer.slot).pop(), layer), null))
}
