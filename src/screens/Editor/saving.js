import { historyOf, isSameProject, reachableAssets } from '@sotto/core/edit/history'
import { emptyProject, withoutUnusedAssets } from '@sotto/core/edit/project'
import { atom } from 'jotai'
import pLimit from 'p-limit'
import { sweepFiles } from '../../drafts/assets'
import { draftPath, readDraft, saveDraft } from '../../drafts/store'
import { sessionAtom, store } from '../../state'
import { applyEdit, clock, closeSheet, commitEdit, draftIdAtom, historyAtom, select } from './state'

/** Why the last edit isn't stored, or null. */
export const saveFailureAtom = atom(null)

const inTurn = pLimit(1)

/*
 * The draft that the Editor holds: `{ id, path, history, stored, isOpen }`. It outlives the screen, so that a take
 * or an import that ends after closing is still saved.
 */
let held = null

const isMine = (draft) => Boolean(draft && store.get(sessionAtom)) && draft.path === draftPath(draft.id)

const storedProject = async (id) => withoutUnusedAssets((await readDraft(id))?.project ?? emptyProject())

async function write (draft) {
  if (!isMine(draft)) return
  // Once closed, the draft may have been changed by the Camera or deleted, and that stands.
  if (!draft.isOpen && !isSameProject(await storedProject(draft.id), draft.stored)) return
  const project = draft.history.present
  if (project !== draft.stored) await saveDraft(draft.id, { project })
  draft.stored = project
  // Whatever a failed sweep leaves, the next one finds.
  sweepFiles(draft.id, () => [...reachableAssets(draft.history), ...Object.values(draft.stored.assets)]).catch(() => {})
}

/** Stores the last edit, and gives whether that worked. After a failure the edit stays in memory, for the next try. */
export async function save () {
  if (!held) return false
  const draft = Object.assign(held, { history: store.get(historyAtom) })
  const failure = await inTurn(write, draft).then(() => null, (error) => error)
  if (draft === held) store.set(saveFailureAtom, failure)
  return !failure
}

store.sub(historyAtom, save)

function startHistory (project) {
  closeSheet()
  select(null)
  store.set(historyAtom, historyOf(project))
}

/** Loads a draft, or an empty one if there is none by that id. If it is open already, a change made elsewhere becomes one undo step. */
export const openDraft = (id) => inTurn(async () => {
  const project = await storedProject(id)
  const isHeld = isMine(held) && held.id === id
  if (isHeld && isSameProject(project, held.stored)) {
    held.isOpen = true
  } else if (isHeld && held.isOpen) {
    held.stored = project
    closeSheet()
    applyEdit(() => project)
  } else {
    commitEdit()
    held = { id, path: draftPath(id), stored: project, isOpen: true }
    store.set(draftIdAtom, id)
    startHistory(project)
    clock.seek(0)
  }
})

/** Ends the undo history, which frees the files that only it needed. */
export function closeDraft (id) {
  if (held?.id !== id) return
  commitEdit()
  held.isOpen = false
  startHistory(store.get(historyAtom).present)
}

export const abandonUnsaved = () => startHistory(held.stored)
