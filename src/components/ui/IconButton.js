import { TOUCH_TARGET } from '../../consts'
import { RADIUS, themedStyles } from '../../theme'
import Badge from './Badge'
import Icon from './Icon'
import Touchable from './Touchable'

export default function IconButton ({ icon, size = 24, tone, badge, isOnMedia, style, ...props }) {
  const styles = useStyles()
  return (
    <Touchable style={[styles.button, isOnMedia && styles.onMedia, style]} {...props}>
      <Icon name={icon} size={size} tone={isOnMedia ? 'onMedia' : tone} />
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  )
}

const useStyles = themedStyles((theme) => ({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  onMedia: { backgroundColor: theme.mediaScrim },
  badge: { position: 'absolute', top: 0, right: 0 }
}))
