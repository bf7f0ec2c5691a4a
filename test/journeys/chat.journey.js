import { MB } from '@sotto/core/limits'
import { randomBytes } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { ok } from '../../dev/apiClient.js'
import { friendsOnline, historyOf, makeDirect, makeFriends, makeGroup, textsOf } from '../helpers/chat.js'
import { makeClip, makePhoto, withTempFile } from '../helpers/footage.js'
import { attach, chatRow, downloadFrom, holdMicrophone, messageField, messagesIn, messageWith, openChat, write } from './support/chat.js'
import { button, expect, openTab, test } from './support/fixtures.js'

/** Ana's app, open on her chat with Ben, who is on a plain socket. */
async function anaAndBen ({ server, openApp }, device) {
  const [ana, ben] = await friendsOnline(server, 'Ana', 'Ben')
  const chat = await makeDirect(ben, ana)
  await ben.say(chat, 'Hello Ana')
  const page = await openApp(ana, device)
  await openChat(page, 'Ben')
  await expect(messageWith(page, 'Hello Ana')).toBeVisible()
  return { ana, ben, chat, page }
}

test('acceptance check 9: a 10 MB document and a 20 s voice message reach a group of three in real time', async ({ server, openApp }) => {
  const members = await makeFriends(server, 'Ana', 'Ben', 'Cy')
  const [ana, ...others] = await Promise.all(members.map((member) => openApp(member)))
  await openTab(ana, 'Chats')
  await button(ana, 'New chat').click()
  for (const name of ['Ben', 'Cy']) await ana.getByRole('checkbox', { name }).click()
  await button(ana, 'Create group').click()
  await expect(ana.getByText('A group name has 1 to 50 characters')).toBeVisible()
  await ana.getByLabel('Group name').fill('Road trip')
  await button(ana, 'Create group').click()
  for (const page of others) await openChat(page, 'Road trip')

  const document = { name: 'Route plan.pdf', mimeType: 'application/pdf', buffer: randomBytes(10 * MB) }
  await attach(ana, 'Document', document)
  await holdMicrophone(ana, 20)
  await ana.mouse.up()

  for (const page of others) await expect(messagesIn(page)).toHaveCount(2)
  const [{ lastMessage }] = (await ok(members[1].get('/conversations'))).items
  const seconds = Math.round(lastMessage.attachment.durationSec)
  expect(seconds).toBeGreaterThanOrEqual(19)
  for (const page of others) {
    const { name, bytes } = await downloadFrom(page, button(page, 'Download Route plan.pdf, PDF · 10 MB'))
    expect([name, bytes.equals(document.buffer)]).toEqual([document.name, true])
    await button(page, `Play voice message, 0:${seconds}`).click()
    await expect(messageWith(page, /0:0[1-9]/).getByRole('button', { name: 'Pause voice message' })).toBeVisible()
  }
  await expect(messageWith(ana, 'Read by 2')).toContainText(`0:${seconds}`)
})

test('acceptance check 10: messages written offline show as sending, survive a restart and go in order', async ({ server, openApp }) => {
  const { ben, chat, page } = await anaAndBen({ server, openApp })
  await page.context().setOffline(true)
  await write(page, 'first')
  await attach(page, 'Document', { name: 'second.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') })
  await expect(messageWith(page, 'second.txt')).toContainText('Sending')
  await write(page, 'third')
  await messageField(page).fill('half a thought')
  await expect(page.getByText('You’re offline.').last()).toBeVisible()
  await expect(messageWith(page, 'Sending')).toHaveCount(3)
  await page.waitForFunction(() => localStorage.getItem('lists')?.includes('"messages"'))
  await ben.say(chat, 'Are you there?')

  // A phone has the app's own files with it, so the restart may load those and nothing else.
  const isApiCall = (url) => !url.pathname.startsWith('/app/')
  await page.route(isApiCall, (route) => route.abort())
  await page.context().setOffline(false)
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close())
  await page.reload()
  await expect(page.getByText('You’re offline.').last()).toBeVisible()
  await expect(messagesIn(page)).toHaveText([/third.*Sending/, /second.*Sending/, /first.*Sending/, /Hello Ana/])
  await expect(messageField(page)).toHaveValue('half a thought')
  expect(textsOf(await historyOf(ben, chat))).toEqual(['Are you there?', 'Hello Ana'])

  await page.routeWebSocket(/socket\.io/, (socket) => socket.connectToServer())
  await page.unroute(isApiCall)
  await expect(messagesIn(page)).toHaveText([/third.*Sent/, /second/, 'first', /Are you there/, 'Hello Ana'])
  await expect(page.getByText('You’re offline.')).toHaveCount(0)
  await expect.poll(() => textsOf(ben.heard('message:new'))).toEqual(['Hello Ana', 'Are you there?', 'first', null, 'third'])
})

test('acceptance check 12: a 60 MB file is refused and nothing is uploaded', async ({ server, openApp }) => {
  const { page } = await anaAndBen({ server, openApp })
  const uploads = []
  page.on('request', (request) => request.url().includes('/media') && uploads.push(request.url()))
  await withTempFile('archive.zip', async (file) => {
    await writeFile(file, Buffer.alloc(60 * MB))
    await attach(page, 'Document', file)
    await expect(page.getByText('Files must be 50 MB or smaller')).toBeVisible()
  })

  await holdMicrophone(page, 1)
  await page.mouse.move(100, 800, { steps: 5 })
  await expect(page.getByText('Let go to discard')).toBeVisible()
  await page.mouse.up()
  await write(page, 'Never mind')
  await expect(messagesIn(page)).toHaveText([/Never mind.*Sent/, /Hello Ana/])
  expect(uploads).toEqual([])
})

test('a conversation carries typing, receipts, markup as text, photos, videos and its older history', async ({ server, openApp }) => {
  const { ben, chat, page } = await anaAndBen({ server, openApp })
  const markup = '<img src=x onerror="window.ran = true"> **bold**'
  await expect.poll(() => ben.heard('read')).toHaveLength(1)
  await messageField(page).fill(markup)
  await expect.poll(() => ben.heard('typing')).toHaveLength(1)
  await page.keyboard.press('Enter')
  await expect(messageWith(page, markup)).toContainText('Sent')
  await ben.read(chat, (await historyOf(ben, chat))[0])
  await expect(messageWith(page, markup)).toContainText('Read')
  await expect.poll(() => ben.type(chat).then(() => page.getByText('Ben is typing…').last().isVisible())).toBe(true)

  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" onload="top.ran = true"/>'
  await ben.attach(chat, drawing, { type: 'file', name: '<b>"план"\n図.svg' })
  const { name, bytes } = await downloadFrom(page, messageWith(page, '<b>"план" 図.svg').getByRole('button'))
  expect([name, String(bytes)]).toEqual([expect.stringMatching(/план.*図\.svg$/), drawing])
  expect([await page.evaluate(() => window.ran), page.context().pages().length]).toEqual([undefined, 1])

  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await makePhoto() }
  await attach(page, 'Photo or video', [photo, { name: 'clip.mp4', mimeType: 'video/mp4', buffer: await makeClip({ seconds: 2, hz: 440 }) }])
  await button(page, 'Play video, 0:02').click()
  await expect.poll(() => page.getByRole('dialog').locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0)
  await button(page, 'Close').click()
  await button(page, 'Open photo').click()
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 300)
  await button(page, 'Close').click()

  await button(page, 'Back').click()
  await Promise.all(Array.from({ length: 70 }, (_, index) => ben.say(chat, `Line ${index}`)))
  await expect(page.getByRole('tab', { name: 'Chats, 70 new' })).toBeVisible()
  await chatRow(page, 'Ben, 70 unread, Line 69').click()
  await page.getByRole('log').hover()
  await expect.poll(() => page.mouse.wheel(0, -2000).then(() => messageWith(page, 'Hello Ana').count()), { intervals: [100] }).toBe(1)
  await button(page, 'Go to the latest').click()
  await expect(messageWith(page, 'Line 69')).toBeInViewport()
  await button(page, 'Back').click()
  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible()
})

test('on a touch screen one tap starts a voice message and another sends it', async ({ server, openApp }) => {
  const { page } = await anaAndBen({ server, openApp }, { hasTouch: true })
  await button(page, 'Record a voice message').tap()
  await expect(page.getByRole('timer')).toHaveText(/[1-9]/)
  await button(page, 'Send voice message').tap()
  await expect(page.getByRole('button', { name: 'Play voice message' })).toBeVisible()
})

test('the admin adds and removes people, and leaving passes the role on', async ({ server, openApp }) => {
  const [ana, ben, cy, di] = await friendsOnline(server, 'Ana', 'Ben', 'Cy', 'Di')
  const chat = await makeGroup(ana, [ben, di], 'Band')
  await di.say(chat, 'Before Cy')
  await ok(di.delete('/me'))
  const [admin, newcomer] = await Promise.all([openApp(ana), openApp(cy)])
  await openChat(admin, 'Band')
  await expect(messageWith(admin, 'Before Cy')).toContainText('Deleted user')
  await button(admin, 'Chat info').click()
  await button(admin, 'Add people').click()
  await admin.getByRole('checkbox', { name: 'Cy' }).click()
  await button(admin, 'Add to group').click()
  await openChat(newcomer, 'Band')
  await ben.say(chat, 'Welcome')
  await expect(messagesIn(newcomer)).toHaveText([/Welcome/])

  await button(admin, 'Remove Cy').click()
  await button(admin, 'Remove').click()
  await expect(newcomer.getByRole('heading', { name: 'This isn’t available' })).toBeVisible()
  await newcomer.waitForFunction(() => !localStorage.getItem('lists').includes('Welcome'))

  await button(admin, 'Leave group').click()
  await button(admin, 'Leave').click()
  await expect(admin.getByRole('heading', { name: 'No chats yet' })).toBeVisible()
  expect((await ok(ben.get(`/conversations/${chat.id}`))).adminId).toBe(ben.id)
})
