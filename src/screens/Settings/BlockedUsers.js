import { useInfiniteQuery } from '@tanstack/react-query'
import { blockedQuery, setBlocked } from '../../api/people'
import ChangeButton from '../../components/ChangeButton'
import PagedRows from '../../components/PagedRows'
import Screen from '../../components/Screen'
import IconDisc from '../../components/ui/IconDisc'
import Row from '../../components/ui/Row'

const EMPTY = { icon: 'ban-outline', title: 'Nobody is blocked', message: 'You can block someone from the menu on their profile.' }

function renderBlocked ({ item: { id, handle } }) {
  const unblock = <ChangeButton key={id} kind='neutral' title='Unblock' label={`Unblock @${handle}`} change={() => setBlocked(id, false)} />
  return <Row title={`@${handle}`} leading={<IconDisc icon='ban-outline' size={40} />} trailing={unblock} />
}

export default function BlockedUsers () {
  const blocked = useInfiniteQuery(blockedQuery)
  return (
    <Screen title='Blocked users' isLoading={blocked.isFetching}>
      <PagedRows query={blocked} empty={EMPTY} renderItem={renderBlocked} />
    </Screen>
  )
}
