import { slotsOf } from '@sotto/core/edit/timeline'
import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Icon from '../../../components/ui/Icon'
import Touchable from '../../../components/ui/Touchable'
import { themedStyles } from '../../../theme'
import AddSheet from '../clips/AddSheet'
import { openSheet, projectAtom, selectionAtom } from '../state'
import Backdrop from './Backdrop'
import ClipBlock from './ClipBlock'
import CutButton from './CutButton'
import { holdAndDragGesture } from './drag'
import { dragClip } from './dragClip'
import { Scrolling } from './Scrolling'
import { boxOf, STRIP_HEIGHT } from './sizes'
import TrimFrame from './TrimFrame'
import { isInView, viewAtom } from './view'

function AddButton () {
  const styles = useStyles()
  return (
    <Touchable label='Add clips' onPress={() => openSheet(AddSheet)} style={styles.add}>
      <View style={styles.plus}><Icon name='add' tone='background' /></View>
    </Touchable>
  )
}

export default function ClipTrack () {
  const styles = useStyles()
  const { assets, clips } = useAtomValue(projectAtom)
  const [view, selection] = [useAtomValue(viewAtom), useAtomValue(selectionAtom)]
  const [reorder] = useState(() => holdAndDragGesture(dragClip).withTestId('reorder'))
  const slots = slotsOf(clips)
  const shown = slots.filter((slot) => isInView(view, slot))
  const selected = slots.find(({ clip }) => clip.id === selection?.id)
  const cuts = shown.map((slot) => [slot, slots[slot.index + 1]]).filter(([from, to]) => to && from !== selected && to !== selected)
  return (
    <View role='group' aria-label='Clips' style={styles.track}>
      <Backdrop />
      <Scrolling>
        <GestureDetector gesture={reorder}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            {shown.map(({ clip, index, startMs, endMs }) => (
              <ClipBlock key={clip.id} {...{ clip, index, startMs, endMs, assets, view }} isSelected={clip === selected?.clip} />
            ))}
          </View>
        </GestureDetector>
        {cuts.map(([{ clip, index, startMs, endMs }, to]) => (
          <CutButton
            key={clip.id}
            clip={clip}
            index={index}
            left={endMs * view.scale}
            roomPx={Math.min(endMs - startMs, to.endMs - endMs) * view.scale}
          />
        ))}
        {selected && <TrimFrame list='clips' id={selection.id} box={{ ...boxOf(selected, view.scale), top: 0, height: STRIP_HEIGHT }} />}
      </Scrolling>
      {!selected && <AddButton />}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  track: { height: STRIP_HEIGHT, marginBottom: 2 },
  add: { position: 'absolute', right: 0, width: STRIP_HEIGHT, height: STRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  plus: { padding: 5, borderRadius: 8, backgroundColor: theme.text, boxShadow: theme.shadow }
}))
