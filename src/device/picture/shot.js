import { FILTERS } from '@sotto/core/edit/filters'
import { NEUTRAL } from '@sotto/core/edit/grade'
import { backgroundColorOf, cover, panesOf } from '@sotto/core/edit/layout'
import { frameOf } from '@sotto/core/edit/project'
import { sceneAt } from '@sotto/core/edit/scene'
import { sourceIdOf } from '@sotto/core/edit/sources'

const AT_REST = { zoom: 1, x: 0, y: 0 }

/** A clip's panes, each with its asset and the time to show of it. A pane keeps its `key` for as long as it keeps its player. */
export function panesAt (project, { slot, playedMs }) {
  const assetOf = (part) => project.assets[sourceIdOf(part)]
  return panesOf(slot.clip, assetOf, frameOf(project)).map(({ part, crop, box }, index) => (
    { key: `${slot.clip.id}/${index}/${sourceIdOf(part)}`, asset: assetOf(part), ms: part.inMs + playedMs, slot, index, crop, box }
  ))
}

function backdropOf (project) {
  if (project.background?.type !== 'image') return null
  const asset = project.assets[project.background.value]
  return { key: `background/${asset.id}`, asset, ...cover(asset, frameOf(project)) }
}

/** Overlays that look alike share one drawing. */
export const withArtKey = (overlay) => ({ ...overlay, key: JSON.stringify([overlay.type, overlay.content, overlay.style]) })

/** All that a stage draws for one frame. Whatever needs a picture has a `key` to find it by. */
export function shotAt (project, edit, frameNumber) {
  const { layers, camera, grade, overlays } = sceneAt(edit, frameNumber)
  return {
    frame: frameOf(project),
    color: backgroundColorOf(edit),
    backdrop: backdropOf(project),
    filter: FILTERS[edit.filter]?.grade ?? NEUTRAL,
    layers: layers.map((layer) => ({ ...layer, panes: panesAt(project, layer) })),
    camera: camera ?? AT_REST,
    grade: grade ?? NEUTRAL,
    overlays: (project.kind === 'photo' ? edit.overlays : overlays).map(withArtKey)
  }
}

export const panesIn = (shot) => shot.layers.flatMap((layer) => layer.panes)
