import { cutsOffBeat, cutToBeat } from '@sotto/core/edit/operations/cutToBeat'
import { store } from '../../../state'
import { notify } from '../../../utils/notify'
import { applyEdit, projectAtom } from '../state'

export const hasBeats = ({ assets, music }) => assets[music.assetId].beatsMs?.length > 0

function outcomeOf (project) {
  const [cuts, missed] = [project.clips.length - 1, cutsOffBeat(project)]
  if (cuts < 1) return 'There are no cuts yet. Split this clip or add another.'
  return missed ? `Cuts on the beat: ${cuts - missed} of ${cuts}. The rest have no beat within reach.` : 'Every cut is on the beat'
}

export function moveCutsToBeats () {
  applyEdit(cutToBeat)
  notify(outcomeOf(store.get(projectAtom)))
}
