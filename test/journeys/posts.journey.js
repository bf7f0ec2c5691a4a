import { readFile } from 'node:fs/promises'
import { download, ok, publishPost } from '../../dev/apiClient.js'
import { colorName, decodePicture } from '../helpers/decode.js'
import { befriend, statusOf, uploadPhoto } from '../helpers/social.js'
import { clip } from './support/editor.js'
import { button, expect, test } from './support/fixtures.js'
import { openPost, publishFromComposer, publishVibe } from './support/posting.js'

const remixThroughApi = (member, source, fields) =>
  publishPost(member, { project: { clips: [{ sourcePostId: source.id, inMs: 0, outMs: 1000 }] }, ...fields })

/** The key of each video that is playing, with ' muted' if it is. */
const playing = (page) => page.locator('video').evaluateAll((videos) => videos
  .filter((video) => !video.paused && video.currentTime > 0)
  .map((video) => video.src.split('/').at(-1) + (video.muted ? ' muted' : '')))

const creditTo = (page, { handle }) => page.getByRole('link', { name: `Remix of @${handle}` })

test('acceptance check 5: Remix is hidden when off, and when on it leads to a remix that links to the original', async ({ server, openApp }) => {
  const [ana, ben] = [await server.member('Ana'), await server.member('Ben')]
  const friendship = await befriend(ana, ben)
  const original = await publishVibe(ana, { color: 'blue', caption: 'The original', audience: 'friends' })
  const page = await openApp(ben)
  await openPost(page, original)
  await expect(page.getByText('The original')).toBeVisible()
  await expect(page.getByRole('button', { name: /^(Remix|Use this sound|Share|Save)$/ })).toHaveCount(0)

  await ok(ana.patch(`/posts/${original.id}`, { allowRemix: true }))
  await page.reload()
  await button(page, 'Remix').click()
  await expect(clip(page, 1)).toHaveAccessibleName(new RegExp(`@${ana.handle}`))
  await button(page, 'Next').click()
  await expect(page.getByText(`Only people who can also see @${ana.handle}'s original`)).toBeVisible()
  await expect(page.getByRole('radio', { name: 'Public' })).toBeDisabled()

  const { post: remix, bytes } = await publishFromComposer(page, ben)
  expect(remix).toMatchObject({ remixOfId: original.id, audience: 'friends', allowRemix: false, allowComments: true })
  expect(colorName((await decodePicture(bytes)).colorAt(500))).toBe('blue')
  await expect.poll(() => playing(page)).toEqual([`${remix.mediaKey} muted`])
  await creditTo(page, ana).click()
  await expect(page).toHaveURL(new RegExp(`/post/${original.id}$`))
  await expect(button(page, `Vibe by @${ben.handle}`)).toBeVisible()

  await test.step('without the friendship, the remixer sees only a placeholder with Delete', async () => {
    await ok(ana.delete(`/friendships/${friendship.id}`))
    await openPost(page, remix)
    await expect(page.getByText('This remix is hidden from you')).toBeVisible()
    await button(page, 'Delete').click()
    await button(page, 'Delete post').click()
    await expect.poll(() => statusOf(ben.get(`/posts/${remix.id}`))).toBe(404)
  })
})

test('a post is liked, commented on, saved, edited, and deleted before its remixes are', async ({ server, openApp }) => {
  const [ana, ben] = [await server.member('Ana'), await server.member('Ben')]
  const post = await publishVibe(ana, { caption: 'First words', allowRemix: true })
  const remix = await remixThroughApi(ana, post, { allowRemix: true })
  const remixOfRemix = await remixThroughApi(ben, remix)
  const stored = () => ok(ana.get(`/posts/${post.id}`))
  const page = await openApp(ana)
  await openPost(page, post)

  await button(page, 'Like, 0 likes').click()
  await expect(button(page, 'Unlike, 1 like')).toBeVisible()
  await page.getByLabel('Add a comment').fill('<b>Mine</b>')
  await button(page, 'Send comment').click()
  await expect(page.getByLabel('Add a comment')).toHaveValue('')
  await expect.poll(stored).toMatchObject({ likeCount: 1, commentCount: 1 })
  await button(page, `Options for @${ana.handle}’s comment`).click()
  await expect(page.getByText('<b>Mine</b>')).toBeVisible()
  await button(page, 'Delete').click()
  await button(page, 'Delete comment').click()
  await expect(page.getByText('No comments yet')).toBeVisible()

  const saving = page.waitForEvent('download')
  await button(page, 'Save').click()
  expect((await readFile(await (await saving).path())).equals(await download(ana, post.mediaKey))).toBe(true)

  await button(page, 'More').click()
  await button(page, 'Edit post').click()
  await page.getByLabel('Caption').fill('Second words')
  await page.getByRole('switch', { name: 'Allow comments' }).uncheck()
  await button(page, 'Save changes').click()
  await expect(page.getByLabel('Add a comment')).toBeHidden()
  expect(await stored()).toMatchObject({ caption: 'Second words', allowComments: false, allowRemix: true })

  await button(page, 'More').click()
  await button(page, 'Delete').click()
  await button(page, 'Delete post').click()
  await expect(page.getByText('Post deleted')).toBeVisible()
  await openPost(page, remix)
  await expect(page.getByText('Original removed')).toBeVisible()

  await button(page, 'More').click()
  await button(page, 'Delete').click()
  await page.getByRole('switch', { name: 'Also take down remixes' }).check()
  await button(page, 'Delete post').click()
  await expect.poll(() => statusOf(ben.get(`/posts/${remixOfRemix.id}`))).toBe(404)
})

test('the Feed plays the Vibe in view, pages, refreshes, and shows what it saved when the server is away', async ({ server, openApp }) => {
  const ana = await server.member('Ana')
  const postPhoto = async (caption) =>
    publishPost(ana, { kind: 'photo', caption, project: { clips: [{ mediaKey: await uploadPhoto(ana) }] } })
  await postPhoto('The oldest')
  while (!(await ok(ana.get('/feed'))).next) await postPhoto('In between')
  const [lower, upper] = [await publishVibe(ana), await publishVibe(ana, { audience: 'friends' })]
  const page = await openApp(ana)
  const turnPage = () => page.mouse.wheel(0, page.viewportSize().height - 108)

  await expect.poll(() => playing(page)).toEqual([`${upper.mediaKey} muted`])
  await expect(page.getByText('Friends', { exact: true })).toBeInViewport()
  await button(page, 'Unmute').first().click()
  await turnPage()
  await expect.poll(() => playing(page)).toEqual([lower.mediaKey])

  await expect(async () => {
    await turnPage()
    await expect(page.getByText('The oldest')).toBeInViewport({ timeout: 100 })
  }).toPass({ intervals: [0] })
  expect(await playing(page)).toEqual([])

  await postPhoto('The newest')
  await button(page, 'Refresh').click()
  await expect(page.getByText('The newest')).toBeInViewport()

  await page.waitForFunction(() => localStorage.getItem('lists')?.includes('The newest'))
  await page.route(({ pathname }) => !pathname.startsWith('/app'), (route) => route.abort())
  await page.reload()
  await expect(page.getByText('You’re offline')).toBeVisible()
  await expect(page.getByText('The newest')).toBeInViewport()
})
