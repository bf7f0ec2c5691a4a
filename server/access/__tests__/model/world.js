/*
 * The rules of docs/privacy.md, stated again over plain objects. Nothing here may come from the server's code.
 * Things refer to each other directly, and a deleted one is marked `isGone`.
 */

export const isBlocked = (one, other) => one.blocks.has(other) || other.blocks.has(one)

export const seesMember = (viewer, member) => !member.isGone && !isBlocked(viewer, member)

export const findsRoom = (viewer, room) => !room.isGone && seesMember(viewer, room.owner)

export const statusIn = (member, room) => room.seats.get(member)?.status ?? null

export const roleIn = (member, room) => findsRoom(member, room) && statusIn(member, room) === 'active' ? room.seats.get(member).role : null

export const belongsTo = (member, room) => roleIn(member, room) !== null

export const moderates = (member, room) => ['owner', 'admin'].includes(roleIn(member, room))

export const isPermitted = (member, room, setting) =>
  ({ members: belongsTo(member, room), admins: moderates(member, room), off: false })[room[setting]]

export const entersRoom = (viewer, room) => belongsTo(viewer, room) || (findsRoom(viewer, room) && room.visibility === 'public')

export const isOpen = (room) => room.visibility === 'public' && room.canViewMedia === 'anyone'

const viewsInRoom = (viewer, { room, isMembersOnly }) => belongsTo(viewer, room) || (findsRoom(viewer, room) && isOpen(room) && !isMembersOnly)

export const seesRoomMedia = (viewer, item) => !item.isGone && viewsInRoom(viewer, item) && seesMember(viewer, item.author)

const AUDIENCES = {
  public: () => true,
  friends: (viewer, post) => post.author.friends.has(viewer),
  circle: (viewer, { circle }) => !circle.isGone && circle.members.has(viewer),
  room: viewsInRoom
}

export const isInAudience = (viewer, post) => viewer === post.author || (!isBlocked(viewer, post.author) && AUDIENCES[post.audience](viewer, post))

const limitsOf = ({ author, sources }) => [...sources.filter((source) => source.author !== author), ...sources.flatMap(limitsOf)]

export const hasPrivateLimit = (post) => limitsOf(post).some((limit) => limit.audience !== 'public')

const passes = (viewer, limit) => !(limit.circle ?? limit.room)?.isGone && isInAudience(viewer, limit)

export const seesPost = (viewer, post) =>
  !post.isGone && post.isPublished && isInAudience(viewer, post) && limitsOf(post).every((limit) => passes(viewer, limit))

export const listsPost = (viewer, post) => seesPost(viewer, post) || (viewer === post.author && !post.isGone)

export const moderatesPost = (member, post) => member === post.author || Boolean(post.room && moderates(member, post.room))

export const isInClub = (viewer, post, topic) => post.topic === topic && post.audience === 'public' && seesPost(viewer, post)

export function isInFeed (viewer, post) {
  const byRoom = Boolean(post.room) && (belongsTo(viewer, post.room) || viewer.follows.has(post.room))
  const byTopic = viewer.follows.has(post.topic) && isInClub(viewer, post, post.topic)
  return listsPost(viewer, post) && (viewer === post.author || viewer.friends.has(post.author) || byRoom || byTopic)
}

export const descendsFrom = (post, ancestor) => post.sources.some((source) => source === ancestor || descendsFrom(source, ancestor))

/** Comment threads, by the type of their target. */
export const THREADS = {
  post: {
    isSeen: seesPost,
    isWritable: (member, post) => post.allowComments && (!post.room || isPermitted(member, post.room, 'canComment')),
    isModerated: moderatesPost,
    closedRoomOf: ({ room }) => room && !isOpen(room) ? room : null
  },
  room: {
    isSeen: entersRoom,
    isWritable: (member, room) => isPermitted(member, room, 'canComment'),
    isModerated: moderates,
    closedRoomOf: (room) => room.visibility === 'private' ? room : null
  }
}

export const seesComment = (viewer, { isGone, target, author, closedRoom }) =>
  !isGone && THREADS[target.type].isSeen(viewer, target) && seesMember(viewer, author) && (!closedRoom || belongsTo(viewer, closedRoom))

/** The status of the first `[condition, status]` that holds. Nothing means that the write is allowed. */
export const refusal = (...cases) => cases.find(([holds]) => holds)?.[1]

export const living = (things) => things.filter((thing) => !thing.isGone)
