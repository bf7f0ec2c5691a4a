import { ok, publishPost } from '../../dev/apiClient.js'
import { makePhoto } from '../helpers/footage.js'
import { befriend, listAll, makeRoom, postPhoto, statusOf } from '../helpers/social.js'
import { button, expect, openTab, restore, test } from './support/fixtures.js'
import { enterCheckWords, readPhrase } from './support/onboarding.js'
import { draftOf, publishFromComposer } from './support/posting.js'
import { choice, heading, pickPhoto, press } from './support/social.js'

test('a member edits their profile, makes a friend and a circle, then blocks and unblocks', async ({ server, openApp }) => {
  const [ana, ben] = [await server.member('Ana'), await server.member('Ben')]
  const page = await openApp(ana)
  await openTab(page, 'Profile')
  await press(page, 'Edit profile')
  await page.getByLabel('Bio').fill('Night drives')
  await press(page, 'Back', 'Cancel')
  await pickPhoto(page, 'Add a photo (optional)', await makePhoto())
  await press(page, 'Save', 'Friends')
  expect(await ok(ben.get(`/users/${ana.handle}`))).toMatchObject({ bio: 'Night drives', avatarKey: expect.any(String) })

  await page.getByLabel('Find someone by handle').fill('nobody_at_all')
  await press(page, 'Find')
  await expect(page.getByText('Nobody has that handle')).toBeVisible()
  await page.getByLabel('Find someone by handle').fill(`@${ben.handle.toUpperCase()}`)
  await press(page, 'Find', 'Add friend')
  await expect(button(page, 'Cancel request')).toBeVisible()
  const [request] = await listAll(ben, '/friendships')
  await ok(ben.patch(`/friendships/${request.id}`, { status: 'accepted' }))

  await page.goto('/app/profile')
  await press(page, 'Circles', 'Make a circle')
  await page.getByLabel('Circle name').fill('Closest')
  await page.getByRole('checkbox', { name: 'Ben' }).click()
  await press(page, 'Save circle')
  await expect(button(page, 'Options for Closest')).toBeVisible()
  expect(await listAll(ana, '/circles')).toMatchObject([{ name: 'Closest', memberIds: [ben.id] }])

  await press(page, 'Back', 'Friends', `Ben, @${ben.handle}`, 'Message')
  await expect(page).toHaveURL(/\/chat\//)
  await press(page, 'Back', 'Profile options', 'Block', 'Block')
  await expect(heading(page, 'No friends yet')).toBeVisible()
  expect(await statusOf(ben.get(`/users/${ana.handle}`))).toBe(404)
  await page.goto('/app/settings')
  await choice(page, 'Who can message me', 'Everyone').click()
  await press(page, 'Blocked users', `Unblock @${ben.handle}`)
  await expect.poll(async () => (await ben.get(`/users/${ana.handle}`)).data.canMessage).toBe(true)
})

test('the composer offers only rooms that take posts, and makes a new circle on the spot', async ({ server, openApp }) => {
  const [ana, ben, cleo] = await Promise.all(['Ana', 'Ben', 'Cleo'].map((name) => server.member(name)))
  await Promise.all([befriend(ana, ben), befriend(ana, cleo)])
  await makeRoom(ben, { name: 'Open mic', members: [ana] })
  await makeRoom(ben, { name: 'Notices', canPostMedia: 'admins', members: [ana] })
  const page = await openApp(ana)
  await page.goto(`/app/compose/${await draftOf(page, [{ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await makePhoto() }])}`)
  await choice(page, 'Who can see this', 'Room').click()
  await expect(choice(page, 'Room')).toHaveText([/^Open mic/])

  await choice(page, 'Who can see this', 'Circle').click()
  await press(page, 'New circle')
  await page.getByLabel('Circle name').fill('Closest')
  await page.getByRole('checkbox', { name: 'Ben' }).click()
  await press(page, 'Close', 'Keep editing', 'Save circle')
  await expect(choice(page, 'Circle', 'Closest')).toBeChecked()
  const { post } = await publishFromComposer(page, ana)
  expect(await Promise.all([ben, cleo].map((friend) => statusOf(friend.get(`/posts/${post.id}`))))).toEqual([200, 404])
})

test('the phrase shows only after the device lock, and Sign out clears the device', async ({ server, browser }) => {
  const ana = await server.member('Ana')
  // WebAuthn needs a host name.
  const page = await browser.newPage({ baseURL: server.url.replace('127.0.0.1', 'localhost') })
  const device = await page.context().newCDPSession(page)
  await device.send('WebAuthn.enable')
  const { authenticatorId } = await device.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true }
  })
  await restore(page, ana)
  await openTab(page, 'Profile')
  await press(page, 'Settings', 'Recovery phrase', 'Show phrase', 'Hide phrase', 'Show phrase')
  const words = await readPhrase(page)
  expect(words.join(' ')).toBe(ana.phrase)
  await device.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: false })
  await press(page, 'Hide phrase', 'Show phrase')
  await expect(page.getByText('Unlock this device to see your phrase')).toBeVisible()
  await expect(page.getByRole('listitem')).toHaveCount(0)

  await page.evaluate((id) => localStorage.setItem(`${id}/drafts/one`, JSON.stringify({ version: 1, id: 'one' })), ana.id)
  await page.goto('/app/settings/sign-out')
  await expect(page.getByText('You will lose 1 draft.')).toBeVisible()
  await enterCheckWords(page, words[2], 'mistaken')
  await press(page, 'Sign out')
  await expect(page.getByText('That isn’t word 9')).toBeVisible()
  await enterCheckWords(page, words[2], words[8])
  const [farewell] = await Promise.all([page.waitForResponse('**/session'), press(page, 'Sign out')])
  expect(farewell.status()).toBe(204)
  await expect(button(page, 'Create an identity')).toBeVisible()
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ana.id)
  await page.close()
})

test('a member takes down the remixes of a deleted post, then deletes their account', async ({ server, openApp }) => {
  const [ana, ben] = [await server.member('Ana'), await server.member('Ben')]
  const originals = [await postPhoto(ana, { allowRemix: true }), await postPhoto(ana, { allowRemix: true })]
  const remixOf = ({ id }) => publishPost(ben, { kind: 'photo', project: { clips: [{ sourcePostId: id, inMs: 0, outMs: 1000 }] } })
  const remixes = await Promise.all(originals.map(remixOf))
  const statuses = () => Promise.all(remixes.map(({ id }) => statusOf(ben.get(`/posts/${id}`))))
  await ok(ana.delete(`/posts/${originals[0].id}`))

  const page = await openApp(ana)
  await openTab(page, 'Profile')
  await press(page, 'Settings', 'Remixes of deleted posts', /^Take down remixes of/, 'Take down remixes')
  await expect(heading(page, 'Nothing to take down')).toBeVisible()
  expect(await statuses()).toEqual([404, 200])

  await press(page, 'Back', 'Delete account')
  await expect(page.getByRole('switch', { name: 'Also take down remixes' })).toBeChecked()
  await press(page, 'Delete my account', 'Delete for good')
  await expect(button(page, 'Create an identity')).toBeVisible()
  expect(await statuses()).toEqual([404, 404])
})
