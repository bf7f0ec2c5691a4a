import { useAtomValue } from 'jotai'
import { View } from 'react-native'
import { themedStyles } from '../../../theme'
import { snapsAtom } from './state'

/** The frame's centre lines, shown while a dragged text or sticker sits on them. */
export default function Guides ({ place }) {
  const styles = useStyles()
  const snaps = useAtomValue(snapsAtom)
  return (
    <View style={[styles.guides, place]}>
      {snaps.x && <View style={[styles.line, styles.upright]} />}
      {snaps.y && <View style={[styles.line, styles.level]} />}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  guides: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  line: { position: 'absolute', backgroundColor: theme.accent },
  upright: { width: 1, height: '100%' },
  level: { width: '100%', height: 1 }
}))
