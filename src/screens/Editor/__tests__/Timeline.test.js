import { historyOf } from '@sotto/core/edit/history'
import { addClip } from '@sotto/core/edit/operations/addClip'
import { setMusic } from '@sotto/core/edit/operations/music'
import { emptyProject } from '@sotto/core/edit/project'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { Dimensions } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { store } from '../../../state'
import { clock, historyAtom, select } from '../state'
import Timeline from '../timeline'

jest.mock('../../../components/AssetStill', () => () => null)
jest.mock('../clips/AddSheet', () => () => null)
jest.mock('../looks/tools', () => ({}))
jest.mock('../saving', () => ({}))
jest.mock('../tools', () => ({}))
jest.mock('expo-router', () => ({}))
jest.useFakeTimers()

const PLAYHEAD_X = Dimensions.get('window').width / 2

const assetOf = (name) => ({ id: name, name, type: 'video', durationMs: 2000, canPreview: true })
const sixtyClips = Array.from({ length: 60 }, (_, index) => `c${index + 1}`)
  .reduce((project, id) => addClip(project, { id, asset: assetOf(id) }), setMusic(emptyProject(), assetOf('song')))

const onRender = jest.fn()

async function drag (testId, fromX, toX) {
  await act(() => fireGestureHandler(getByGestureTestId(testId), [fromX, toX].map((x) => ({ absoluteX: PLAYHEAD_X + x }))))
  await act(() => jest.advanceTimersByTimeAsync(200))
}

beforeEach(() => {
  store.set(historyAtom, historyOf(sixtyClips))
  select(null)
  clock.pause()
  clock.seek(0)
  render(<Profiler id='timeline' onRender={onRender}><Timeline /></Profiler>)
})

test('a finger scrubs, trims and reorders, one undo step a gesture', async () => {
  await drag('scrub', 0, -30)
  expect(clock.now()).toBe(500)
  fireEvent.press(screen.getByLabelText('Clip 1: c1, 2 s'))
  await drag('endMs', 90, 4)
  await drag('reorder', -10, 106)
  expect(screen.getByLabelText('Clip 3: c1, 0.5 s')).toBeSelected()
  expect(store.get(historyAtom).past).toHaveLength(2)
})

test('playing renders about once a second, not once a frame, and only the clips in view', async () => {
  onRender.mockClear()
  act(clock.play)
  for (let frame = 0; frame < 600; frame++) act(() => jest.advanceTimersByTime(1000 / 60))
  expect(clock.now()).toBeGreaterThan(9000)
  expect(onRender.mock.calls.length).toBeLessThan(30)
  expect(screen.getAllByLabelText(/^Clip \d/).length).toBeLessThan(10)
  expect(screen.getByLabelText(/^Clip 6:/)).toBeOnTheScreen()
})
