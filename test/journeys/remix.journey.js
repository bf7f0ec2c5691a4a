import { writeFile } from 'node:fs/promises'
import { globalAgent } from 'node:https'
import path from 'node:path'
import { generate as generateCertificate } from 'selfsigned'
import { apiClient, download, ok } from '../../dev/apiClient.js'
import { colorName, decodePicture, decodeSound } from '../helpers/decode.js'
import { makeClip } from '../helpers/footage.js'
import { startServerProcess } from '../helpers/processes.js'
import { createTestStorage } from '../helpers/server.js'
import { addFromLibrary, asFile, clip, expectClips, openNewVibe, reorder, seekTo, trim } from './support/editor.js'
import { button, expect, openTab, test as base } from './support/fixtures.js'
import { speakIntoMicrophone, VOICE_HZ } from './support/microphone.js'
import { onboard } from './support/onboarding.js'
import { fillAndPost, progressCard, publishFromEditor } from './support/posting.js'
import { addMusic, recordTake } from './support/sound.js'

// This journey runs against what `npm start` runs, over TLS.
const test = base.extend({
  server: [async ({ browserName }, use) => {
    const storage = await createTestStorage()
    const { cert, private: key } = await generateCertificate([{ name: 'commonName', value: 'localhost' }], { algorithm: 'sha256' })
    const pem = path.join(storage.mediaDir, 'tls.pem')
    await writeFile(pem, `${cert}\n${key}`)
    globalAgent.options.ca = cert
    const server = await startServerProcess(storage, { TLS_CERT: pem, TLS_KEY: pem })
    await use(server)
    await server.stop().then(storage.remove)
  }, { scope: 'worker' }]
})
speakIntoMicrophone(test)

const TRACK = 'Roller Rink'
// Each clip hums at a pitch of its own, above the music's notes.
const TONES = { red: 4100, green: 4700, blue: 5300, yellow: 5900 }

const fileOf = async (color, seconds) => asFile(`${color}.mp4`, await makeClip({ color, seconds, hz: TONES[color] }))

function likeness (one, other) {
  const dot = (left, right) => left.reduce((total, sample, index) => total + sample * right[index], 0)
  return dot(one, other) / Math.sqrt(dot(one, one) * dot(other, other))
}

async function expectMusicFromStart (sound, member) {
  const { fileKey } = (await ok(member.get('/music'))).items.find(({ title }) => title === TRACK)
  const track = await decodeSound(await download(member, fileKey))
  const firstSecond = ({ samples }, skipped = 0) => samples.subarray(skipped, skipped + 48_000)
  expect(likeness(firstSecond(sound), firstSecond(track))).toBeGreaterThan(0.6)
  expect(likeness(firstSecond(sound), firstSecond(track, 4800))).toBeLessThan(0.3)
}

test('a newcomer remixes a Vibe with a clip, music and a voiceover, and each is where the edit put it', async ({ server, openApp }) => {
  expect(server.url).toMatch(/^https:/)
  const author = await server.member('author')
  const authorPage = await openApp(author)
  await openNewVibe(authorPage)
  await addFromLibrary(authorPage, await Promise.all(['red', 'green', 'blue'].map((color) => fileOf(color, 1))))
  await expectClips(authorPage, ['red.mp4, 1 s', 'green.mp4, 1 s', 'blue.mp4, 1 s'])
  const { post: original } = await publishFromEditor(authorPage, author, { caption: 'Three colours', audience: 'Public', topics: ['Cars'], allowRemix: true })
  await authorPage.close()

  const page = await openApp()
  const phrase = await onboard(page, 'remixer', 'Remixer')
  await openTab(page, 'Club')
  await button(page, 'Cars').click()
  await button(page, `Vibe by @${author.handle}: Three colours`).click()
  await button(page, 'Remix').click()

  await addFromLibrary(page, [await fileOf('yellow', 2)])
  await trim(clip(page, 2), 'End', -1)
  await seekTo(page, 3)
  await reorder(page, 2, 1)
  await expect(clip(page, 1)).toHaveAccessibleName('Clip 1: yellow.mp4, 1 s')
  await addMusic(page, TRACK)
  await seekTo(page, 2)
  await recordTake(page)
  await button(page, 'Next').click()
  await Promise.all([expect(progressCard(page)).toContainText('Processing'), fillAndPost(page, { caption: 'Four colours' })])
  await expect(progressCard(page)).toBeHidden({ timeout: 120_000 })

  await expect.poll(() => page.locator('video:visible').evaluate((video) => video.currentTime)).toBeGreaterThan(0.2)
  await page.getByRole('link', { name: `Remix of @${author.handle}` }).click()
  await expect(page).toHaveURL(`/app/post/${original.id}`)

  const remixer = apiClient(server.url, (await ok(server.guest.post('/accounts/restore', { phrase }))).token)
  const [remix] = (await ok(remixer.get('/feed'))).items
  const bytes = await download(remixer, remix.mediaKey)
  const [picture, sound] = [await decodePicture(bytes), await decodeSound(bytes)]
  expect(picture.frames).toHaveLength(120)
  const heardAt = (ms) => Object.keys(TONES).filter((color) => sound.toneDb(TONES[color], ms - 30, ms + 30) > -42)
  for (const [second, color] of ['yellow', 'red', 'green', 'blue'].entries()) {
    expect([10, 980].map((ms) => colorName(picture.colorAt(second * 1000 + ms)))).toEqual([color, color])
    expect([40, 960].map((ms) => heardAt(second * 1000 + ms))).toEqual([[color], [color]])
  }
  const voice = sound.toneRuns(VOICE_HZ)
  expect([voice[0].startMs / 1000, voice.at(-1).endMs / 1000]).toEqual([expect.closeTo(2, 1), expect.closeTo(4, 0)])
  await expectMusicFromStart(sound, remixer)
})
