import { newRivalSongs, setSourcesMuted } from '@sotto/core/edit/operations/music'
import { withAsset } from '@sotto/core/edit/project'
import { measureSound } from '../../../device/audioFiles'
import { assetPath } from '../../../drafts/assets'
import { store } from '../../../state'
import { notify } from '../../../utils/notify'
import { applyEdit, historyAtom } from '../state'

/** Changes the last edit without adding an undo step. */
const amend = (operation) => store.set(historyAtom, (history) => ({ ...history, present: operation(history.present) }))

function muteRivals (before, after) {
  const ids = newRivalSongs(before, after)
  if (!ids.length) return
  amend((project) => setSourcesMuted(project, ids, true))
  notify(
    ids.length > 1 ? `Muted ${ids.length} Vibes that have their own music` : `Muted ${after.assets[ids[0]].name}’s Vibe, which has its own music`,
    { label: 'Undo mute', onPress: () => applyEdit((project) => setSourcesMuted(project, ids, false)) }
  )
}

/** Mutes a source as soon as any edit puts its song under the music, whichever of the two came first. */
export function keepToOneSong () {
  let last = store.get(historyAtom)
  return store.sub(historyAtom, () => {
    const [before, after] = [last, store.get(historyAtom)]
    last = after
    if (after.past.at(-1) === before.present) muteRivals(before.present, after.present)
  })
}

/** Measures the waveform of a Vibe whose sound has become the music. */
export async function addPeaks (draftId, asset) {
  const { peaks } = await measureSound(await assetPath(draftId, asset))
  amend((project) => project.assets[asset.id] ? withAsset(project, { ...project.assets[asset.id], peaks }) : project)
}
