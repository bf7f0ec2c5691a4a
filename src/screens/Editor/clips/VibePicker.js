import { useInfiniteQuery } from '@tanstack/react-query'
import { StyleSheet, View } from 'react-native'
import { remixableQuery } from '../../../api/remixable'
import PostGrid from '../../../components/PostGrid'
import PostTile from '../../../components/PostTile'
import Sheet from '../../../components/ui/Sheet'
import Text from '../../../components/ui/Text'

const EMPTY = { icon: 'shuffle', title: 'Nothing to remix yet', message: 'Vibes show up here when their makers allow remixing.' }

export default function VibePicker ({ onPick, onClose }) {
  const drawPost = ({ item }) => (
    <View>
      <PostTile post={item} onPress={onPick} />
      <Text aria-hidden variant='tag' tone='muted' numberOfLines={1} style={styles.author}>@{item.author.handle}</Text>
    </View>
  )
  return (
    <Sheet hasOwnList title='Vibes you can remix' onClose={onClose}>
      <PostGrid query={useInfiniteQuery(remixableQuery)} empty={EMPTY} renderItem={drawPost} />
    </Sheet>
  )
}

const styles = StyleSheet.create({ author: { paddingHorizontal: 8, paddingBottom: 8 } })
