import { View } from 'react-native'
import { RADIUS, themedStyles } from '../../theme'
import Icon from './Icon'

export default function IconDisc ({ icon, size = 44 }) {
  const styles = useStyles()
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} tone='accentText' />
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: theme.accentTint }
}))
