import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import Button from '../../../components/ui/Button'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import { RADIUS, themedStyles } from '../../../theme'

function Notice ({ type, text1, props: { action }, hide }) {
  const styles = useStyles()
  const isError = type === 'error'
  function act () {
    hide()
    action.onPress()
  }
  return (
    <View role='alert' aria-live='polite' style={styles.notice}>
      <Icon name={isError ? 'alert-circle' : 'information-circle'} tone={isError ? 'danger' : 'accent'} />
      <Text variant='detail' style={styles.words}>{text1}</Text>
      {action && <Button isCompact kind='plain' title={action.label} onPress={act} />}
    </View>
  )
}

const draw = (toast) => toast.isVisible ? <Notice {...toast} /> : null
const KINDS = { success: draw, info: draw, error: draw }

// Just under the title bar, so that Back and the screen's main action stay within reach.
const BELOW_TITLE_BAR = 56

export default function Toasts () {
  return <Toast config={KINDS} topOffset={useSafeAreaInsets().top + BELOW_TITLE_BAR} />
}

const useStyles = themedStyles((theme) => ({
  notice: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 12,
    paddingLeft: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.raised,
    boxShadow: theme.shadow
  },
  words: { flex: 1, padding: 12, paddingLeft: 8 }
}))
