import { moveClip } from '@sotto/core/edit/operations/clips'
import { slotAt, slotOf } from '@sotto/core/edit/timeline'
import { clamp } from '@sotto/core/numbers'
import { atom } from 'jotai'
import { makeMutable } from 'react-native-reanimated'
import { feelTick } from '../../../device/haptics'
import { store } from '../../../state'
import { showEdge } from '../commands'
import { applyEdit, projectAtom, select } from '../state'
import { STRIP_HEIGHT } from './sizes'
import { offsetOf, timeAt } from './view'

/* While a clip is held, all clips shrink to equal cards, so that passing a long one takes no longer than a short one. */

export const CARD_PITCH = STRIP_HEIGHT + 6

/** `{ id, toIndex }` while a clip is held, or null. */
export const heldClipAtom = atom(null)

/** The centres of the held card and of the row's first place, from the playhead. */
export const cardsAt = makeMutable({ heldPx: 0, rowPx: 0 })

export function dragClip (windowX) {
  const { clips } = store.get(projectAtom)
  const { clip: { id }, index: fromIndex } = slotAt(clips, timeAt(windowX))
  const selection = { list: 'clips', id }
  const grabbedPx = offsetOf(windowX)

  function move ({ fingerPx, scrolledPx }) {
    cardsAt.set({ heldPx: grabbedPx + fingerPx, rowPx: grabbedPx - fromIndex * CARD_PITCH - scrolledPx })
    const place = Math.round(fromIndex + (fingerPx + scrolledPx) / CARD_PITCH)
    const toIndex = clamp(place, 0, clips.length - 1)
    if (toIndex !== store.get(heldClipAtom)?.toIndex) {
      feelTick()
      store.set(heldClipAtom, { id, toIndex })
    }
    return place === toIndex
  }

  function end () {
    const { toIndex } = store.get(heldClipAtom)
    store.set(heldClipAtom, null)
    if (toIndex === fromIndex || !slotOf(store.get(projectAtom).clips, id)) return select(selection)
    applyEdit((project) => moveClip(project, id, toIndex))
    showEdge(selection, 'startMs')
  }

  move({ fingerPx: 0, scrolledPx: 0 })
  return { move, end }
}
