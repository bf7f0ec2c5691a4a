import { EDIT_LIMITS } from '../../limits.js'
import { fullVolumeOf, levelOf, volumeAtLevel } from '../levels.js'
import { partsOf } from '../sources.js'
import { mapParts } from './music.js'

const TOP_LEVEL = 2

/** One slider over the sounds that `pick` finds. It shows the loudest one's level, and keeps the balance between them. */
function fader (pick, map) {
  const levelIn = (project) => Math.max(0, ...pick(project).map((sound) => sound.muted ? 0 : levelOf(project, sound)))
  const highestFor = (project, { assetId }) => EDIT_LIMITS.volume.max / fullVolumeOf(project.assets[assetId])

  function setLevel (project, level) {
    const [sounds, was] = [pick(project), levelIn(project)]
    const unmuted = sounds.filter((sound) => !sound.muted)
    return map(project, (sound) => {
      if (!(unmuted.length ? unmuted : sounds).includes(sound)) return sound
      const volume = volumeAtLevel(project.assets[sound.assetId], was ? levelOf(project, sound) * level / was : level)
      return { ...sound, volume, ...(sound.muted && { muted: false }) }
    })
  }

  return {
    levelIn,
    setLevel,
    /** The slider's top, which is 0 when there is no such sound. */
    topIn: (project) => Math.min(TOP_LEVEL, Math.max(0, ...pick(project).map((sound) => highestFor(project, sound))))
  }
}

const mapTakes = (project, change) => ({ ...project, takes: project.takes.map(change) })

export const originalFader = fader(({ assets, clips }) => clips.flatMap(partsOf).filter((part) => assets[part.assetId].hasAudio), mapParts)

export const musicFader = fader(({ music }) => music ? [music] : [], (project, change) => ({ ...project, music: change(project.music) }))

export const voiceFader = fader(({ takes }) => takes, mapTakes)

export const takeFader = (id) => fader(({ takes }) => takes.filter((take) => take.id === id), mapTakes)
