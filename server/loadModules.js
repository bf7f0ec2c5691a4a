import { readdir } from 'node:fs/promises'
import path from 'node:path'

const isLoaded = (file) => file.endsWith('.js') && !file.split(path.sep).some((name) => name.startsWith('_'))

/** `[name, default export]` for every module under a folder. Names that start with "_" are helpers or tests. */
export async function loadModules (folderUrl) {
  const files = (await readdir(folderUrl, { recursive: true })).filter(isLoaded)
  return Promise.all(files.map(async (file) => [path.basename(file, '.js'), (await import(new URL(file, folderUrl))).default]))
}
