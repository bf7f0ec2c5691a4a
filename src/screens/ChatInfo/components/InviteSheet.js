import { StyleSheet, View } from 'react-native'
import { addToGroup } from '../../../api/chats'
import FriendPicker from '../../../components/FriendPicker'
import Button from '../../../components/ui/Button'
import Sheet from '../../../components/ui/Sheet'
import Text from '../../../components/ui/Text'
import { useChange } from '../../../hooks/useChange'
import { usePickedIds } from '../../../hooks/usePickedIds'
import { messageOf } from '../../../utils/notify'

export default function InviteSheet ({ chat, onClose }) {
  const [ids, toggle] = usePickedIds()
  const add = useChange(() => Promise.all(ids.map((id) => addToGroup(chat.id, id))), { onSuccess: onClose, onError: undefined })
  return (
    <Sheet hasOwnList title='Add people' onClose={onClose}>
      <FriendPicker selectedIds={ids} excludedIds={chat.memberIds} onToggle={toggle} />
      <View style={styles.footer}>
        {add.error
          ? <Text role='alert' variant='detail' tone='danger' style={styles.hint}>{messageOf(add.error)}</Text>
          : <Text variant='detail' tone='muted' style={styles.hint}>New members see messages from now on.</Text>}
        <Button title='Add to group' disabled={!ids.length} isBusy={add.isPending} onPress={() => add.mutate()} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingHorizontal: 16, paddingVertical: 8 },
  hint: { textAlign: 'center' }
})
