import {
  belongsTo, entersRoom, findsRoom, hasPrivateLimit, isInAudience, isInClub, isInFeed, listsPost, moderates, seesComment, seesMember,
  seesPost, seesRoomMedia, statusIn, THREADS
} from './world.js'

/* A surface is an address, what the viewer should get there (`false` for a 404), and how to `read` that from the answer. */

const newestFirst = (things) => things.toSorted((one, other) => one.createdAt + one.id < other.createdAt + other.id ? 1 : -1)

const idsOf = (things) => things.map((thing) => thing.id)

const list = (url, isFound, things) => ({ url, expected: isFound && idsOf(newestFirst(things)), read: ({ items }) => idsOf(items) })

const fields = (url, expected) => ({
  url, expected, read: (answer) => Object.fromEntries(Object.keys(expected).map((name) => [name, answer[name]]))
})

const filesOf = ({ mediaKey, thumbKey }, isSeen) => [
  { url: `/media/${mediaKey}`, expected: isSeen && 200 },
  { url: `/media/${mediaKey}`, expected: isSeen && 206, headers: { range: 'bytes=2-4' } },
  { url: `/media/${thumbKey}`, expected: isSeen && 200 }
]

const commentsOn = (world, viewer, target) => world.comments.filter((comment) => comment.target === target && seesComment(viewer, comment))

const threadOf = (world, viewer, target) =>
  list(`/comments?targetType=${target.type}&targetId=${target.id}`, THREADS[target.type].isSeen(viewer, target), commentsOn(world, viewer, target))

function postAsSeen (world, viewer, post) {
  const isSeen = seesPost(viewer, post)
  const credited = post.sources.filter((source) => source.isGone ? isInAudience(viewer, source) : seesPost(viewer, source))
  const likers = [...post.likers].filter((liker) => isSeen && seesMember(viewer, liker))
  return {
    mediaKey: isSeen ? post.mediaKey : null,
    thumbKey: isSeen ? post.thumbKey : null,
    circleId: viewer === post.author && post.circle && !post.circle.isGone ? post.circle.id : null,
    sources: credited.map((source) => source.isGone ? { removed: true } : { postId: source.id, handle: source.author.handle }),
    likeCount: likers.length,
    isLiked: likers.includes(viewer),
    commentCount: commentsOn(world, viewer, post).length,
    canComment: isSeen && THREADS.post.isWritable(viewer, post),
    canShare: isSeen && !hasPrivateLimit(post) && (post.audience === 'public' || viewer === post.author)
  }
}

const postSurfaces = (world, viewer, post) => [
  fields(`/posts/${post.id}`, listsPost(viewer, post) && postAsSeen(world, viewer, post)),
  list(`/posts/${post.id}/remixes`, seesPost(viewer, post), world.posts.filter((other) => other.sources.includes(post) && listsPost(viewer, other))),
  threadOf(world, viewer, post),
  ...post.isPublished ? filesOf(post, seesPost(viewer, post)) : []
]

const seatedIn = (viewer, room, status) => [...room.seats.keys()].filter((member) => statusIn(member, room) === status && seesMember(viewer, member))

function roomPage (viewer, room) {
  const url = `/rooms/${room.id}`
  const door = { id: room.id, name: 'Room', visibility: room.visibility, myStatus: statusIn(viewer, room) }
  return entersRoom(viewer, room)
    ? fields(url, { ...door, memberCount: seatedIn(viewer, room, 'active').length })
    : { url, expected: findsRoom(viewer, room) && door, read: (wholeAnswer) => wholeAnswer }
}

const seatList = (viewer, room, status, mayKnow) => ({
  url: `/rooms/${room.id}/members?status=${status}`,
  expected: entersRoom(viewer, room) && idsOf(mayKnow(viewer, room) ? seatedIn(viewer, room, status) : []).sort(),
  read: ({ items }) => idsOf(items).sort()
})

function roomSurfaces (world, viewer, room) {
  const media = world.media.filter((item) => item.room === room && seesRoomMedia(viewer, item))
  const posts = world.posts.filter((post) => post.room === room && listsPost(viewer, post))
  return [
    roomPage(viewer, room),
    list(`/rooms/${room.id}/media`, entersRoom(viewer, room), media),
    list(`/rooms/${room.id}/grid`, entersRoom(viewer, room), [...media, ...posts]),
    threadOf(world, viewer, room),
    seatList(viewer, room, 'active', belongsTo),
    seatList(viewer, room, 'invited', moderates)
  ]
}

function profileSurfaces (world, viewer, member) {
  const isSeen = seesMember(viewer, member)
  const friendCount = [...member.friends.keys()].filter((friend) => seesMember(viewer, friend)).length
  return [
    fields(`/users/${member.handle}`, isSeen && { friendCount }),
    list(`/users/${member.handle}/posts`, isSeen, world.posts.filter((post) => post.author === member && listsPost(viewer, post)))
  ]
}

function clubSurfaces (world, viewer) {
  const postsIn = (topic) => world.posts.filter((post) => isInClub(viewer, post, topic))
  const covers = {
    url: '/topics',
    expected: world.topics.map((topic) => newestFirst(postsIn(topic))[0]?.thumbKey ?? null),
    read: ({ items }) => world.topics.map(({ id }) => items.find((topic) => topic.id === id).thumbKey)
  }
  return [covers, ...world.topics.map((topic) => list(`/topics/${topic.slug}/posts`, true, postsIn(topic)))]
}

function ownLists (world, viewer) {
  const rooms = world.rooms.filter((room) => findsRoom(viewer, room))
  const isMine = (room) => ![null, 'removed'].includes(statusIn(viewer, room)) || (viewer.follows.has(room) && room.visibility === 'public')
  return [
    list('/feed', true, world.posts.filter((post) => isInFeed(viewer, post))),
    list('/remixable', true, world.posts.filter((post) => post.allowRemix && seesPost(viewer, post))),
    list('/rooms', true, rooms.filter(isMine)),
    list('/rooms?search=room', true, rooms.filter((room) => room.visibility === 'public'))
  ]
}

/** Everything that a viewer can ask for, leaving out the things in `skipped`. */
export function surfacesFor (world, viewer, skipped) {
  const each = (things, surfacesOf) => things.filter((thing) => !skipped.has(thing)).flatMap((thing) => surfacesOf(world, viewer, thing))
  return [
    ...ownLists(world, viewer),
    ...clubSurfaces(world, viewer),
    ...each(world.members, profileSurfaces),
    ...each(world.posts, postSurfaces),
    ...each(world.rooms, roomSurfaces),
    ...each(world.media, (world, viewer, item) => filesOf(item, seesRoomMedia(viewer, item)))
  ]
}
