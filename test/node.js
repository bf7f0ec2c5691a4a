import { spawnSync } from 'node:child_process'
import { readdirSync } from 'node:fs'
import path from 'node:path'

// Node 20's test runner takes no globs, and would pick up the Jest suites by itself.
const files = ['core', 'server', 'test/system']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)))
  .filter((file) => file.endsWith('.test.js') && !file.includes('node_modules'))

const OPTIONS = ['--test-reporter=spec', '--test-concurrency=2', '--test-timeout=600000']

const { status } = spawnSync(process.execPath, ['--test', ...OPTIONS, ...files], { stdio: 'inherit' })
process.exitCode = status ?? 1
