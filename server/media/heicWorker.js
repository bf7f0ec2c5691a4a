import decode from 'heic-decode'
import { parentPort, workerData } from 'node:worker_threads'

const { width, height, data } = await decode({ buffer: workerData })
parentPort.postMessage({ width, height, data }, [data.buffer])
