import { Platform, StyleSheet, View } from 'react-native'
import PagedList from '../../../components/PagedList'
import { usePostMenu } from '../../../components/post/usePostMenu'
import FeedPost from './FeedPost'

// A browser snaps only to elements that exist, and FlashList's rows come and go, so every page gets an empty marker.
const SnapPoints = ({ count, height }) =>
  Array.from({ length: count }, (_, index) => <View key={index} style={[styles.snapPoint, { top: index * height }]} />)

const snapping = (count, height) => Platform.select({
  web: { overrideProps: { style: { scrollSnapType: 'y mandatory' } }, ListHeaderComponent: <SnapPoints count={count} height={height} /> },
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
        {...snapping(posts.length, height)}
        {...props}
      />
      {menu.sheet}
    </>
  )
}

const styles = StyleSheet.create({
  page: { padding: 4 },
  snapPoint: { position: 'absolute', width: 1, height: 1, scrollSnapAlign: 'start', scrollSnapStop: 'always' },
  pages: { flexGrow: 1 }
})
