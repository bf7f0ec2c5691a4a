import { frameShownAt, frameStartMs } from '@sotto/core/edit/format'
import { splitClip } from '@sotto/core/edit/operations/clips'
import { removeItem } from '@sotto/core/edit/operations/items'
import { spanOf } from '@sotto/core/edit/spans'
import { EDIT_LIMITS } from '@sotto/core/limits'
import { router } from 'expo-router'
import { store } from '../../state'
import { newId } from '../../utils/newId'
import { save } from './saving'
import { applyEdit, clock, closeSheet, commitEdit, projectAtom, select, selectionAtom } from './state'

export const TRIMMED_TO_FIT = `${EDIT_LIMITS.durationMs.message}, so the clip was trimmed to fit`

const hasTimeline = ({ kind, clips }) => kind === 'vibe' && clips.length > 0

export function togglePlay () {
  if (clock.isPlaying()) clock.pause()
  else if (hasTimeline(store.get(projectAtom))) clock.play()
}

export function stepFrames (count) {
  if (!hasTimeline(store.get(projectAtom))) return
  clock.pause()
  clock.seek(frameStartMs(frameShownAt(clock.now()) + count))
}

/** Moves the playhead to an item's first frame, or for its 'endMs' to its last. */
export function showEdge (selection, edge) {
  const ms = spanOf(store.get(projectAtom), selection)[edge]
  clock.seek(edge === 'endMs' ? ms - frameStartMs(1) : ms)
}

export function splitAtPlayhead () {
  if (!hasTimeline(store.get(projectAtom))) return
  const id = newId()
  if (applyEdit((project) => splitClip(project, clock.now(), id))) select({ list: 'clips', id })
}

export function deleteSelection () {
  const selection = store.get(selectionAtom)
  if (selection) applyEdit((project) => removeItem(project, selection))
}

/** Opens a screen that reads the stored draft, and so only once that is up to date. */
export async function leaveFor (address) {
  clock.pause()
  closeSheet()
  commitEdit()
  if (await save()) router.navigate(address)
}
