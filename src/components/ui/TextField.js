import { countCharacters } from '@sotto/core/text'
import { useState } from 'react'
import { TextInput, View } from 'react-native'
import { RADIUS, themedStyles, TYPE, useTheme } from '../../theme'
import Text from './Text'

function Counter ({ text, limit }) {
  const count = countCharacters(text.trim())
  return <Text variant='caption' tone={count > limit.max ? 'danger' : 'muted'}>{count}/{limit.max}</Text>
}

/** `limit`, one of `TEXT_LIMITS`, adds a counter. */
export default function TextField ({ label, hint, error, limit, value, onBlur, style, ...props }) {
  const styles = useStyles()
  const theme = useTheme()
  const [isFocused, setFocused] = useState(false)
  function blur () {
    setFocused(false)
    onBlur?.()
  }
  return (
    <View style={[styles.field, style]}>
      <View style={styles.top}>
        <Text variant='label'>{label}</Text>
        {limit && <Counter text={value} limit={limit} />}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        placeholderTextColor={theme.muted}
        selectionColor={theme.accent}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        onFocus={() => setFocused(true)}
        onBlur={blur}
        style={[styles.input, props.multiline && styles.multiline, isFocused && styles.focused, error && styles.invalid]}
        {...props}
      />
      {error
        ? <Text role='alert' variant='detail' tone='danger'>{error}</Text>
        : hint && <Text variant='detail' tone='muted'>{hint}</Text>}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  field: { gap: 4 },
  top: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: 48,
    padding: 12,
    color: theme.text,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
    outlineStyle: 'solid',
    outlineWidth: 0
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: theme.accent },
  invalid: { borderColor: theme.danger }
}))
