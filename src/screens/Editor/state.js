import { emptyProject } from '@sotto/core/edit/project'
import { resolve } from '@sotto/core/edit/resolve'
import { durationOf } from '@sotto/core/edit/timeline'
import { atom } from 'jotai'
import { store } from '../../state'
import { createClock } from '../../utils/createClock'
import { notifyFailure } from '../../utils/notify'

export const draftIdAtom = atom(null)

export const historyAtom = atom({ past: [], present: emptyProject(), future: [] })

const gestureAtom = atom(null)

/** The project on screen: the last edit, or the one that a gesture is still making. */
export const projectAtom = atom((get) => get(gestureAtom) ?? get(historyAtom).present)

export const editAtom = atom((get) => resolve(get(projectAtom)))

/** `{ list, id }`, where `list` is 'clips', 'effects', 'overlays', 'takes' or 'music'; or null. */
export const selectionAtom = atom(null)

export const sheetAtom = atom(null)

export const clock = createClock(() => durationOf(store.get(projectAtom).clips))

/** Shows an edit while a gesture lasts. `operation` always gets the project from before the gesture. */
export function previewEdit (operation) {
  try {
    store.set(gestureAtom, operation(store.get(historyAtom).present))
    return true
  } catch (error) {
    notifyFailure(error)
    return false
  }
}

/** Ends a gesture as one undo step. */
export function commitEdit () {
  const { past, present } = store.get(historyAtom)
  const edited = store.get(projectAtom)
  if (edited !== present) store.set(historyAtom, { past: [...past, present], present: edited, future: [] })
  store.set(gestureAtom, null)
}

/** Makes an edit. If a rule refuses it, this says why and gives false. */
export function applyEdit (operation) {
  const isAccepted = previewEdit(operation)
  commitEdit()
  return isAccepted
}

export const openSheet = (Sheet, props) => store.set(sheetAtom, { Sheet, props })

export const closeSheet = () => store.set(sheetAtom, null)
