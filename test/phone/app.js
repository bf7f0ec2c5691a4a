import { setOverlay } from '@sotto/core/edit/operations/looks'
import { assetOfTrack, setMusic } from '@sotto/core/edit/operations/music'
import { addTake } from '@sotto/core/edit/operations/takes'
import { timeoutManager } from '@tanstack/react-query'
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { fork } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { api, http } from '../../src/api/client'
import { mediaUrl } from '../../src/api/media'
import { musicQuery } from '../../src/api/music'
import { connectRealtime } from '../../src/api/socketRealtime'
import { importAsset } from '../../src/drafts/assets'
import { beginRemix } from '../../src/drafts/begin'
import { readDraft, saveDraft } from '../../src/drafts/store'
import { beginSession, loadSession } from '../../src/session'
import { servicesAtom, store } from '../../src/state'
import { cacheFile, disk } from './standIns/fileSystem'

// The router's test library swaps in Reanimated's mock, whose shared values don't work.
jest.dontMock('react-native-reanimated')

// The caches' timers would keep Jest running for a week.
timeoutManager.setTimeoutProvider({ setTimeout: (...args) => setTimeout(...args).unref(), clearTimeout, setInterval, clearInterval })

const LAYOUT = { x: 0, y: 0, width: 390, height: 700 }
const PATIENCE = { timeout: 20_000 }

/** Points the app at a real server, and gives what `furnish` put on it. */
export async function startServer () {
  const child = fork(require.resolve('./furnishedServer.js'), { execArgv: [] })
  const exited = once(child, 'exit')
  const [furnished] = await Promise.race([once(child, 'message'), exited.then(() => Promise.reject(new Error('The server didn’t start')))])
  store.set(servicesAtom, { apiUrl: furnished.me.url, connectRealtime })
  http.defaults.proxy = false
  // Real answers arrive outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false

  function stop () {
    child.disconnect()
    return exited
  }
  return { ...furnished, stop }
}

export async function signIn ({ id, token, phrase }) {
  await loadSession()
  await beginSession({ userId: id, token, phrase, isConfirmed: true })
}

/** A remix of `post` with music, a take and a text. Gives the draft's id. */
export async function saveFullDraft (post) {
  const id = await beginRemix(post)
  const [track] = await musicQuery.queryFn()
  for (const key of [post.mediaKey, track.fileKey]) {
    disk.downloads.set(mediaUrl(key), await api.get(`/media/${key}`, { responseType: 'arraybuffer' }))
  }
  const voice = await importAsset(id, { uri: cacheFile('voice.opus', readFileSync('test/fixtures/speech.opus')) })
  const style = { font: 'classic', color: '#FFFFFF', align: 'center', plate: 'soft' }
  const scored = setMusic((await readDraft(id)).project, assetOfTrack(track))
  const spoken = addTake(scored, { id: 'take', asset: voice, atMs: 0, inMs: 0, outMs: 500 })
  await saveDraft(id, { project: setOverlay(spoken, { id: 'text', type: 'text', content: 'Good evening', style }, 0) })
  return id
}

// Not `renderRouter`: its fake timers would run out before a real server could answer.
export const openApp = (address) => render(<ExpoRoot context={getMockContext('app')} location={address} />)

const laidOut = new WeakSet()

// Jest lays nothing out, and the Feed and the preview draw only once they know their size.
function layOut () {
  for (const view of screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout && !laidOut.has(node))) {
    laidOut.add(view)
    fireEvent(view, 'layout', { nativeEvent: { layout: LAYOUT } })
  }
}

/** Lets the app run until `query` stops throwing, and gives its result. */
export const find = (query) => waitFor(() => {
  layOut()
  return query()
}, PATIENCE)
