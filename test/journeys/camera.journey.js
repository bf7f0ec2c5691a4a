import { colorName, decodeImage, decodePicture } from '../helpers/decode.js'
import { BT709_TAGS, generate, lavfi, makeClip } from '../helpers/footage.js'
import { asFile, chooseFiles, clip, select } from './support/editor.js'
import { button, expect, openTab, test } from './support/fixtures.js'
import { draftOf, letRecordingRun, publishFromEditor, stripClip } from './support/posting.js'

const noteStreams = () => {
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices)
  window.tracks = []
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await open(constraints)
    window.tracks.push(...stream.getTracks())
    return stream
  }
}

const liveTracks = (page) => page.evaluate(() => window.tracks.filter(({ readyState }) => readyState === 'live').map(({ kind }) => kind))

test('acceptance check 4: with one camera the dual option is absent', async ({ server, openApp }) => {
  const member = await server.member()
  const page = await openApp(member)
  await page.evaluate(noteStreams)
  await openTab(page, 'Camera')
  await expect(button(page, 'Record')).toBeEnabled()
  await expect(page.getByLabel('Dual camera')).toHaveCount(0)

  await test.step('leaving mid-recording keeps the clip and turns the camera off', async () => {
    await button(page, 'Record').click()
    await letRecordingRun(page)
    await page.goBack()
    await expect.poll(() => liveTracks(page)).toEqual([])
    await openTab(page, 'Camera')
    await stripClip(page, 1).click()
    await button(page, 'Delete clip').click()
    await expect(button(page, 'Next')).toBeHidden()
  })

  await test.step('a photo needs no microphone, and becomes a photo post', async () => {
    await page.getByRole('radio', { name: 'Photo' }).click()
    await expect.poll(() => liveTracks(page)).toEqual(['video'])
    await button(page, 'Take photo').click()
    const { post, bytes } = await publishFromEditor(page, member)
    expect(post).toMatchObject({ kind: 'photo', width: 1280, height: 720 })
    expect(colorName((await decodeImage(bytes)).colorAt(0.95, 0.95))).toBe('green')
  })
})

test('acceptance check 11: a denied camera is explained, with "Open settings"', async ({ server, openApp }) => {
  const page = await openApp(await server.member(), { permissions: [] })
  await openTab(page, 'Camera')
  await expect(page.getByText('Sotto needs the camera')).toBeVisible()
  await button(page, 'Open settings').click()
  await expect(page.getByText('allow Camera for this site')).toBeVisible()
  await expect(button(page, 'Record')).toBeDisabled()

  await chooseFiles(page, button(page, 'Library'), [asFile('red.mp4', await makeClip())])
  await expect(stripClip(page, 1)).toBeVisible()

  await page.context().grantPermissions(['camera'])
  await button(page, 'Try again').click()
  await expect(page.getByText('Sotto needs the microphone')).toBeVisible()
  await page.context().grantPermissions(['camera', 'microphone'])
  // The Camera looks again just after a refusal, so it may notice this grant before the button is tapped.
  await expect(async () => {
    if (await button(page, 'Try again').isVisible()) await button(page, 'Try again').click({ timeout: 3000 })
    await expect(button(page, 'Record')).toBeEnabled()
  }).toPass({ timeout: 60_000 })
})

/** Points the camera at the duet's source on screen, so that a recording which lines up shows the same picture as the source. */
const filmTheSource = () => {
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 90, height: 160 })
    const context = canvas.getContext('2d', { alpha: false })
    setInterval(() => context.drawImage(document.querySelector('video[src^="blob:"][controlslist]') ?? canvas, 0, 0), 15)
    return canvas.captureStream(30)
  }
}

test('a duet’s source plays while recording, and the two line up in the published Vibe', async ({ server, openApp }) => {
  const member = await server.member()
  const page = await openApp(member)
  const redThenBlue = lavfi("color=red:s=180x320:r=30:d=2,drawbox=c=blue:t=fill:enable='gte(t,1)'")
  await page.goto(`/app/editor/${await draftOf(page, [asFile('source.mp4', await generate('mp4', [...redThenBlue, ...BT709_TAGS]))])}`)
  await page.evaluate(filmTheSource)
  await select(clip(page, 1))
  await button(page, 'Duet').click()
  await button(page, 'Camera').click()
  await button(page, 'Record').click()
  await button(page, 'Done').click()

  const { frames } = await decodePicture((await publishFromEditor(page, member)).bytes)
  const [source, answer] = [0.25, 0.75].map((x) => frames.findIndex((frame) => colorName(frame.colorAt(x)) === 'blue'))
  expect(source).toBe(30)
  expect(Math.abs(answer - source), 'frames apart, after a countdown of 90').toBeLessThan(15)
})
