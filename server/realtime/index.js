import { Server } from 'socket.io'
import { requireSession } from '../sessions.js'
import { createEventRouter } from './eventRouter.js'
import { listenForNotices } from './notices.js'
import { createRelay } from './relay.js'

const admitWith = (db) => async (socket, next) => {
  try {
    socket.data.session = await requireSession(db, socket.handshake.auth.token)
    next()
  } catch ({ status, code, message }) {
    // A client stops trying after a refusal, but comes back after a dropped connection.
    if (status === 401) next(Object.assign(new Error(message), { data: { code, message } }))
    else socket.conn.close()
  }
}

/** Serves Socket.IO on the API's port until the API closes. Each socket is in two rooms: its session's id and its member's. */
export async function attachRealtime (api, services) {
  const io = new Server(api.server, { serveClient: false, cors: { origin: services.settings.appOrigins } })
  const routeEvents = await createEventRouter(services)
  io.use(admitWith(services.db))
  io.on('connection', (socket) => {
    socket.join([socket.data.session.id, socket.data.session.userId])
    routeEvents(socket)
  })

  // Clients catch up whenever they connect, so dropping them makes good any events that this process missed.
  const dropClients = () => io.sockets.sockets.forEach((socket) => socket.conn.close())
  const relay = createRelay(io, services, dropClients)
  const stopListening = await listenForNotices(services, {
    onNotice (notice) {
      if (notice.endedSessionId) io.in(notice.endedSessionId).disconnectSockets(true)
      else if (notice.settledPostId) io.to(notice.authorId).emit('post:settled', { postId: notice.settledPostId })
      else relay(notice)
    },
    onGap: dropClients
  })

  api.addHook('preClose', async () => {
    await stopListening()
    io.engine.close()
  })
}
