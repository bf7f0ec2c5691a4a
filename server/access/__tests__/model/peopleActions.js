import purgeAccount from '../../../jobs/tasks/purgeAccount.js'
import { descendsFrom, living, refusal, seesMember } from './world.js'

/*
 * An action gets the world, the `actor` and the dice. It gives nothing if it can't be tried now, or else the
 * call to `send`, the status it is `refused` with, if any, and how to `apply` its answer to the world.
 */

export async function enrol (world, name) {
  const api = await world.server.member(name)
  world.members.push({ name, api, id: api.id, handle: api.handle, friends: new Map(), blocks: new Set(), follows: new Set() })
}

function part (world, one, other) {
  for (const [owner, member] of [[one, other], [other, one]]) {
    owner.friends.delete(member)
    for (const circle of world.circles) if (circle.owner === owner) circle.members.delete(member)
  }
  world.requests = world.requests.filter(({ from, to }) => ![from, to].every((member) => member === one || member === other))
}

function join (world, { id, from, to }) {
  part(world, from, to)
  from.friends.set(to, id)
  to.friends.set(from, id)
}

export function askFriendship (world, actor, dice) {
  const other = dice.pick(world.members.filter((member) => member !== actor && !actor.friends.has(member)))
  return other && {
    refused: refusal([!seesMember(actor, other), 404]),
    send: () => actor.api.post('/friendships', { addresseeId: other.id }),
    apply ({ id }) {
      const earlier = world.requests.find((request) => request.id === id)
      if (!earlier) world.requests.push({ id, from: actor, to: other })
      else if (earlier.to === actor) join(world, earlier)
    }
  }
}

export function answerFriendship (world, actor, dice) {
  const request = dice.pick(world.requests)
  const isAccepted = dice.chance(0.9)
  return request && {
    refused: refusal([actor === request.from, 403], [actor !== request.to, 404]),
    send: () => actor.api.patch(`/friendships/${request.id}`, { status: isAccepted ? 'accepted' : 'declined' }),
    apply: () => isAccepted ? join(world, request) : part(world, request.from, request.to)
  }
}

export function unfriend (world, actor, dice) {
  const friend = dice.pick([...actor.friends.keys()])
  return friend && { send: () => actor.api.delete(`/friendships/${actor.friends.get(friend)}`), apply: () => part(world, actor, friend) }
}

export function block (world, actor, dice) {
  const other = dice.pick(living(world.members).filter((member) => member !== actor))
  const unseat = (room, member) => room.seats.get(member)?.status !== 'removed' && room.seats.delete(member)
  return {
    send: () => actor.api.put(`/blocks/${other.id}`),
    apply () {
      actor.blocks.add(other)
      part(world, actor, other)
      for (const room of world.rooms) {
        if (room.owner === actor) unseat(room, other)
        if (room.owner === other) unseat(room, actor)
      }
    }
  }
}

export function unblock (world, actor, dice) {
  const other = dice.pick(living([...actor.blocks]))
  return other && { send: () => actor.api.delete(`/blocks/${other.id}`), apply: () => actor.blocks.delete(other) }
}

export function saveCircle (world, actor, dice) {
  const circle = living(world.circles).find(({ owner }) => owner === actor)
  const chosen = world.members.filter((member) => dice.chance(actor.friends.has(member) ? 0.6 : 0.1))
  const body = { name: 'Circle', memberIds: chosen.map(({ id }) => id) }
  const members = new Set(chosen)
  return actor.friends.size > 0 && {
    refused: refusal([chosen.some((member) => !actor.friends.has(member)), 400]),
    send: () => circle ? actor.api.patch(`/circles/${circle.id}`, body) : actor.api.post('/circles', body),
    apply: ({ id }) => circle ? Object.assign(circle, { members }) : world.circles.push({ id, owner: actor, members })
  }
}

export function deleteCircle (world, actor, dice) {
  const circle = dice.pick(world.circles)
  return circle && {
    refused: refusal([circle.isGone || circle.owner !== actor, 404]),
    send: () => actor.api.delete(`/circles/${circle.id}`),
    apply: () => { circle.isGone = true }
  }
}

export function deleteAccount (world, actor, dice) {
  const withRemixes = dice.chance(0.3)
  const own = world.posts.filter((post) => post.author === actor)
  const remixes = world.posts.filter((post) => withRemixes && own.some((original) => descendsFrom(post, original)))
  const owned = [...world.rooms, ...world.circles].filter(({ owner }) => owner === actor)
  return own.length > 0 && {
    send: () => actor.api.delete(withRemixes ? '/me?remixes=delete' : '/me'),
    apply () {
      for (const thing of [actor, ...own, ...remixes, ...owned]) thing.isGone = true
      for (const other of living(world.members)) part(world, actor, other)
      world.purges.push({ userId: actor.id, withRemixes })
      return enrol(world, `m${world.members.length}`)
    }
  }
}

// Deletion has already hidden everything, so the purge must change nothing that anyone sees.
export const purge = ({ server, purges }) => purges.length > 0 && {
  send: () => purgeAccount({ ...server, payload: purges[0] }).then(() => ({ status: 200 })),
  apply: () => purges.shift()
}
