import sql from 'sql-template-tag'
import { ok, publishPost, upload } from '../../dev/apiClient.js'
import { makePhoto } from '../helpers/footage.js'
import { asFile, chooseFiles } from './support/editor.js'
import { button, expect, openTab, test } from './support/fixtures.js'
import { enterCheckWords, enterIdentity, readPhrase } from './support/onboarding.js'

const labelsOfFields = (page) => page.getByRole('textbox').evaluateAll((fields) => fields.map((field) => field.ariaLabel))

test('acceptance check 1: a new identity needs no e-mail or phone number, and leads to the empty Feed', async ({ openApp, server }) => {
  const neighbour = await server.member()
  const page = await openApp()
  await button(page, 'Create an identity').click()
  expect(await labelsOfFields(page)).toEqual(['Handle', 'Name'])

  await chooseFiles(page, button(page, 'Add a photo (optional)'), asFile('me.jpg', await makePhoto()))
  await expect(button(page, 'Change photo')).toBeVisible()
  await enterIdentity(page, neighbour.handle.toUpperCase(), 'Newcomer')
  await expect(page.getByText('That handle is taken')).toBeVisible()
  await enterIdentity(page, 'Newcomer_1', 'Newcomer')

  const words = await readPhrase(page)
  await expect(page.getByText('your account cannot be recovered')).toBeVisible()
  await expect.poll(async () => (await ok(neighbour.get('/users/newcomer_1'))).avatarKey).toBeTruthy()
  await page.reload()
  expect(await readPhrase(page)).toEqual(words)

  await button(page, 'I’ve written it down').click()
  expect(await labelsOfFields(page)).toEqual(['Word 3', 'Word 9'])
  await enterCheckWords(page, words[2], 'notaword')
  await button(page, 'Confirm').click()
  await expect(page.getByText('That isn’t word 9')).toBeVisible()
  await enterCheckWords(page, ` ${words[2].toUpperCase()} `, words[8])
  await button(page, 'Confirm').click()

  await expect(page.getByText('Follow topics in Club or add friends')).toBeVisible()
  await expect(button(page, 'Add friends')).toBeVisible()
  await button(page, 'Open Club').click()
  await expect(button(page, 'Cars')).toBeVisible()
})

test('acceptance check 2: the phrase brings back the same handle and posts on a new install', async ({ openApp, server }) => {
  const member = await server.member()
  const mediaKey = await upload(member, await makePhoto(), { kind: 'image' })
  await publishPost(member, { kind: 'photo', audience: 'friends', caption: 'From my old phone', project: { clips: [{ mediaKey }] } })
  const words = member.phrase.split(' ')

  const page = await openApp()
  await button(page, 'Restore').click()
  await page.getByLabel('Recovery phrase').fill(words.toReversed().join(' '))
  await button(page, 'Restore my identity').click()
  await expect(page.getByText('Phrase not recognised')).toBeVisible()

  await page.getByLabel('Recovery phrase').fill(words.map((word, index) => `${index + 1}.  ${word.toUpperCase()}`).join('\n'))
  await button(page, 'Restore my identity').click()
  await expect(page.getByText('From my old phone')).toBeVisible()
  await openTab(page, 'Profile')
  await expect(button(page, `Photo by @${member.handle}: From my old phone`)).toBeVisible()
})

test('a session that the server has ended leads back to Onboarding, and its lists leave the device', async ({ openApp, server }) => {
  const member = await server.member()
  const page = await openApp(member)
  await openTab(page, 'Profile')
  const stored = () => page.evaluate(() => JSON.stringify(localStorage))
  await expect.poll(stored).toContain(member.handle)

  await server.db.rows(sql`delete from sessions where user_id = ${member.id}`)
  await page.reload()
  await expect(page.getByText('Welcome to Sotto')).toBeVisible()
  await expect.poll(stored).not.toContain(member.handle)
})
