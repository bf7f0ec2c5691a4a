import { FRAME } from '@sotto/core/edit/format'
import { View } from 'react-native'
import { themedStyles } from '../../../theme'

const SCALE = 48 / FRAME.height

/** A tiny frame with one or two `areas` of it filled, to picture a layout. */
export default function FramePicture ({ areas }) {
  const styles = useStyles()
  return (
    <View style={styles.frame}>
      {areas.map(({ x, y, width, height }, index) => (
        <View
          key={index}
          style={[styles.area, index > 0 && styles.partner, { left: x * SCALE, top: y * SCALE, width: width * SCALE, height: height * SCALE }]}
        />
      ))}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  frame: {
    width: FRAME.width * SCALE,
    height: FRAME.height * SCALE,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: theme.media
  },
  area: { position: 'absolute', backgroundColor: theme.muted },
  partner: { backgroundColor: theme.accent }
}))
