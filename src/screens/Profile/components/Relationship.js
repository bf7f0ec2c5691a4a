import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { openDirectChat } from '../../../api/chats'
import { answerFriendship, askFriendship, endFriendship } from '../../../api/people'
import ChangeButton from '../../../components/ChangeButton'
import Button from '../../../components/ui/Button'
import { useConfirmedChange } from '../../../hooks/useConfirmedChange'

function FriendsButton ({ user: { handle, friendship } }) {
  const question = {
    title: `Remove @${handle} as a friend?`,
    message: 'You’ll stop seeing each other’s Friends posts, and leave each other’s circles.',
    verb: 'Remove friend'
  }
  const remove = useConfirmedChange(question, () => endFriendship(friendship.id))
  return <Button isCompact kind='neutral' icon='checkmark' title='Friends' onPress={remove} style={styles.action} />
}

function FriendshipButtons ({ user }) {
  const { id, friendship } = user
  if (!friendship) return <ChangeButton icon='person-add-outline' title='Add friend' change={() => askFriendship(id)} style={styles.action} />
  if (friendship.status === 'accepted') return <FriendsButton user={user} />
  if (friendship.requesterId !== id) {
    return <ChangeButton kind='neutral' title='Cancel request' change={() => endFriendship(friendship.id)} style={styles.action} />
  }
  return (
    <>
      <ChangeButton title='Accept friend' change={() => answerFriendship(friendship.id, 'accepted')} style={styles.action} />
      <ChangeButton kind='neutral' title='Decline' change={() => answerFriendship(friendship.id, 'declined')} style={styles.action} />
    </>
  )
}

export default function Relationship ({ user }) {
  const openChat = async () => router.push(`/chat/${(await openDirectChat(user.id)).id}`)
  return (
    <View style={styles.row}>
      <FriendshipButtons user={user} />
      {user.canMessage && <ChangeButton kind='tinted' icon='chatbubble-outline' title='Message' change={openChat} style={styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, flexBasis: '40%' }
})
