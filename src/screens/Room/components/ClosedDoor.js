import { joinRoom, leaveRoom } from '../../../api/rooms'
import BlankState from '../../../components/ui/BlankState'
import { useChange } from '../../../hooks/useChange'

const DOORS = {
  stranger: { message: 'This room is private.', buttons: [{ title: 'Request to join', call: joinRoom }] },
  invited: {
    message: 'You’re invited to this private room.',
    buttons: [{ title: 'Accept invite', call: joinRoom }, { title: 'Decline', call: leaveRoom }]
  },
  requested: {
    message: 'Request sent. You’re in once it’s approved.',
    buttons: [{ title: 'Cancel request', kind: 'neutral', call: leaveRoom }]
  },
  removed: { message: 'This room is private. You need an invite to join.', buttons: [] }
}

/** All that an outsider gets of a private room. */
export default function ClosedDoor ({ room }) {
  const { mutate, isPending } = useChange((call) => call(room.id))
  const { message, buttons } = DOORS[room.myStatus ?? 'stranger']
  const actions = buttons.map(({ call, ...button }) => ({ ...button, disabled: isPending, onPress: () => mutate(call) }))
  return <BlankState icon='lock-closed-outline' title={room.name} message={message} actions={actions} />
}
