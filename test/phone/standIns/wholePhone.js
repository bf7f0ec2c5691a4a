import '@shopify/react-native-skia/jestSetup'
import { Skia } from '@shopify/react-native-skia'
import { readFileSync } from 'node:fs'
import { skiaVideo } from './timedPlayers'

/* Every stand-in at once, for tests that run the whole app. They need Skia's Jest environment. */

jest.mock('expo-audio', () => require('./expoAudio'))
jest.mock('expo-camera', () => require('./expoCamera'))
jest.mock('expo-file-system', () => require('./fileSystem'))
jest.mock('expo-image-manipulator', () => require('./stills'))
jest.mock('expo-media-library', () => ({}))
jest.mock('expo-secure-store', () => require('./secureStore'))
jest.mock('expo-video', () => ({ ...require('./expoVideo'), ...require('./timedPlayers') }))
jest.mock('expo-video-thumbnails', () => require('./stills'))
jest.mock('react-native-audio-api', () => require('./audioApi'))
jest.mock('react-native-compressor', () => ({}))
jest.mock('react-native-vision-camera', () => require('./visionCamera'))

// FlashList's own Jest setup names an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(700),
    measureFirstChildLayout: sized(700),
    measureItemLayout: sized(100)
  }
})

const blankImage = () => Skia.Surface.Make(16, 9).makeImageSnapshot()

// Jest bundles no assets, so every font is this one.
const FONT = readFileSync('node_modules/@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf')

Skia.Video = skiaVideo(blankImage)
Skia.Data.fromURI = async (uri) => Skia.Data.fromBytes(uri?.endsWith('.jpg') ? blankImage().encodeToBytes() : FONT)
