import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { Redirect } from 'expo-router'
import { useState } from 'react'
import { inviteToRoom, roomMembersQuery, roomQuery } from '../../api/rooms'
import CountedTabs from '../../components/CountedTabs'
import HandleForm from '../../components/HandleForm'
import PagedRows from '../../components/PagedRows'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import { useWhileFocused } from '../../hooks/useWhileFocused'
import SeatRow from './components/SeatRow'

const EMPTY = {
  active: { icon: 'people-outline', title: 'No members to show' },
  requested: { icon: 'hand-right-outline', title: 'No requests', message: 'People who open a private room’s link can ask to join.' },
  invited: { icon: 'mail-outline', title: 'No open invites', message: 'Invite someone by their handle above.' }
}

function Seats ({ room }) {
  const [status, setStatus] = useState(room.requestCount ? 'requested' : 'active')
  const seats = useInfiniteQuery(useWhileFocused(roomMembersQuery(room.id, status)))
  const tabs = {
    active: { title: 'Members', count: room.memberCount },
    requested: { title: 'Requests', count: room.requestCount },
    invited: { title: 'Invited', count: room.inviteCount }
  }
  const invite = async (handle) => setStatus((await inviteToRoom(room.id, handle)).status)
  return (
    <>
      {room.myRights.moderate && (
        <>
          <HandleForm label='Invite by handle' verb='Invite' onSubmit={invite} />
          <CountedTabs tabs={tabs} value={status} onChange={setStatus} />
        </>
      )}
      <PagedRows
        key={status}
        query={seats}
        empty={EMPTY[status]}
        renderItem={({ item }) => <SeatRow seat={item} canSetRole={room.myRights.configure} />}
      />
    </>
  )
}

export default function RoomMembers ({ id }) {
  const query = useQuery(useWhileFocused(roomQuery(id)))
  const room = query.data
  if (room && !room.myRole) return <Redirect href={`/room/${id}`} />
  return <Screen title='Members' isLoading={query.isFetching}>{room ? <Seats room={room} /> : <QueryFallback query={query} />}</Screen>
}
