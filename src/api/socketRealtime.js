import { io } from 'socket.io-client'

/** The realtime client, on Socket.IO. `realtime.js` describes the interface. */
export function connectRealtime ({ url, token, onLive, onEvent }) {
  // Without the long-polling transport, any server process can take any connection.
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true })
  socket.on('connect', () => onLive(true))
  socket.on('disconnect', () => onLive(false))
  socket.on('connect_error', () => !socket.active && onLive(false))
  socket.onAny(onEvent)

  // Not `emitWithAck`: on a phone that has just woken it holds the event back, and never settles if the socket is then closed.
  const ask = (event, payload) => new Promise((resolve, reject) => {
    socket.once('disconnect', reject).emit(event, payload, (answer) => {
      socket.off('disconnect', reject)
      resolve(answer)
    })
  })
  return { ask, close: () => socket.disconnect() }
}
