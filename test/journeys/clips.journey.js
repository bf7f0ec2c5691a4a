import { ok } from '../../dev/apiClient.js'
import { colorName, decodePicture } from '../helpers/decode.js'
import { generate, lavfi, makeClip, makePhoto, realFiles } from '../helpers/footage.js'
import {
  addFromLibrary, addVibe, asFile, chooseFiles, clip, expectClips, keptFiles, openNewVibe, openSources, savedProject, select, tool
} from './support/editor.js'
import { button, expect, expectAccessible, test } from './support/fixtures.js'
import { publishFromEditor, publishVibe } from './support/posting.js'

async function inSheet (page, name, steps) {
  await tool(page, name).click()
  await steps()
  await button(page, 'Done').click()
}

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click()

// No browser decodes MPEG-4 Part 2, so this stands for HEVC wherever the tests run.
const undecodable = () => generate('mp4', [...lavfi('color=0xe6d228:s=320x180:r=30:d=1.5'), '-c:v', 'mpeg4'])

test('two people’s Vibes and an undecodable clip become a credited duet, as the clip tools set it', async ({ server, openApp }) => {
  const [ana, ben, me] = await Promise.all(['ana', 'ben', 'me'].map(server.member))
  await Promise.all([publishVibe(ana, { color: 'red', allowRemix: true }), publishVibe(ben, { color: 'blue', allowRemix: true })])
  const page = await openApp(me)
  await openNewVibe(page)
  await addVibe(page, ana)
  await addVibe(page, ben)
  await addFromLibrary(page, [asFile('old.mp4', await undecodable())])
  await expectClips(page, [`@${ana.handle}, 1 s`, `@${ben.handle}, 1 s`, 'old.mp4, 1.5 s, No preview here'])

  await select(clip(page, 3))
  await inSheet(page, 'Speed', () => choose(page, '1.5×'))
  await inSheet(page, 'Frame', () => choose(page, 'Fill'))
  await inSheet(page, 'Trim', () => button(page, 'End a frame earlier').click())
  await select(clip(page, 1))
  await inSheet(page, 'Duet', async () => {
    await button(page, 'Next clip').click()
    await choose(page, 'Side by side')
    await button(page, 'Swap').click()
  })
  await inSheet(page, 'Volume', () => page.getByRole('switch', { name: 'Mute left' }).check())
  await tool(page, 'Later').click()
  await expectClips(page, ['old.mp4, 0.97 s, 1.5×, No preview here', `@${ben.handle}, @${ana.handle}, 1 s, muted, duet`])
  await expectAccessible(page)

  const { post, bytes } = await publishFromEditor(page, me)
  const { frames, colorAt } = await decodePicture(bytes)
  expect(frames).toHaveLength(59)
  expect([colorAt(500, 0.5, 0.05), colorAt(1500, 0.25, 0.5), colorAt(1500, 0.75, 0.5)].map(colorName)).toEqual(['yellow', 'blue', 'red'])
  expect(post.sources.map((source) => source.handle)).toEqual([ben.handle, ana.handle])
})

test('bad input gets a plain sentence and leaves the rest of the edit alone', async ({ server, openApp }) => {
  const [ana, me] = await Promise.all(['ana', 'me'].map(server.member))
  const source = await publishVibe(ana, { allowRemix: true })
  const page = await openApp(me)
  const says = (text) => expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible()
  await openNewVibe(page)
  await addVibe(page, ana)

  await addFromLibrary(page, [asFile('notes.mp4', Buffer.from('Not a video')), asFile('photo.jpg', await makePhoto())])
  await says('1 of 2 files couldn’t be added. This file is damaged, or isn’t a video')
  await addFromLibrary(page, [asFile('long.mp4', await makeClip({ seconds: 200, fps: 1 }))])
  await says('A Vibe can last up to 3 minutes, so the clip was trimmed to fit')
  await openSources(page)
  await chooseFiles(page, button(page, 'Library'), [asFile('more.jpg', await makePhoto())])
  await says(/up to 3 minutes$/)
  await expectClips(page, [`@${ana.handle}, 1 s`, 'photo.jpg, 3 s', 'long.mp4, 176 s'])
  await expect.poll(() => keptFiles(page)).toHaveLength(3)

  await ok(ana.patch(`/posts/${source.id}`, { allowRemix: false }))
  await page.reload()
  await says(`@${ana.handle}’s Vibe can no longer be remixed`)
  await expect(button(page, 'Next')).toBeDisabled()
  await ok(ana.delete(`/posts/${source.id}`))
  await page.reload()
  await expect.poll(() => keptFiles(page)).toHaveLength(2)
  await button(page, 'Take it out').click()
  await expectClips(page, ['photo.jpg, 3 s', 'long.mp4, 176 s'])
  await expect(button(page, 'Next')).toBeEnabled()
})

test('real videos and photos join with their true length and shape', async ({ server, openApp }) => {
  const files = realFiles().filter(({ kind }) => kind !== 'audio')
  test.skip(!files.length, 'SOTTO_MEDIA_DIR names no folder of real files')
  const page = await openApp(await server.member())
  await openNewVibe(page)
  await addFromLibrary(page, files.map(({ path }) => path))
  const { assets, clips } = await savedProject(page)
  expect(clips.map(({ assetId }) => assets[assetId]))
    .toMatchObject(files.map(({ file, kind, width, height, hasAudio }) => ({ name: file, type: kind, width, height, hasAudio })))
  const offByMs = files.map(({ kind, durationSec }, index) => kind === 'video' ? Math.abs(clips[index].outMs - durationSec * 1000) : 0)
  // The manifest gives the container's length, which counts sound that runs on after the last frame.
  expect(Math.max(...offByMs)).toBeLessThan(150)
})
