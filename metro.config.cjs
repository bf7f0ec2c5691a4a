const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Skia's engine and its fallback fonts are served with the web app.
config.resolver.assetExts.push('wasm', 'woff2')

module.exports = config
