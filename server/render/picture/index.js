import { FPS, FRAME, frameShownAt } from '@sotto/core/edit/format'
import { frameCountOf, slotAt } from '@sotto/core/edit/timeline'
import { Refusal } from '@sotto/core/limits'
import { ffmpeg } from '../../media/ffmpeg.js'
import { thumbnailJpeg } from '../../media/images.js'
import { readTrack } from '../../media/mp4.js'
import { refuseUnreadable, UNREADABLE } from '../../media/probe.js'
import { preparePictures } from '../assets.js'
import { blaming } from '../blame.js'
import { CORES } from '../tasks.js'
import { coverArgs, spanArgs } from './args.js'
import { lengthOf, planSpans } from './plan.js'

const forClipOf = ({ slot }, work) => blaming({ role: 'clip', index: slot.index }, () => work().catch(refuseUnreadable))

/** Packets that begin with a keyframe, moved to start at a frame of the Vibe. */
const placed = (packets, startFrame) => packets.map((packet) => packet.clone({
  timestamp: (startFrame + Math.round((packet.timestamp - packets[0].timestamp) * FPS)) / FPS,
  duration: 1 / FPS
}))

const encodeSpan = (span, assets, { edit, signal, onCore }) => forClipOf(span, async () => {
  const { bytes } = await onCore(() => ffmpeg(spanArgs(span, edit, assets), { signal }))
  const track = await readTrack(bytes)
  if (track.packets.length !== lengthOf(span)) throw new Refusal(UNREADABLE)
  return track
})

function renderCover (assets, { edit, signal, onCore }) {
  const slot = slotAt(edit.clips, edit.coverMs)
  const startFrame = Math.min(frameShownAt(edit.coverMs), slot.endFrame - 1)
  const span = { slot, startFrame, endFrame: startFrame + 1 }
  return forClipOf(span, async () => {
    const { bytes } = await onCore(() => ffmpeg(coverArgs(span, edit, assets), { signal }))
    if (!bytes.length) throw new Refusal(UNREADABLE)
    return thumbnailJpeg({ input: bytes, raw: { ...FRAME, channels: 3 } })
  })
}

async function renderVideo (assets, job) {
  const spans = planSpans(job.edit, CORES)
  const tracks = new Map()
  let framesDone = 0
  await Promise.all(spans.toSorted((one, other) => lengthOf(other) - lengthOf(one)).map(async (span) => {
    tracks.set(span, await encodeSpan(span, assets, job))
    framesDone += lengthOf(span)
    job.onProgress(framesDone / frameCountOf(job.edit.clips))
  }))
  const packets = spans.flatMap((span) => placed(tracks.get(span).packets, span.startFrame))
  return { config: tracks.get(spans[0]).config, frameRate: FPS, packets }
}

export async function renderPicture (media, job) {
  const assets = await preparePictures(media, job)
  const [video, thumbnail] = await Promise.all([renderVideo(assets, job), renderCover(assets, job)])
  return { video, thumbnail }
}
