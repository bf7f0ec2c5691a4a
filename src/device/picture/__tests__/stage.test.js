/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup'
import { Skia } from '@shopify/react-native-skia'
import { FRAME, FRAME_MS, frameShownAt } from '@sotto/core/edit/format'
import { addClip } from '@sotto/core/edit/operations/addClip'
import { changeItem, emptyProject } from '@sotto/core/edit/project'
import { slotAt, sourceTimeAt } from '@sotto/core/edit/timeline'
import { act, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { scheduleOnUI } from 'react-native-worklets'
import { openPlayers, skiaVideo } from '../../../../test/phone/standIns/timedPlayers'
import { createClock } from '../../../utils/createClock'
import { withSpareDecoder } from '../../spareDecoder'
import { paintOf, rasterize } from '../drawing'
import { createDirector, findStickers, overlayPng, Stage } from '../kit'

jest.mock('expo-video', () => require('../../../../test/phone/standIns/timedPlayers'))
jest.mock('react-native-worklets', () => ({ scheduleOnUI: jest.fn((work, ...args) => work(...args)) }))

const SIZE = { width: 18, height: 32 }

// The left half of a stored frame is its top. Its red is the file's number, and its green the frame's.
function storedFrame (player) {
  const surface = Skia.Surface.Make(16, 9)
  surface.getCanvas().drawRect({ x: 0, y: 0, width: 8, height: 9 }, paintOf(`rgb(${player.uri}, ${player.frame()}, 0)`))
  return surface.makeImageSnapshot()
}

/** `[file, frame]` of the video in the top left of the stage. */
const showing = Platform.select({
  ios () {
    const { picture } = screen.root.props
    return rasterize(SIZE, (canvas) => canvas.drawPicture(picture), (image) => [...image.readPixels().slice(0, 2)])
  },
  android () {
    const depth = (view) => StyleSheet.flatten(view.props.style).zIndex
    const [top] = screen.getAllByTestId(/^clip/).sort((one, other) => depth(other) - depth(one))
    const { player } = top.findAllByType('VideoView')[0].props
    return [Number(player.uri), player.frame()]
  }
})

const projectOf = (clips) => clips.reduce((project, changes, index) => {
  const asset = { id: String(index + 1), origin: 'device', type: 'video', durationMs: 4000, ...FRAME }
  return changeItem(addClip(project, { id: asset.id, asset }), 'clips', asset.id, changes)
}, emptyProject())

const partner = { assetId: '1', inMs: 0, focus: 0.5, layout: 'side' }

const project = projectOf([
  { outMs: 1000 },
  { inMs: 1000, outMs: 3000, speed: 2 },
  { inMs: 500, outMs: 1500, partner },
  { inMs: 2000, outMs: 3000, partner }
])

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))

describe('the stage', () => {
  let clock, director, frames
  beforeEach(async () => {
    jest.useFakeTimers()
    global.requestAnimationFrame = (callback) => setTimeout(callback, 16)
    frames = []
    Skia.Video = skiaVideo((player) => frames[frames.push(storedFrame(player)) - 1])
    const stage = createRef()
    render(<Stage ref={stage} size={SIZE} />)
    clock = createClock(() => 4000)
    director = createDirector({ stage: stage.current, clock, uriOf: async (asset) => asset.id, onStatus () {} })
    director.setProject(project, SIZE.width)
    await pass(300)
  })

  afterEach(async () => {
    await act(async () => director.stop())
    await pass(1000)
    expect(openPlayers.size).toBe(0)
    jest.useRealTimers()
  })

  test('shows the exact frame, upright, wherever a scrub ends', async () => {
    expect(showing()).toEqual([1, 0])
    for (const [ms, expected] of [[710, [1, 21]], [1100, [2, 36]], [3990, [4, 89]], [2000, [3, 15]]]) {
      await act(async () => [ms - 90, ms - 40, ms].forEach(clock.seek))
      await pass(500)
      expect(showing()).toEqual(expected)
    }
  })

  test('plays in silence across cuts and duets, with no blank or trimmed-off frame and at most four decoders', async () => {
    let stills = 0
    const makeStill = () => withSpareDecoder(async () => {
      stills++
      await new Promise((resolve) => setTimeout(resolve, 100))
      stills--
    })
    await act(async () => clock.play())
    for (let step = 0; step < 245; step++) {
      if (step % 20 === 0) makeStill()
      await pass(16)
      const slot = slotAt(project.clips, clock.now())
      const [file, frame] = showing()
      expect(file).toBe(slot.index + 1)
      expect(frame).toBeGreaterThanOrEqual(frameShownAt(slot.clip.inMs))
      expect(frame).toBeLessThan(frameShownAt(slot.clip.outMs))
      expect(Math.abs(frame * FRAME_MS - sourceTimeAt(slot, clock.now())) / slot.clip.speed).toBeLessThan(100)
      expect(openPlayers.size + stills).toBeLessThanOrEqual(4)
      expect([...openPlayers].every((player) => player.muted)).toBe(true)
    }
    await pass(200)
    expect(showing()).toEqual([4, 89])
  })

  test('frees every frame of a played clip on the main thread, where iOS made it', async () => {
    await act(async () => clock.play())
    await pass(900)
    const early = [...frames]
    await pass(2000)
    const freed = new Set(scheduleOnUI.mock.calls.flatMap(([, objects]) => objects))
    expect(early.length > 20).toBe(Platform.OS === 'ios')
    expect(early.filter((frame) => !freed.has(frame))).toHaveLength(0)
  })

  test('uses expo-video only on Android, where it can’t end a recording', () => {
    expect(new Set([...openPlayers].map((player) => 'release' in player))).toEqual(new Set([Platform.OS === 'android']))
  })
})

test('every sticker draws in colour, with a clear edge around it', async () => {
  const names = findStickers('')
  expect(new Set(names).size).toBeGreaterThanOrEqual(Math.max(100, names.length))
  for (const content of names) {
    const bytes = await overlayPng({ type: 'sticker', content, x: 0.5, y: 0.5, scale: 0.2, rotation: 30 }, FRAME)
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))
    const pixels = new Uint32Array(image.readPixels().buffer)
    expect(pixels.filter((pixel) => pixel >>> 24 === 0xff && pixel !== 0xffffffff).length).toBeGreaterThan(100)
    expect(pixels.subarray(0, image.width()).some(Boolean)).toBe(false)
  }
})
