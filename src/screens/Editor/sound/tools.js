import { spanOfTake } from '@sotto/core/edit/operations/takes'
import { store } from '../../../state'
import { openSheet, projectAtom } from '../state'
import { hasBeats, moveCutsToBeats } from './beatCuts'
import MixerSheet from './MixerSheet'
import MusicSheet from './MusicSheet'
import { playSpan } from './playSpan'
import TakeSheet from './TakeSheet'
import VoiceoverSheet from './VoiceoverSheet'

const TOOLS = [
  { id: 'music', label: 'Music', icon: 'musical-notes-outline', onPress: () => openSheet(MusicSheet) },
  { id: 'voiceover', label: 'Voiceover', icon: 'mic-outline', onPress: () => openSheet(VoiceoverSheet) },
  { id: 'mixer', label: 'Mixer', icon: 'options-outline', onPress: () => openSheet(MixerSheet) }
]

export const soundTools = ({ kind, clips }) => kind === 'vibe' && clips.length ? TOOLS : []

export const soundActions = {
  music: () => [
    { id: 'adjust', label: 'Adjust', icon: 'options-outline', onPress: () => openSheet(MusicSheet) },
    hasBeats(store.get(projectAtom)) && { id: 'beat', label: 'Cut to the beat', icon: 'cut-outline', onPress: moveCutsToBeats },
    { id: 'change', label: 'Change', icon: 'swap-horizontal', onPress: () => openSheet(MusicSheet, { isChanging: true }) }
  ].filter(Boolean),

  takes: (take) => [
    { id: 'play', label: 'Play take', icon: 'play-outline', onPress: () => playSpan(spanOfTake(store.get(projectAtom), take)) },
    { id: 'volume', label: 'Volume', icon: 'volume-medium-outline', onPress: () => openSheet(TakeSheet, { id: take.id }) },
    { id: 'rerecord', label: 'Re-record', icon: 'mic-outline', onPress: () => openSheet(VoiceoverSheet, { replacedId: take.id }) }
  ]
}
