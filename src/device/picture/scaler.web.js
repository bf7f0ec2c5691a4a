// Without a GPU, turning a decoded frame into pixels takes a third of a frame's time, so it is done off the page's thread.
const WORKER_SOURCE = `
const canvas = new OffscreenCanvas(1, 1)

async function scale ({ frame, width, height, rotation, flip, isFine }) {
  const context = Object.assign(canvas, { width, height }).getContext('2d')
  const [across, down] = rotation % 180 ? [height, width] : [width, height]
  context.imageSmoothingQuality = isFine ? 'medium' : 'low'
  context.setTransform(flip ? -1 : 1, 0, 0, 1, width / 2, height / 2)
  context.rotate(rotation * Math.PI / 180)
  context.drawImage(frame, -across / 2, -down / 2, across, down)
  return canvas.transferToImageBitmap()
}

onmessage = ({ data, ports: [reply] }) => scale(data)
  .then((bitmap) => reply.postMessage({ bitmap }, [bitmap]), (error) => reply.postMessage({ error }))
  .finally(() => data.frame.close())
`

// One for each half of a duet.
const WORKERS = 2

const address = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' }))
const scalers = Array.from({ length: WORKERS }, () => ({ waiting: 0 }))

/** An upright bitmap of a mediabunny sample, `width` wide. Fine scaling is slow, and shows only on a picture that stands still. */
export async function scaleSample (sample, width, isFine) {
  const [scaler] = scalers.sort((one, other) => one.waiting - other.waiting)
  scaler.worker ??= new Worker(address)
  const { port1, port2 } = new MessageChannel()
  const { rotation, flip, displayWidth, displayHeight } = sample
  const frame = sample.toVideoFrame()
  scaler.worker.postMessage({ frame, width, height: Math.ceil(width * displayHeight / displayWidth), rotation, flip, isFine }, [frame, port2])
  scaler.waiting++
  const { data: { bitmap, error } } = await new Promise((resolve) => { port1.onmessage = resolve })
  scaler.waiting--
  port1.close()
  if (error) throw error
  return bitmap
}
