import { readdirSync } from 'node:fs'

/** The address of every member screen, read from the route files. `params` gives a value by the route's first segment. */
export const addressesOf = (params) => readdirSync('app/(member)', { recursive: true })
  .filter((file) => file.endsWith('.js') && !file.endsWith('_layout.js'))
  .map((file) => file.replace(/\(tabs\)\/|\/?index\.js$|\.js$/g, '').replace(/^(\w+)\/\[\w+\]/, (_, name) => `${name}/${params[name]}`))
  .map((address) => `/${address}`)
