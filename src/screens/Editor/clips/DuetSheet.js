import { FRAME } from '@sotto/core/edit/format'
import { LAYOUTS } from '@sotto/core/edit/layout'
import { changePartner, pairWithNext, removePartner, separatePartner, swapPartner } from '@sotto/core/edit/operations/duet'
import { slotOf } from '@sotto/core/edit/timeline'
import { useAtomValue } from 'jotai'
import { StyleSheet, View } from 'react-native'
import { newId } from '../../../utils/newId'
import ChoiceTiles from '../components/ChoiceTiles'
import SheetBody from '../components/SheetBody'
import ToolButton from '../components/ToolButton'
import ToolSheet from '../components/ToolSheet'
import { applyEdit, projectAtom } from '../state'
import FramePicture from './FramePicture'
import SourceTiles from './SourceTiles'

const editOf = ({ id }) => (operation, detail) => applyEdit((project) => operation(project, id, detail))

function Pairing ({ clip, next }) {
  const joinNext = next && !next.partner && { label: 'Next clip', icon: 'return-down-back', onPress: () => editOf(clip)(pairWithNext) }
  return (
    <SheetBody hint='Choose what plays along with this clip. The Camera records you while it plays.'>
      <SourceTiles duetId={clip.id} extraChoice={joinNext} />
    </SheetBody>
  )
}

function Arranging ({ clip }) {
  const edit = editOf(clip)
  const layouts = Object.entries(LAYOUTS).map(([layout, { label, areas }]) => ({
    label,
    picture: <FramePicture areas={areas(FRAME)} />,
    isSelected: layout === clip.partner.layout,
    onPress: () => edit(changePartner, { layout })
  }))
  const actions = [
    { label: 'Swap', icon: 'swap-vertical-outline', onPress: () => edit(swapPartner) },
    { label: 'Separate', icon: 'unlink-outline', onPress: () => edit(separatePartner, newId()) },
    { label: 'End duet', icon: 'person-remove-outline', isDestructive: true, onPress: () => edit(removePartner) }
  ]
  return (
    <SheetBody>
      <ChoiceTiles label='Layout' choices={layouts} />
      <View style={styles.actions}>{actions.map((tool) => <ToolButton key={tool.label} tool={tool} style={styles.action} />)}</View>
    </SheetBody>
  )
}

export default function DuetSheet ({ selection }) {
  const { clips } = useAtomValue(projectAtom)
  const { clip, index } = slotOf(clips, selection.id)
  return <ToolSheet title='Duet'>{clip.partner ? <Arranging clip={clip} /> : <Pairing clip={clip} next={clips[index + 1]} />}</ToolSheet>
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8, paddingHorizontal: 16 },
  action: { flex: 1 }
})
