import { useAtomValue } from 'jotai'
import { useEffect, useLayoutEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { themedStyles } from '../../../theme'
import ClipTrack from './ClipTrack'
import { endDrag } from './drag'
import { guideAtom } from './dragItem'
import Lanes from './Lanes'
import Reordering from './Reordering'
import Ruler from './Ruler'
import { Scrolling } from './Scrolling'
import { scrubAndZoom, stopCoasting } from './scrub'
import { CLIPPED } from './sizes'
import { useWheel } from './useWheel'
import { followClock, scaleAtom } from './view'

function SnapGuide () {
  const styles = useStyles()
  const [guideMs, scale] = [useAtomValue(guideAtom), useAtomValue(scaleAtom)]
  return guideMs !== null && <Scrolling><View style={[styles.guide, { left: guideMs * scale }]} /></Scrolling>
}

function letGo () {
  stopCoasting()
  endDrag()
}

/** The edit laid out in time, scrolling under a playhead that stays in the middle. */
export default function Timeline () {
  const styles = useStyles()
  const frame = useRef()
  const [gesture] = useState(scrubAndZoom)
  useLayoutEffect(followClock, [])
  useEffect(() => letGo, [])
  useWheel(frame)
  return (
    <View ref={frame} role='region' aria-label='Timeline' style={styles.timeline}>
      <GestureDetector gesture={gesture} touchAction='pan-y'>
        <View collapsable={false} style={styles.timeline}>
          <Ruler />
          <ClipTrack />
          <Lanes />
          <View style={styles.playhead} />
          <SnapGuide />
          <Reordering />
        </View>
      </GestureDetector>
    </View>
  )
}

const LINE = { position: 'absolute', bottom: 0, width: 2, marginLeft: -1, borderRadius: 1, pointerEvents: 'none' }

const useStyles = themedStyles((theme) => ({
  timeline: { flex: 1, ...CLIPPED },
  playhead: { ...LINE, top: 20, left: '50%', backgroundColor: theme.onMedia, boxShadow: `0 0 2px ${theme.media}` },
  guide: { ...LINE, top: 20, backgroundColor: theme.accent }
}))
