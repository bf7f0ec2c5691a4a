import { View } from 'react-native'
import { RADIUS, themedStyles } from '../theme'
import MediaImage from './MediaImage'
import Text from './ui/Text'

export default function Avatar ({ user, size = 40 }) {
  const styles = useStyles()
  const shape = { width: size, height: size }
  const [initial] = user.displayName.match(/[\p{L}\p{N}]/u) ?? user.handle ?? '?'
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {user.avatarKey
        ? <MediaImage mediaKey={user.avatarKey} style={shape} />
        : (
          <Text variant='strong' tone='accentText' allowFontScaling={false} style={{ fontSize: size * 0.42, lineHeight: size }}>
            {initial.toUpperCase()}
          </Text>
          )}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  avatar: { alignItems: 'center', overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: theme.accentTint }
}))
