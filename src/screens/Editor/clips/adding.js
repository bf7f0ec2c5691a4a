import { addClip, wholeLengthMs } from '@sotto/core/edit/operations/addClip'
import { pairWithAsset } from '@sotto/core/edit/operations/duet'
import { Refusal } from '@sotto/core/limits'
import { atom } from 'jotai'
import { pickFromLibrary } from '../../../device/library'
import { assetOfPost, dropAssetFile, importAsset } from '../../../drafts/assets'
import { store } from '../../../state'
import { formatCount } from '../../../utils/format'
import { newId } from '../../../utils/newId'
import { messageOf, notify, notifyFailure } from '../../../utils/notify'
import { showEdge, TRIMMED_TO_FIT } from '../commands'
import { applyEdit, closeSheet, draftIdAtom, projectAtom } from '../state'

/* Where `duetId` names a clip, what is added becomes that clip's partner. Otherwise it goes at the end of the timeline. */

const TRIMMED = new Refusal(TRIMMED_TO_FIT)

export const importsLeftAtom = atom(0)

/** Adds as many of the assets as fit, in one undo step, and gives a refusal for all that was left out or cut short. */
function addClips (assets) {
  const before = store.get(projectAtom)
  const refusals = []
  let project = before
  for (const asset of assets) {
    try {
      project = addClip(project, { id: newId(), asset })
    } catch (refusal) {
      refusals.push(refusal)
    }
  }
  applyEdit(() => project)
  const added = project.clips.slice(before.clips.length)
  if (added.length) showEdge({ list: 'clips', id: added[0].id }, 'startMs')
  if (added.some((clip) => clip.outMs < wholeLengthMs(project.assets[clip.assetId]))) refusals.push(TRIMMED)
  return refusals
}

function add (assets, duetId) {
  if (!duetId) return addClips(assets)
  assets.forEach((asset) => applyEdit((project) => pairWithAsset(project, duetId, asset)))
  return []
}

// There is one toast at a time, so everything that went wrong with a choice has to fit in one.
function report (setbacks, total) {
  const failures = setbacks.filter((setback) => setback !== TRIMMED)
  if (!failures.length) return setbacks.length && notify(TRIMMED_TO_FIT)
  const count = total > 1 ? `${failures.length} of ${formatCount(total, 'file')} couldn’t be added. ` : ''
  notifyFailure(new Refusal(count + messageOf(setbacks.includes(TRIMMED) ? TRIMMED : failures[0])))
}

async function importAll (draftId, files) {
  const [assets, failures] = [[], []]
  store.set(importsLeftAtom, (left) => left + files.length)
  for (const file of files) {
    await importAsset(draftId, file).then((asset) => assets.push(asset), (failure) => failures.push(failure))
    store.set(importsLeftAtom, (left) => left - 1)
  }
  return { assets, failures }
}

export async function addFromLibrary (duetId) {
  const draftId = store.get(draftIdAtom)
  const files = await pickFromLibrary({ several: !duetId })
  if (files.length && !duetId) closeSheet()
  const { assets, failures } = await importAll(draftId, files)
  if (store.get(draftIdAtom) === draftId) report([...failures, ...add(assets, duetId)], files.length)
  const leftOut = assets.filter((asset) => !store.get(projectAtom).assets[asset.id])
  await Promise.all(leftOut.map((asset) => dropAssetFile(draftId, asset)))
}

export function addVibe (post, duetId) {
  if (!duetId) closeSheet()
  report(add([assetOfPost(post)], duetId), 1)
}
