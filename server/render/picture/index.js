import { FPS, frameShownAt } from '@sotto/core/edit/format'
import { sourceIdOf } from '@sotto/core/edit/sources'
import { slotAt } from '@sotto/core/edit/timeline'
import { Refusal, UNREADABLE } from '@sotto/core/limits'
import { sum } from '@sotto/core/numbers'
import { ffmpeg } from '../../media/ffmpeg.js'
import { thumbnailJpeg } from '../../media/images.js'
import { readTrack } from '../../media/mp4.js'
import { refuseUnreadable } from '../../media/probe.js'
import { preparePictures } from '../assets.js'
import { blaming } from '../blame.js'
import { CORES } from '../tasks.js'
import { COVER, coverArgs, spanArgs } from './args.js'
import { lengthOf, planSpans } from './plan.js'

const forClipOf = ({ slot }, work) => blaming({ role: 'clip', index: slot.index }, () => work().catch(refuseUnreadable))

function encodeSpans (spans, assets, { edit, signal, onCore, onProgress }) {
  let framesDone = 0
  return Promise.all(spans.map((span) => forClipOf(span, async () => {
    const { bytes } = await onCore(() => ffmpeg(spanArgs(span, edit, assets), { signal }))
    const track = await readTrack(bytes)
    if (track.packets.length !== lengthOf(span)) throw new Refusal(UNREADABLE)
    framesDone += lengthOf(span)
    onProgress(framesDone / sum(spans.map(lengthOf)))
    return { ...span, ...track }
  })))
}

async function copySpans (spans, { pictures }, { signal }) {
  const copied = []
  for (const span of spans) {
    signal.throwIfAborted()
    const { config, read } = pictures.get(sourceIdOf(span.slot.clip)).gops
    copied.push({ ...span, config, packets: await read((span.copyFrom + 0.5) / FPS) })
  }
  return copied
}

const placedPackets = ({ packets, startFrame }) => packets.map((packet) => packet.clone({
  timestamp: (startFrame + Math.round((packet.timestamp - packets[0].timestamp) * FPS)) / FPS,
  duration: 1 / FPS
}))

const withoutCopying = (assets) =>
  ({ ...assets, pictures: new Map([...assets.pictures].map(([id, picture]) => [id, { ...picture, gops: null }])) })

async function renderVideo (assets, job) {
  const { copies, encodes } = planSpans(job.edit, assets.pictures, CORES)
  const spans = (await Promise.all([encodeSpans(encodes, assets, job), copySpans(copies, assets, job)]))
    .flat().sort((one, other) => one.startFrame - other.startFrame)
  const [{ config }] = spans
  if (spans.every((span) => Buffer.compare(span.config.description, config.description) === 0)) {
    return { config, frameRate: FPS, packets: spans.flatMap(placedPackets) }
  }
  // A Vibe from an older encoder has other headers, and one track can have only one set.
  if (copies.length) return renderVideo(withoutCopying(assets), job)
  throw new Error('The encoder gave spans with different headers')
}

function renderCover (assets, { edit, signal, aside }) {
  const slot = slotAt(edit.clips, edit.coverMs)
  const startFrame = Math.min(frameShownAt(edit.coverMs), slot.endFrame - 1)
  const span = { slot, startFrame, endFrame: startFrame + 1 }
  return forClipOf(span, async () => {
    const { bytes } = await aside(() => ffmpeg(coverArgs(span, edit, assets), { signal }))
    if (!bytes.length) throw new Refusal(UNREADABLE)
    return thumbnailJpeg({ input: bytes, raw: COVER })
  })
}

export async function renderPicture (openingClips, job) {
  const assets = await preparePictures(openingClips, job)
  const [video, thumbnail] = await Promise.all([renderVideo(assets, job), renderCover(assets, job)])
  return { video, thumbnail }
}
