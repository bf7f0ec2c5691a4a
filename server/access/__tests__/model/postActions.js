import {
  descendsFrom, findsRoom, hasPrivateLimit, isOpen, isPermitted, listsPost, living, moderatesPost, refusal, seesComment, seesPost, THREADS
} from './world.js'

const MOST_POSTS = 9

function draftOf (world, author, dice, sources) {
  const audience = dice.pick(['public', 'friends', 'circle', 'circle', 'circle', 'room', 'room', 'room'])
  const pool = { circle: world.circles, room: world.rooms }[audience]
  if (pool?.length === 0) return null
  const draft = { type: 'post', author, sources, audience, topic: dice.pick(world.topics), likers: new Set(), isPublished: false }
  return { ...draft, ...(pool && { [audience]: dice.pick(pool) }), allowRemix: dice.chance(0.9), allowComments: dice.chance(0.9) }
}

const sourceRefusals = ({ author, sources }) =>
  [[sources.some((source) => !seesPost(author, source)), 404], [sources.some((source) => !source.allowRemix), 403]]

const audienceRefusals = (post) => [
  [post.circle?.isGone, 403],
  [post.room && !isPermitted(post.author, post.room, 'canPostMedia'), 403],
  [post.audience === 'public' && hasPrivateLimit(post), 403]
]

const lacksAudience = ({ author, circle, room }) => circle ? circle.isGone || circle.owner !== author : room && !findsRoom(author, room)

const markPublished = (post, { mediaKey, thumbKey }) => Object.assign(post, { isPublished: true, mediaKey, thumbKey })

function submitting (world, author, dice, sources) {
  const post = living(world.posts).length < MOST_POSTS && draftOf(world, author, dice, sources)
  if (!post) return null
  const { audience, allowRemix, allowComments } = post
  const fields = { sources, audience, allowRemix, allowComments, circleId: post.circle?.id, roomId: post.room?.id, topicIds: [post.topic.id] }
  return {
    refused: refusal([lacksAudience(post), 404], ...sourceRefusals(post), ...audienceRefusals(post)),
    send: () => world.posting.submit(author.api, fields),
    async apply ({ id, createdAt }) {
      world.posts.push(Object.assign(post, { id, createdAt, isMembersOnly: post.room && !isOpen(post.room) }))
      if (dice.chance(0.85)) markPublished(post, await world.posting.finish(author.api, post))
    }
  }
}

export const post = (world, actor, dice) => submitting(world, actor, dice, [])

export function remix (world, actor, dice) {
  const first = dice.chance(0.4) ? world.posts.at(-1) : dice.pick(world.posts)
  // Remixing one's own post is nearly always allowed, and would crowd out the rest.
  if (first?.author === actor && dice.chance(0.8)) return null
  const sources = new Set(dice.chance(0.3) ? [first, dice.pick(world.posts)] : [first])
  return world.posts.length > 0 && submitting(world, actor, dice, [...sources])
}

export function finishRender (world, actor, dice) {
  const waiting = dice.pick(living(world.posts).filter(({ isPublished }) => !isPublished))
  return waiting && {
    refused: refusal(...sourceRefusals(waiting), ...audienceRefusals(waiting)),
    send: () => world.posting.finish(waiting.author.api, waiting).then((data) => ({ status: 200, data }), (error) => error),
    apply: (published) => markPublished(waiting, published)
  }
}

export function changePost (world, actor, dice) {
  const chosen = dice.pick(world.posts)
  const changes = { allowRemix: dice.chance(0.5), allowComments: dice.chance(0.5) }
  return chosen && {
    refused: refusal([!listsPost(actor, chosen), 404], [actor !== chosen.author, 403]),
    send: () => actor.api.patch(`/posts/${chosen.id}`, changes),
    apply: () => Object.assign(chosen, changes)
  }
}

export function deletePost (world, actor, dice) {
  const withRemixes = dice.chance(0.25)
  const chosen = dice.pick(withRemixes ? world.posts : living(world.posts))
  return chosen && {
    refused: actor !== chosen.author && refusal([!seesPost(actor, chosen), 404], [withRemixes || !moderatesPost(actor, chosen), 403]),
    send: () => actor.api.delete(`/posts/${chosen.id}${withRemixes ? '?remixes=delete' : ''}`),
    apply () {
      for (const other of world.posts) other.isGone ||= other === chosen || (withRemixes && descendsFrom(other, chosen))
    }
  }
}

export function toggleLike (world, actor, dice) {
  const chosen = dice.pick(world.posts)
  const [method, change] = chosen?.likers.has(actor) ? ['delete', 'delete'] : ['put', 'add']
  return chosen && {
    refused: refusal([!seesPost(actor, chosen), 404]),
    send: () => actor.api[method](`/posts/${chosen.id}/like`),
    apply: () => chosen.likers[change](actor)
  }
}

export function toggleTopic (world, actor, dice) {
  const topic = dice.pick(world.topics)
  const [method, change] = actor.follows.has(topic) ? ['delete', 'delete'] : ['put', 'add']
  return { send: () => actor.api[method](`/topics/${topic.slug}/follow`), apply: () => actor.follows[change](topic) }
}

export function comment (world, author, dice) {
  const target = dice.pick([...world.posts, ...world.rooms])
  const thread = THREADS[target?.type]
  return target && {
    refused: refusal([!thread.isSeen(author, target), 404], [!thread.isWritable(author, target), 403]),
    send: () => author.api.post('/comments', { targetType: target.type, targetId: target.id, text: 'Words' }),
    apply: ({ id, createdAt }) => world.comments.push({ id, createdAt, target, author, closedRoom: thread.closedRoomOf(target) })
  }
}

export function deleteComment (world, actor, dice) {
  const chosen = dice.pick(living(world.comments).filter(({ target }) => !target.isGone))
  return chosen && {
    refused: actor !== chosen.author &&
      refusal([!seesComment(actor, chosen), 404], [!THREADS[chosen.target.type].isModerated(actor, chosen.target), 403]),
    send: () => actor.api.delete(`/comments/${chosen.id}`),
    apply: () => { chosen.isGone = true }
  }
}
