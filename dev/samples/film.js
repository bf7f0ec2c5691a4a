import { spawn } from 'node:child_process'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import sharp from 'sharp'

export const SCENE_MS = 6000

const FPS = 30
const [WIDTH, HEIGHT] = [720, 1280]

async function * framesOf (scene) {
  for (let frame = 0; frame < SCENE_MS / 1000 * FPS; frame++) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${scene(frame / FPS)}</svg>`
    yield sharp(Buffer.from(svg)).raw().toBuffer()
  }
}

/** An MP4 of a scene, which is a function from seconds to SVG. */
export async function film (scene) {
  const ffmpeg = spawn('ffmpeg', [
    '-v', 'error', '-f', 'rawvideo', '-pix_fmt', 'rgba', '-s', `${WIDTH}x${HEIGHT}`, '-r', FPS, '-i', '-',
    '-vf', 'scale=out_color_matrix=bt709,format=yuv420p', '-colorspace', 'bt709',
    '-c:v', 'libx264', '-preset', 'ultrafast', '-crf', 16, '-g', FPS, '-movflags', 'frag_keyframe+empty_moov', '-f', 'mp4', '-'
  ].map(String), { stdio: ['pipe', 'pipe', 'inherit'] })
  const [bytes] = await Promise.all([buffer(ffmpeg.stdout), pipeline(framesOf(scene), ffmpeg.stdin)])
  return bytes
}
