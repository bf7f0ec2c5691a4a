import { atom } from 'jotai'
import { removeFolder } from '../device/files'
import { isReachableAtom, sessionAtom, store } from '../state'
import { notifyFailure } from '../utils/notify'
import { afterFailure, createPauses, isInterruption } from './setbacks'
import { entryPath, eraseEntry, readEntries, readEntry, writeEntry } from './shelf'

const PAUSE_AFTER_FAILURE_MS = 1000
const PAUSE_WHILE_OFFLINE_MS = 5000
const FRESH = { status: 'waiting', failures: 0, failure: null }

export const unsentCount = async (userId) => (await readEntries(userId)).filter(({ status }) => status !== 'sent').length

/**
 * A saved queue for each member, sent only while that member is signed in. Entries of one lane go one at a time, in order.
 *
 * `send(entry, { session, signal, save })` delivers one, which then leaves with its files, unless it saved the status 'sent'.
 * An entry is what was given to `add`, plus `queuedAt`, `status` ('waiting', 'failed' or 'sent') and `failure`, the reason.
 */
export function createOutbox ({ name, send, laneOf = () => name }) {
  const entriesAtom = atom([])
  const { pause, wake } = createPauses()
  let shift = null

  const entries = () => store.get(entriesAtom)
  const find = (id) => entries().find((entry) => entry.id === id)
  const folderOf = (id) => entryPath(store.get(sessionAtom).userId, name, id)

  async function save (id, changes) {
    if (!find(id)) return
    store.set(entriesAtom, entries().map((entry) => entry.id === id ? { ...entry, ...changes } : entry))
    await writeEntry(folderOf(id), find(id))
  }

  async function remove (id) {
    if (!find(id)) return
    const path = folderOf(id)
    shift.sending.get(id)?.abort()
    store.set(entriesAtom, entries().filter((entry) => entry.id !== id))
    await eraseEntry(path)
    await removeFolder(path)
  }

  async function attempt ({ session, sending }, entry) {
    const { id } = entry
    const path = folderOf(id)
    const { signal } = sending.set(id, new AbortController()).get(id)
    try {
      // Another tab of the browser may have sent it already.
      if (await readEntry(path)) await send(entry, { session, signal, save: (changes) => save(id, changes) })
      if (!signal.aborted && find(id).status === 'waiting') await remove(id)
    } catch (error) {
      if (signal.aborted) return
      if (isInterruption(error)) return await pause(PAUSE_WHILE_OFFLINE_MS)
      const changes = afterFailure(entry, error)
      await save(id, changes).catch(notifyFailure)
      if (!changes.status) await pause(changes.failures * PAUSE_AFTER_FAILURE_MS)
    } finally {
      sending.delete(id)
      // Work that was under way when its entry was discarded may have written files since.
      if (signal.aborted && !await readEntry(path)) await removeFolder(path)
    }
  }

  async function drain (mine, lane) {
    const next = () => mine === shift && entries().find((entry) => entry.status === 'waiting' && laneOf(entry) === lane)
    mine.lanes.add(lane)
    while (next()) await attempt(mine, next())
    mine.lanes.delete(lane)
  }

  /** Tries everything that waits, now. */
  function resume () {
    wake()
    for (const lane of entries().map(laneOf)) if (!shift.lanes.has(lane)) drain(shift, lane)
  }

  async function load (mine) {
    const saved = await readEntries(mine.session.userId, name)
    if (mine !== shift) return
    store.set(entriesAtom, saved)
    resume()
  }

  function followSession () {
    const session = store.get(sessionAtom)
    shift?.sending.forEach((controller) => controller.abort())
    store.set(entriesAtom, [])
    shift = session && { session, sending: new Map(), lanes: new Set(), lastQueuedAt: 0 }
    if (shift) shift.loading = load(shift)
    wake()
  }

  async function add (fields) {
    const mine = shift
    const path = folderOf(fields.id)
    await mine.loading
    // Never the same twice and never backwards, whatever the clock does, so the order survives a restart.
    mine.lastQueuedAt = Math.max(Date.now(), mine.lastQueuedAt + 1, ...entries().map(({ queuedAt }) => queuedAt + 1))
    const entry = { ...fields, ...FRESH, queuedAt: mine.lastQueuedAt }
    await writeEntry(path, entry)
    if (mine !== shift) return
    store.set(entriesAtom, [...entries(), entry])
    resume()
  }

  const retry = (id) => save(id, FRESH).finally(resume)

  store.sub(sessionAtom, followSession)
  store.sub(isReachableAtom, () => store.get(isReachableAtom) && resume())
  followSession()

  return { entriesAtom, folderOf, add, save, retry, remove, resume }
}
