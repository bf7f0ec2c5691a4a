import fc from 'fast-check'
import { Refusal } from '../../limits.js'
import { anchorAt } from '../anchors.js'
import { EFFECTS } from '../effects.js'
import { FILTERS } from '../filters.js'
import { FITS, LAYOUTS } from '../layout.js'
import { addClip } from '../operations/addClip.js'
import { duplicateClip, moveClip, removeClip, setSpeed, splitClip } from '../operations/clips.js'
import { cutToBeat } from '../operations/cutToBeat.js'
import { changePartner, pairWithAsset, pairWithNext, removePartner, removeSource, separatePartner, swapPartner } from '../operations/duet.js'
import { musicFader, originalFader, voiceFader } from '../operations/faders.js'
import { moveItem, removeItem } from '../operations/items.js'
import { duplicateOverlay, raiseOverlay, setAllTransitions, setBackgroundImage, setEffect, setOverlay } from '../operations/looks.js'
import { setMusic, setSourcesMuted } from '../operations/music.js'
import { addTake, roomForTake } from '../operations/takes.js'
import { trimItem } from '../operations/trim.js'
import { changeItem, emptyProject, LANES } from '../project.js'
import { durationOf } from '../timeline.js'
import { TRANSITIONS } from '../transitions.js'
import { BLINK, idOf, LONG, PHOTO, SPEECH, TRACK, VIBE, VIDEO } from './samples.js'

const FOOTAGE = [VIDEO, BLINK, LONG, VIBE, PHOTO]
const EDGES = ['startMs', 'endMs']

/** Each gives the edited project, or nothing where the Editor wouldn't offer it. */
export const EDITS = {
  add: ({ project, id, pick }) => addClip(project, { id, asset: pick(FOOTAGE) }),
  reorder: ({ project, clip, amount }) => moveClip(project, clip.id, Math.floor(amount * project.clips.length)),
  duplicate: ({ project, clip, id }) => duplicateClip(project, clip.id, id),
  split: ({ project, atMs, id }) => splitClip(project, atMs, id),
  remove: ({ project, clip }) => removeClip(project, clip.id),
  trim: ({ project, clip, pick, byMs }) => trimItem(project, { list: 'clips', id: clip.id }, pick(EDGES), byMs),
  speed: ({ project, clip, amount }) => setSpeed(project, clip.id, 0.5 + Math.round(amount * 50) / 20),
  frame: ({ project, clip, pick, amount }) => changeItem(project, 'clips', clip.id, { fit: pick(FITS), focus: amount }),
  pair: ({ project, clip, pick }) => pairWithAsset(project, clip.id, pick(FOOTAGE)),
  pairWithNext: ({ project, clip }) => clip !== project.clips.at(-1) && pairWithNext(project, clip.id),
  layout: ({ project, duet, pick }) => duet && changePartner(project, duet.id, { layout: pick(Object.keys(LAYOUTS)) }),
  swap: ({ project, duet }) => duet && swapPartner(project, duet.id),
  separate: ({ project, duet, id }) => duet && separatePartner(project, duet.id, id),
  endDuet: ({ project, duet }) => duet && removePartner(project, duet.id),
  removeSource: ({ project }) => removeSource(project, VIBE.id),
  overlay: ({ project, id, pick, atMs }) => setOverlay(project, { id, type: pick(['text', 'sticker']), content: 'שלום 👋' }, atMs),
  copyOverlay: ({ project, id, pick }) => pick(project.overlays) && duplicateOverlay(project, pick(project.overlays).id, id),
  raise: ({ project, pick }) => pick(project.overlays) && raiseOverlay(project, pick(project.overlays).id),
  effect: ({ project, id, pick, atMs }) => setEffect(project, { id, type: pick(Object.keys(EFFECTS)) }, atMs),
  transitions: ({ project, pick }) => setAllTransitions(project, pick(Object.keys(TRANSITIONS))),
  filter: ({ project, pick }) => ({ ...project, filter: pick(Object.keys(FILTERS)) }),
  background: ({ project }) => setBackgroundImage(project, PHOTO),
  cover: ({ project, atMs }) => ({ ...project, cover: anchorAt(project.clips, atMs) }),
  take: ({ project, id, atMs }) => addTake(project, { id, asset: SPEECH, inMs: 300, outMs: 2200, atMs: roomForTake(project, atMs).startMs }),
  music: ({ project, pick }) => setMusic(project, pick([TRACK, TRACK, VIBE, SPEECH])),
  mute: ({ project, clip }) => setSourcesMuted(project, [clip.assetId], !clip.muted),
  cutToBeat: ({ project }) => project.music?.assetId === TRACK.id && cutToBeat(project),
  level ({ project, pick, amount }) {
    const fader = pick([originalFader, musicFader, voiceFader])
    return fader.topIn(project) && fader.setLevel(project, amount * fader.topIn(project))
  },
  moveItem: ({ project, item, byMs }) => item && moveItem(project, item, byMs),
  trimItem: ({ project, item, pick, byMs }) => item && trimItem(project, item, pick(EDGES), byMs),
  removeItem: ({ project, item }) => item && removeItem(project, item)
}

const among = (list, share) => list[Math.floor(share * list.length)]

export const laneItemsOf = (project) => LANES.flatMap((list) => project[list].map(({ id }) => ({ list, id })))

function attempt (project, { name, target, option, amount }, id) {
  try {
    return EDITS[name]({
      project,
      id,
      amount,
      atMs: amount * durationOf(project.clips),
      byMs: (2 * amount - 1) ** 5 * 30_000,
      clip: among(project.clips, target),
      duet: among(project.clips.filter((clip) => clip.partner), target),
      item: among([...laneItemsOf(project), ...project.music ? [{ list: 'music' }] : []], target),
      pick: (list) => among(list, option)
    })
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
  }
}

// An operation that changed its input would corrupt the undo history. Frozen, it throws.
function frozen (value) {
  if (!Object.isFrozen(value)) Object.values(Object.freeze(value)).forEach(frozen)
  return value
}

function play (choices) {
  let after = frozen(emptyProject())
  return choices.map((choice, index) => {
    const [before, name] = [after, after.clips.length ? choice.name : 'add']
    after = frozen(attempt(before, { ...choice, name }, idOf(100 + index)) || before)
    return { name, before, after }
  })
}

const share = fc.noBias(fc.nat(9999)).map((number) => number / 10_000)
const editName = fc.noBias(fc.constantFrom(...Object.keys(EDITS), 'add', 'split', 'trim'))
const choice = fc.record({ name: editName, target: share, option: share, amount: share })

/** Gives `check` the steps, each `{ name, before, after }`, of many editing sessions. They are the same on every run. */
export function forRandomSessions (check) {
  fc.assert(fc.property(fc.array(choice, { maxLength: 120, size: 'max' }), (choices) => check(play(choices))), { seed: 1080, numRuns: 300 })
}
