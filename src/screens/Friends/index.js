import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'
import { meQuery } from '../../api/accounts'
import { answerFriendship, endFriendship, friendRequestsQuery, friendsQuery, profileQuery } from '../../api/people'
import { queryClient } from '../../api/queryClient'
import AnswerButtons from '../../components/AnswerButtons'
import ChangeButton from '../../components/ChangeButton'
import CountedTabs from '../../components/CountedTabs'
import HandleForm from '../../components/HandleForm'
import PagedRows from '../../components/PagedRows'
import PersonRow from '../../components/PersonRow'
import Screen from '../../components/Screen'
import { useWhileFocused } from '../../hooks/useWhileFocused'

function renderReceived ({ item: { id, person } }) {
  const answer = (status) => () => answerFriendship(id, status)
  const buttons = <AnswerButtons key={id} subject={`@${person.handle}`} onYes={answer('accepted')} onNo={answer('declined')} />
  return <PersonRow user={person} trailing={buttons} />
}

function renderSent ({ item: { id, person } }) {
  const label = `Cancel request to @${person.handle}`
  return <PersonRow user={person} trailing={<ChangeButton key={id} kind='neutral' title='Cancel' label={label} change={() => endFriendship(id)} />} />
}

const LISTS = {
  friends: {
    options: friendsQuery(),
    renderItem: ({ item }) => <PersonRow user={item} />,
    empty: { icon: 'people-outline', title: 'No friends yet', message: 'Find someone by their handle. Sotto never reads your contacts.' }
  },
  received: {
    options: friendRequestsQuery('received'),
    renderItem: renderReceived,
    empty: { icon: 'person-add-outline', title: 'No requests', message: 'When someone asks to be your friend, you answer here.' }
  },
  sent: {
    options: friendRequestsQuery('sent'),
    renderItem: renderSent,
    empty: { icon: 'paper-plane-outline', title: 'Nothing waiting', message: 'Requests you send stay here until they’re answered.' }
  }
}

async function openProfile (handle) {
  await queryClient.fetchQuery(profileQuery(handle))
  router.push(`/user/${handle}`)
}

export default function Friends () {
  const { friendCount, friendRequestCount } = useQuery(useWhileFocused(meQuery)).data ?? {}
  const [tab, setTab] = useState(friendRequestCount ? 'received' : 'friends')
  const { options, ...list } = LISTS[tab]
  const people = useInfiniteQuery(useWhileFocused(options))
  const tabs = {
    friends: { title: 'Friends', count: friendCount },
    received: { title: 'Requests', count: friendRequestCount },
    sent: { title: 'Sent' }
  }
  return (
    <Screen title='Friends' isLoading={people.isFetching}>
      <HandleForm label='Find someone by handle' verb='Find' onSubmit={openProfile} />
      <CountedTabs tabs={tabs} value={tab} onChange={setTab} />
      <PagedRows key={tab} query={people} {...list} />
    </Screen>
  )
}
