import { timeOfAnchor } from './anchors.js'

const MUSIC_FIELDS = { device: 'musicKey', post: 'musicPostId', track: 'musicTrackId' }

function resolvePart (assets, { assetId, muted, ...part }) {
  const field = assets[assetId].origin === 'post' ? 'sourcePostId' : 'mediaKey'
  return { ...part, [field]: assetId, volume: muted ? 0 : part.volume }
}

// A partner that ended before its clip begins holds its last frame. The project keeps the true offset, to stay in step.
function resolvePartner (assets, partner) {
  return resolvePart(assets, { ...partner, inMs: Math.min(partner.inMs, assets[partner.assetId].durationMs ?? 0) })
}

function resolveMusic ({ assets, music }) {
  return music && {
    [MUSIC_FIELDS[assets[music.assetId].origin]]: music.assetId,
    musicInMs: music.inMs,
    musicStartMs: music.startMs,
    musicEndMs: music.endMs,
    musicVolume: music.volume
  }
}

/**
 * A project as an edit, with absolute times. Asset and overlay ids stand where media keys go, until
 * the files are uploaded and `mapUploadKeys` swaps them.
 */
export function resolve (project) {
  const { assets, clips, filter, background, ducking } = project
  const timeOf = (anchor) => timeOfAnchor(clips, anchor)
  return {
    clips: clips.map(({ transition, partner, ...clip }) => ({
      ...resolvePart(assets, clip),
      partner: partner && resolvePartner(assets, partner)
    })),
    transitions: clips.slice(0, -1).flatMap(({ transition }, afterClip) => transition ? { afterClip, type: transition } : []),
    filter,
    background,
    effects: project.effects.map(({ anchor, ...effect }) => ({ ...effect, atMs: timeOf(anchor) })),
    overlays: project.overlays.map(({ anchor, durationMs, ...overlay }) => (
      { ...overlay, imageKey: overlay.id, startMs: timeOf(anchor), endMs: timeOf(anchor) + durationMs }
    )),
    ...resolveMusic(project),
    voiceovers: project.takes.map(({ anchor, assetId, ...take }) => ({ ...take, mediaKey: assetId, atMs: timeOf(anchor) })),
    ducking,
    coverMs: timeOf(project.cover)
  }
}
