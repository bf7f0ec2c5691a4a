import { io } from 'socket.io-client'

/** The realtime client, on Socket.IO. `realtime.js` describes the interface. */
export function connectRealtime ({ url, token, onLive, onEvent }) {
  // Without the long-polling transport, any server process can take any connection.
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true })
  socket.on('connect', () => onLive(true))
  socket.on('disconnect', () => onLive(false))
  socket.on('connect_error', () => !socket.active && onLive(false))
  socket.onAny(onEvent)
  return { ask: (event, payload) => socket.emitWithAck(event, payload), close: () => socket.disconnect() }
}
