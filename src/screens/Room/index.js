import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { roomQuery } from '../../api/rooms'
import CountedTabs from '../../components/CountedTabs'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import { useWhileFocused } from '../../hooks/useWhileFocused'
import ClosedDoor from './components/ClosedDoor'
import MediaGrid from './components/MediaGrid'
import RoomHeader from './components/RoomHeader'
import RoomMenu from './components/RoomMenu'
import Thread from './components/Thread'
import { useMediaUpload } from './hooks/useMediaUpload'

// An approval, a removal or a change of permissions shows without leaving the room.
const REFRESH_MS = 5000

const TABS = { media: { title: 'Media' }, comments: { title: 'Comments' } }

function Inside ({ room }) {
  const [tab, setTab] = useState('media')
  const upload = useMediaUpload(room.id)
  const List = tab === 'media' ? MediaGrid : Thread
  const header = (
    <>
      <RoomHeader room={room} upload={upload} />
      <CountedTabs tabs={TABS} value={tab} onChange={setTab} />
    </>
  )
  return <List key={room.myRights.view} room={room} header={header} />
}

export default function Room ({ id }) {
  const query = useQuery(useWhileFocused({ ...roomQuery(id), refetchInterval: REFRESH_MS }))
  const room = query.data
  if (!room) return <Screen title='Room'><QueryFallback query={query} /></Screen>
  return (
    <Screen title='Room' right={<RoomMenu room={room} />}>
      {room.myRights ? <Inside room={room} /> : <ClosedDoor room={room} />}
    </Screen>
  )
}
