import { withSpareDecoder } from '../spareDecoder'

export const OWN_DECODERS = 3

export const needsDecoder = ({ asset }) => asset?.type === 'video' && asset.canPreview !== false

/**
 * The players, photos and drawings that are open, by key. `open(role)` promises `{ picture, release }`;
 * a player adds `cue` and `isSettled`.
 */
export function createCast (open, onChange) {
  const members = new Map()
  let loan = null

  function borrowDecoder () {
    let giveBack
    const returned = new Promise((resolve) => { giveBack = resolve })
    const granted = new Promise((resolve) => withSpareDecoder(() => {
      resolve()
      return returned
    }))
    return { granted, giveBack }
  }

  async function admit (role) {
    const member = {}
    const isWanted = () => members.get(role.key) === member
    const fail = (error) => {
      member.error = error
      if (isWanted()) onChange()
    }
    members.set(role.key, member)
    if (needsDecoder(role)) await loan?.granted
    if (isWanted()) member.source = await open(role, { onChange, onError: fail }).catch(fail)
    if (isWanted()) onChange()
    else member.source?.release()
  }

  /** Opens what is new among `roles`, and releases everything else. */
  function keep (roles) {
    for (const [key, { source }] of members) {
      if (roles.some((role) => role.key === key)) continue
      members.delete(key)
      source?.release()
    }
    if (roles.filter(needsDecoder).length > OWN_DECODERS) {
      loan ??= borrowDecoder()
    } else {
      loan?.giveBack()
      loan = null
    }
    roles.forEach((role) => members.has(role.key) || admit(role))
  }

  const errorOf = ({ key }) => members.get(key)?.error
  const sourceOf = (role) => errorOf(role) ? undefined : members.get(role.key)?.source
  const pictureOf = (role) => sourceOf(role)?.picture
  const canShow = (role) => Boolean(errorOf(role) || pictureOf(role))
  return {
    keep,
    errorOf,
    pictureOf,
    canShow,
    cue: (role, cue) => sourceOf(role)?.cue?.(cue),
    isSettled: (role) => canShow(role) && sourceOf(role)?.isSettled?.() !== false
  }
}
