import { ok, publishPost, upload } from '../apiClient.js'
import { film, SCENE_MS } from './film.js'
import balloons from './scenes/balloons.js'
import dribble from './scenes/dribble.js'
import nightDrive from './scenes/nightDrive.js'
import pizza from './scenes/pizza.js'
import tide from './scenes/tide.js'

const VIBES = [
  { by: 'night_shift', scene: nightDrive, caption: 'The long way home', topics: ['cars', 'trends', 'movies'], track: 'Last Exit' },
  { by: 'slow_tide', scene: tide, caption: 'Ten more minutes of light', topics: ['travel', 'music'], track: 'Window Seat' },
  { by: 'slow_tide', scene: balloons, caption: 'Up before the valley', topics: ['nature', 'trends'], track: 'Above the Treeline' },
  { by: 'corner_table', scene: pizza, caption: 'One with everything', topics: ['food', 'brands'], track: 'Salt and Lime' },
  { by: 'night_shift', scene: dribble, caption: 'Empty court, no excuses', topics: ['sports', 'athletes'], track: 'Pocket Change' }
]

async function postVibe (member, { scene, caption, topics, track }) {
  const [allTopics, tracks, bytes] = await Promise.all([ok(member.get('/topics')), ok(member.get('/music')), film(scene)])
  return publishPost(member, {
    caption,
    allowRemix: true,
    topicIds: allTopics.items.filter(({ slug }) => topics.includes(slug)).map(({ id }) => id),
    project: {
      clips: [{ mediaKey: await upload(member, bytes), inMs: 0, outMs: SCENE_MS }],
      musicTrackId: tracks.items.find(({ title }) => title === track).id,
      coverMs: SCENE_MS / 2
    }
  })
}

export const postSampleVibes = (members) => Promise.all(VIBES.map((vibe) => postVibe(members[vibe.by], vibe)))
