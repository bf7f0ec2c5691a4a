import { commentSchema } from '@sotto/core/comment'
import { Platform, StyleSheet, TextInput, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createComment } from '../../api/comments'
import { TOUCH_TARGET } from '../../consts'
import { useChange } from '../../hooks/useChange'
import { useUnsentText } from '../../hooks/useUnsentText'
import { RADIUS, themedStyles, TYPE, useTheme } from '../../theme'
import IconButton from '../ui/IconButton'
import Text from '../ui/Text'

/** Goes last in a Screen, and rides above the keyboard. The text stays until the server has it, also after leaving. */
export default function CommentComposer ({ targetType, targetId, onSent }) {
  const styles = useStyles()
  const theme = useTheme()
  const [text, setText] = useUnsentText(targetId)
  const { success, error } = commentSchema.shape.text.safeParse(text)
  const { mutate, isPending } = useChange(createComment, {
    onSuccess (comment, sent) {
      setText((typed) => typed.startsWith(sent.text) ? typed.slice(sent.text.length) : typed)
      onSent?.()
    }
  })
  const canSend = success && !isPending
  const send = () => mutate({ targetType, targetId, text })
  return (
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} style={styles.composer}>
      {error && text.trim() !== '' && <Text role='alert' variant='detail' tone='danger'>{error.issues[0].message}</Text>}
      <View style={styles.row}>
        <TextInput
          multiline
          {...Platform.select({ web: { rows: 1 } })}
          aria-label='Add a comment'
          placeholder='Add a comment'
          placeholderTextColor={theme.muted}
          selectionColor={theme.accent}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton icon='arrow-up' tone='onAccent' label='Send comment' disabled={!canSend} onPress={send} style={styles.send} />
      </View>
    </KeyboardStickyView>
  )
}

const useStyles = themedStyles((theme) => ({
  composer: {
    gap: 4,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
    backgroundColor: theme.background
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 120,
    padding: 12,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: theme.text,
    borderRadius: RADIUS.control,
    backgroundColor: theme.surface,
    outlineColor: theme.accent,
    ...Platform.select({ web: { fieldSizing: 'content' } })
  },
  send: { backgroundColor: theme.accent }
}))
