import PagedList from './PagedList'
import PostTile from './PostTile'

const PADDING = { padding: 6 }

export default function PostGrid ({ onPressPost, ...props }) {
  return (
    <PagedList
      numColumns={3}
      contentContainerStyle={PADDING}
      renderItem={({ item }) => <PostTile post={item} onPress={onPressPost} />}
      {...props}
    />
  )
}
