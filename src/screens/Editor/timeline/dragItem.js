import { FRAME_MS } from '@sotto/core/edit/format'
import { moveItem } from '@sotto/core/edit/operations/items'
import { trimItem } from '@sotto/core/edit/operations/trim'
import { snapped, snapStopsOf, snapTimesOf } from '@sotto/core/edit/snap'
import { spanOf } from '@sotto/core/edit/spans'
import { atom } from 'jotai'
import { feelTick } from '../../../device/haptics'
import { store } from '../../../state'
import { showEdge } from '../commands'
import { clock, commitEdit, previewEdit, projectAtom, select, selectionAtom } from '../state'
import { endDrag } from './drag'
import { holdView, releaseView, scaleAtom } from './view'

const SNAP_REACH_PX = 8

/** The time that a dragged edge is lined up with, or null. */
export const guideAtom = atom(null)

function showGuide (times, edges) {
  const guideMs = times.find((ms) => edges.some((edgeMs) => Math.abs(edgeMs - ms) <= FRAME_MS / 2)) ?? null
  if (guideMs !== null && store.get(guideAtom) === null) feelTick()
  store.set(guideAtom, guideMs)
}

/** Drags an item's `edge`, or with none the whole item, as one undo step. */
export function dragItem (selection, edge) {
  select(selection)
  const [before, scale, playheadMs] = [store.get(projectAtom), store.get(scaleAtom), clock.now()]
  const origin = spanOf(before, selection)
  const stops = snapStopsOf(before, selection, edge, playheadMs)
  // A clip's start can't leave its cut. So that it follows the finger all the same, the view moves by what was trimmed.
  const isClipStart = selection.list === 'clips' && edge === 'startMs'
  const leadingEdge = edge ?? 'startMs'
  // A key or a second finger can take the handle away, and its gesture would never end.
  const stopWatching = store.sub(selectionAtom, endDrag)

  function move ({ fingerPx, scrolledPx }) {
    const byMs = snapped((fingerPx + scrolledPx) / scale, stops, SNAP_REACH_PX / scale)
    previewEdit((project) => edge ? trimItem(project, selection, edge, byMs) : moveItem(project, selection, byMs))
    const project = store.get(projectAtom)
    const span = spanOf(project, selection)
    const movedMs = isClipStart ? origin.endMs - span.endMs : span[leadingEdge] - origin[leadingEdge]
    const markMs = playheadMs - (isClipStart ? movedMs : 0)
    holdView(markMs + scrolledPx / scale)
    showEdge(selection, leadingEdge)
    showGuide([markMs, ...snapTimesOf(project, selection)], edge && !isClipStart ? [span[edge]] : [span.startMs, span.endMs])
    return Math.abs(movedMs - byMs) <= FRAME_MS
  }

  function end () {
    stopWatching()
    commitEdit()
    store.set(guideAtom, null)
    releaseView()
  }

  return { move, end }
}
