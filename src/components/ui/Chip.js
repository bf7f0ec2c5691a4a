import { View } from 'react-native'
import { TOUCH_TARGET } from '../../consts'
import { RADIUS, themedStyles } from '../../theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

/** One of a set of choices. Its `role` is 'radio', or 'checkbox' where several can be on. */
export default function Chip ({ title, icon, isSelected, role = 'radio', ...props }) {
  const styles = useStyles()
  const tone = isSelected ? 'accentText' : 'text'
  return (
    <Touchable role={role} label={title} aria-checked={Boolean(isSelected)} style={styles.target} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant='label' tone={tone} numberOfLines={1}>{title}</Text>
      </View>
    </Touchable>
  )
}

const useStyles = themedStyles((theme) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface
  },
  selected: { borderColor: theme.accent, backgroundColor: theme.accentTint }
}))
