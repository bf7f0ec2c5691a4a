import { photoFrame } from '@sotto/core/edit/format'
import { MEDIA_LIMITS, Refusal } from '@sotto/core/limits'
import { availableParallelism } from 'node:os'
import pLimit from 'p-limit'
import sql from 'sql-template-tag'
import { found, invalid, tooLarge } from '../errors.js'
import { requireUploads } from './attachments.js'
import { cleanVideo, cleanVoice } from './cleanRecording.js'
import { withGateway } from './gateway.js'
import { imageOf, openImage, photoJpeg, pixelsOf, thumbnailJpeg } from './images.js'
import { probe, refuseUnreadable } from './probe.js'
import { readFileBytes } from './store.js'

const AVATAR = { width: 512, height: 512 }

const onWhite = (pixels) => pixelsOf(imageOf(pixels).flatten({ background: 'white' }))

async function cleanAvatar (file) {
  const image = await openImage(await readFileBytes(file))
  return { copy: await photoJpeg(await onWhite(await image.pixelsAt(AVATAR, 'cover'))), ...AVATAR }
}

async function cleanPhoto (file) {
  const image = await openImage(await readFileBytes(file))
  const size = photoFrame(image)
  const pixels = await onWhite(await image.pixelsAt(size))
  return { copy: await photoJpeg(pixels), thumbnail: await thumbnailJpeg(pixels), ...size }
}

const throughGateway = (clean) => (file) => withGateway((gateway) => probe(file, gateway).then(clean).catch(refuseUnreadable))

/** Each kind has its own queue, so that an avatar never waits behind videos. */
function queued (clean) {
  const inTurn = pLimit(availableParallelism())
  return (file) => inTurn(clean, file)
}

const CLEANERS = {
  avatar: queued(cleanAvatar),
  photo: queued(cleanPhoto),
  video: queued(throughGateway(cleanVideo)),
  voice: queued(throughGateway(cleanVoice))
}

function answerRefusal (error) {
  if (!(error instanceof Refusal)) throw error
  const isOverLimit = Object.values(MEDIA_LIMITS).some((limit) => limit.message === error.message)
  throw (isOverLimit ? tooLarge : invalid)(error.message)
}

/**
 * Stores a copy of a member's upload `as` an avatar, photo, video or voice message: free of metadata,
 * in a format that every client plays. The caller attaches the new files and discards the original.
 */
export async function cleanUpload ({ db, media }, { ownerId, key, as }) {
  await requireUploads(db, ownerId, [key])
  const file = found((await media.find(sql`key = ${key}`))[0])
  const { copy, thumbnail, ...measures } = await CLEANERS[as](file).catch(answerRefusal)
  const [newKey, thumbKey] = await Promise.all([copy, thumbnail].map((output) => output ? media.put({ ...output, ownerId }) : null))
  return { key: newKey, thumbKey, width: null, height: null, durationSec: null, ...measures }
}
