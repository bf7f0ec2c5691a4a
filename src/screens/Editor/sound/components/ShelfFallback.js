import { StyleSheet, View } from 'react-native'
import Button from '../../../../components/ui/Button'
import Spinner from '../../../../components/ui/Spinner'
import Text from '../../../../components/ui/Text'
import { messageOf } from '../../../../utils/notify'

/** A list's loading, failed or empty state, small enough for a tool's sheet. */
export default function ShelfFallback ({ query: { data, error, refetch }, title, message }) {
  if (!data && !error) return <Spinner />
  return (
    <View style={styles.fallback}>
      <Text variant='strong' style={styles.centred}>{data ? title : 'Couldn’t load this'}</Text>
      <Text variant='detail' tone='muted' style={styles.centred}>{data ? message : messageOf(error)}</Text>
      {!data && <Button isCompact kind='plain' title='Try again' onPress={() => refetch()} />}
    </View>
  )
}

const styles = StyleSheet.create({
  fallback: { minHeight: 160, alignItems: 'center', justifyContent: 'center', gap: 4, paddingHorizontal: 24 },
  centred: { textAlign: 'center' }
})
