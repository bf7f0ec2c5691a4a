import { keepPreviousData, useInfiniteQuery, useIsFetching, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'
import { meQuery } from '../../api/accounts'
import { roomsQuery } from '../../api/rooms'
import CountedTabs from '../../components/CountedTabs'
import PagedRows from '../../components/PagedRows'
import Screen from '../../components/Screen'
import SearchField from '../../components/SearchField'
import IconButton from '../../components/ui/IconButton'
import Row from '../../components/ui/Row'
import { useWhileFocused } from '../../hooks/useWhileFocused'
import RoomRow from './components/RoomRow'

const ROOM_LINK = /\/room\/([\da-f-]{36})/

const createRoom = () => router.push('/rooms/new')

const NO_INVITES = { icon: 'mail-outline', title: 'No invites', message: 'When someone invites you to a room, you answer here.' }
const NO_MATCH = { icon: 'search-outline', title: 'No public room found', message: 'A private room opens only by an invite or its link.' }

function RoomList ({ filter, empty }) {
  const rooms = useInfiniteQuery(useWhileFocused({ ...roomsQuery(filter), placeholderData: keepPreviousData }))
  return <PagedRows query={rooms} empty={empty} renderItem={({ item }) => <RoomRow room={item} />} />
}

function Discover () {
  const [search, setSearch] = useState('')
  const linkedId = search.match(ROOM_LINK)?.[1]
  return (
    <>
      <SearchField label='Search public rooms' placeholder='A name, or paste a room’s link' onSearch={setSearch} />
      {linkedId
        ? <Row hasChevron icon='link' title='Open this room' onPress={() => router.push(`/room/${linkedId}`)} />
        : <RoomList filter={{ search }} empty={NO_MATCH} />}
    </>
  )
}

export default function Rooms () {
  const inviteCount = useQuery(useWhileFocused(meQuery)).data?.roomInviteCount
  const [tab, setTab] = useState(inviteCount ? 'invites' : 'mine')
  const isLoading = useIsFetching({ queryKey: ['rooms'] }) > 0
  const tabs = { mine: { title: 'Mine' }, invites: { title: 'Invites', count: inviteCount }, discover: { title: 'Discover' } }
  const noRooms = {
    icon: 'people-circle-outline',
    title: 'No rooms yet',
    message: 'A room is a shared place for photos, videos and talk.',
    actions: [{ title: 'Create a room', onPress: createRoom }, { title: 'Find public rooms', onPress: () => setTab('discover') }]
  }
  return (
    <Screen title='Rooms' right={<IconButton icon='add' label='Create room' onPress={createRoom} />} isLoading={isLoading}>
      <CountedTabs tabs={tabs} value={tab} onChange={setTab} />
      {tab === 'mine' && <RoomList empty={noRooms} />}
      {tab === 'invites' && <RoomList filter={{ only: 'invited' }} empty={NO_INVITES} />}
      {tab === 'discover' && <Discover />}
    </Screen>
  )
}
