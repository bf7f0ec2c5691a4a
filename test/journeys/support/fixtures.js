import AxeBuilder from '@axe-core/playwright'
import { test as base, expect } from '@playwright/test'
import { startTestServer } from '../../helpers/server.js'

export { expect }

export const button = (scope, name) => scope.getByRole('button', { name, exact: true })

export const openTab = (page, name) => page.getByRole('tab', { name }).click()

export async function expectAccessible (page) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  const grave = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))
  expect.soft(grave.map(({ id, nodes }) => `${id}: ${nodes[0].html}`), page.url()).toEqual([])
}

export async function restore (page, { phrase }) {
  await page.goto('/app/restore')
  await page.getByLabel('Recovery phrase').fill(phrase)
  await button(page, 'Restore my identity').click()
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible()
}

// The browser logs every refused or failed request, and journeys cause those on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/

function watchForFaults (context, origin, faults) {
  context.on('weberror', (event) => faults.push(event.error().stack ?? event.error().message))
  context.on('console', (entry) => entry.type() === 'error' && !NETWORK_NOISE.test(entry.text()) && faults.push(entry.text()))
  context.on('request', (request) => /^https?:/.test(request.url()) && new URL(request.url()).origin !== origin && faults.push(request.url()))
}

export const test = base.extend({
  server: [async ({ browserName }, use) => {
    const server = await startTestServer()
    await use(server)
    await server.stop()
  }, { scope: 'worker' }],

  /** Opens the built app on a new device, as `member` if given. Any console error or request to another host fails the journey. */
  openApp: async ({ browser, server }, use) => {
    const contexts = []
    const faults = []
    await use(async (member, options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options })
      contexts.push(context)
      watchForFaults(context, server.url, faults)
      const page = await context.newPage()
      await (member ? restore(page, member) : page.goto('/app/'))
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
    expect(faults).toEqual([])
  }
})
