import { View } from 'react-native'
import IconDisc from '../../../components/ui/IconDisc'
import Text from '../../../components/ui/Text'
import Tile from '../../../components/ui/Tile'
import { RADIUS, themedStyles } from '../../../theme'

/** A row of large choices: `{ label, icon or picture, onPress }`. With a `label` of its own, it is a set of which one `isSelected`. */
export default function ChoiceTiles ({ label: groupLabel, choices }) {
  const styles = useStyles()
  return (
    <View style={styles.row} {...(groupLabel && { role: 'radiogroup', 'aria-label': groupLabel })}>
      {choices.filter(Boolean).map(({ label, icon, picture, isSelected, onPress }) => (
        <Tile
          key={label}
          label={label}
          onPress={onPress}
          style={[styles.tile, isSelected && styles.selected]}
          {...(groupLabel && { role: 'radio', 'aria-checked': isSelected })}
        >
          {picture ?? <IconDisc icon={icon} size={48} />}
          <Text variant='label' tone={isSelected ? 'accentText' : 'text'} numberOfLines={1} maxFontSizeMultiplier={1.2}>{label}</Text>
        </Tile>
      ))}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: 16 },
  tile: {
    flex: 1,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface
  },
  selected: { borderColor: theme.accent, backgroundColor: theme.accentTint }
}))
