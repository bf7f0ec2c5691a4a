const { AndroidConfig: { Manifest }, withAndroidManifest } = require('expo/config-plugins')

module.exports = (config) => withAndroidManifest(config, (mod) => {
  Object.assign(Manifest.getMainApplicationOrThrow(Manifest.ensureToolsAvailable(mod.modResults)).$, {
    // Under a right-to-left system language React Native would mirror `left` but not `translateX`, and tear the timeline apart.
    'android:supportsRtl': 'false',
    // react-native-compressor's MP3 encoder declares both as true, and Gradle stops at a disagreement.
    'tools:replace': 'android:allowBackup,android:supportsRtl'
  })
  return mod
})
