import { backgroundColorOf } from '@sotto/core/edit/layout'
import sharp from 'sharp'
import { imageOf, openImage, pixelsOf } from '../media/images.js'
import { readFileBytes } from '../media/store.js'
import { blaming } from './blame.js'

const openSource = async (sources, id) => openImage(await readFileBytes(sources.get(id)))

/** The edit's background, filling a frame. */
export function backgroundPixels (frame, { edit, sources }) {
  const background = backgroundColorOf(edit)
  if (edit.background?.type !== 'image') return pixelsOf(sharp({ create: { ...frame, channels: 3, background } }))
  return blaming({ role: 'background' }, async () => {
    const image = await openSource(sources, edit.background.value)
    return pixelsOf(imageOf(await image.pixelsAt(frame, 'cover')).flatten({ background }))
  })
}

function visibleRun (center, length, room) {
  const start = Math.min(room - 1, Math.round(center * room - length / 2))
  const at = Math.max(0, start)
  return { at, from: at - start, length: Math.min(room, start + length) - at }
}

/** The part of a text or sticker that is inside the frame, with its `left` and `top`. */
export function overlayPixels (overlay, frame, { edit, sources }) {
  return blaming({ role: 'overlay', index: edit.overlays.indexOf(overlay) }, async () => {
    const image = await openSource(sources, overlay.imageKey)
    const across = visibleRun(overlay.x, image.width, frame.width)
    const down = visibleRun(overlay.y, image.height, frame.height)
    const pixels = await image.pixelsIn({ left: across.from, top: down.from, width: across.length, height: down.length })
    return { ...pixels, left: across.at, top: down.at }
  })
}
