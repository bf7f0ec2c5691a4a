import { StyleSheet } from 'react-native'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import Touchable from '../../../components/ui/Touchable'
import { feelTap } from '../../../device/haptics'

export default function ToolButton ({ tool: { label, icon, isDestructive, onPress }, style }) {
  const tone = isDestructive ? 'danger' : 'text'
  function press () {
    feelTap()
    onPress()
  }
  return (
    <Touchable label={label} onPress={press} style={[styles.tool, style]}>
      <Icon name={icon} tone={tone} />
      <Text variant='caption' tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tool: { minWidth: 56, height: 60, alignItems: 'center', justifyContent: 'center', gap: 4, paddingHorizontal: 4 }
})
