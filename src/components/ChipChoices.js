import { StyleSheet, View } from 'react-native'
import Chip from './ui/Chip'
import Text from './ui/Text'

/** A question with a few short answers. `options` maps each value to its title. */
export default function ChipChoices ({ title, note, options, value, onChange }) {
  return (
    <View>
      <Text variant='label'>{title}</Text>
      <View role='radiogroup' aria-label={title} style={styles.chips}>
        {Object.entries(options).map(([option, name]) => (
          <Chip key={option} title={name} isSelected={option === value} onPress={() => onChange(option)} />
        ))}
      </View>
      {note && <Text variant='detail' tone='muted'>{note}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 4 } })
