import { chromium } from '@playwright/test'
import { SAMPLE_RATE } from '@sotto/core/edit/format'
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import sql from 'sql-template-tag'
import { download, ok } from '../../../dev/apiClient.js'
import { launchOptions } from '../../../test/helpers/chromium.js'
import { decodeSound, measureLoudness } from '../../../test/helpers/decode.js'
import { startTestServer } from '../../../test/helpers/server.js'
import { openServices } from '../../services.js'
import { attackMeter, lagOfBeats, likenessOfPeaks, seamSharpness } from './listening.js'

const server = await startTestServer()
after(server.stop)
const member = await server.member()
const library = await ok(member.get('/music'))

const framesIn = (track) => Math.round(track.beatsMs.length * 60 / track.bpm * SAMPLE_RATE)

test('members get ten tracks, two in each mood, and guests get none', async () => {
  const moods = ['Chill', 'Dramatic', 'Dreamy', 'Groovy', 'Happy']
  assert.deepEqual(library.items.map((track) => track.mood), moods.flatMap((mood) => [mood, mood]))
  assert.equal(library.next, null)
  assert.deepEqual(Object.keys(library.items[0]), ['id', 'title', 'mood', 'durationSec', 'fileKey', 'bpm', 'beatsMs', 'peaks'])
  assert.equal((await server.guest.get('/music')).status, 401)
  assert.equal((await server.guest.get(`/media/${library.items[0].fileKey}`)).status, 401)
})

for (const track of library.items) {
  test(`${track.title} is level, loops without a seam and sounds as it is listed`, async () => {
    const bytes = await download(member, track.fileKey)
    const [sound, { lufs, truePeakDb }] = await Promise.all([decodeSound(bytes), measureLoudness(bytes)])
    assert.ok(Math.abs(lufs + 14) <= 0.3 && truePeakDb < -1, `${lufs} LUFS, ${truePeakDb} dBTP`)

    assert.ok(track.durationSec >= 30)
    assert.equal(sound.samples.length, framesIn(track))
    assert.equal(sound.samples.length / SAMPLE_RATE, track.durationSec)
    assert.ok(seamSharpness(sound.samples) < 2, 'the seam clicks')
    assert.ok(Math.min(sound.rmsDb(0, 1), sound.rmsDb(sound.durationMs - 1)) > sound.rmsDb() - 25, 'the seam has a gap')

    const attackAt = attackMeter(sound.samples)
    assert.ok(Math.abs(lagOfBeats(attackAt, track.beatsMs)) <= 5)
    assert.ok(track.beatsMs.filter((ms) => attackAt(ms) > 2).length >= 0.9 * track.beatsMs.length)

    assert.equal(track.peaks.length, Math.round(track.durationSec * 20))
    assert.ok(track.peaks.every((peak) => /^(0|1|0\.\d\d?)$/.test(peak)))
    assert.ok(likenessOfPeaks(sound.samples, track.peaks) > 0.85)
  })
}

test('Chromium decodes each track to exactly its loop', async (t) => {
  const browser = await chromium.launch(launchOptions())
  t.after(() => browser.close())
  const page = await browser.newPage()
  for (const track of library.items) {
    const decoded = await page.evaluate(async (base64) => {
      const file = await (await fetch(`data:audio/mp4;base64,${base64}`)).arrayBuffer()
      const { length, numberOfChannels } = await new globalThis.OfflineAudioContext(2, 1, 48_000).decodeAudioData(file)
      return { length, numberOfChannels }
    }, (await download(member, track.fileKey)).toString('base64'))
    assert.deepEqual(decoded, { length: framesIn(track), numberOfChannels: 2 }, track.title)
  }
})

test('servers that start at once add each missing track once and leave the others alone', async () => {
  await server.db.rows(sql`
    with gone as (delete from music_tracks where mood = 'Chill' returning file_key)
    delete from media where key in (select file_key from gone)`)
  const { settings, log } = server
  await Promise.all([1, 2, 3].map(async () => (await openServices({ settings, log })).db.close()))

  const { items } = await ok(member.get('/music'))
  assert.deepEqual(items.map((track) => track.title), library.items.map((track) => track.title))
  assert.deepEqual(items.slice(2), library.items.slice(2))
  assert.equal((await server.db.rows(sql`select from media`)).length, items.length)
  assert.equal((await member.get(`/media/${items[0].fileKey}`)).headers['content-type'], 'audio/mp4')
})
