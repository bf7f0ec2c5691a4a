import { Text as NativeText } from 'react-native'
import { TYPE, useTheme } from '../../theme'

/** `variant` names a step of the type scale and `tone` a colour of the theme. */
export default function Text ({ variant = 'body', tone = 'text', style, ...props }) {
  const theme = useTheme()
  return <NativeText maxFontSizeMultiplier={1.6} style={[TYPE[variant], { color: theme[tone] }, style]} {...props} />
}
