import assert from 'node:assert/strict'
import { symlink, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'
import which from 'which'
import { withTempFile } from '../../../test/helpers/footage.js'
import { assertFfmpegReady } from '../ffmpegCheck.js'

const { PATH } = process.env
const [realFfmpeg, realFfprobe, sed] = ['ffmpeg', 'ffprobe', 'sed'].map((name) => which.sync(name))

/** Checks a PATH whose only FFmpeg is the real one with its answers edited, or that has none. */
const checkEdited = (edit) => withTempFile('ffmpeg', async (file) => {
  if (edit) await writeFile(file, `#!/bin/sh\n"${realFfmpeg}" "$@" | "${sed}" '${edit}'\n`, { mode: 0o755 })
  await symlink(realFfprobe, path.join(path.dirname(file), 'ffprobe'))
  process.env.PATH = path.dirname(file)
  await assertFfmpegReady().finally(() => Object.assign(process.env, { PATH }))
})

test('this machine’s FFmpeg is ready', () => assert.doesNotReject(assertFfmpegReady()))

test('an FFmpeg that is missing, old or incomplete gets one sentence', async () => {
  await assert.rejects(checkEdited(), { message: /^Install FFmpeg 5.1 or newer/ })
  await assert.rejects(checkEdited('s/^libavfilter.*/libavfilter     8. 24.100/'), { message: /too old/ })
  await assert.rejects(checkEdited('/ lut3d /d;/ libx264 /d'), { message: /lacks lut3d, libx264:/ })
})
