import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { after, test } from 'node:test'
import { promisify } from 'node:util'
import { download, ok } from '../../../dev/apiClient.js'
import { decodeSound, inspect, measureLoudness } from '../../../test/helpers/decode.js'
import { generate, lavfi, makeClip, makeTone, withTempFile } from '../../../test/helpers/footage.js'
import { startTestServer } from '../../../test/helpers/server.js'
import { SetupError } from '../../setupError.js'
import { trackFromArguments } from '../trackFromArguments.js'
import { attackMeter, lagOfBeats, seamSharpness } from './listening.js'

const server = await startTestServer()
after(server.stop)
const member = await server.member()

const NAMED = ['--title', 'Hum', '--mood', 'Odd']
const { databaseUrl, encryptionKey, mediaDir } = server.settings
const env = { ...process.env, DATABASE_URL: databaseUrl, ENCRYPTION_KEY: encryptionKey.toString('hex'), MEDIA_DIR: mediaDir }

const withFile = (bytes, work) => withTempFile('side a: take 2', async (file) => {
  await writeFile(file, bytes)
  return work(file)
})
const runAdd = (bytes, options) =>
  withFile(bytes, (file) => promisify(execFile)(process.execPath, [path.join(import.meta.dirname, '../add.js'), file, ...options], { env }))
const prepare = (bytes, options = NAMED) => withFile(bytes, (file) => trackFromArguments([file, ...options]))
const listTracks = async () => (await ok(member.get('/music'))).items
const refusal = (words) => (error) => error instanceof SetupError && error.message.includes(words)

async function assertLevel (bytes) {
  const { lufs, truePeakDb } = await measureLoudness(bytes)
  assert.ok(Math.abs(lufs + 14) <= 0.3 && truePeakDb < -1, `${lufs} LUFS, ${truePeakDb} dBTP`)
}

test('a quiet mono MP3 is served as level stereo AAC, in a known mood, with its beats where they are heard', async () => {
  const pulse = 'sin(2*PI*900*t)*exp(-6*mod(t+0.25,0.5))'
  const source = await generate('mp3', lavfi(`aevalsrc='0.05*${pulse}':s=44100:d=3`))
  const { stdout } = await runAdd(source, ['--title', ' Pulse ', '--mood', 'chill', '--bpm', '120', '--first-beat-ms', '250'])
  assert.equal(stdout, 'Added “Pulse”: 3.0 s, 6 beats marked.\n')

  const track = (await listTracks()).find(({ title }) => title === 'Pulse')
  assert.deepEqual([track.mood, track.bpm, track.beatsMs], ['Chill', 120, [250, 750, 1250, 1750, 2250, 2750]])
  const bytes = await download(member, track.fileKey)
  const [sound, { audio }] = await Promise.all([decodeSound(bytes), inspect(bytes), assertLevel(bytes)])
  assert.deepEqual([audio.codec_name, audio.profile, audio.sample_rate, audio.channels], ['aac', 'LC', '48000', 2])
  assert.equal(sound.samples.length / 48_000, track.durationSec)
  assert.ok(Math.abs(lagOfBeats(attackMeter(sound.samples), track.beatsMs)) <= 5)
})

test('a loud loop with no tempo is turned down, keeps its seam and has no beats', async () => {
  const seconds = 100 * 1024 / 48_000
  const track = await prepare(await generate('flac', [...lavfi('aevalsrc=0.99*cos(2*PI*375*t):s=48000'), '-t', seconds]))
  assert.deepEqual([track.bpm, track.beatsMs, track.durationSec], [null, [], seconds])
  await assertLevel(track.bytes)
  assert.ok(seamSharpness((await decodeSound(track.bytes)).samples) < 2)
})

test('a title that is taken ends the command with one sentence and changes nothing', async () => {
  const before = await listTracks()
  await assert.rejects(runAdd(await makeTone({ seconds: 2 }), ['--title', 'window  SEAT', '--mood', 'Odd']),
    { code: 1, stderr: 'Choose another title: the library already has “window  SEAT”.\n' })
  assert.deepEqual(await listTracks(), before)
})

test('wrong arguments say what to give', async () => {
  const cases = [
    [NAMED, 'Usage:'],
    [['a.mp3', 'b.mp3', ...NAMED], 'Usage:'],
    [['a.mp3', ...NAMED, '--tempo', '90'], 'Usage:'],
    [['a.mp3', '--mood', 'Odd'], '--title of 1 to 60'],
    [['a.mp3', '--title', 'Hum', '--mood', ' '], '--mood of 1 to 20'],
    [['a.mp3', ...NAMED, '--bpm', 'fast'], '--bpm from 30 to 300'],
    [['a.mp3', ...NAMED, '--bpm', '0'], '--bpm from 30 to 300'],
    [['a.mp3', ...NAMED, '--bpm', '90', '--first-beat-ms=-1'], '0 or more'],
    [['a.mp3', ...NAMED, '--first-beat-ms', '0'], 'Give --bpm along with'],
    [['missing.mp3', ...NAMED], 'Check that missing.mp3 exists']
  ]
  for (const [args, words] of cases) await assert.rejects(trackFromArguments(args), refusal(words), args.join(' '))
})

test('files that would make no track say why', async () => {
  const lateBeat = [...NAMED, '--bpm', '90', '--first-beat-ms', '2500']
  await assert.rejects(prepare('not music'), refusal('has sound that FFmpeg can read'))
  await assert.rejects(prepare(await makeClip()), refusal('has sound that FFmpeg can read'))
  await assert.rejects(prepare(await makeTone({ seconds: 1 })), refusal('from 2 seconds to 10 minutes'))
  await assert.rejects(prepare(await generate('wav', lavfi('anullsrc=d=2'))), refusal('isn’t silent'))
  await assert.rejects(prepare(await generate('wav', lavfi('aevalsrc=\'not(mod(n,24000))\':d=2'))), refusal('Compress that file’s peaks'))
  await assert.rejects(prepare(await makeTone({ seconds: 2 }), lateBeat), refusal('before the track’s end'))
})
