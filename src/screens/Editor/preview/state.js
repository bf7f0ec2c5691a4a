import { atom } from 'jotai'
import { projectAtom, selectionAtom } from '../state'

/** The `{ id, width, height }` of each text and sticker in the picture now. */
export const shownSizesAtom = atom([])

/** Those overlays, bottom first, each with its art's `size`. */
export const shownOverlaysAtom = atom((get) => get(shownSizesAtom).flatMap(({ id, ...size }) => {
  const overlay = get(projectAtom).overlays.find((item) => item.id === id)
  return overlay ? { ...overlay, size } : []
}))

export const selectedOverlayAtom = atom((get) => get(shownOverlaysAtom).find(({ id }) => id === get(selectionAtom)?.id))

export const NO_SNAPS = { x: false, y: false, rotation: false }

/** Which parts of the pose being dragged sit on a guide. */
export const snapsAtom = atom(NO_SNAPS)
