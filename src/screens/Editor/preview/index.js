import { frameOf } from '@sotto/core/edit/project'
import { useAtomValue, useSetAtom } from 'jotai'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Picture from '../../../components/Picture'
import { clock, draftIdAtom, projectAtom } from '../state'
import Guides from './Guides'
import { pictureGestures } from './pictureGestures'
import Selection from './Selection'
import { shownSizesAtom } from './state'

const MARGIN = 4

/** Where the frame lies in the space given, in points. */
function fitted (frame, space) {
  const scale = Math.min((space.width - 2 * MARGIN) / frame.width, (space.height - 2 * MARGIN) / frame.height)
  const [width, height] = [frame.width, frame.height].map((side) => Math.max(1, Math.round(side * scale)))
  return { left: Math.round((space.width - width) / 2), top: Math.round((space.height - height) / 2), width, height }
}

function Fitted ({ project, space }) {
  const draftId = useAtomValue(draftIdAtom)
  const setShownSizes = useSetAtom(shownSizesAtom)
  const { width, height } = frameOf(project)
  const place = useMemo(() => fitted({ width, height }, space), [width, height, space])
  const gesture = useMemo(() => pictureGestures(place), [place])
  const { left, top, ...size } = place
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.fill, { paddingLeft: left, paddingTop: top }]}>
          <Picture label='Preview' draftId={draftId} project={project} clock={clock} size={size} onOverlays={setShownSizes} />
        </View>
      </GestureDetector>
      <Guides place={place} />
      <Selection place={place} space={space} />
    </>
  )
}

export default function Preview () {
  const project = useAtomValue(projectAtom)
  const [space, setSpace] = useState(null)
  const measure = ({ nativeEvent: { layout } }) => setSpace({ width: layout.width, height: layout.height })
  return (
    <View onLayout={measure} style={styles.space}>
      {space && project.clips.length > 0 && <Fitted project={project} space={space} />}
    </View>
  )
}

const styles = StyleSheet.create({
  space: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  fill: { position: 'absolute', inset: 0 }
})
