import { ActivityIndicator, StyleSheet } from 'react-native'
import { TOUCH_TARGET } from '../../consts'
import { RADIUS, useTheme } from '../../theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const KINDS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  tinted: { fill: 'accentTint', tone: 'accentText' },
  neutral: { fill: 'surface', tone: 'text' },
  plain: { fill: 'clear', tone: 'accentText' },
  danger: { fill: 'dangerTint', tone: 'danger' }
}

export default function Button ({ title, label = title, icon, kind = 'primary', isCompact, isBusy, disabled, style, ...props }) {
  const theme = useTheme()
  const { fill, tone } = KINDS[kind]
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: theme[fill] }, style]}
      {...props}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={theme[tone]} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={isCompact ? 'label' : 'strong'} tone={tone} style={styles.title}>{title}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.control
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 16 },
  title: { flexShrink: 1, textAlign: 'center' }
})
