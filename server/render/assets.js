import { FRAME } from '@sotto/core/edit/format'
import { panesOf } from '@sotto/core/edit/layout'
import { musicIdOf, partsOf, sourceIdOf } from '@sotto/core/edit/sources'
import { Refusal } from '@sotto/core/limits'
import { imageOf, openImage } from '../media/images.js'
import { isOwnFile, openOwnFile } from '../media/ownFiles.js'
import { NO_PICTURE, NO_SOUND, probe } from '../media/probe.js'
import { readFileBytes } from '../media/store.js'
import { blaming } from './blame.js'
import { backgroundPixels, overlayPixels } from './stills.js'

// Players disagree about lengths, so a trim may end this far past the last frame.
const OVERRUN_MS = 250

const STILL = { isStill: true, index: 0, color: { range: 'pc' }, turn: {} }

/** How long a player says that some tracks last together. */
const playingSec = (tracks) =>
  Math.max(...tracks.map((track) => track.startSec + track.lengthSec)) - Math.min(...tracks.map((track) => track.startSec))

function checkPicture ({ video, audio, image }, { outMs }) {
  if (image) return
  if (!video) throw new Refusal(NO_PICTURE)
  const lengthSec = playingSec([video, audio].filter(Boolean))
  if (outMs > Math.round(lengthSec * 1000) + OVERRUN_MS) {
    throw new Refusal(`It is trimmed past the end of its video, which lasts ${lengthSec.toFixed(1)} seconds`)
  }
}

function checkSound ({ audio }) {
  if (!audio) throw new Refusal(NO_SOUND)
}

const pictureUsesOf = (edit) => edit.clips.flatMap((clip, index) => partsOf(clip).map((part) => (
  { role: part === clip ? 'clip' : 'partner', index, id: sourceIdOf(part), check: (media) => checkPicture(media, part) }
)))

const soundUsesOf = (edit) => [
  ...edit.voiceovers.map((take, index) => ({ role: 'take', index, id: take.mediaKey, check: checkSound })),
  ...musicIdOf(edit) ? [{ role: 'music', id: musicIdOf(edit), check: checkSound }] : []
]

async function openFile (file, { gateway, signal }) {
  if (file.kind === 'image') return { image: await openImage(await readFileBytes(file)) }
  return isOwnFile(file) ? openOwnFile(file, gateway) : probe(file, gateway, signal)
}

/**
 * Promises each source's `video`, `audio` or `image` by id, once every use of it is known to be possible:
 * those of the `clips`, and `all` of them.
 */
export function openMedia (job) {
  const opening = new Map()
  const openFor = (uses) => Promise.all(uses.map((use) => blaming(use, async () => {
    if (!opening.has(use.id)) opening.set(use.id, job.aside(() => openFile(job.sources.get(use.id), job)))
    const media = await opening.get(use.id)
    use.check(media)
    return [use.id, media]
  })))
  const [clips, sounds] = [pictureUsesOf(job.edit), soundUsesOf(job.edit)].map(openFor)
  const byId = async (...groups) => new Map((await Promise.all(groups)).flat())
  return { clips: byId(clips), all: byId(clips, sounds) }
}

async function shareStill (pixels, { gateway }) {
  return { ...STILL, url: gateway.urlOfBytes(await imageOf(pixels).png({ compressionLevel: 1 }).toBuffer()) }
}

/** A photo is decoded once, no larger than its largest pane needs. */
async function stillOf (id, media, job) {
  const { image } = media.get(id)
  const sizeOf = (part) => media.get(sourceIdOf(part)).video ?? media.get(sourceIdOf(part)).image
  const panes = job.edit.clips.flatMap((clip) => panesOf(clip, sizeOf, FRAME)).filter(({ part }) => sourceIdOf(part) === id)
  const needed = (side) => Math.min(image[side], Math.max(...panes.map(({ box, crop }) => Math.round(box[side] / crop[side]))))
  const pixels = await image.pixelsAt({ width: Math.max(2, needed('width')), height: Math.max(2, needed('height')) })
  return { ...await shareStill(pixels, job), width: image.width, height: image.height, hasAlpha: image.hasAlpha }
}

/** What the picture is made of: `pictures` by source id, the `background` image and the `overlays`. */
export async function preparePictures (openingClips, job) {
  const { edit, aside } = job
  const picturesOf = (media) => Promise.all([...media].map(async ([id, { video, image }]) =>
    [id, image ? await blaming(pictureUsesOf(edit).find((use) => use.id === id), () => aside(() => stillOf(id, media, job))) : video]
  ))
  const overlayOf = (overlay) => aside(async () => {
    const pixels = await overlayPixels(overlay, FRAME, job)
    return [overlay, { ...await shareStill(pixels, job), ...pixels.raw, hasAlpha: true, x: pixels.left, y: pixels.top }]
  })
  const backgroundOf = async () => ({ ...await shareStill(await backgroundPixels(FRAME, job), job), ...FRAME })

  const [pictures, overlays, background] = await Promise.all([
    openingClips.then(picturesOf),
    Promise.all(edit.overlays.map(overlayOf)),
    edit.background?.type === 'image' && aside(backgroundOf)
  ])
  return { pictures: new Map(pictures), overlays: new Map(overlays), background }
}
