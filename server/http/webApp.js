import serveFiles from '@fastify/static'
import path from 'node:path'

export const BUILD_DIR = path.join(import.meta.dirname, '../../dist')

// Everything under these folders has its content's hash in its name.
const FINGERPRINTED = /^(_expo|assets)\//

/** Serves the output of `npm run build` under /app/. Any address that isn't a file is one of the app's screens. */
export async function serveWebApp (api) {
  await api.register(serveFiles, { root: BUILD_DIR, serve: false, preCompressed: true, suppressWarning: true })
  const options = { config: { isPublic: true }, exposeHeadRoute: true }
  for (const url of ['/', '/app']) api.get(url, options, (request, reply) => reply.redirect('/app/'))
  api.get('/app/*', options, ({ params: { '*': file } }, reply) =>
    reply.sendFile(path.extname(file) ? file : 'index.html', FINGERPRINTED.test(file) ? { maxAge: '1y', immutable: true } : {}))
}
