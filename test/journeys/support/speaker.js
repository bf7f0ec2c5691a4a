import { writeFile } from 'node:fs/promises'
import { decodeSound } from '../../helpers/decode.js'
import { generate, withTempFile } from '../../helpers/footage.js'
import { button, expect } from './fixtures.js'

const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
  samples = []
  process ([[left = new Float32Array(128)]]) {
    if (this.samples.push(...left) < 4096) return true
    this.port.postMessage({ samples: Float32Array.from(this.samples.splice(0)), seconds: (currentFrame + 128 - 4096) / sampleRate })
    return true
  }
})`

function installTap (source) {
  const { connect } = AudioNode.prototype
  async function tap (node, context) {
    await context.audioWorklet.addModule(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })))
    window.speaker = { rate: context.sampleRate, chunks: [] }
    connect.call(node, new AudioWorkletNode(context, 'tap', { numberOfOutputs: 0 })).port.onmessage = ({ data }) => {
      const { contextTime, performanceTime } = context.getOutputTimestamp()
      window.speaker.chunks.push({ samples: data.samples, at: performanceTime + 1000 * (data.seconds - contextTime) })
    }
  }
  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode) tap(this, this.context)
    return connect.call(this, target, ...rest)
  }
}

/** From the next page load, records what the app sends to the speaker. The recorder is a script that the app's policy would block. */
export async function tapSpeaker (page) {
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Page.enable')
  await devtools.send('Page.setBypassCSP', { enabled: true })
  await page.addInitScript(installTap, TAP)
}

/** Plays the open edit to its end. Gives what `decodeSound` does, and `heardAt(ms)`: the page's time when that moment left the speaker. */
export async function listenThrough (page) {
  await page.waitForFunction(() => window.speaker?.chunks.splice(0))
  await button(page, 'Play').click()
  await expect(button(page, 'Pause')).toBeVisible()
  await expect(button(page, 'Play')).toBeVisible({ timeout: 200_000 })
  const { rate, chunks } = await page.evaluate(() => ({
    rate: window.speaker.rate,
    chunks: window.speaker.chunks.map(({ at, samples }) => ({ at, base64: btoa(String.fromCharCode(...new Uint8Array(samples.buffer))) }))
  }))
  const wav = await withTempFile('speaker', async (file) => {
    await writeFile(file, chunks.map(({ base64 }) => Buffer.from(base64, 'base64')))
    return generate('wav', ['-f', 'f32le', '-ar', rate, '-i', file])
  })
  const sound = await decodeSound(wav)
  const chunkMs = sound.durationMs / chunks.length
  return { ...sound, heardAt: (ms) => chunks[Math.floor(ms / chunkMs)].at + ms % chunkMs }
}
