import { anchorAt, timeOfAnchor } from '@sotto/core/edit/anchors'
import { frameShownAt, frameStartMs } from '@sotto/core/edit/format'
import { frameCountOf } from '@sotto/core/edit/timeline'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { createClock } from '../utils/createClock'
import Picture from './Picture'
import SliderRow from './ui/SliderRow'

const SIZE = { width: 162, height: 288 }

/** Picks the frame that stands for a Vibe in lists, shown as it will be posted. */
export default function CoverPicker ({ draftId, project, onChange }) {
  const { clips, cover } = project
  const [clock] = useState(() => createClock(() => Infinity))
  const [frame, setFrame] = useState(() => frameShownAt(timeOfAnchor(clips, cover)))
  const chosen = useRef(frame)
  useEffect(() => clock.seek(frameStartMs(frame)), [clock, frame])

  function choose (value) {
    chosen.current = Math.round(value)
    setFrame(chosen.current)
  }

  return (
    <View style={styles.picker}>
      <View style={styles.stage}>
        <Picture label='Cover' draftId={draftId} project={project} clock={clock} size={SIZE} />
      </View>
      <SliderRow
        label='Frame'
        value={frame}
        valueText={`${(frameStartMs(frame) / 1000).toFixed(2)} s`}
        max={frameCountOf(clips) - 1}
        step={1}
        onChange={choose}
        onSettle={() => onChange(anchorAt(clips, frameStartMs(chosen.current)))}
      />
    </View>
  )
}

const styles = StyleSheet.create({ picker: { gap: 12 }, stage: { alignItems: 'center' } })
