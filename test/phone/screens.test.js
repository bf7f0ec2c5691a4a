/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import './standIns/wholePhone'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { readPhrase } from '../../src/session'
import { sessionAtom, store } from '../../src/state'
import { addressesOf } from '../helpers/routes'
import { find, openApp, saveFullDraft, signIn, startServer } from './app'
import { audioDevice } from './standIns/expoAudio'
import { openPlayers } from './standIns/timedPlayers'

const LONG_NAME = /^A name that runs on/
const RIGHT_TO_LEFT = /^مساء الخير/
const FRIEND = /phone_with_long_pal/

/** A text or a label that each screen shows once it has its data. */
const CONTENT = {
  '/': RIGHT_TO_LEFT,
  '/camera': 'Record',
  '/chat/:chat': RIGHT_TO_LEFT,
  '/chat/:chat/info': FRIEND,
  '/chat/new': FRIEND,
  '/chats': /1 unread/,
  '/circles': RIGHT_TO_LEFT,
  '/club': 'Trends',
  '/compose/:draft': 'Trends',
  '/drafts': /^Remix of @phone/,
  '/edit-profile': '40/40',
  '/editor/:draft': 'Good evening',
  '/friends': FRIEND,
  '/post/:post': /’s comment$/,
  '/profile': LONG_NAME,
  '/record/:draft': 'Delete clip 1',
  '/room/:room': /^Photo by @phone/,
  '/room/:room/members': FRIEND,
  '/room/:room/settings': '40/50',
  '/rooms': LONG_NAME,
  '/rooms/new': 'Create room',
  '/settings': 'Who can message me',
  '/settings/blocked': /^Unblock @pest/,
  '/settings/delete-account': 'Delete my account',
  '/settings/phrase': 'Show phrase',
  '/settings/remixes': 'Nothing to take down',
  '/settings/sign-out': /You will lose 1 draft/,
  '/topic/:topic': /^Vibe by @phone/,
  '/user/:user': /^Vibe by @phone/
}

const ROUTES = addressesOf({
  chat: ':chat', compose: ':draft', editor: ':draft', post: ':post', record: ':draft', room: ':room', topic: ':topic', user: ':user'
})

const TOOLS = ['Music', 'Voiceover', 'Mixer', 'Text', 'Stickers', 'Filters', 'Effects', 'Background']

const logError = jest.spyOn(console, 'error')
let server, params

const see = (words) => find(() => screen.queryAllByLabelText(words)[0] ?? screen.getAllByText(words)[0])
const tap = async (label) => fireEvent.press(await find(() => screen.getByRole('button', { name: label })))
const type = async (label, text) => fireEvent.changeText(await see(label), text)
const loaded = () => find(() => expect(screen.queryAllByLabelText(/^Loading|^Opening/)).toHaveLength(0))

beforeAll(async () => {
  server = await startServer()
  await signIn(server.me)
  params = { ...server.params, draft: await saveFullDraft(server.post) }
})

afterEach(() => expect(logError.mock.calls.splice(0)).toEqual([]))

afterAll(() => server.stop())

test.each(ROUTES)('%s shows its content', async (route) => {
  openApp(route.replace(/:(\w+)/, (_, name) => params[name]))
  await see(CONTENT[route])
  await loaded()
  expect(screen.queryAllByText(/couldn’t|can’t be|went wrong|isn’t available/i)).toHaveLength(0)
})

test('an unknown address says so', async () => {
  openApp('/no/such/place')
  expect(await see(/leads nowhere/)).toBeOnTheScreen()
})

describe('the Editor', () => {
  const sounding = () => audioDevice.players.filter((player) => player.source && !player.isReleased)

  test('holds players for the clip, the music and the take, and lets go of them', async () => {
    openApp(`/editor/${params.draft}`)
    await find(() => expect([openPlayers.size, sounding().length]).toEqual([1, 3]))
    screen.unmount()
    await waitFor(() => expect([openPlayers.size, sounding().length]).toEqual([0, 0]), { timeout: 20_000 })
  })

  test('opens each tool', async () => {
    openApp(`/editor/${params.draft}`)
    for (const tool of TOOLS) {
      await tap(tool)
      await loaded()
      await tap('Done')
    }
    expect(await see('Timeline')).toBeOnTheScreen()
  })

  test('closes a tool on Android’s Back, and stays open', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener')
    openApp(`/editor/${params.draft}`)
    await tap('Mixer')
    await see('Done')
    const [, pressBack] = listen.mock.lastCall
    expect(pressBack()).toBe(true)
    expect(await see('Timeline')).toBeOnTheScreen()
  })
})

describe('without an identity', () => {
  beforeEach(() => store.set(sessionAtom, null))

  test('Onboarding leads to the Feed', async () => {
    openApp('/')
    await tap('Create an identity')
    await type('Handle', 'newcomer')
    await type('Name', 'Newcomer')
    await tap('Continue')
    await tap('I’ve written it down')
    const words = (await readPhrase()).split(' ')
    for (const position of [3, 9]) await type(`Word ${position}`, words[position - 1])
    await tap('Confirm')
    expect(await see('Feed')).toBeOnTheScreen()
  })

  test('Restore brings back the member’s Feed', async () => {
    openApp('/restore')
    await type('Recovery phrase', server.me.phrase)
    await tap('Restore my identity')
    expect(await see(RIGHT_TO_LEFT)).toBeOnTheScreen()
  })
})
