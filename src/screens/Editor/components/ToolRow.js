import { useAtomValue } from 'jotai'
import { ScrollView, StyleSheet, View } from 'react-native'
import IconButton from '../../../components/ui/IconButton'
import { TOUCH_TARGET } from '../../../consts'
import { RADIUS, themedStyles } from '../../../theme'
import { deleteSelection } from '../commands'
import { useColumnWidth } from '../hooks/useColumnWidth'
import { historyAtom, select, selectionAtom } from '../state'
import { toolsFor } from '../tools'
import ToolButton from './ToolButton'

const DELETE = { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteSelection }
const DELETE_WIDTH = 56
const TOOL_WIDTH = 64

// Half a tool shows at the edge, which tells that the row scrolls.
const toolWidthIn = (room) => room / (Math.round(room / TOOL_WIDTH - 0.5) + 0.5)

/** The tools, or the selection's actions. */
export default function ToolRow () {
  const styles = useStyles()
  const selection = useAtomValue(selectionAtom)
  const tools = toolsFor(useAtomValue(historyAtom).present, selection)
  const size = { flexGrow: 1, minWidth: toolWidthIn(useColumnWidth() - (selection ? TOUCH_TARGET + DELETE_WIDTH : 0)) }
  return (
    <View role='toolbar' aria-label='Tools' style={styles.row}>
      {selection && <IconButton icon='chevron-back' size={20} label='Deselect' onPress={() => select(null)} style={styles.back} />}
      <ScrollView key={selection?.list} horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tools}>
        {tools.map((tool) => <ToolButton key={tool.id} tool={tool} style={size} />)}
      </ScrollView>
      {selection && <ToolButton tool={DELETE} style={styles.delete} />}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
    backgroundColor: theme.raised
  },
  back: { marginLeft: 4, borderRadius: RADIUS.control, backgroundColor: theme.border },
  tools: { flexGrow: 1 },
  delete: { minWidth: DELETE_WIDTH, borderLeftWidth: StyleSheet.hairlineWidth, borderColor: theme.border }
}))
