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

const SEEDS = process.env.MODEL_SEEDS?.split(',').map(Number) ?? [1, 2, 3]
const STEPS = 90
const MEMBERS = 4

const ACTIONS = { ...peopleActions, ...roomActions, ...postActions }

const TRIES_BY_WEIGHT = [
  [24, ['answerFriendship']],
  [14, ['remix', 'configureRoom']],
  [8, ['askFriendship', 'post', 'comment', 'invite', 'approveMember', 'changeRole']],
  [5, ['joinRoom', 'toggleLike', 'createRoom', 'removeMember', 'deletePost', 'unblock']],
  [3, ['saveCircle', 'addMedia', 'followRoom', 'changePost']],
  [1, ['block', 'unfriend', 'toggleTopic', 'finishRender', 'leaveRoom', 'purge']],
  [1, ['deleteCircle', 'deleteRoom', 'deleteMedia', 'deleteComment', 'deleteAccount']]
].flatMap(([weight, names]) => Array(weight).fill(names).flat())

function diceOf (seed) {
  const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 })
  const below = (bound) => numbers.next().value % bound
  return { pick: (things) => things[below(things.length)], chance: (share) => below(1000) < share * 1000 }
}

async function newWorld (server) {
  await server.db.rows(sql`truncate users cascade`)
  const lists = { members: [], requests: [], circles: [], rooms: [], media: [], posts: [], comments: [], purges: [] }
  const world = { server, posting: postingWithoutRender(server), history: [], ...lists }
  for (let index = 0; index < MEMBERS; index++) await peopleActions.enrol(world, `m${index}`)
  world.topics = (await ok(world.members[0].api.get('/topics'))).items.slice(0, 2)
  return world
}

/** Tries random writes, checking how each is refused, until one is allowed. */
async function takeStep (world, dice) {
  const [name, actor] = [dice.pick(TRIES_BY_WEIGHT), dice.pick(living(world.members))]
  const attempt = ACTIONS[name](world, actor, dice)
  if (!attempt) return takeStep(world, dice)

  const { status, data } = await attempt.send()
  assert.equal(status < 300 ? 'allowed' : status, attempt.refused || 'allowed', `${actor.name} ${name} got ${status} after ${world.history}`)
  if (attempt.refused) return takeStep(world, dice)
  world.history.push(` ${actor.name} ${name}`)
  await attempt.apply(data)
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
  const [world, dice] = [await newWorld(server), diceOf(seed)]
  let count = 0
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
