import { TextInput } from 'react-native'
import { RADIUS, themedStyles, TYPE, useTheme } from '../../../theme'

/** A field low enough to leave the preview in view above the keyboard. The sheet's title stands for its label. */
export default function SheetInput ({ label, style, ...props }) {
  const styles = useStyles()
  const theme = useTheme()
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={theme.muted}
      selectionColor={theme.accent}
      keyboardAppearance='dark'
      style={[styles.input, style]}
      {...props}
    />
  )
}

const useStyles = themedStyles((theme) => ({
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    flexShrink: 0,
    height: 44,
    marginHorizontal: 16,
    paddingHorizontal: 12,
    paddingVertical: 8,
    color: theme.text,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
    outlineStyle: 'solid',
    outlineWidth: 0
  }
}))
