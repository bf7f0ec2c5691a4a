import { musicFader, originalFader, voiceFader } from '@sotto/core/edit/operations/faders'
import { useAtomValue } from 'jotai'
import { ScrollView, StyleSheet, View } from 'react-native'
import Button from '../../../components/ui/Button'
import Text from '../../../components/ui/Text'
import ToggleRow from '../../../components/ui/ToggleRow'
import { TOUCH_TARGET } from '../../../consts'
import ToolSheet from '../components/ToolSheet'
import { applyEdit, openSheet, projectAtom } from '../state'
import FaderRow from './components/FaderRow'
import MusicSheet from './MusicSheet'
import VoiceoverSheet from './VoiceoverSheet'

const CHANNELS = [
  { label: 'Original', fader: originalFader, absence: 'These clips have no sound' },
  { label: 'Music', fader: musicFader, absence: 'None yet', offer: 'Add music', Sheet: MusicSheet },
  { label: 'Voice', fader: voiceFader, absence: 'None yet', offer: 'Add a voiceover', Sheet: VoiceoverSheet }
]

function EmptyChannel ({ label, absence, offer, Sheet }) {
  return (
    <View style={styles.empty}>
      <View>
        <Text variant='label'>{label}</Text>
        <Text variant='caption' tone='muted'>{absence}</Text>
      </View>
      {offer && <Button isCompact kind='plain' title={offer} onPress={() => openSheet(Sheet)} />}
    </View>
  )
}

export default function MixerSheet () {
  const project = useAtomValue(projectAtom)
  return (
    <ToolSheet title='Mixer'>
      <ScrollView contentContainerStyle={styles.channels}>
        {CHANNELS.map((channel) => {
          const Channel = channel.fader.topIn(project) ? FaderRow : EmptyChannel
          return <Channel key={channel.label} {...channel} />
        })}
        <ToggleRow
          title='Ducking'
          detail='Lowers other sound while you speak'
          isOn={project.ducking}
          onChange={(ducking) => applyEdit((before) => ({ ...before, ducking }))}
        />
      </ScrollView>
    </ToolSheet>
  )
}

const styles = StyleSheet.create({
  channels: { flexGrow: 1, justifyContent: 'space-evenly' },
  empty: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingLeft: 16 }
})
