import { FlashList } from '@shopify/flash-list'
import { useQuery } from '@tanstack/react-query'
import { StyleSheet } from 'react-native'
import { topicsQuery } from '../../api/topics'
import QueryFallback from '../../components/QueryFallback'
import RoomsButton from '../../components/RoomsButton'
import Screen from '../../components/Screen'
import Text from '../../components/ui/Text'
import { useWhileFocused } from '../../hooks/useWhileFocused'
import TopicTile from './components/TopicTile'

export default function Club () {
  const topics = useQuery(useWhileFocused(topicsQuery))
  const promise = <Text variant='detail' tone='muted' style={styles.promise}>Public posts, newest first. No ads, no tracking.</Text>
  return (
    <Screen isTab title='Club' right={<RoomsButton />} isLoading={topics.isFetching}>
      {topics.data
        ? (
          <FlashList
            data={topics.data}
            numColumns={2}
            contentContainerStyle={styles.grid}
            ListHeaderComponent={promise}
            renderItem={({ item }) => <TopicTile topic={item} />}
          />
          )
        : <QueryFallback query={topics} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  grid: { padding: 8, paddingBottom: 24 },
  promise: { padding: 8, textAlign: 'center' }
})
