import { chromium } from '@playwright/test'
import { FPS } from '@sotto/core/edit/format'
import { launchOptions } from '../../../test/helpers/chromium.js'
import { decodeImage } from '../../../test/helpers/decode.js'
import { numberOn } from './_patterns.js'

async function watch ({ src, secs, frameSec }) {
  const [player, canvas] = ['video', 'canvas'].map((tag) => globalThis.document.createElement(tag))
  const until = (event) => new Promise((resolve, reject) => {
    player.addEventListener(event, resolve, { once: true })
    player.onerror = () => reject(new Error(player.error.message))
  })
  function shownSec () {
    const frame = new globalThis.VideoFrame(player)
    const sec = frame.timestamp / 1e6
    frame.close()
    return sec
  }
  Object.assign(player, { src, muted: true })
  player.playbackRate = 2
  await Promise.all([until('ended'), player.play()])

  const pictures = []
  for (const sec of secs) {
    player.currentTime = sec
    await until('seeked')
    // The new frame can reach the screen a moment after the event.
    for (let tries = 500; tries && Math.abs(sec - shownSec()) > frameSec; tries--) await new Promise((resolve) => setTimeout(resolve, 10))
    canvas.getContext('2d').drawImage(player, 0, 0, canvas.width, canvas.height)
    pictures.push(canvas.toDataURL().split(',')[1])
  }
  return pictures
}

/** Plays numbered footage to its end, then seeks to some frames and gives the number that each shows. */
export async function watchInChromium (bytes, frames) {
  const browser = await chromium.launch(launchOptions())
  try {
    const page = await browser.newPage()
    const src = `data:video/mp4;base64,${bytes.toString('base64')}`
    const pictures = await page.evaluate(watch, { src, frameSec: 1 / FPS, secs: frames.map((frame) => (frame + 0.5) / FPS) })
    return await Promise.all(pictures.map(async (png) => numberOn(await decodeImage(Buffer.from(png, 'base64')))))
  } finally {
    await browser.close()
  }
}
