import { FRAME_MS } from '@sotto/core/edit/format'
import { footageEndMs } from '@sotto/core/edit/operations/addClip'
import { clamp } from '@sotto/core/numbers'
import { useAtomValue } from 'jotai'
import { StyleSheet, View } from 'react-native'
import AssetStill from '../../../components/AssetStill'
import { draftIdAtom } from '../state'
import { rangeOf, STRIP_HEIGHT } from './sizes'

const TILE_PX = STRIP_HEIGHT

/**
 * The frames of a clip or its partner that lie between two distances from the clip's start. Tiles are laid out along
 * the footage, and their times rounded to a power of two, so trimming and zooming mostly reuse the stills at hand.
 */
export default function Filmstrip ({ asset, inMs, msPerPx, fromPx, toPx }) {
  const draftId = useAtomValue(draftIdAtom)
  const trimmedPx = inMs / msPerPx
  const tileMs = TILE_PX * msPerPx
  const gridMs = 2 ** Math.floor(Math.log2(tileMs))
  const timeOf = (tile) => clamp(Math.round((tile + 0.5) * tileMs / gridMs) * gridMs, 0, Math.max(0, footageEndMs(asset) - 2 * FRAME_MS))
  const [first, last] = [fromPx, toPx - 1].map((px) => Math.floor((px + trimmedPx) / TILE_PX))
  return (
    <View style={[styles.strip, { left: first * TILE_PX - trimmedPx }]}>
      {rangeOf(first, last).map((tile) => <AssetStill key={tile} draftId={draftId} asset={asset} ms={timeOf(tile)} style={styles.tile} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row', pointerEvents: 'none' },
  tile: { width: TILE_PX, height: '100%' }
})
