/** An in-memory realtime server. Hand its `connectRealtime` to the app in place of the Socket.IO client. */
export function createRealtimeStandIn () {
  const clients = new Set()
  const emit = (event, payload) => clients.forEach((client) => client.onEvent(event, payload))
  const server = { messages: [], asked: [], isUp: true, refusal: null, dropsNextAck: false, emit, setUp, connectRealtime }

  function setUp (isUp) {
    server.isUp = isUp
    clients.forEach((client) => client.onLive(isUp))
  }

  function storeMessage (fields) {
    const position = server.messages.length + 1
    const message = { ...fields, id: `message ${position}`, position, createdAt: new Date().toISOString(), readBy: [] }
    server.messages.push(message)
    if (!server.dropsNextAck) emit('message:new', message)
    return message
  }

  function answerSend (senderId, fields) {
    const first = server.messages.find((message) => message.senderId === senderId && message.clientId === fields.clientId)
    const error = !first && server.refusal?.(fields)
    if (error) return { error }
    const message = first ?? storeMessage({ ...fields, senderId })
    if (!server.dropsNextAck) return { id: message.id, message }
    server.dropsNextAck = false
    setUp(false)
    throw new Error('The connection was cut')
  }

  /** Here a member's token is their id. */
  function connectRealtime (client) {
    clients.add(client)
    queueMicrotask(() => server.isUp && client.onLive(true))
    return {
      async ask (event, payload) {
        server.asked.push({ event, ...payload })
        if (event === 'message:send') return answerSend(client.token, payload)
        if (event === 'read') emit(event, { ...payload, userId: client.token })
        return {}
      },
      close () {
        clients.delete(client)
        client.onLive(false)
      }
    }
  }

  return server
}
