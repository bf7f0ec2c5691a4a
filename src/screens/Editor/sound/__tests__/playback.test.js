import { addClip } from '@sotto/core/edit/operations/addClip'
import { setMusic } from '@sotto/core/edit/operations/music'
import { addTake } from '@sotto/core/edit/operations/takes'
import { changeItem, emptyProject } from '@sotto/core/edit/project'
import { audioDevice } from 'expo-audio'
import { Platform } from 'react-native'
import { removeFile, writeFile } from '../../../../device/files'
import { store } from '../../../../state'
import { clock, historyAtom } from '../../state'
import { playByClock } from '../playByClock'
import { auditionAtom, takePlanAtom, wearsHeadphonesAtom } from '../state'

jest.mock('expo-audio', () => require('../../../../../test/phone/standIns/expoAudio'))
jest.mock('../../../../drafts/assets', () => ({ assetPath: async (draftId, { id }) => id }))
jest.mock('../../../../device/audioFiles', () => ({ extractSound: async () => ({ bytes: new ArrayBuffer(1) }) }))
jest.mock('../../../../device/files', () => ({ fileUri: async (path) => path, writeFile: jest.fn(), removeFile: jest.fn() }))
jest.useFakeTimers()

const assetOf = (id, durationMs, more) => ({ id, origin: 'device', type: 'video', durationMs, hasAudio: true, ...more })

const projectOf = (clips) => clips.reduce((project, fields, id) =>
  changeItem(addClip(project, { id, asset: assetOf(`clip${id}`, 9000) }), 'clips', id, fields), emptyProject())

const remix = addTake(
  setMusic(projectOf([{ outMs: 3000 }, { inMs: 2000, outMs: 8000, speed: 1.5 }]), assetOf('music', 4000)),
  { id: 'take', asset: assetOf('voice', 5000, { lufs: -35 }), atMs: 1000, inMs: 3000, outMs: 4000 }
)

const alive = () => audioDevice.players.filter((player) => !player.isReleased)
const nameOf = (player) => player.source.uri.split('.')[0]
const heard = () => Object.fromEntries(alive().filter((player) => player.playing && player.volume).map((player) => [nameOf(player), player]))
const playTo = (ms) => jest.advanceTimersByTimeAsync(ms - clock.now())

let stop

async function play (project) {
  store.set(historyAtom, { past: [], present: project, future: [] })
  stop = playByClock('draft')
  clock.seek(0)
  await jest.advanceTimersByTimeAsync(500)
  clock.play()
}

afterEach(async () => {
  clock.pause()
  stop()
  await jest.advanceTimersByTimeAsync(0)
  expect(alive()).toEqual([])
  expect(removeFile.mock.calls.flat()).toEqual(writeFile.mock.calls.map(([path]) => path))
})

test('players get the mix’s gains divided by the largest, so none is over 1', async () => {
  await play(remix)
  await playTo(500)
  expect(heard()).toMatchObject({ clip0: { volume: 1 / 8 }, music: { volume: 0.6 / 8 } })
  await playTo(1500)
  expect(heard().voice).toMatchObject({ volume: 1, options: { keepAudioSessionActive: true } })
  expect(20 * Math.log10(heard().music.volume / (0.6 / 8))).toBeCloseTo(-12)
  await playTo(7000)
  expect(audioDevice.players.flatMap((player) => player.volumes).filter((volume) => !(volume >= 0 && volume <= 1))).toEqual([])
})

test('the next clip is running before its cut, at its speed with its pitch kept', async () => {
  await play(remix)
  await playTo(2950)
  expect(alive().find((player) => nameOf(player) === 'clip1')).toMatchObject({ playing: true, volume: 0 })
  await playTo(3000)
  expect(Object.keys(heard()).sort()).toEqual(['clip1', 'music'])
  await playTo(5000)
  expect(heard()).toMatchObject({ clip1: { playbackRate: 1.5, shouldCorrectPitch: true }, music: { loop: true } })
  expect(heard().clip1.source.uri).toBe(Platform.select({ ios: 'clip1', android: 'clip1.sound' }))
  expect(heard().clip1.currentTime).toBeCloseTo(5, 1)
})

test('players follow the clock through a slip, a seek and a pause', async () => {
  await play(remix)
  await playTo(500)
  await heard().music.seekTo(0.4)
  await playTo(2900)
  expect(Math.abs(heard().music.currentTime - 2.9)).toBeLessThan(0.025)
  clock.seek(5000)
  await playTo(5500)
  expect(heard().music.currentTime).toBeCloseTo(1.5, 1)
  clock.pause()
  expect(heard()).toEqual({})
})

test('60 clips never hold more than five players', async () => {
  await play(projectOf(Array(60).fill({ outMs: 100 })))
  for (let clip = 0; clip < 60; clip++) {
    await playTo(100 * clip + 50)
    expect(Object.keys(heard())).toEqual([`clip${clip}`])
    expect(alive().length).toBeLessThanOrEqual(5)
  }
})

test('an audition replaces the music, and recording mutes everything unless the user wears headphones', async () => {
  await play(remix)
  store.set(auditionAtom, assetOf('tried', 4000))
  await playTo(200)
  expect(Object.keys(heard())).toEqual(['clip0', 'tried'])
  store.set(auditionAtom, null)
  store.set(takePlanAtom, { startMs: 1000, endMs: 7000, replacedId: 'take' })
  await playTo(1200)
  expect(heard()).toEqual({})
  store.set(wearsHeadphonesAtom, true)
  await playTo(1500)
  expect(Object.entries(heard()).map(([name, { volume }]) => [name, volume])).toEqual([['clip0', 1], ['music', 0.6]])
})
