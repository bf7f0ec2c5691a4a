import { Platform, Switch } from 'react-native'
import { useTheme } from '../../theme'
import Row from './Row'

export default function ToggleRow ({ title, isOn, onChange, disabled, ...props }) {
  const theme = useTheme()
  const toggle = (
    <Switch
      aria-label={title}
      value={isOn}
      disabled={disabled}
      onValueChange={onChange}
      trackColor={{ false: theme.outline, true: theme.accent }}
      thumbColor={theme.onMedia}
      {...Platform.select({ web: { activeThumbColor: theme.onMedia, style: { height: 24 } } })}
    />
  )
  // The words are a larger target for the same switch, which is the one control that assistive tools meet.
  const wordsAsTarget = { role: 'none', accessible: false, tabIndex: -1, disabled, onPress: () => onChange(!isOn) }
  return <Row title={title} trailing={toggle} {...wordsAsTarget} {...props} />
}
