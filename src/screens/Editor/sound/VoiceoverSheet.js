import { spanOfTake } from '@sotto/core/edit/operations/takes'
import { useAtom, useAtomValue } from 'jotai'
import { useEffect, useEffectEvent, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import PermissionHelp from '../../../components/PermissionHelp'
import Button from '../../../components/ui/Button'
import Chip from '../../../components/ui/Chip'
import Text from '../../../components/ui/Text'
import ToolSheet from '../components/ToolSheet'
import { projectAtom } from '../state'
import LevelMeter from './components/LevelMeter'
import RecordButton from './components/RecordButton'
import TakeStrip from './components/TakeStrip'
import { useVoiceover } from './hooks/useVoiceover'
import { playSpan } from './playSpan'
import { wearsHeadphonesAtom } from './state'

function Headphones () {
  const [isOn, setOn] = useAtom(wearsHeadphonesAtom)
  const icon = isOn ? 'checkbox' : 'square-outline'
  return <Chip role='checkbox' icon={icon} title='Wearing headphones' isSelected={isOn} onPress={() => setOn(!isOn)} />
}

function Status ({ phase, level }) {
  const wearsHeadphones = useAtomValue(wearsHeadphonesAtom)
  const isListening = phase === 'counting' || phase === 'recording'
  const hint = wearsHeadphones ? 'You’ll hear the Vibe while you record.' : 'Other sound is muted while you record.'
  return (
    <View style={styles.status}>
      <Text aria-live='polite' variant={isListening ? 'label' : 'detail'} tone={isListening ? 'text' : 'muted'}>
        {{ counting: 'Get ready', recording: 'Recording' }[phase] ?? hint}
      </Text>
      {isListening && <LevelMeter level={level} />}
    </View>
  )
}

/** With `replacedId` it starts recording over that take at once. */
export default function VoiceoverSheet ({ replacedId }) {
  const project = useAtomValue(projectAtom)
  const [lastId, setLastId] = useState(replacedId)
  const { phase, count, level, plan, record, stop } = useVoiceover(setLastId)
  const last = phase === 'idle' && project.takes.find(({ id }) => id === lastId)

  const begin = useEffectEvent(() => replacedId && record(replacedId))
  useEffect(() => { begin() }, [])

  if (phase === 'denied') {
    return <ToolSheet title='Voiceover'><PermissionHelp subject='microphone' onRetry={() => record(replacedId)} /></ToolSheet>
  }
  return (
    <ToolSheet title='Voiceover' accessory={<Headphones />}>
      <ScrollView contentContainerStyle={styles.booth}>
        <TakeStrip plan={plan} />
        <Status phase={phase} level={level} />
        <View style={styles.controls}>
          {last && <Button isCompact kind='tinted' title='Re-record' style={styles.side} onPress={() => record(last.id)} />}
          <RecordButton phase={phase} count={count} onPress={() => phase === 'idle' ? record() : stop()} />
          {last && <Button isCompact kind='tinted' title='Play take' style={styles.side} onPress={() => playSpan(spanOfTake(project, last))} />}
        </View>
      </ScrollView>
    </ToolSheet>
  )
}

const styles = StyleSheet.create({
  booth: { flexGrow: 1, justifyContent: 'space-evenly', gap: 8, paddingBottom: 4 },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12, paddingHorizontal: 16 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 16, paddingHorizontal: 16 },
  side: { flex: 1 }
})
