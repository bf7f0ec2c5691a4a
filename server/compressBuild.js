import { readdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { BUILD_DIR } from './http/webApp.js'

// Runs after `npm run build`, so that the server sends ready-made files and compresses nothing per request.
const ENCODERS = {
  br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gz: promisify(gzip)
}

const files = (await readdir(BUILD_DIR, { recursive: true })).filter((file) => /\.(js|css|wasm|ttf)$/.test(file))

await Promise.all(files.map(async (name) => {
  const file = path.join(BUILD_DIR, name)
  const bytes = await readFile(file)
  for (const [extension, encode] of Object.entries(ENCODERS)) await writeFile(`${file}.${extension}`, await encode(bytes))
}))
