import { chooseFiles } from './editor.js'
import { button } from './fixtures.js'

export const heading = (page, name) => page.getByRole('heading', { name, exact: true })

export const choice = (page, question, name) => page.getByRole('radiogroup', { name: question }).getByRole('radio', { name })

export async function press (page, ...names) {
  for (const name of names) await button(page, name).click()
}

export const pickPhoto = (page, name, buffer) => chooseFiles(page, button(page, name), { name: 'photo.jpg', mimeType: 'image/jpeg', buffer })
