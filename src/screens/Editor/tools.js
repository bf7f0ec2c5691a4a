import { FRAME_MS } from '@sotto/core/edit/format'
import { moveItem } from '@sotto/core/edit/operations/items'
import { canBePhoto, setKind } from '@sotto/core/edit/operations/kind'
import { itemOf } from '@sotto/core/edit/project'
import { slotAt } from '@sotto/core/edit/timeline'
import { clipActions } from './clips/actions'
import AddSheet from './clips/AddSheet'
import TrimSheet from './clips/TrimSheet'
import { lookActions, lookTools } from './looks/tools'
import { soundActions, soundTools } from './sound/tools'
import { applyEdit, clock, openSheet, select } from './state'

const turnInto = (kind) => () => applyEdit((project) => setKind(project, kind)) && clock.seek(0)

const ADD = { id: 'add', label: 'Add', icon: 'add-circle-outline', onPress: () => openSheet(AddSheet) }
const AS_VIBE = { id: 'asVibe', label: 'Make a Vibe', icon: 'film-outline', onPress: turnInto('vibe') }
const AS_PHOTO = { id: 'asPhoto', label: 'Photo post', icon: 'image-outline', onPress: turnInto('photo') }

function vibeTools (project) {
  const editClip = () => select({ list: 'clips', id: slotAt(project.clips, clock.now()).clip.id })
  return [
    { id: 'edit', label: 'Edit', icon: 'cut-outline', onPress: editClip },
    ADD,
    ...canBePhoto(project) ? [AS_PHOTO] : [],
    ...soundTools(project),
    ...lookTools(project)
  ]
}

function timingActions (selection) {
  const nudge = (frames) => () => applyEdit((project) => moveItem(project, selection, frames * FRAME_MS))
  return [
    { id: 'trim', label: 'Trim', icon: 'code-outline', onPress: () => openSheet(TrimSheet, { selection }) },
    { id: 'earlier', label: 'Earlier', icon: 'arrow-back-outline', onPress: nudge(-1) },
    { id: 'later', label: 'Later', icon: 'arrow-forward-outline', onPress: nudge(1) }
  ]
}

/** What the tool row offers. */
export function toolsFor (project, selection) {
  const isPhoto = project.kind === 'photo'
  const item = selection && itemOf(project, selection)
  if (!item) return isPhoto ? [...lookTools(project), AS_VIBE] : vibeTools(project)
  if (selection.list === 'clips') return clipActions(project, item)
  const ownActions = { ...soundActions, ...lookActions }[selection.list](item)
  return isPhoto ? ownActions : [...ownActions, ...timingActions(selection)]
}
