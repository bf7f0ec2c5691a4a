import { FILTERS } from '@sotto/core/edit/filters'
import { photoFrame } from '@sotto/core/edit/format'
import { colorMatrixOf } from '@sotto/core/edit/grade'
import { sourceIdOf } from '@sotto/core/edit/sources'
import { Refusal } from '@sotto/core/limits'
import { imageOf, openImage, photoJpeg, pixelsOf, thumbnailJpeg } from '../media/images.js'
import { readFileBytes } from '../media/store.js'
import { blaming } from './blame.js'
import { backgroundPixels, overlayPixels } from './stills.js'

function graded (pixels, grade) {
  const matrix = colorMatrixOf(grade)
  const rows = [0, 5, 10].map((start) => matrix.slice(start, start + 5))
  return pixelsOf(imageOf(pixels).recomb(rows.map((row) => row.slice(0, 3))).linear([1, 1, 1], rows.map((row) => row[4] * 255 + 0.5)))
}

async function photoPixels ({ edit, sources }) {
  const file = sources.get(sourceIdOf(edit.clips[0]))
  if (file.kind !== 'image') throw new Refusal('A photo post is made from a photo, and this file isn’t one')
  const image = await openImage(await readFileBytes(file))
  const pixels = await image.pixelsAt(photoFrame(image))
  return edit.filter ? graded(pixels, FILTERS[edit.filter].grade) : pixels
}

export async function renderPhoto (job) {
  const photo = await blaming({ role: 'photo' }, () => job.onCore(() => photoPixels(job)))
  const frame = { width: photo.raw.width, height: photo.raw.height }
  const [background, ...overlays] = await Promise.all([
    backgroundPixels(frame, job),
    ...job.edit.overlays.map((overlay) => job.onCore(() => overlayPixels(overlay, frame, job)))
  ])
  const finished = await pixelsOf(imageOf(background).composite([photo, ...overlays]))
  const [picture, thumbnail] = await Promise.all([photoJpeg(finished), thumbnailJpeg(finished)])
  return { picture, thumbnail, durationSec: null, ...frame }
}
