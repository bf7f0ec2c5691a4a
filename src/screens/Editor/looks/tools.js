import { duplicateOverlay, raiseOverlay } from '@sotto/core/edit/operations/looks'
import { slotsOf } from '@sotto/core/edit/timeline'
import { store } from '../../../state'
import { newId } from '../../../utils/newId'
import { notify } from '../../../utils/notify'
import { applyEdit, clock, openSheet, projectAtom, select } from '../state'
import ArrangeSheet from './ArrangeSheet'
import BackgroundSheet from './BackgroundSheet'
import EffectSheet from './EffectSheet'
import FilterSheet from './FilterSheet'
import StickerSheet from './StickerSheet'
import TextSheet from './TextSheet'
import TransitionSheet from './TransitionSheet'

function open (Sheet, props) {
  clock.pause()
  openSheet(Sheet, props)
}

/** Opens the choices for the cut after a clip. */
export const openTransitions = (clipId) => open(TransitionSheet, { clipId })

export const editText = (id) => open(TextSheet, { id })

export const arrange = (id) => open(ArrangeSheet, { id })

function openNearestCut () {
  const distance = (slot) => Math.abs(slot.endMs - clock.now())
  const [nearest] = slotsOf(store.get(projectAtom).clips).slice(0, -1).sort((one, other) => distance(one) - distance(other))
  if (nearest) openTransitions(nearest.clip.id)
  else notify('A transition goes between two clips. Add a clip, or split this one.')
}

function duplicate (id) {
  const copyId = newId()
  if (applyEdit((project) => duplicateOverlay(project, id, copyId))) select({ list: 'overlays', id: copyId })
}

const STILL_TOOLS = [
  { id: 'text', label: 'Text', icon: 'text-outline', onPress: () => editText(newId()) },
  { id: 'stickers', label: 'Stickers', icon: 'happy-outline', onPress: () => open(StickerSheet) },
  { id: 'filters', label: 'Filters', icon: 'color-filter-outline', onPress: () => open(FilterSheet) }
]

const VIBE_TOOLS = [
  ...STILL_TOOLS,
  { id: 'effects', label: 'Effects', icon: 'sparkles-outline', onPress: () => open(EffectSheet, { id: newId() }) },
  { id: 'transitions', label: 'Transitions', icon: 'swap-horizontal-outline', onPress: openNearestCut },
  { id: 'background', label: 'Background', icon: 'color-fill-outline', onPress: () => open(BackgroundSheet) }
]

export const lookTools = ({ kind }) => kind === 'photo' ? STILL_TOOLS : VIBE_TOOLS

export const lookActions = {
  effects: ({ id }) => [{ id: 'change', label: 'Change', icon: 'sparkles-outline', onPress: () => open(EffectSheet, { id }) }],
  overlays: ({ id, type }) => [
    type === 'text'
      ? { id: 'edit', label: 'Edit', icon: 'pencil-outline', onPress: () => editText(id) }
      : { id: 'change', label: 'Change', icon: 'happy-outline', onPress: () => open(StickerSheet, { id }) },
    { id: 'arrange', label: 'Arrange', icon: 'move-outline', onPress: () => arrange(id) },
    { id: 'duplicate', label: 'Duplicate', icon: 'copy-outline', onPress: () => duplicate(id) },
    { id: 'raise', label: 'To front', icon: 'layers-outline', onPress: () => applyEdit((project) => raiseOverlay(project, id)) }
  ]
}
