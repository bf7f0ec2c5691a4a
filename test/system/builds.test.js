import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, before, describe, test } from 'node:test'
import { promisify } from 'node:util'
import { ROOT } from '../helpers/processes.js'

const scratch = await mkdtemp(path.join(tmpdir(), 'sotto-builds-'))
after(() => rm(scratch, { recursive: true }))

const expo = (cwd, args, settings) => promisify(execFile)(process.execPath, [path.join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
  cwd, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', SOTTO_API_URL: 'https://sotto.example.com', ...settings }
})

const read = (...parts) => readFile(path.join(scratch, ...parts), 'utf8')

describe('the production bundles', () => {
  const exportTo = (folder, options, settings) => expo(ROOT, ['export', '--source-maps', '--output-dir', `${scratch}/${folder}`, ...options], settings)
  before(() => Promise.all([
    // Hermes ships no bytecode compiler for Linux on Arm.
    exportTo('phones', ['-p', 'ios', '-p', 'android', '--no-bytecode', '--no-minify']),
    // As `npm run build` makes it, so that the two share Metro's cache.
    exportTo('web', ['-p', 'web'], { SOTTO_WEB_PATH: '/app' })
  ]))

  for (const platform of ['ios', 'android', 'web']) {
    test(`${platform} bundles, with the Editor and nothing from dev/`, async () => {
      const folder = `${platform === 'web' ? 'web' : 'phones'}/_expo/static/js/${platform}`
      const maps = (await readdir(path.join(scratch, folder))).filter((file) => file.endsWith('.map'))
      const sources = await Promise.all(maps.map(async (map) => JSON.parse(await read(folder, map)).sources))
      const ours = sources.flat().filter((source) => !source.includes('node_modules'))
      assert.ok(ours.includes('/src/screens/Editor/state.js'))
      assert.equal(ours.some((source) => source.endsWith('.web.js')), platform === 'web')
      assert.deepEqual(ours.filter((source) => /^\/(dev|test|bench|server)\//.test(source)), [])
    })
  }
})

describe('the native projects', () => {
  before(async () => {
    const project = path.join(scratch, 'project')
    for (const entry of ['package.json', 'app.config.js', 'assets', 'plugins']) {
      await cp(path.join(ROOT, entry), path.join(project, entry), { recursive: true })
    }
    await symlink(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'))
    await expo(project, ['prebuild', '--no-install'])
  })

  test('Android asks only for what Sotto uses, and backs nothing up', async () => {
    const manifest = await read('project/android/app/src/main/AndroidManifest.xml')
    const permissions = manifest.match(/<uses-permission [^>]+>/g)
    const named = (isRemoved) => permissions.filter((tag) => tag.includes('"remove"') === isRemoved).map((tag) => tag.match(/\.(\w+)"/)[1])
    assert.deepEqual(named(false).sort(), [
      'CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'READ_EXTERNAL_STORAGE', 'RECORD_AUDIO',
      'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'
    ])
    assert.ok(named(true).includes('AD_ID'))
    assert.match(manifest, /android:allowBackup="false"/)
    assert.match(manifest, /tools:replace="android:allowBackup/)
    assert.match(manifest, /android:scheme="sotto"/)
  })

  test('iOS asks only for what Sotto uses, and backs nothing up', async () => {
    const plist = await read('project/ios/Sotto/Info.plist')
    const prompts = Object.fromEntries([...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)].map((match) => match.slice(1)))
    // The development client adds this one, and a build phase strips it from release builds.
    delete prompts.LocalNetwork
    assert.deepEqual(Object.keys(prompts).sort(), ['Camera', 'FaceID', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'])
    for (const prompt of Object.values(prompts)) assert.match(prompt, /^Sotto /)
    assert.doesNotMatch(plist, /UIBackgroundModes/)
    assert.match(plist, /UIApplicationSceneManifest/)
    assert.match(await read('project/ios/Sotto/AppDelegate.swift'), /isExcludedFromBackup = true/)
  })
})
