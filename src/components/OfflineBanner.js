import { useAtomValue } from 'jotai'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { isReachableAtom } from '../state'
import { themedStyles } from '../theme'
import Icon from './ui/Icon'
import Text from './ui/Text'

const SLOW_AFTER_MS = 4000

function useIsSlow (isFetching) {
  const [isSlow, setSlow] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setSlow(isFetching), isFetching ? SLOW_AFTER_MS : 0)
    return () => clearTimeout(timer)
  }, [isFetching])
  return isSlow
}

/** Shows while the server is unreachable, or while a refresh (`isFetching`) drags on. */
export default function OfflineBanner ({ isFetching = false }) {
  const styles = useStyles()
  const isReachable = useAtomValue(isReachableAtom)
  const isSlow = useIsSlow(isFetching)
  if (isReachable && !isSlow) return null
  return (
    <View role='status' style={styles.banner}>
      <Icon name='cloud-offline-outline' size={16} tone='background' />
      <Text variant='detail' tone='background' style={styles.words}>
        {isReachable ? 'Slow connection.' : 'You’re offline.'} Showing what’s saved.
      </Text>
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  banner: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, padding: 8, backgroundColor: theme.text },
  words: { flexShrink: 1 }
}))
