import { publishPost } from '../../../dev/apiClient.js'
import { uploadPhoto } from '../../helpers/social.js'
import { button } from './fixtures.js'

export async function postPhoto (member, fields, look) {
  const clips = [{ mediaKey: await uploadPhoto(member, look), inMs: 0, outMs: 1000 }]
  return publishPost(member, { kind: 'photo', project: { clips }, ...fields })
}

export const heading = (page, name) => page.getByRole('heading', { name, exact: true })

export const choice = (page, question, name) => page.getByRole('radiogroup', { name: question }).getByRole('radio', { name })

export async function press (page, ...names) {
  for (const name of names) await button(page, name).click()
}

export async function pickPhoto (page, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, name)])
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })
}
