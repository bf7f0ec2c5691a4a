import { StyleSheet, View } from 'react-native'
import Chip from '../../../components/ui/Chip'
import Text from '../../../components/ui/Text'

const MODES = { video: 'Video', photo: 'Photo' }

function duetAdvice ({ partner }, { isBusy }) {
  return partner && !isBusy ? 'Your side is recorded. Recording again replaces it.' : 'The clip plays as you record. Headphones work best.'
}

export default function ModeSwitch ({ camera: { mode, setMode }, recording, duetClip }) {
  if (duetClip) return <View style={styles.bar}><Text variant='detail' tone='muted'>{duetAdvice(duetClip, recording)}</Text></View>
  return (
    <View role='radiogroup' aria-label='Mode' style={styles.bar}>
      {Object.entries(MODES).map(([name, title]) => (
        <Chip key={name} title={title} isSelected={name === mode} disabled={recording.isBusy} onPress={() => setMode(name)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, paddingHorizontal: 8 }
})
