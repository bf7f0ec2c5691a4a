import { withoutUnusedAssets } from './project.js'

export const UNDO_STEPS = 200

export const historyOf = (project) => ({ past: [], present: project, future: [] })

// An asset's waveform can be long, so only the parts that an edit replaced are compared.
export const isSameProject = (one, other) =>
  Object.keys(one).every((name) => one[name] === other[name] || JSON.stringify(one[name]) === JSON.stringify(other[name]))

/** The history with one more step. An edit that changes nothing makes none. */
export function record (history, edited) {
  const present = withoutUnusedAssets(edited)
  if (isSameProject(present, history.present)) return history
  return { past: [...history.past, history.present].slice(-UNDO_STEPS), present, future: [] }
}

export function undone (history) {
  const { past, present, future } = history
  return past.length ? { past: past.slice(0, -1), present: past.at(-1), future: [present, ...future] } : history
}

export function redone (history) {
  const { past, present, future } = history
  return future.length ? { past: [...past, present], present: future[0], future: future.slice(1) } : history
}

/** Every asset that undo or redo can bring back, and those in use now. */
export const reachableAssets = ({ past, present, future }) =>
  Object.values(Object.assign({}, ...new Set([...past, present, ...future].map((project) => project.assets))))
