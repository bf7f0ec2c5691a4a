import { StyleSheet, View } from 'react-native'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import { LANE_COLORS } from '../../../theme/lanes'
import { Sticky } from './Scrolling'
import { BAR_HEIGHT, CLIPPED, CORNER } from './sizes'

const NARROWEST_PX = 6
const NARROWEST_LABELLED_PX = 26

/** How anything on a lane looks. With `children`, such as a waveform, the title moves up to leave them room. */
export default function Bar ({ box, color, icon, title, children }) {
  const { ground, ink } = LANE_COLORS[color]
  return (
    <View style={[styles.bar, { width: Math.max(NARROWEST_PX, box.width - 2), backgroundColor: ground }]}>
      {children}
      {box.width >= NARROWEST_LABELLED_PX && (
        <Sticky box={box} style={[styles.label, children && styles.raised]}>
          <Icon name={icon} size={children ? 12 : 14} style={{ color: ink }} />
          <Text variant='tag' numberOfLines={1} maxFontSizeMultiplier={1.2} style={[styles.title, { color: ink }]}>{title}</Text>
        </Sticky>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'center', height: BAR_HEIGHT, ...CLIPPED, borderRadius: CORNER, pointerEvents: 'none' },
  label: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 7, paddingRight: 2 },
  raised: { height: 18 },
  title: { flexShrink: 1 }
})
