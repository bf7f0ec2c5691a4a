import { FRAME_MS } from '@sotto/core/edit/format'
import { trimItem } from '@sotto/core/edit/operations/trim'
import { itemOf } from '@sotto/core/edit/project'
import { spanOf } from '@sotto/core/edit/spans'
import { useAtomValue } from 'jotai'
import { View } from 'react-native'
import IconButton from '../../../components/ui/IconButton'
import Text from '../../../components/ui/Text'
import { RADIUS, themedStyles } from '../../../theme'
import { showEdge } from '../commands'
import SheetBody from '../components/SheetBody'
import ToolSheet from '../components/ToolSheet'
import { applyEdit, clock, projectAtom } from '../state'
import { formatPosition, formatSeconds } from '../times'

function EdgeStepper ({ label, ms, selection, edge }) {
  const styles = useStyles()
  const step = (byMs) => () => {
    clock.pause()
    applyEdit((project) => trimItem(project, selection, edge, byMs))
    showEdge(selection, edge)
  }
  return (
    <View style={styles.row}>
      <Text variant='label' style={styles.label}>{label}</Text>
      <IconButton icon='play-back' size={16} tone='muted' label={`${label} a second earlier`} onPress={step(-1000)} />
      <IconButton icon='chevron-back' size={20} label={`${label} a frame earlier`} onPress={step(-FRAME_MS)} />
      <Text variant='strong' maxFontSizeMultiplier={1.2} style={styles.time}>{formatPosition(ms)}</Text>
      <IconButton icon='chevron-forward' size={20} label={`${label} a frame later`} onPress={step(FRAME_MS)} />
      <IconButton icon='play-forward' size={16} tone='muted' label={`${label} a second later`} onPress={step(1000)} />
    </View>
  )
}

/** Does with buttons what the trim handles do. A clip's times are those of its footage, and any other item's are the Vibe's. */
export default function TrimSheet ({ selection }) {
  const project = useAtomValue(projectAtom)
  const { startMs, endMs } = spanOf(project, selection)
  const { inMs, outMs } = selection.list === 'clips' ? itemOf(project, selection) : { inMs: startMs, outMs: endMs }
  return (
    <ToolSheet title='Trim'>
      <SheetBody hint={`It lasts ${formatSeconds(endMs - startMs)}. Step by a frame or by a second.`}>
        <EdgeStepper label='Start' ms={inMs} selection={selection} edge='startMs' />
        <EdgeStepper label='End' ms={outMs} selection={selection} edge='endMs' />
      </SheetBody>
    </ToolSheet>
  )
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 16,
    padding: 4,
    borderRadius: RADIUS.card,
    backgroundColor: theme.surface
  },
  label: { flex: 1, paddingLeft: 12 },
  time: { minWidth: 68, textAlign: 'center', fontVariant: ['tabular-nums'] }
}))
