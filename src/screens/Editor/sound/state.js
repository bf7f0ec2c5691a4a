import { soundsOf } from '@sotto/core/edit/mix'
import { newRivalSongs, setMusic, setSourcesMuted } from '@sotto/core/edit/operations/music'
import { resolve } from '@sotto/core/edit/resolve'
import { atom } from 'jotai'
import { projectAtom } from '../state'

/** The asset that is being tried as the music. It is heard, but is not part of the edit. */
export const auditionAtom = atom(null)

/** `{ startMs, endMs, replacedId }` of the take being recorded, or null. */
export const takePlanAtom = atom(null)

export const isSavingTakeAtom = atom(false)

/** While this is true the edit is about to get a take, so it isn't ready to post. */
export const isTakeComingAtom = atom((get) => Boolean(get(takePlanAtom)) || get(isSavingTakeAtom))

export const wearsHeadphonesAtom = atom(false)

function auditioning (project, asset) {
  const tried = setMusic(project, asset)
  return setSourcesMuted(tried, newRivalSongs(project, tried), true)
}

const heardProjectAtom = atom((get) => {
  const [project, audition, plan] = [get(projectAtom), get(auditionAtom), get(takePlanAtom)]
  if (audition && audition.id !== project.music?.assetId) return auditioning(project, audition)
  return plan ? { ...project, takes: project.takes.filter((take) => take.id !== plan.replacedId) } : project
})

const spanOf = ({ startMs, endMs }) => `${startMs}-${endMs}`

// Volume is left out, so a sound plays on while its slider moves.
const keyOf = (sound) => [sound.role, sound.index, sound.sourceId, sound.inMs, sound.speed, ...[sound, ...sound.ducksUnder].map(spanOf)].join()

/** What the speaker should play, in the order it starts. */
export const heardSoundsAtom = atom((get) => {
  if (get(takePlanAtom) && !get(wearsHeadphonesAtom)) return []
  const project = get(heardProjectAtom)
  return soundsOf(resolve(project), (id) => project.assets[id].durationMs)
    .map((sound) => ({ ...sound, key: keyOf(sound), asset: project.assets[sound.sourceId] }))
    .filter((sound) => sound.asset.hasAudio)
    .sort((one, other) => one.startMs - other.startMs)
})
