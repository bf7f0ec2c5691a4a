import { useInfiniteQuery } from '@tanstack/react-query'
import { deletedOriginalsQuery } from '../../api/accounts'
import { deletePost } from '../../api/posts'
import PagedRows from '../../components/PagedRows'
import Screen from '../../components/Screen'
import Button from '../../components/ui/Button'
import Row from '../../components/ui/Row'
import { useConfirmedChange } from '../../hooks/useConfirmedChange'
import { formatAge } from '../../utils/format'

const EMPTY = {
  icon: 'shuffle',
  title: 'Nothing to take down',
  message: 'If you delete a post and its remixes stay up, you can still take them down here.'
}
const QUESTION = { title: 'Take down its remixes?', message: 'Every post made from it is deleted, whoever made it.', verb: 'Take down remixes' }

function OriginalRow ({ post: { id, kind, createdAt, deletedAt } }) {
  const takeDown = useConfirmedChange(QUESTION, () => deletePost(id, { withRemixes: true }))
  const postedAt = new Date(createdAt).toLocaleString(undefined, { dateStyle: 'medium' })
  const title = `${kind === 'vibe' ? 'Vibe' : 'Photo'} from ${postedAt}`
  return (
    <Row
      title={title}
      detail={`Deleted ${formatAge(deletedAt)}, still in remixes`}
      trailing={<Button isCompact kind='danger' title='Take down' label={`Take down remixes of the ${title}`} onPress={takeDown} />}
    />
  )
}

export default function DeletedOriginals () {
  const originals = useInfiniteQuery(deletedOriginalsQuery)
  return (
    <Screen title='Deleted posts' isLoading={originals.isFetching}>
      <PagedRows query={originals} empty={EMPTY} renderItem={({ item }) => <OriginalRow post={item} />} />
    </Screen>
  )
}
