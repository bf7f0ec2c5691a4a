import '@expo/metro-runtime'
import { serverAddress } from './src/device/serverAddress'
import { start } from './src/start'

start({ apiUrl: serverAddress() })
