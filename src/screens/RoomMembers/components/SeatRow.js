import { View } from 'react-native'
import { updateRoomMember } from '../../../api/rooms'
import AnswerButtons from '../../../components/AnswerButtons'
import ChangeButton from '../../../components/ChangeButton'
import PersonRow from '../../../components/PersonRow'
import IconButton from '../../../components/ui/IconButton'
import Text from '../../../components/ui/Text'
import { useChange } from '../../../hooks/useChange'
import { useConfirmedChange } from '../../../hooks/useConfirmedChange'
import { RADIUS, themedStyles } from '../../../theme'
import { openMenu } from '../../../utils/dialogs'

const BADGES = { owner: 'Owner', admin: 'Admin' }

const settingStatus = (seat, status) => () => updateRoomMember(seat, { status })

function MemberRow ({ seat, canSetRole }) {
  const styles = useStyles()
  const { handle, role, canManage } = seat
  const question = { title: `Remove @${handle}?`, message: 'They lose access at once, and need an invite to come back.', verb: 'Remove member' }
  const remove = useConfirmedChange(question, settingStatus(seat, 'removed'))
  const swapRole = useChange((chosen) => updateRoomMember(chosen, { role: chosen.role === 'admin' ? 'member' : 'admin' }))
  const showMenu = () => openMenu({
    title: `@${handle}`,
    choices: [
      canSetRole && { label: role === 'admin' ? 'Remove as admin' : 'Make admin', icon: 'shield-outline', onPress: () => swapRole.mutate(seat) },
      { label: 'Remove from room', icon: 'person-remove-outline', isDestructive: true, onPress: remove }
    ]
  })
  const trailing = (
    <>
      {BADGES[role] && <View style={styles.badge}><Text variant='tag' tone='accentText'>{BADGES[role]}</Text></View>}
      {canManage && <IconButton icon='ellipsis-horizontal' tone='muted' label={`Options for @${handle}`} onPress={showMenu} />}
    </>
  )
  return <PersonRow user={seat} trailing={trailing} onLongPress={canManage ? showMenu : undefined} />
}

export default function SeatRow ({ seat, canSetRole }) {
  if (seat.status === 'active') return <MemberRow seat={seat} canSetRole={canSetRole} />
  const [subject, turnAway] = [`@${seat.handle}`, settingStatus(seat, 'removed')]
  const trailing = seat.status === 'requested'
    ? <AnswerButtons key={seat.id} subject={subject} yes='Approve' no='Deny' onYes={settingStatus(seat, 'active')} onNo={turnAway} />
    : <ChangeButton key={seat.id} kind='neutral' title='Cancel' label={`Cancel invite to ${subject}`} change={turnAway} />
  return <PersonRow user={seat} trailing={trailing} />
}

const useStyles = themedStyles((theme) => ({
  badge: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: RADIUS.round, backgroundColor: theme.accentTint }
}))
