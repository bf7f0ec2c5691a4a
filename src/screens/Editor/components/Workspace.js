import { useIsFocused } from 'expo-router'
import { atom, useAtomValue } from 'jotai'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import QueryFallback from '../../../components/QueryFallback'
import BlankState from '../../../components/ui/BlankState'
import SourceTiles from '../clips/SourceTiles'
import { useDraft } from '../hooks/useDraft'
import { useLostSources } from '../hooks/useLostSources'
import { useShortcuts } from '../hooks/useShortcuts'
import { useSmoothPlayback } from '../hooks/useSmoothPlayback'
import Preview from '../preview'
import PreviewSound from '../sound/PreviewSound'
import { projectAtom } from '../state'
import Bench from './Bench'
import Header, { CloseButton } from './Header'
import Warnings from './Warnings'

const hasClipsAtom = atom((get) => get(projectAtom).clips.length > 0)

function FirstClip () {
  const { assets, music } = useAtomValue(projectAtom)
  const message = music
    ? `The sound of ${assets[music.assetId].name} is ready. Add something to play it over.`
    : 'Mix your own videos and photos with Vibes that you may remix. Nothing leaves this device until you post.'
  return (
    <>
      <BlankState icon='film-outline' title='Add your first clip' message={message} />
      <View style={styles.sources}><SourceTiles /></View>
    </>
  )
}

function OpenDraft ({ draftId }) {
  const isFocused = useIsFocused()
  const hasClips = useAtomValue(hasClipsAtom)
  const lostSources = useLostSources(draftId)
  useShortcuts(isFocused)
  useSmoothPlayback()
  return (
    <KeyboardAvoidingView behavior='padding' style={styles.fill}>
      <Header draftId={draftId} canGoOn={hasClips && !lostSources.length} />
      <Warnings lostSources={lostSources} />
      {hasClips ? <><View style={styles.fill}>{isFocused && <Preview />}</View><Bench /></> : <FirstClip />}
      {isFocused && <PreviewSound />}
    </KeyboardAvoidingView>
  )
}

export default function Workspace ({ draftId }) {
  const draft = useDraft(draftId)
  if (draft.isReady) return <OpenDraft draftId={draftId} />
  return <><CloseButton style={styles.close} /><QueryFallback query={draft} /></>
}

const styles = StyleSheet.create({
  fill: { flex: 1, minHeight: 0 },
  sources: { paddingBottom: 32 },
  close: { margin: 4 }
})
