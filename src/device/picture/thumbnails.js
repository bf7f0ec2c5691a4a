import { ImageFormat } from '@shopify/react-native-skia'
import { resolve } from '@sotto/core/edit/resolve'
import { drawClips } from './drawClips'
import { rasterize } from './drawing'
import { panesIn, shotAt } from './shot'
import { openStill } from './still'
import { stillSize } from './stillSize'

const LONG_SIDE = 240

function thumbnailOf (shot, pictureOf) {
  const size = stillSize(shot.frame, LONG_SIDE)
  return rasterize(size, (canvas, own) => {
    canvas.scale(size.width / shot.frame.width, size.height / shot.frame.height)
    drawClips(canvas, own, shot, pictureOf)
  }, (image) => `data:image/png;base64,${image.encodeToBase64(ImageFormat.PNG)}`)
}

/**
 * A small picture of each `{ project, frameNumber }`, drawn as the preview would draw it but without overlays.
 * They share one still of each pane, from `stillUriOf(pane)`; a pane that has none stays blank.
 */
export async function drawThumbnails (variants, stillUriOf) {
  const shots = variants.map(({ project, frameNumber }) => shotAt(project, resolve(project), frameNumber))
  const panes = new Map(shots.flatMap((shot) => panesIn(shot).concat(shot.backdrop ?? [])).map((pane) => [pane.key, pane]))
  const open = (pane) => stillUriOf(pane).then((uri) => openStill(uri, pane.asset, LONG_SIDE)).catch(() => null)
  const stills = new Map(await Promise.all([...panes].map(async ([key, pane]) => [key, await open(pane)])))
  const thumbnails = shots.map((shot) => thumbnailOf(shot, ({ key }) => stills.get(key)?.picture))
  stills.forEach((still) => still?.release())
  return thumbnails
}
