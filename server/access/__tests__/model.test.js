import fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import sql from 'sql-template-tag'
import { ok } from '../../../dev/apiClient.js'
import { startTestServer } from '../../../test/helpers/server.js'
import { postingWithoutRender } from '../../../test/helpers/social.js'
import * as peopleActions from './model/peopleActions.js'
import * as postActions from './model/postActions.js'
import * as roomActions from './model/roomActions.js'
import { surfacesFor } from './model/surfaces.js'
import { living } from './model/world.js'

// Between them these reach the rarer cases, such as inherited limits and rooms that open up.
const SEEDS = process.env.MODEL_SEEDS?.split(',').map(Number) ?? [3, 8, 9, 12]
const STEPS = 20
const MOST_TRIES = 100
const MEMBERS = 4

const ACTIONS = { ...peopleActions, ...roomActions, ...postActions }

const repeated = (counts) => Object.entries(counts).flatMap(([name, count]) => Array(count).fill(name))

// From an empty world, a short sequence seldom reaches a remix whose limits matter. So each starts in a random lived-in one.
const OPENING = [
  { askFriendship: 6, answerFriendship: 5, saveCircle: 4, createRoom: 2, joinRoom: 4, invite: 2, followRoom: 2, toggleTopic: 2 },
  { post: 4, remix: 4, addMedia: 2, comment: 8, toggleLike: 6 }
].flatMap(repeated)

const WEIGHTED = [
  { askFriendship: 1, answerFriendship: 8, unfriend: 2, block: 2, unblock: 3, saveCircle: 1, deleteCircle: 4, deleteAccount: 1, purge: 4 },
  { createRoom: 2, configureRoom: 16, deleteRoom: 2, followRoom: 1, addMedia: 1, deleteMedia: 1 },
  { joinRoom: 4, leaveRoom: 2, invite: 4, approveMember: 12, removeMember: 8, changeRole: 6 },
  { post: 2, remix: 6, finishRender: 1, changePost: 2, deletePost: 8, toggleLike: 1, toggleTopic: 1, comment: 2, deleteComment: 1 }
].flatMap(repeated)

function diceOf (seed) {
  const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 })
  const below = (bound) => numbers.next().value % bound
  return { pick: (things) => things[below(things.length)], chance: (share) => below(1000) < share * 1000 }
}

async function send (world, attempt, description) {
  const { status, data } = await attempt.send()
  assert.equal(status < 300 ? 'allowed' : status, attempt.refused || 'allowed', `${description} got ${status} after ${world.history}`)
  return data
}

/** Makes one random write that the rules allow. On the way, it sends some that they refuse. */
async function takeStep (world, dice, names = WEIGHTED) {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const [name, actor] = [dice.pick(names), dice.pick(living(world.members))]
    const [attempt, description] = [ACTIONS[name](world, actor, dice), ` ${actor.name} ${name}`]
    if (!attempt || (attempt.refused && dice.chance(0.6))) continue
    const answer = await send(world, attempt, description)
    if (attempt.refused) continue
    world.history.push(description)
    return attempt.apply(answer)
  }
}

async function newWorld (server, dice) {
  await server.db.rows(sql`truncate users cascade`)
  const lists = { members: [], requests: [], circles: [], rooms: [], media: [], posts: [], comments: [], purges: [] }
  const world = { server, posting: postingWithoutRender(server), history: [], ...lists }
  for (let index = 0; index < MEMBERS; index++) await peopleActions.enrol(world, `m${index}`)
  world.topics = (await ok(world.members[0].api.get('/topics'))).items.slice(0, 2)
  for (const name of OPENING) await takeStep(world, dice, [name])
  return world
}

async function compare (world, viewer, { url, headers, expected, read }) {
  const answer = await world.server.api.inject({ url, headers: { ...headers, authorization: `Bearer ${viewer.api.token}` } })
  const { statusCode } = answer
  const got = statusCode === 200 && read ? read(answer.json()) : statusCode !== 404 && statusCode
  assert.deepEqual(got, expected, `${viewer.name} at ${url} got ${JSON.stringify(got)}, not ${JSON.stringify(expected)}, after ${world.history}`)
}

async function compareAll (world, skipped) {
  const comparisons = living(world.members)
    .flatMap((viewer) => surfacesFor(world, viewer, skipped).map((surface) => compare(world, viewer, surface)))
  await Promise.allSettled(comparisons)
  return (await Promise.all(comparisons)).length
}

async function run (server, seed) {
  const dice = diceOf(seed)
  const world = await newWorld(server, dice)
  let count = await compareAll(world, new Set())
  for (let step = 0; step < STEPS; step++) {
    // What is deleted is compared in the step that deletes it, and again at the end.
    const deleted = new Set([world.members, world.posts, world.rooms, world.media].flat().filter((thing) => thing.isGone))
    await takeStep(world, dice)
    count += await compareAll(world, deleted)
  }
  return count + await compareAll(world, new Set())
}

test('every viewer gets what the rules say, on every surface, after every step', async (t) => {
  const server = await startTestServer({ hasWorker: false })
  t.after(server.stop)
  let count = 0
  for (const seed of SEEDS) await t.test(`seed ${seed}`, async () => { count += await run(server, seed) })
  t.diagnostic(`${count} comparisons`)
  assert.ok(count >= 10_000)
})
