import { router } from 'expo-router'
import { joinRoom, leaveRoom } from '../../../api/rooms'
import AnswerButtons from '../../../components/AnswerButtons'
import Badge from '../../../components/ui/Badge'
import IconDisc from '../../../components/ui/IconDisc'
import Row from '../../../components/ui/Row'
import { formatCount } from '../../../utils/format'

const STANDINGS = { owner: 'Owner', admin: 'Admin', member: 'Member', invited: 'You’re invited', requested: 'Request sent' }

const detailOf = ({ myRole, myStatus, isFollowed, memberCount }) => [
  STANDINGS[myRole ?? myStatus] ?? (isFollowed && 'Following'),
  memberCount && formatCount(memberCount, 'member')
].filter(Boolean).join(' · ')

export default function RoomRow ({ room }) {
  const { id, name, visibility, myStatus, requestCount } = room
  const open = () => router.push(`/room/${id}`)
  const label = [name, visibility, detailOf(room), requestCount && formatCount(requestCount, 'request')].filter(Boolean).join(', ')
  return (
    <Row
      title={name}
      detail={detailOf(room)}
      label={label}
      leading={<IconDisc icon={visibility === 'private' ? 'lock-closed-outline' : 'globe-outline'} />}
      trailing={myStatus === 'invited'
        ? <AnswerButtons key={id} subject={`invite to ${name}`} onYes={() => joinRoom(id).then(open)} onNo={() => leaveRoom(id)} />
        : <Badge count={requestCount} />}
      onPress={open}
    />
  )
}
