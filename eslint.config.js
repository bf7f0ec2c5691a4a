import importX from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard, { resolveIgnoresFromGitignore } from 'neostandard'
import { readdirSync } from 'node:fs'

const PRODUCT = ['index.js', 'app/**', 'src/**', 'core/**', 'server/**']

// Each layer may import only from those after it.
const APP_LAYERS = [
  ['./app'],
  ['./src/screens'],
  ['./src/components', './src/hooks'],
  ['./src/outbox'],
  ['./src/drafts'],
  ['./src/api', './src/device'],
  ['./core']
]

const screens = readdirSync(new URL('src/screens', import.meta.url))

const zones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1).flat() })),
  ...screens.map((name) => ({ target: `./src/screens/${name}`, from: './src/screens', except: [`./${name}`] })),
  { target: ['./core', './server'], from: ['./app', './src'] },
  { target: ['./app', './src', './core'], from: './server' },
  { target: '.', from: ['./dev', './bench', './test'] }
]

// Standard expects JSX in .jsx files only; React Native keeps it in .js.
const withJsxEverywhere = (config) => config.name?.endsWith('/jsx') ? { ...config, files: ['**/*.js'], ignores: [] } : config

export default [
  ...neostandard({ ignores: resolveIgnoresFromGitignore() }).map(withJsxEverywhere),
  { rules: { complexity: ['error', { max: 10, variant: 'modified' }] } },
  {
    files: PRODUCT.map((path) => path.replace('**', '**/*.js')),
    ignores: ['**/__tests__/**'],
    plugins: { layers: importX },
    rules: { 'layers/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] }
  },
  {
    files: ['core/**/*.js'],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }] }
  },
  {
    files: ['app/**/*.js', 'src/**/*.js'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
    languageOptions: { globals: { requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' } }
  },
  { files: ['**/*.web.js', 'test/journeys/**/*.js', 'bench/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['src/**/__tests__/**/*.js', 'test/phone/**/*.js'], languageOptions: { globals: globals.jest } }
]
