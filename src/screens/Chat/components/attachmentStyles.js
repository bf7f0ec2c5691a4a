import { TOUCH_TARGET } from '../../../consts'
import { RADIUS, themedStyles } from '../../../theme'

export const useAttachmentStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8, paddingRight: 16 },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: theme.background
  },
  words: { flexShrink: 1 }
}))
