import { readFileSync } from 'node:fs'
import path from 'node:path'

const RASPBERRY = '#C93A56'
const APP_ID = 'app.sotto.vibes'

const cameraPermission = 'Sotto uses the camera when you record a Vibe or take a photo.'
const microphonePermission = 'Sotto uses the microphone for your videos, voiceovers and voice messages.'
const photosPermission = 'Sotto opens only the photos and videos that you pick.'
const savePhotosPermission = 'Sotto adds a post to your library when you tap Save.'
const faceIDPermission = 'Sotto uses Face ID before it shows your recovery phrase.'

// The template or a library asks for these, and Sotto has no use for them.
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW', 'ACCESS_WIFI_STATE',
  'READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'READ_MEDIA_AUDIO', 'READ_MEDIA_VISUAL_USER_SELECTED'
].map((name) => `android.permission.${name}`)

/** `base` leads from the Expo root that is running, which may be dev/, to this folder. */
export default ({ projectRoot, base = '.' }) => {
  const inProject = (file) => `${base}/${file}`
  const mark = inProject('assets/mark.png')
  return {
    name: 'Sotto',
    slug: 'sotto',
    scheme: 'sotto',
    version: JSON.parse(readFileSync(path.join(projectRoot, base, 'package.json'))).version,
    icon: inProject('assets/icon.png'),
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    platforms: ['ios', 'android', 'web'],
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: inProject('assets/adaptive-icon.png'), backgroundColor: RASPBERRY },
      blockedPermissions: [...UNUSED_PERMISSIONS, 'com.google.android.gms.permission.AD_ID']
    },
    web: { output: 'single', favicon: mark, themeColor: RASPBERRY },
    experiments: { baseUrl: process.env.SOTTO_WEB_PATH },
    extra: { apiUrl: process.env.SOTTO_API_URL },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-splash-screen', { image: mark, imageWidth: 96, backgroundColor: '#FFFFFF', dark: { backgroundColor: '#121011' } }],
      // Apps built with the iOS 27 SDK crash at launch without the scene lifecycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
      ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
      ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
      ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
      ['expo-local-authentication', { faceIDPermission }],
      ['expo-secure-store', { faceIDPermission }],
      inProject('plugins/withAndroidApplication.cjs'),
      inProject('plugins/withoutIosBackup.cjs')
    ]
  }
}
