import { FRAME } from '@sotto/core/edit/format'
import { durationOf } from '@sotto/core/edit/timeline'
import { writeMp4 } from '../media/mp4.js'
import { openMedia } from './assets.js'
import { renderPicture } from './picture/index.js'
import { renderSound } from './sound/index.js'

// A mix longer than this takes as much memory as an encoder, so the picture waits until it is done.
const LONG_MIX_MS = 60_000

export async function renderVibe (job) {
  const durationMs = durationOf(job.edit.clips)
  const media = openMedia(job)
  const audio = media.all.then((all) => renderSound(all, job))
  const drawing = renderPicture(durationMs > LONG_MIX_MS ? Promise.all([media.clips, audio]).then(([clips]) => clips) : media.clips, job)
  const [{ thumbnail }, bytes] = await Promise.all([drawing, drawing.then(({ video }) => writeMp4({ video, audio })), audio])
  return {
    picture: { bytes, kind: 'video', contentType: 'video/mp4' },
    thumbnail,
    durationSec: durationMs / 1000,
    ...FRAME
  }
}
