import { FRAME } from '@sotto/core/edit/format'
import { durationOf } from '@sotto/core/edit/timeline'
import { writeMp4 } from '../media/mp4.js'
import { openMedia } from './assets.js'
import { renderPicture } from './picture/index.js'
import { renderSound } from './sound/index.js'

export async function renderVibe (job) {
  const media = await openMedia(job)
  const audio = renderSound(media, job)
  const drawing = renderPicture(media, job)
  const [{ thumbnail }, bytes] = await Promise.all([drawing, drawing.then(({ video }) => writeMp4({ video, audio })), audio])
  return {
    picture: { bytes, kind: 'video', contentType: 'video/mp4' },
    thumbnail,
    durationSec: durationOf(job.edit.clips) / 1000,
    ...FRAME
  }
}
