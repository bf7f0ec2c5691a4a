import { befriend, ok, publishPost } from '../apiClient.js'

const comment = (member, targetType, { id }, text) => ok(member.post('/comments', { targetType, targetId: id, text }))

const excerptOf = ({ id }) => ({ sourcePostId: id, inMs: 1000, outMs: 3500 })

/** Friends, a circle, two rooms, comments and two remixes around the sample Vibes. */
export async function buildCommunity ({ night_shift: driver, slow_tide: sailor, corner_table: cook }, [drive, tide, balloons, pizza]) {
  await Promise.all([befriend(driver, sailor), befriend(sailor, cook)])
  const circle = await ok(sailor.post('/circles', { name: 'Crew', memberIds: [driver.id] }))
  const roads = await ok(driver.post('/rooms', {
    name: 'Open roads', description: 'Anywhere is a good direction.', visibility: 'public', canViewMedia: 'anyone'
  }))
  const supper = await ok(cook.post('/rooms', { name: 'Sunday supper', description: 'Recipes we don’t share outside.' }))
  await ok(cook.post(`/rooms/${supper.id}/invites`, { handle: sailor.handle }))
  await ok(sailor.post(`/rooms/${roads.id}/join`))

  await Promise.all([
    comment(sailor, 'post', drive, 'This needs a sunrise after it. Remixing!'),
    comment(driver, 'post', pizza, 'Save me a slice 🍕'),
    comment(cook, 'post', tide, 'I could watch this all evening'),
    comment(driver, 'room', roads, 'Post the best thing you passed this week.'),
    publishPost(sailor, {
      audience: 'room',
      roomId: roads.id,
      caption: 'Drove all night for this',
      allowRemix: true,
      project: { clips: [drive, balloons].map(excerptOf), transitions: [{ afterClip: 0, type: 'fade' }], coverMs: 4000 }
    }),
    publishPost(sailor, { audience: 'circle', circleId: circle.id, caption: 'Crew only', project: { clips: [excerptOf(tide)], filter: 'golden' } })
  ])
}
