import Slider from '@react-native-community/slider'
import { clamp } from '@sotto/core/numbers'
import { StyleSheet, View } from 'react-native'
import { TOUCH_TARGET } from '../../consts'
import { useTheme } from '../../theme'
import IconButton from './IconButton'
import Text from './Text'

/** A slider with buttons that do the same. `onChange` follows the thumb, and `onSettle` comes when it is let go. */
export default function SliderRow ({ label, value, valueText, min = 0, max, step, onChange, onSettle }) {
  const theme = useTheme()
  const nudge = (steps) => () => {
    onChange(clamp(Number((value + steps * step).toFixed(4)), min, max))
    onSettle?.()
  }
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant='label' numberOfLines={1}>{label}</Text>
        <Text variant='caption' tone='muted'>{valueText}</Text>
      </View>
      <IconButton icon='remove' size={20} label={`Decrease ${label}`} disabled={value <= min} onPress={nudge(-1)} />
      <Slider
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * clamp((value - min) / (max - min), 0, 1))}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        minimumTrackTintColor={theme.accent}
        maximumTrackTintColor={theme.outline}
        thumbTintColor={theme.accent}
        onValueChange={onChange}
        onSlidingComplete={() => onSettle?.()}
        style={styles.slider}
      />
      <IconButton icon='add' size={20} label={`Increase ${label}`} disabled={value >= max} onPress={nudge(1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4 },
  words: { width: 72 },
  slider: { flex: 1, height: TOUCH_TARGET }
})
