import { View } from 'react-native'
import Touchable from '../../../components/ui/Touchable'
import { TOUCH_TARGET } from '../../../consts'
import { RADIUS, themedStyles } from '../../../theme'
import { SWATCHES } from '../../../theme/looks'

export default function Swatches ({ value, onChoose, style }) {
  const styles = useStyles()
  return (
    <View role='radiogroup' aria-label='Colour' style={[styles.swatches, style]}>
      {Object.entries(SWATCHES).map(([name, color]) => (
        <Touchable key={name} role='radio' label={name} aria-checked={color === value} onPress={() => onChoose(color)} style={styles.target}>
          <View style={[styles.ring, color === value && styles.selected]}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </View>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  swatches: { flexDirection: 'row' },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 2 },
  ring: { flex: 1, padding: 2, borderWidth: 2, borderRadius: RADIUS.round, borderColor: theme.clear },
  selected: { borderColor: theme.accent },
  swatch: { flex: 1, borderWidth: 1, borderRadius: RADIUS.round, borderColor: theme.outline }
}))
