import { ok, publishPost, signUp, upload } from '../../dev/apiClient.js'
import { goOnline } from './chat.js'
import { makeClip } from './footage.js'
import { addRoomPhoto, befriend, makeRoom } from './social.js'

const LONG_NAME = 'A name that runs on for all forty places'
const RIGHT_TO_LEFT = 'مساء الخير يا أصدقاء'

async function publishInTopic (author, topic) {
  const clips = [{ mediaKey: await upload(author, await makeClip({ color: 'cyan' })), inMs: 0, outMs: 1000 }]
  return publishPost(author, { project: { clips }, caption: RIGHT_TO_LEFT, topicIds: [topic.id], allowRemix: true })
}

async function startChat (me, friend) {
  const chat = await ok(me.post('/conversations', { type: 'group', name: LONG_NAME, memberIds: [friend.id] }))
  const online = await goOnline(friend)
  await online.say(chat, RIGHT_TO_LEFT)
  online.socket.close()
  return chat
}

/** A member whose every list has something in it, under awkward names. `params` is for `addressesOf`. */
export async function furnish (server, handle) {
  const me = await signUp(server.url, handle, LONG_NAME)
  const friend = await signUp(server.url, `${handle.slice(0, -3)}pal`, RIGHT_TO_LEFT)
  await befriend(me, friend)
  await ok(me.put(`/blocks/${(await server.member('Pest')).id}`))
  await ok(me.post('/circles', { name: RIGHT_TO_LEFT, memberIds: [friend.id] }))
  const [topic] = (await ok(me.get('/topics'))).items
  const post = await publishInTopic(friend, topic)
  const room = await makeRoom(me, { name: LONG_NAME, description: RIGHT_TO_LEFT, members: [friend] })
  await ok(addRoomPhoto(friend, room))
  for (const [targetType, { id }] of Object.entries({ post, room })) {
    await ok(me.post('/comments', { targetType, targetId: id, text: RIGHT_TO_LEFT }))
  }
  const chat = await startChat(me, friend)
  return { me, post, params: { post: post.id, room: room.id, chat: chat.id, topic: topic.slug, user: friend.handle } }
}
