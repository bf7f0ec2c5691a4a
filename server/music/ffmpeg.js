import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

export async function ffmpeg (args, input) {
  const running = promisify(execFile)('ffmpeg', ['-hide_banner', '-nostats', ...args], { encoding: 'buffer', maxBuffer: Infinity })
  running.child.stdin.end(input)
  const { stdout, stderr } = await running
  return { output: stdout, report: stderr.toString() }
}
