import { useEffect, useState } from 'react'
import { Animated, Platform, View } from 'react-native'
import { COLUMN_WIDTH } from '../../consts'
import { themedStyles } from '../../theme'

const DASH_WIDTH = 140

export default function LoadingLine () {
  const styles = useStyles()
  const [translateX] = useState(() => new Animated.Value(-DASH_WIDTH))
  useEffect(() => {
    const sweep = Animated.loop(Animated.timing(translateX, { toValue: COLUMN_WIDTH, duration: 1100, useNativeDriver: Platform.OS !== 'web' }))
    sweep.start()
    return sweep.stop
  }, [translateX])
  return (
    <View aria-hidden style={styles.line}>
      <Animated.View style={[styles.dash, { transform: [{ translateX }] }]} />
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  line: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 2, overflow: 'hidden' },
  dash: { width: DASH_WIDTH, height: 2, backgroundColor: theme.accent }
}))
