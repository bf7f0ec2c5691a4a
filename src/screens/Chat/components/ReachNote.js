import Text from '../../../components/ui/Text'
import { themedStyles } from '../../../theme'
import { partnerIn } from '../../../utils/chatWords'

function noteFor (chat, { handle }) {
  if (!handle) return 'This account was deleted.'
  if (!chat.canSend) return `@${handle} only accepts messages from friends.`
  return `@${handle} can’t reply until you are friends, or you let everyone message you in Settings.`
}

/** Says why messages can't go one way or the other in a direct chat. */
export default function ReachNote ({ chat, myId }) {
  const styles = useStyles()
  if (chat.canSend && chat.canReceive) return null
  return <Text variant='detail' tone='muted' style={styles.note}>{noteFor(chat, partnerIn(chat, myId))}</Text>
}

const useStyles = themedStyles((theme) => ({
  note: { paddingHorizontal: 24, paddingVertical: 16, textAlign: 'center', backgroundColor: theme.surface }
}))
