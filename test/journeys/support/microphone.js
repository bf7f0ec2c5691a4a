import { randomUUID } from 'node:crypto'
import { rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { launchOptions } from '../../helpers/chromium.js'
import { makeTone } from '../../helpers/footage.js'

export const VOICE_HZ = 3000

/** Makes Chromium's fake microphone hear a steady tone, for every journey in the file. */
export function speakIntoMicrophone (test) {
  const microphoneWav = path.join(tmpdir(), `sotto-voice-${randomUUID()}.wav`)
  test.use({ launchOptions: launchOptions({ microphoneWav }) })
  test.beforeAll(async () => writeFile(microphoneWav, await makeTone({ hz: VOICE_HZ, seconds: 30, db: -30 })))
  test.afterAll(() => rm(microphoneWav))
}
