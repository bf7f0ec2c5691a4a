import { useAtomValue } from 'jotai'
import { ScrollView, StyleSheet } from 'react-native'
import Chip from '../../../components/ui/Chip'
import { projectAtom, select, selectionAtom } from '../state'

/** A photo has no timeline, so this is how to reach a text or sticker that another one covers. */
export default function PhotoLayers () {
  const { overlays } = useAtomValue(projectAtom)
  const selection = useAtomValue(selectionAtom)
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.row} contentContainerStyle={styles.chips}>
      {overlays.map(({ id, type, content }) => (
        <Chip
          key={id}
          title={content}
          icon={type === 'text' ? 'text' : 'happy-outline'}
          isSelected={selection?.id === id}
          onPress={() => select({ list: 'overlays', id })}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, height: 56 },
  chips: { alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  chip: { maxWidth: 160, paddingVertical: 4 }
})
