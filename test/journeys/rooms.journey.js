import { ok } from '../../dev/apiClient.js'
import { makePhoto } from '../helpers/footage.js'
import { befriend, makeRoom, postPhoto, statusOf } from '../helpers/social.js'
import { button, expect, openTab, test } from './support/fixtures.js'
import { choice, heading, pickPhoto, press } from './support/social.js'

const photoTiles = (page) => page.getByRole('button', { name: /^Photo by/ })

test('acceptance check 6: a private room by invite and by request', async ({ server, openApp }) => {
  const [ana, ben, cleo] = await Promise.all(['Ana', 'Ben', 'Cleo'].map((name) => server.member(name)))
  const owner = await openApp(ana, { permissions: ['clipboard-read', 'clipboard-write'] })
  await press(owner, 'Rooms', 'Create a room', 'Create room')
  await expect(owner.getByText('A room name has 1 to 50 characters')).toBeVisible()
  await owner.getByLabel('Room name').fill('Supper club')
  await owner.getByLabel('Description').fill('Sundays at eight')
  await press(owner, 'Create room')
  await pickPhoto(owner, 'Add media', await makePhoto())
  await expect(photoTiles(owner)).toHaveCount(1)
  await press(owner, 'Share link')
  await expect(owner.getByText('Link copied')).toBeVisible()
  const link = await owner.evaluate(() => navigator.clipboard.readText())
  await press(owner, 'Members')
  await owner.getByLabel('Invite by handle').fill(`@${ben.handle.toUpperCase()}`)
  await press(owner, 'Invite')
  await expect(button(owner, `Cancel invite to @${ben.handle}`)).toBeVisible()

  const guest = await openApp(ben)
  await press(guest, 'Rooms, 1 invite', 'Accept invite to Supper club')
  await expect(photoTiles(guest)).toHaveCount(1)

  const outsider = await openApp(cleo)
  await outsider.goto(link)
  await expect(heading(outsider, 'Supper club')).toBeVisible()
  await expect(outsider.getByText('Sundays at eight').or(photoTiles(outsider))).toHaveCount(0)
  await press(outsider, 'Request to join')
  await expect(button(outsider, 'Cancel request')).toBeVisible()

  await openTab(owner, 'Requests')
  await press(owner, `Approve @${cleo.handle}`)
  await expect(photoTiles(outsider).locator('img')).toHaveJSProperty('naturalWidth', 300)

  await openTab(owner, 'Members')
  await press(owner, `Options for @${ben.handle}`, 'Remove from room', 'Remove member')
  await press(owner, `Options for @${cleo.handle}`, 'Make admin')
  await expect(owner.getByText('Admin', { exact: true })).toBeVisible()
  await press(owner, 'Back', `Options for the Photo by @${ana.handle}`, 'Delete', 'Delete media')
  await expect(heading(owner, 'No media yet')).toBeVisible()
  await expect(guest.getByText('You need an invite to join')).toBeVisible()
})

test('acceptance check 7: with comments off, the composer goes and the server refuses', async ({ server, openApp }) => {
  const [ana, ben] = [await server.member('Ana'), await server.member('Ben')]
  const room = await makeRoom(ana, { name: '100% vinyl', visibility: 'public' })
  const member = await openApp(ben)
  await press(member, 'Rooms', 'Find public rooms')
  await member.getByLabel('Search public rooms').fill('0% VIN')
  await press(member, /^100% vinyl/, 'Follow room', 'Following', 'Join room')
  await openTab(member, 'Comments')
  await member.getByLabel('Add a comment').fill('First!')
  await press(member, 'Send comment')

  const owner = await openApp(ana)
  await press(owner, 'Rooms', /^100% vinyl/)
  await openTab(owner, 'Comments')
  await press(owner, `Options for @${ben.handle}’s comment`, 'Delete', 'Delete comment')
  await expect(heading(owner, 'No comments yet')).toBeVisible()
  await press(owner, 'Room settings')
  await choice(owner, 'Who can comment', 'Off').click()

  await expect(member.getByText('Comments are off in this room')).toBeVisible()
  await expect(member.getByLabel('Add a comment')).toHaveCount(0)
  expect(await statusOf(ben.post('/comments', { targetType: 'room', targetId: room.id, text: 'Hello?' }))).toBe(403)

  await choice(owner, 'Who can enter', 'Private').click()
  await press(member, 'Room options', 'Leave', 'Leave room')
  await expect(button(member, 'Request to join')).toBeVisible()
  await choice(owner, 'Who can enter', 'Public').click()
  await press(owner, 'Make public', 'Delete room', 'Delete for good')
  await expect(heading(owner, 'No rooms yet')).toBeVisible()
})

test('acceptance check 8: Club lists a topic’s public posts, newest first', async ({ server, openApp }) => {
  const [viewer, friend, stranger] = await Promise.all(['Viewer', 'Friend', 'Stranger'].map((name) => server.member(name)))
  await befriend(viewer, friend)
  const { items: topics } = await ok(viewer.get('/topics'))
  const tagged = (slug) => ({ topicIds: [topics.find((topic) => topic.slug === slug).id] })
  await postPhoto(friend, { ...tagged('cars'), caption: 'Older' })
  await postPhoto(stranger, { ...tagged('cars'), caption: 'Newer' })
  await postPhoto(friend, { ...tagged('cars'), caption: 'For friends', audience: 'friends' })
  await postPhoto(stranger, { ...tagged('food'), caption: 'Lunch' })

  const page = await openApp(viewer)
  await openTab(page, 'Club')
  await press(page, /^Cars/)
  const tiles = page.getByRole('button', { name: new RegExp(`^Photo by @(${friend.handle}|${stranger.handle})`) })
  await expect(tiles).toHaveCount(2)
  const [newer, older] = [await button(page, /: Newer$/).boundingBox(), await button(page, /: Older$/).boundingBox()]
  expect([newer.y === older.y, newer.x < older.x]).toEqual([true, true])

  await press(page, 'Follow topic')
  await expect(button(page, 'Following')).toBeVisible()
  await press(page, 'Back')
  await openTab(page, 'Feed')
  await expect(page.getByText('Newer')).toBeAttached()
})
