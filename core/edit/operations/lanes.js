import { assertWithin, EDIT_LIMITS } from '../../limits.js'
import { anchorAt } from '../anchors.js'
import { changeItem } from '../project.js'

export function addToLane (project, lane, item, atMs) {
  assertWithin(EDIT_LIMITS[lane], project[lane].length + 1)
  return { ...project, [lane]: [...project[lane], { ...item, anchor: anchorAt(project.clips, atMs) }] }
}

export const moveInLane = (project, lane, id, atMs) =>
  changeItem(project, lane, id, { anchor: anchorAt(project.clips, Math.max(0, atMs)) })

export const removeFromLane = (project, lane, id) => ({ ...project, [lane]: project[lane].filter((item) => item.id !== id) })
