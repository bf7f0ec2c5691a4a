import { useQuery } from '@tanstack/react-query'
import { postQuery } from '../../api/posts'
import OfflineBanner from '../../components/OfflineBanner'
import PostPlaceholder from '../../components/post/PostPlaceholder'
import { usePostMenu } from '../../components/post/usePostMenu'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import IconButton from '../../components/ui/IconButton'
import { useWhileFocused } from '../../hooks/useWhileFocused'
import { goBack } from '../../utils/goBack'
import Thread from './components/Thread'

const TITLES = { vibe: 'Vibe', photo: 'Photo' }

export default function Post ({ id }) {
  const query = useQuery(useWhileFocused(postQuery(id)))
  const menu = usePostMenu({ onDeleted: goBack })
  const post = query.data
  if (!post) return <Screen title='Post'><QueryFallback query={query} /></Screen>

  const showMenu = () => menu.showMenu(post)
  return (
    <Screen title={TITLES[post.kind]} right={<IconButton icon='ellipsis-horizontal' label='More' onPress={showMenu} />}>
      <OfflineBanner />
      {post.mediaKey ? <Thread post={post} onMenu={showMenu} /> : <PostPlaceholder post={post} onDelete={() => menu.askToDelete(post)} />}
      {menu.sheet}
    </Screen>
  )
}
