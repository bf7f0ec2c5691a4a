import { router } from 'expo-router'
import { leaveRoom } from '../../../api/rooms'
import { reportChoice } from '../../../components/reportChoice'
import IconButton from '../../../components/ui/IconButton'
import { shareLink } from '../../../device/shareLink'
import { useConfirmedChange } from '../../../hooks/useConfirmedChange'
import { openMenu } from '../../../utils/dialogs'
import { notifyFailure } from '../../../utils/notify'

export default function RoomMenu ({ room: { id, name, myRole } }) {
  const question = { title: `Leave ${name}?`, message: 'What you added stays in the room, unless you delete it first.', verb: 'Leave room' }
  const leave = useConfirmedChange(question, () => leaveRoom(id))
  const choices = [reportChoice('room', id), myRole && { label: 'Leave', icon: 'exit-outline', isDestructive: true, onPress: leave }]
  return (
    <>
      <IconButton icon='share-outline' label='Share link' onPress={() => shareLink(`/room/${id}`).catch(notifyFailure)} />
      {myRole === 'owner'
        ? <IconButton icon='settings-outline' label='Room settings' onPress={() => router.push(`/room/${id}/settings`)} />
        : <IconButton icon='ellipsis-horizontal' label='Room options' onPress={() => openMenu({ title: name, choices })} />}
    </>
  )
}
