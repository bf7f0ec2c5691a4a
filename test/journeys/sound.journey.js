import { FRAME_MS } from '@sotto/core/edit/format'
import { setMusic } from '@sotto/core/edit/operations/music'
import { addTake } from '@sotto/core/edit/operations/takes'
import { publishPost, upload } from '../../dev/apiClient.js'
import { decodeSound } from '../helpers/decode.js'
import { makeClip, makeTone } from '../helpers/footage.js'
import { addFromLibrary, asFile, laneItem, moveItem, openNewVibe, openSources, secondsOf, seekTo, tool } from './support/editor.js'
import { button, expect, expectAccessible, test } from './support/fixtures.js'
import { speakIntoMicrophone, VOICE_HZ } from './support/microphone.js'
import { publishFromEditor } from './support/posting.js'
import { assetFrom, openProject, projectOf } from './support/preview.js'
import { pickOwnSound, recordTake } from './support/sound.js'
import { listenThrough, tapSpeaker } from './support/speaker.js'

speakIntoMicrophone(test)

const footage = async (options) => assetFrom(await makeClip(options), { width: 180, height: 320, durationMs: options.seconds * 1000 })
const tone = async (options) => assetFrom(await makeTone(options), { type: 'audio', durationMs: 1000 })

const expectNear = (actual, expected, margin) => expect(Math.abs(actual - expected), `${actual} against ${expected}`).toBeLessThanOrEqual(margin)

test('two takes, one of them moved, are published where the timeline showed them', async ({ server, openApp }) => {
  const member = await server.member()
  const page = await openApp(member)
  await openNewVibe(page)
  await addFromLibrary(page, [asFile('quiet.mp4', await makeClip({ seconds: 3 }))])
  for (const seconds of [2, 1.2]) {
    await seekTo(page, seconds)
    await recordTake(page)
  }
  const takes = laneItem(page, 'Voiceover')
  const spans = async () => (await Promise.all((await takes.all()).map(secondsOf))).sort()
  expect(await spans()).toEqual([[1.2, expect.closeTo(2, 0)], [2, expect.closeTo(3, 0)]])
  expect((await spans())[0][1]).toBeLessThanOrEqual(2)

  await moveItem(takes.and(page.getByLabel(/from 1\.2 s/)), -0.8)
  await expect.poll(async () => (await spans()).map(([start]) => start)).toEqual([0.4, 2])
  const shown = await spans()
  await page.reload()
  await expect.poll(spans).toEqual(shown)

  const sound = await decodeSound((await publishFromEditor(page, member)).bytes)
  for (const [startMs, endMs] of shown.map((span) => span.map((seconds) => Math.round(seconds * 1000)))) {
    const runs = sound.toneRuns(VOICE_HZ, startMs - 400, Math.min(3000, endMs + 400))
    expectNear(runs[0].startMs, startMs, 10)
    expectNear(runs.at(-1).endMs, endMs, FRAME_MS)
  }
})

test('the preview plays the mix: no gap at a cut or a loop, pitch kept, ducked under a take', async ({ server, openApp }) => {
  const member = await server.member()
  const page = await openApp(member)
  const clips = projectOf([{ asset: await footage({ hz: 600, seconds: 1 }) }, { asset: await footage({ hz: 1000, seconds: 4 }), speed: 2 }])
  const scored = setMusic(clips, await tone({ hz: 1600, rate: 44_100 }))
  await tapSpeaker(page)
  await openProject(page, member, addTake(scored, { id: 'take', asset: await tone({ hz: VOICE_HZ }), atMs: 1600, inMs: 0, outMs: 400 }))

  // A busy machine can starve the speaker, so one clean pass is what counts.
  await expect(async () => {
    await page.keyboard.press('Home')
    const sound = await listenThrough(page)
    const [[first], [second], [music], [voice]] = [600, 1000, 1600, VOICE_HZ].map((hz) => sound.toneRuns(hz))
    const levelAt = (hz, ms) => sound.toneDb(hz, first.endMs - 1000 + ms, first.endMs - 1000 + ms + 40)
    expectNear(second.startMs, first.endMs, 8)
    expectNear(voice.startMs - first.endMs, 600, 8)
    expect([music.startMs < first.endMs - 300, music.endMs > first.endMs + 300]).toEqual([true, true])
    expectNear(levelAt(1600, 1300) - levelAt(1000, 1300), 20 * Math.log10(0.6), 0.5)
    for (const hz of [1000, 1600]) expectNear(levelAt(hz, 1800) - levelAt(hz, 1300), -12, 0.5)
    expectNear(levelAt(1000, 2600), levelAt(1000, 1300), 0.5)
  }).toPass({ timeout: 90_000 })
})

test('music is auditioned, placed, cut to and mixed, and never meets a second song by accident', async ({ server, openApp }) => {
  const member = await server.member()
  const clips = [{ mediaKey: await upload(member, await makeClip()), inMs: 0, outMs: 500 }]
  const vibe = await publishPost(member, { allowRemix: true, project: { clips, musicKey: await upload(member, await makeTone(), { kind: 'audio' }) } })
  const page = await openApp(member)
  const asset = await footage({ hz: 600, seconds: 6 })
  const saved = await openProject(page, member, projectOf([{ asset, outMs: 1100 }, { asset }]))

  await tool(page, 'Music').click()
  await page.getByRole('radio', { name: 'Happy' }).click()
  await expect(button(page, 'Use Roller Rink')).toBeHidden()
  await button(page, 'Listen to Lemonade Stand').click()
  await expect(button(page, 'Stop Lemonade Stand')).toBeVisible()
  await expect(button(page, 'Undo')).toBeDisabled()
  await button(page, 'Use Lemonade Stand').click()
  await button(page, 'Start later in the track').click()
  await expect.poll(saved).toMatchObject({ music: { inMs: 500, volume: 0.6 } })
  const waveform = page.getByLabel('Music waveform')
  await waveform.dragTo(waveform, { sourcePosition: { x: 200, y: 20 }, targetPosition: { x: 50, y: 20 }, steps: 6 })
  await expect.poll(async () => (await saved()).music.inMs).toBeGreaterThan(3000)
  await expectAccessible(page)
  await button(page, 'Cut to the beat').click()
  await expect.poll(saved).toMatchObject({ clips: [{ outMs: 1000 }, {}] })
  await button(page, 'Undo').click()
  await expect.poll(saved).toMatchObject({ clips: [{ outMs: 1100 }, {}] })
  await button(page, 'Done').click()

  await tool(page, 'Mixer').click()
  await button(page, 'Decrease Original').click()
  await page.getByRole('switch', { name: 'Ducking', checked: true }).click()
  await expect.poll(saved).toMatchObject({ clips: [{ volume: 0.95 }, { volume: 0.95 }], ducking: false })
  await button(page, 'Done').click()

  const muted = async () => (await saved()).clips.map((clip) => clip.muted)
  await openSources(page)
  await button(page, 'Vibes').click()
  await page.getByRole('dialog').getByLabel(new RegExp(member.handle)).click()
  await expect.poll(muted).toEqual([false, false, true])
  await button(page, 'Undo mute').click()
  await expect.poll(muted).toEqual([false, false, false])

  await tool(page, 'Music').click()
  await button(page, 'Change music').click()
  await page.getByRole('radio', { name: 'Vibes' }).click()
  await button(page, `Use @${member.handle}`).click()
  await expect.poll(muted).toEqual([false, false, true])
  await expect.poll(saved).toMatchObject({ music: { assetId: vibe.id }, assets: { [vibe.id]: { peaks: expect.arrayContaining([1]) } } })
})

test('a member’s own sound starts at a volume that suits its level, in every format', async ({ server, openApp }) => {
  const member = await server.member()
  const page = await openApp(member)
  const saved = await openProject(page, member, projectOf([{ asset: await footage({ seconds: 1 }) }]))
  await tool(page, 'Music').click()
  await pickOwnSound(page, 'Audio file', asFile('notes.mp3', Buffer.from('These are not the notes you play')))
  await expect(page.getByRole('alert')).toContainText('damaged')
  await pickOwnSound(page, 'Sound of a video', asFile('mute.mp4', await makeClip()))
  await expect(page.getByRole('alert')).toContainText('That file has no sound')

  for (const format of ['mp3', 'm4a', 'wav', 'flac', 'opus']) {
    await pickOwnSound(page, 'Audio file', asFile(`My ${format}.${format}`, await makeTone({ hz: 1000, db: -20, seconds: 2, format })))
    await expect(page.getByRole('heading', { name: `My ${format}`, exact: true })).toBeVisible()
    expectNear((await saved()).music.volume, 1.2, 0.1)
    await button(page, 'Change music').click()
  }
  await pickOwnSound(page, 'Sound of a video', asFile('party.mp4', await makeClip({ hz: 700, seconds: 2 })))
  await expect(page.getByRole('heading', { name: 'Sound of a video' })).toBeVisible()
  const { assets, music } = await saved()
  expect(assets[music.assetId].type).toBe('audio')
  expect((await decodeSound((await publishFromEditor(page, member)).bytes)).toneDb(700, 50, 400)).toBeGreaterThan(-20)
})
