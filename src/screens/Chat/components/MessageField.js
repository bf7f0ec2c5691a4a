import { Platform, TextInput } from 'react-native'
import { TOUCH_TARGET } from '../../../consts'
import { themedStyles, TYPE, useTheme } from '../../../theme'

const IS_WEB = Platform.OS === 'web'

export default function MessageField ({ writing: { field, text, change, send } }) {
  const styles = useStyles()
  const theme = useTheme()

  function sendOnEnter (event) {
    const { key, shiftKey, isComposing } = event.nativeEvent
    if (key !== 'Enter' || shiftKey || isComposing) return
    event.preventDefault()
    send()
  }

  return (
    <TextInput
      ref={field}
      multiline
      aria-label='Message'
      placeholder='Message'
      placeholderTextColor={theme.muted}
      selectionColor={theme.accent}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.6}
      value={text}
      onChangeText={change}
      style={styles.field}
      {...IS_WEB && { rows: 1, enterKeyHint: 'send', onKeyPress: sendOnEnter }}
    />
  )
}

const useStyles = themedStyles((theme) => ({
  field: {
    ...TYPE.body,
    ...IS_WEB && { fieldSizing: 'content', outlineStyle: 'none' },
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingVertical: (TOUCH_TARGET - TYPE.body.lineHeight) / 2,
    color: theme.text,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: theme.surface
  }
}))
