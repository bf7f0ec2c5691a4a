import { groupDetailsSchema } from '@sotto/core/chat'
import { TEXT_LIMITS } from '@sotto/core/limits'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { createGroup, openDirectChat } from '../../api/chats'
import FriendPicker from '../../components/FriendPicker'
import Screen from '../../components/Screen'
import Button from '../../components/ui/Button'
import FormField from '../../components/ui/FormField'
import Text from '../../components/ui/Text'
import { useChange } from '../../hooks/useChange'
import { usePickedIds } from '../../hooks/usePickedIds'
import { useSchemaForm } from '../../hooks/useSchemaForm'
import { themedStyles } from '../../theme'

const ADD_FRIENDS = { title: 'Add friends', onPress: () => router.push('/friends') }

export default function ChatNew () {
  const styles = useStyles()
  const [memberIds, toggle] = usePickedIds()
  const form = useSchemaForm(groupDetailsSchema, { name: '' })
  const isGroup = memberIds.length > 1
  const create = useChange((details) => isGroup ? createGroup({ ...details, memberIds }) : openDirectChat(memberIds[0]), {
    onSuccess: (chat) => router.replace(`/chat/${chat.id}`)
  })
  const submit = isGroup ? form.handleSubmit((details) => create.mutate(details)) : () => create.mutate()

  return (
    <Screen title='New chat'>
      <KeyboardAvoidingView behavior='padding' style={styles.page}>
        <FriendPicker selectedIds={memberIds} emptyActions={[ADD_FRIENDS]} onToggle={toggle} />
        <View style={styles.footer}>
          {isGroup
            ? <FormField form={form} name='name' label='Group name' limit={TEXT_LIMITS.groupName} enterKeyHint='done' />
            : <Text variant='detail' tone='muted' style={styles.hint}>Pick one friend, or several for a group.</Text>}
          <Button title={isGroup ? 'Create group' : 'Start chat'} disabled={!memberIds.length} isBusy={create.isPending} onPress={submit} />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  )
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, paddingTop: 12 },
  footer: { gap: 12, paddingHorizontal: 16, paddingVertical: 12, borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.border },
  hint: { textAlign: 'center' }
}))
