import { setTimeout } from 'node:timers/promises'

const POLL_MS = 50

/** Polls until `check` gives something truthy, and gives that. */
export async function eventually (check, timeoutMs = 120_000) {
  const deadline = Date.now() + timeoutMs
  while (Date.now() < deadline) {
    const result = await check()
    if (result) return result
    await setTimeout(POLL_MS)
  }
  throw new Error(`Never came true: ${check}`)
}
