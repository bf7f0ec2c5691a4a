import { addRoomPhoto } from '../../../../test/helpers/social.js'
import { findsRoom, isOpen, isPermitted, living, moderates, refusal, roleIn, seesMember, seesRoomMedia, statusIn } from './world.js'

const MOST_ROOMS = 2
const MOST_MEDIA = 3

const settingsFrom = (dice) => ({
  visibility: dice.pick(['private', 'public', 'public']),
  canViewMedia: dice.pick(['members', 'anyone', 'anyone']),
  canComment: dice.pick(['members', 'members', 'members', 'admins', 'off']),
  canPostMedia: dice.pick(['members', 'members', 'members', 'admins'])
})

const seat = (room, member, status) => room.seats.set(member, { status, role: 'member' })

/** An action on some room, which is a 404 for whoever can't find that room. */
const inRoom = (action) => (world, actor, dice) => {
  const room = dice.pick(world.rooms)
  const attempt = room && action({ world, actor, dice, room, url: `/rooms/${room.id}` })
  return attempt && { ...attempt, refused: findsRoom(actor, room) ? attempt.refused : 404 }
}

export function createRoom (world, actor, dice) {
  const settings = settingsFrom(dice)
  const seats = new Map([[actor, { status: 'active', role: 'owner' }]])
  return living(world.rooms).length < MOST_ROOMS && {
    send: () => actor.api.post('/rooms', { name: 'Room', ...settings }),
    apply: ({ id, createdAt }) => world.rooms.push({ type: 'room', id, createdAt, owner: actor, seats, ...settings })
  }
}

export const configureRoom = inRoom(({ actor, dice, room, url }) => {
  const settings = settingsFrom(dice)
  return { refused: refusal([actor !== room.owner, 403]), send: () => actor.api.patch(url, settings), apply: () => Object.assign(room, settings) }
})

export const deleteRoom = inRoom(({ actor, room, url }) => ({
  refused: refusal([actor !== room.owner, 403]),
  send: () => actor.api.delete(url),
  apply: () => { room.isGone = true }
}))

export const joinRoom = inRoom(({ actor, room, url }) => statusIn(actor, room) !== 'active' && {
  refused: refusal([statusIn(actor, room) === 'removed', 403]),
  send: () => actor.api.post(`${url}/join`),
  apply: () => seat(room, actor, statusIn(actor, room) === 'invited' || room.visibility === 'public' ? 'active' : 'requested')
})

export const leaveRoom = inRoom(({ actor, room, url }) => room.seats.has(actor) && {
  refused: refusal([actor === room.owner, 403]),
  send: () => actor.api.post(`${url}/leave`),
  apply: () => statusIn(actor, room) !== 'removed' && room.seats.delete(actor)
})

export const invite = inRoom(({ world, actor, dice, room, url }) => {
  const guest = dice.pick(world.members)
  const status = statusIn(guest, room)
  return {
    refused: refusal(
      [!moderates(actor, room), 403], [!seesMember(actor, guest), 404], [!findsRoom(guest, room), 403], [status === 'active', 409]
    ),
    send: () => actor.api.post(`${url}/invites`, { handle: guest.handle }),
    apply: () => seat(room, guest, status === 'requested' ? 'active' : 'invited')
  }
})

function managing (actor, room, member) {
  const outranks = actor === room.owner ? member !== actor : !moderates(member, room)
  return [[!moderates(actor, room), 403], [!seesMember(actor, member), 404], [!outranks, 403]]
}

const settingStatus = (status) => inRoom(({ actor, dice, room, url }) => {
  const member = dice.pick([...room.seats.keys()].filter((seated) => statusIn(seated, room) !== status))
  return member && {
    refused: refusal(...managing(actor, room, member), [status === 'active' && statusIn(member, room) !== 'requested', 403]),
    send: () => actor.api.patch(`${url}/members/${member.id}`, { status }),
    apply: () => seat(room, member, status)
  }
})

export const approveMember = settingStatus('active')

export const removeMember = settingStatus('removed')

export const changeRole = inRoom(({ actor, dice, room, url }) => {
  const member = dice.pick([...room.seats.keys()])
  const role = roleIn(member, room) === 'admin' ? 'member' : 'admin'
  return {
    refused: refusal(...managing(actor, room, member), [actor !== room.owner, 403], [statusIn(member, room) !== 'active', 409]),
    send: () => actor.api.patch(`${url}/members/${member.id}`, { role }),
    apply: () => room.seats.set(member, { status: 'active', role })
  }
})

export const followRoom = inRoom(({ actor, room, url }) => !actor.follows.has(room) && {
  refused: refusal([room.visibility !== 'public', 403]),
  send: () => actor.api.put(`${url}/follow`),
  apply: () => actor.follows.add(room)
})

export const addMedia = inRoom(({ world, actor, room }) => living(world.media).filter((item) => !item.room.isGone).length < MOST_MEDIA && {
  refused: refusal([!isPermitted(actor, room, 'canPostMedia'), 403]),
  send: () => addRoomPhoto(actor.api, room, { width: 16, height: 16 }),
  apply: (item) => world.media.push({ ...item, author: actor, room, isMembersOnly: !isOpen(room) })
})

export function deleteMedia (world, actor, dice) {
  const item = dice.pick(world.media)
  return item && {
    refused: refusal([!seesRoomMedia(actor, item), 404], [actor !== item.author && !moderates(actor, item.room), 403]),
    send: () => actor.api.delete(`/rooms/${item.room.id}/media/${item.id}`),
    apply: () => { item.isGone = true }
  }
}
