import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'

// Long enough that random bytes never hold one: MP4, x264, JPEG, PNG, WAV and an MP4 fragment.
const MEDIA_MARKS = ['ftypiso', 'ftypmp4', 'ftypM4A', 'x264 - core', '\x10JFIF\0\x01', '\x89PNG\r\n\x1a', 'WAVEfmt ', '\0\0\0\x10mfhd']

/** The files under a folder that hold readable media. */
export async function plaintextUnder (folder) {
  const files = await readdir(folder, { recursive: true })
  const contents = await Promise.all(files.map((file) => readFile(path.join(folder, file), 'latin1').catch(() => '')))
  return files.filter((file, index) => MEDIA_MARKS.some((mark) => contents[index].includes(mark)))
}
