const { getDefaultConfig } = require('expo/metro-config')
const path = require('node:path')
const { resolver: { assetExts } } = require('../metro.config.cjs')

const config = getDefaultConfig(__dirname)

module.exports = { ...config, resolver: { ...config.resolver, assetExts }, watchFolders: [path.dirname(__dirname)] }
