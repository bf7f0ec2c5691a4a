import { FlashList } from '@shopify/flash-list'
import { setOverlay } from '@sotto/core/edit/operations/looks'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import QueryFallback from '../../../components/QueryFallback'
import Text from '../../../components/ui/Text'
import Touchable from '../../../components/ui/Touchable'
import { feelTap } from '../../../device/haptics'
import { usePictureKit } from '../../../hooks/usePictureKit'
import { newId } from '../../../utils/newId'
import ToolSheet from '../components/ToolSheet'
import { applyEdit, clock, closeSheet, select } from '../state'
import { useOverlayInView } from './playhead'
import SheetInput from './SheetInput'

function place (content, id = newId()) {
  if (!applyEdit((project) => setOverlay(project, { id, type: 'sticker', content }, clock.now()))) return
  feelTap()
  select({ list: 'overlays', id })
  closeSheet()
}

function StickerGrid ({ kit: { findStickers, StickerIcon }, search, onChoose }) {
  return (
    <FlashList
      data={findStickers(search)}
      numColumns={6}
      keyExtractor={(name) => name}
      keyboardShouldPersistTaps='handled'
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.grid}
      ListEmptyComponent={<Text variant='detail' tone='muted' style={styles.empty}>No sticker matches that. Try “love” or “food”.</Text>}
      renderItem={({ item: name }) => (
        <Touchable label={name} onPress={() => onChoose(name)} style={styles.sticker}><StickerIcon name={name} size={44} /></Touchable>
      )}
    />
  )
}

/** Adds a sticker at the playhead, or changes the one with this `id`. */
export default function StickerSheet ({ id }) {
  const kit = usePictureKit()
  const [search, setSearch] = useState('')
  useOverlayInView(id)
  return (
    <ToolSheet title='Stickers'>
      <SheetInput label='Search stickers' value={search} inputMode='search' autoCapitalize='none' autoCorrect={false} onChangeText={setSearch} />
      {kit.data ? <StickerGrid kit={kit.data} search={search} onChoose={(name) => place(name, id)} /> : <QueryFallback query={kit} />}
    </ToolSheet>
  )
}

const styles = StyleSheet.create({
  empty: { padding: 24, textAlign: 'center' },
  grid: { padding: 8 },
  sticker: { height: 60, alignItems: 'center', justifyContent: 'center' }
})
