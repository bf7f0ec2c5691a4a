import { musicFader } from '@sotto/core/edit/operations/faders'
import { removeItem } from '@sotto/core/edit/operations/items'
import { useAtomValue } from 'jotai'
import { ScrollView, StyleSheet, View } from 'react-native'
import Button from '../../../../components/ui/Button'
import ToolSheet from '../../components/ToolSheet'
import { applyEdit, projectAtom } from '../../state'
import { hasBeats, moveCutsToBeats } from '../beatCuts'
import FaderRow from './FaderRow'
import MusicStart from './MusicStart'

export default function MusicSettings ({ onChange }) {
  const project = useAtomValue(projectAtom)
  const remove = () => applyEdit((before) => removeItem(before, { list: 'music' }))
  const change = <Button isCompact kind='plain' title='Change' label='Change music' onPress={onChange} />
  return (
    <ToolSheet title={project.assets[project.music.assetId].name} accessory={change}>
      <ScrollView contentContainerStyle={styles.settings}>
        <MusicStart />
        <FaderRow label='Volume' fader={musicFader} />
        <View style={styles.actions}>
          {hasBeats(project) && (
            <Button isCompact kind='tinted' icon='cut' title='Cut to the beat' style={styles.action} onPress={moveCutsToBeats} />
          )}
          <Button isCompact kind='plain' icon='trash-outline' title='Remove' label='Remove music' style={styles.action} onPress={remove} />
        </View>
      </ScrollView>
    </ToolSheet>
  )
}

const styles = StyleSheet.create({
  settings: { flexGrow: 1, justifyContent: 'space-evenly', gap: 8, paddingBottom: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 16 },
  action: { flexGrow: 1 }
})
