import { Platform, StyleSheet, View } from 'react-native'
import PagedList from '../../../components/PagedList'
import { usePostMenu } from '../../../components/post/usePostMenu'
import FeedPost from './FeedPost'

// react-native-web snaps only to a scroll view's own children, which in a FlashList are not its rows.
const snapping = (height) => Platform.select({
  web: { overrideProps: { style: { scrollSnapType: 'y mandatory' } } },
  default: { snapToInterval: height, decelerationRate: 'fast', disableIntervalMomentum: true }
})

/** One post a page, with the one in view playing. */
export default function PostPager ({ posts, size: { width, height }, place: { list, index: activeIndex, onScroll }, ...props }) {
  const menu = usePostMenu()
  const renderItem = ({ item, index }) => (
    <View style={[styles.page, { height }]}>
      <FeedPost post={item} isActive={index === activeIndex} shape={width / height} menu={menu} />
    </View>
  )
  return (
    <>
      <PagedList
        ref={list}
        data={posts}
        renderItem={renderItem}
        drawDistance={height}
        onEndReachedThreshold={3}
        onScroll={onScroll}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.pages}
        {...snapping(height)}
        {...props}
      />
      {menu.sheet}
    </>
  )
}

const styles = StyleSheet.create({
  page: { padding: 4, ...Platform.select({ web: { scrollSnapAlign: 'start', scrollSnapStop: 'always' } }) },
  pages: { flexGrow: 1 }
})
