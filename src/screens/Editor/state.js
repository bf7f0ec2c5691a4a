import { historyOf, record, redone, undone } from '@sotto/core/edit/history'
import { emptyProject, itemOf, LANES } from '@sotto/core/edit/project'
import { resolve } from '@sotto/core/edit/resolve'
import { durationOf } from '@sotto/core/edit/timeline'
import { atom } from 'jotai'
import { store } from '../../state'
import { createClock } from '../../utils/createClock'
import { notifyFailure } from '../../utils/notify'

export const draftIdAtom = atom(null)

export const historyAtom = atom(historyOf(emptyProject()))

const gestureAtom = atom(null)

/** The project on screen: the last edit, or the one that a gesture is still making. */
export const projectAtom = atom((get) => get(gestureAtom) ?? get(historyAtom).present)

export const editAtom = atom((get) => resolve(get(projectAtom)))

function atomWhileItemLasts (selectionIn) {
  const valueAtom = atom(null)
  function read (get) {
    const selection = selectionIn(get(valueAtom))
    return selection && !itemOf(get(projectAtom), selection) ? null : get(valueAtom)
  }
  return atom(read, (get, set, value) => set(valueAtom, value))
}

/** `{ list, id }`, where `list` is 'clips', 'effects', 'overlays', 'takes' or 'music'; or null, also once the item is gone. */
export const selectionAtom = atomWhileItemLasts((selection) => selection)

export const select = (selection) => store.set(selectionAtom, selection)

export const durationAtom = atom((get) => durationOf(get(projectAtom).clips))

export const sheetAtom = atomWhileItemLasts((sheet) => sheet?.props?.selection)

export const clock = createClock(() => store.get(durationAtom))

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

const commitAtom = atom(null, (get, set) => {
  set(historyAtom, record(get(historyAtom), get(projectAtom)))
  set(gestureAtom, null)
})

/** Ends a gesture as one undo step. */
export const commitEdit = () => store.set(commitAtom)

/** Makes an edit. If a rule refuses it, this says why and gives false. */
export function applyEdit (operation) {
  const isAccepted = previewEdit(operation)
  commitEdit()
  return isAccepted
}

export const openSheet = (Sheet, props) => store.set(sheetAtom, { Sheet, props })

export const closeSheet = () => store.set(sheetAtom, null)

const outlineOf = (project) => [...['clips', ...LANES].map((list) => project[list].length), Boolean(project.music), project.kind].join()

function travel (step) {
  clock.pause()
  commitEdit()
  const history = store.get(historyAtom)
  const next = step(history)
  // A sheet may be about something that this step takes away.
  if (outlineOf(next.present) !== outlineOf(history.present)) closeSheet()
  store.set(historyAtom, next)
}

export const undo = () => travel(undone)

export const redo = () => travel(redone)
