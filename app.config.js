import { readFileSync } from 'node:fs'
import path from 'node:path'

const RASPBERRY = '#C93A56'
const APP_ID = 'app.sotto.vibes'

export default ({ projectRoot }) => ({
  name: 'Sotto',
  slug: 'sotto',
  scheme: 'sotto',
  version: JSON.parse(readFileSync(path.join(projectRoot, 'package.json'))).version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, allowBackup: false },
  web: { output: 'single', themeColor: RASPBERRY },
  experiments: { baseUrl: process.env.SOTTO_WEB_PATH },
  extra: { apiUrl: process.env.SOTTO_API_URL },
  plugins: [['expo-router', { sitemap: false }]]
})
