import { useState } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import IconButton from '../../../../components/ui/IconButton'
import { RADIUS, themedStyles } from '../../../../theme'

export const STRIP_HEIGHT = 56

/** A strip to drag, between two buttons that do the same. `gestureFor` and `children` are given its width. */
export default function NudgedStrip ({ label, backLabel, forwardLabel, onNudge, gestureFor, disabled, children }) {
  const styles = useStyles()
  const [width, setWidth] = useState(0)
  return (
    <View style={styles.row}>
      <IconButton icon='chevron-back' size={20} label={backLabel} disabled={disabled} onPress={() => onNudge(-1, width)} />
      <GestureDetector gesture={gestureFor(width).enabled(!disabled).minDistance(0).runOnJS(true)}>
        <View role='img' aria-label={label} style={styles.strip} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && children(width)}
        </View>
      </GestureDetector>
      <IconButton icon='chevron-forward' size={20} label={forwardLabel} disabled={disabled} onPress={() => onNudge(1, width)} />
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  strip: { flex: 1, height: STRIP_HEIGHT, overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: theme.background }
}))
