import { withSpareDecoderNext } from '../spareDecoder'

export const OWN_DECODERS = 3

export const needsDecoder = ({ asset }) => asset?.type === 'video' && asset.canPreview !== false

function borrowDecoder (onGranted) {
  const loan = { isGranted: false }
  const returned = new Promise((resolve) => { loan.giveBack = resolve })
  withSpareDecoderNext(() => {
    loan.isGranted = true
    onGranted()
    return returned
  })
  return loan
}

/**
 * The players, photos and drawings that are open, by their role's key. `open(role, events)` promises
 * `{ picture, release }`; a player adds `cue` and `isSettled`, and its `release` gives a promise if it can't go at once.
 */
export function createCast (open, onChange) {
  let members = new Map()
  let loan = null
  let lingering = 0

  async function start (member) {
    const isWanted = () => members.get(member.role.key) === member
    const fail = (error) => {
      member.error = error
      if (isWanted()) onChange()
    }
    member.isStarted = true
    member.source = await open(member.role, { onChange, onError: fail }).catch(fail)
    if (isWanted()) onChange()
    else dismiss(member)
  }

  function dismiss ({ source }) {
    const leaving = source?.release()
    if (!leaving) return
    lingering++
    leaving.then(() => {
      lingering--
      startWaiting()
    })
  }

  function startWaiting () {
    const all = [...members.values()]
    const players = all.filter(({ role }) => needsDecoder(role))
    if (players.length > OWN_DECODERS) loan ??= borrowDecoder(startWaiting)
    if (players.length + lingering <= OWN_DECODERS) {
      loan?.giveBack()
      loan = null
    }
    let free = OWN_DECODERS + (loan?.isGranted ? 1 : 0) - lingering - players.filter(({ isStarted }) => isStarted).length
    all.filter(({ role, isStarted }) => !isStarted && (!needsDecoder(role) || free-- > 0)).forEach(start)
  }

  /** Opens what is new among `roles`, the most urgent first, and releases everything else. */
  function keep (roles) {
    const before = members
    members = new Map(roles.map((role) => [role.key, before.get(role.key) ?? { role }]))
    before.forEach((member, key) => members.has(key) || dismiss(member))
    startWaiting()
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
