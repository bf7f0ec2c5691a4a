const UNTRANSPILED = [
  '(jest-)?react-native', '@react-native', 'expo', '@expo', '@shopify', 'standard-navigation',
  'uuid', 'unicode-segmenter', 'mediabunny', 'p-limit', 'yocto-queue'
]

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['src', 'test/phone'],
  testMatch: ['**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`, '/react-native-reanimated/plugin/', '/@react-native/babel-preset/']
})

export default { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 }
