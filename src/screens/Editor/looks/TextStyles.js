import { useFonts } from 'expo-font'
import { ScrollView, View } from 'react-native'
import Text from '../../../components/ui/Text'
import Touchable from '../../../components/ui/Touchable'
import { TOUCH_TARGET } from '../../../consts'
import { RADIUS, themedStyles, useTheme } from '../../../theme'
import { TEXT_FONTS } from '../../../theme/looks'
import Swatches from './Swatches'

const FONT_FILES = Object.fromEntries(Object.values(TEXT_FONTS).map(({ family, file }) => [family, file]))

const ALIGNMENTS = {
  left: { label: 'Align left', edge: 'flex-start' },
  center: { label: 'Align centre', edge: 'center' },
  right: { label: 'Align right', edge: 'flex-end' }
}

const PLATES = {
  none: { label: 'No plate', fill: 'clear', ink: 'text' },
  solid: { label: 'Solid plate', fill: 'text', ink: 'background' },
  soft: { label: 'Soft plate', fill: 'media', ink: 'text' }
}

const FontName = ({ label, family, tone }) => <Text tone={tone} numberOfLines={1} style={{ fontFamily: family, lineHeight: 30 }}>{label}</Text>

function AlignmentMark ({ edge, tone }) {
  const backgroundColor = useTheme()[tone]
  return (
    <View style={{ alignItems: edge, gap: 3 }}>
      {[18, 10, 14].map((width) => <View key={width} style={{ width, height: 2, borderRadius: 1, backgroundColor }} />)}
    </View>
  )
}

function PlateMark ({ fill, ink }) {
  return <View style={[useStyles().plate, { backgroundColor: useTheme()[fill] }]}><Text variant='label' tone={ink}>A</Text></View>
}

function Segments ({ label, options, value, onChoose, Mark }) {
  const styles = useStyles()
  return (
    <View role='radiogroup' aria-label={label} style={styles.segments}>
      {Object.entries(options).map(([name, option]) => (
        <Touchable
          key={name}
          role='radio'
          label={option.label}
          aria-checked={name === value}
          onPress={() => onChoose(name)}
          style={[styles.segment, name === value && styles.selected]}
        >
          <Mark {...option} tone={name === value ? 'accentText' : 'text'} />
        </Touchable>
      ))}
    </View>
  )
}

export default function TextStyles ({ value: { font, color, align, plate }, onChange }) {
  const styles = useStyles()
  const setter = (field) => (choice) => onChange({ [field]: choice })
  // A phone measures text once, so the names are laid out afresh when their fonts arrive.
  const [hasFonts] = useFonts(FONT_FILES)
  return (
    <ScrollView keyboardShouldPersistTaps='always' contentContainerStyle={styles.styles}>
      <View style={styles.row}>
        <Segments key={hasFonts} label='Font' options={TEXT_FONTS} value={font} onChoose={setter('font')} Mark={FontName} />
      </View>
      <ScrollView horizontal keyboardShouldPersistTaps='always' showsHorizontalScrollIndicator={false}>
        <Swatches value={color} onChoose={setter('color')} style={styles.swatches} />
      </ScrollView>
      <View style={styles.row}>
        <Segments label='Alignment' options={ALIGNMENTS} value={align} onChoose={setter('align')} Mark={AlignmentMark} />
        <Segments label='Backing plate' options={PLATES} value={plate} onChoose={setter('plate')} Mark={PlateMark} />
      </View>
    </ScrollView>
  )
}

const useStyles = themedStyles((theme) => ({
  styles: { gap: 4, paddingVertical: 8 },
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16 },
  swatches: { paddingHorizontal: 12 },
  segments: { flex: 1, flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: theme.surface },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.clear
  },
  selected: { borderColor: theme.accent, backgroundColor: theme.accentTint },
  plate: { minWidth: 24, minHeight: 24, alignItems: 'center', justifyContent: 'center', borderRadius: 6 }
}))
