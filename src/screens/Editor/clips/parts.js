import { changePartner } from '@sotto/core/edit/operations/duet'
import { changeItem } from '@sotto/core/edit/project'

const PLACES = { side: ['Left', 'Right'], stack: ['Top', 'Bottom'], inset: ['Main', 'Inset'] }

/** What the user calls one half of a duet. Nothing for a clip on its own. */
export const placeOf = (clip, part) => clip.partner && PLACES[clip.partner.layout][part === clip ? 0 : 1]

/** The operation that changes a clip or its partner, whichever `part` is. */
export const changePart = (clip, part, changes) => (project) =>
  part === clip ? changeItem(project, 'clips', clip.id, changes) : changePartner(project, clip.id, changes)
