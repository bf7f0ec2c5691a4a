import '@expo/metro-runtime'
import Constants from 'expo-constants'
import { connectRealtime } from '../src/api/socketRealtime'
import { start } from '../src/start'
import { entitlements } from './standIns/entitlements'

// The server runs on the machine that served the bundle. One host name also keeps the media cookie same-site.
const hostname = globalThis.location?.hostname ?? Constants.expoConfig.hostUri.split(':')[0]

start({ apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`, connectRealtime, entitlements })
