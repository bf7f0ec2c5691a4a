import '@expo/metro-runtime'
import { connectRealtime } from './src/api/socketRealtime'
import { serverAddress } from './src/device/serverAddress'
import { start } from './src/start'

start({ apiUrl: serverAddress(), connectRealtime })
