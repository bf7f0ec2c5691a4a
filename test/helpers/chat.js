import { UPLOAD_KINDS } from '@sotto/core/chat'
import { randomUUID } from 'node:crypto'
import { io } from 'socket.io-client'
import { ok, upload } from '../../dev/apiClient.js'
import { eventually } from './eventually.js'
import { befriend, listAll } from './social.js'

export const openSocket = ({ url, token }) => io(url, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false })

export const whenConnected = (socket) => new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject))

/** The member with an open socket, which the server's end closes. `heard(event)` lists what has arrived on it. */
export async function goOnline (member) {
  const socket = openSocket(member)
  const events = []
  socket.onAny((event, payload) => events.push({ event, payload }))
  await whenConnected(socket)

  const heard = (wanted) => events.filter(({ event }) => event === wanted).map(({ payload }) => payload)
  const send = (chat, fields) => socket.emitWithAck('message:send', { conversationId: chat.id, clientId: randomUUID(), ...fields })
  async function attach (chat, bytes, { type, name, kind = UPLOAD_KINDS[type] }) {
    return send(chat, { attachment: { type, key: await upload(member, bytes, { kind, name }) } })
  }
  return {
    ...member,
    socket,
    heard,
    send,
    attach,
    say: (chat, text) => send(chat, { text }),
    type: (chat) => socket.emitWithAck('typing', { conversationId: chat.id }),
    read: (chat, { id }) => socket.emitWithAck('read', { conversationId: chat.id, messageId: id }),
    /** Waits for a message. Events keep their order, so by then every earlier one has arrived or never will. */
    receive: ({ id }) => eventually(() => heard('message:new').find((message) => message.id === id), 30_000)
  }
}

/** New members with these names. The first is a friend of all the others. */
export async function makeFriends (server, ...names) {
  const [first, ...others] = await Promise.all(names.map((name) => server.member(name)))
  for (const other of others) await befriend(first, other)
  return [first, ...others]
}

export const friendsOnline = async (...args) => Promise.all((await makeFriends(...args)).map(goOnline))

export const askForDirect = (member, other) => member.post('/conversations', { type: 'direct', memberIds: [other.id] })

export const askForGroup = (admin, others, name = 'Group') =>
  admin.post('/conversations', { type: 'group', name, memberIds: others.map(({ id }) => id) })

export const makeDirect = (...args) => ok(askForDirect(...args))

export const makeGroup = (...args) => ok(askForGroup(...args))

export const historyOf = (member, chat, params) => listAll(member, `/conversations/${chat.id}/messages`, params)

export const textsOf = (messages) => messages.map((message) => message.text)
