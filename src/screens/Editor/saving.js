import { historyOf, reachableAssets } from '@sotto/core/edit/history'
import { emptyProject, withoutUnusedAssets } from '@sotto/core/edit/project'
import { atom } from 'jotai'
import { sweepFiles } from '../../drafts/assets'
import { draftPath, readDraft, saveDraft } from '../../drafts/store'
import { sessionAtom, store } from '../../state'
import { applyEdit, clock, closeSheet, commitEdit, draftIdAtom, historyAtom, select } from './state'

/** Why the last edit isn't stored, or null. */
export const saveFailureAtom = atom(null)

/* The draft that the Editor holds. It outlives the screen, so that a take or an import that ends after closing is still saved. */
let held = null

const isMine = (draft) => Boolean(draft && store.get(sessionAtom)) && draft.path === draftPath(draft.id)

// Whatever a failed sweep leaves, the next one finds.
const sweep = (draft) => sweepFiles(draft.id, () => [...reachableAssets(draft.history), ...Object.values(draft.stored.assets)]).catch(() => {})

async function write (draft) {
  const project = draft.history.present
  if (project === draft.queued) return draft.writing
  draft.queued = project
  draft.writing = saveDraft(draft.id, { project })
  await draft.writing
  draft.stored = project
}

/** Stores the last edit, and gives whether that worked. After a failure the edit stays in memory, for the next try. */
export async function save () {
  const draft = held
  if (!isMine(draft)) return false
  draft.history = store.get(historyAtom)
  const failure = await write(draft).then(() => null, (error) => error)
  if (draft === held) store.set(saveFailureAtom, failure)
  if (failure) draft.queued = null
  else sweep(draft)
  return !failure
}

store.sub(historyAtom, save)

function hold (id, project) {
  held = { id, path: draftPath(id), stored: project, queued: project, isOpen: true }
  closeSheet()
  select(null)
  store.set(draftIdAtom, id)
  store.set(historyAtom, historyOf(project))
  clock.seek(0)
}

/** Loads a draft, or an empty one if there is none by that id. If it is open already, what the Camera added becomes one undo step. */
export async function openDraft (id) {
  const project = withoutUnusedAssets((await readDraft(id))?.project ?? emptyProject())
  const isHeld = isMine(held) && held.id === id
  if (isHeld && store.get(saveFailureAtom)) held.isOpen = true
  else if (isHeld && held.isOpen) applyEdit(() => project)
  else hold(id, project)
}

/** Ends the undo history, which frees the files that only it needed. */
export function closeDraft (id) {
  if (held?.id !== id) return
  held.isOpen = false
  commitEdit()
  store.set(historyAtom, historyOf(store.get(historyAtom).present))
}

export function abandonUnsaved () {
  held.queued = held.stored
  held.writing = null
  store.set(saveFailureAtom, null)
  store.set(historyAtom, historyOf(held.stored))
}
