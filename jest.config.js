const UNTRANSPILED = [
  '(jest-)?react-native', '@react-native', 'expo', '@expo', '@shopify', 'standard-navigation',
  'uuid', 'unicode-segmenter', 'mediabunny', 'p-limit', 'yocto-queue', 'image-meta', '@iconify-icons'
]

// Jest loads modules as CommonJS, and can't follow import() by itself.
const babelFor = (platform) =>
  ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform }, plugins: ['@babel/plugin-transform-dynamic-import'] }]

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['src', 'test/phone'],
  testMatch: ['**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/setup.js'],
  transform: { '\\.[jt]sx?$': babelFor(platform), '\\.mjs$': babelFor(platform) },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`, '/react-native-reanimated/plugin/', '/@react-native/babel-preset/']
})

export default { projects: ['ios', 'android'].map(projectFor), maxWorkers: 2, testTimeout: 120_000 }
