import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN_WIDTH } from '../../consts'
import { RADIUS, themedStyles } from '../../theme'
import IconButton from './IconButton'
import Text from './Text'

/** A modal card from the bottom edge; mount it to open it. Pass `hasOwnList` when its child scrolls by itself. */
export default function Sheet ({ title, onClose, hasOwnList, children, ...props }) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType='fade' aria-label={title} onRequestClose={onClose} {...props}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <KeyboardAvoidingView behavior='padding' style={[styles.stage, { marginTop: top + 32 }]}>
        <View style={[styles.sheet, hasOwnList && styles.tall, { paddingBottom: bottom + 8 }]}>
          <View style={styles.header}>
            <Text role='heading' aria-level={2} variant='heading' numberOfLines={2} style={styles.tall}>{title}</Text>
            <IconButton icon='close' label='Close' tone='muted' onPress={onClose} />
          </View>
          {hasOwnList ? children : <ScrollView keyboardShouldPersistTaps='handled'>{children}</ScrollView>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = themedStyles((theme) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: theme.backdrop },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
    backgroundColor: theme.raised
  },
  tall: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: 16 }
}))
