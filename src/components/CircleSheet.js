import { circleSchema } from '@sotto/core/circle'
import { TEXT_LIMITS } from '@sotto/core/limits'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { saveCircle } from '../api/people'
import { useChange } from '../hooks/useChange'
import { useSchemaForm } from '../hooks/useSchemaForm'
import { formatCount } from '../utils/format'
import { messageOf } from '../utils/notify'
import FriendPicker from './FriendPicker'
import Button from './ui/Button'
import FormField from './ui/FormField'
import Row from './ui/Row'
import Sheet from './ui/Sheet'
import Text from './ui/Text'

const NEW_CIRCLE = { name: '', memberIds: [] }

// Not `askToConfirm`: iOS shows a second modal only from inside the first.
const DiscardQuestion = ({ onDiscard, onKeep }) => (
  <Sheet title='Discard your changes?' onClose={onKeep}>
    <Row icon='trash-outline' title='Discard' tone='danger' onPress={onDiscard} />
    <Row icon='create-outline' title='Keep editing' onPress={onKeep} />
  </Sheet>
)

/** Edits a `circle`, or makes one if given none. */
export default function CircleSheet ({ circle = NEW_CIRCLE, onSaved, onClose }) {
  const form = useSchemaForm(circleSchema, circle)
  const { field: { value: memberIds, onChange }, fieldState: { error } } = useController({ control: form.control, name: 'memberIds' })
  const [isLeaving, setLeaving] = useState(false)
  const save = useChange((fields) => saveCircle({ id: circle.id, ...fields }), {
    onSuccess: onSaved,
    onError: (failure) => form.setError('memberIds', { message: messageOf(failure) })
  })
  const toggle = ({ id }) => onChange(memberIds.includes(id) ? memberIds.filter((other) => other !== id) : [...memberIds, id])

  return (
    <Sheet hasOwnList title={circle.id ? 'Edit circle' : 'New circle'} onClose={form.formState.isDirty ? () => setLeaving(true) : onClose}>
      <FormField form={form} name='name' label='Circle name' limit={TEXT_LIMITS.circleName} style={styles.padded} />
      <FriendPicker selectedIds={memberIds} onToggle={toggle} />
      <View style={[styles.padded, styles.footer]}>
        <Text role={error ? 'alert' : undefined} variant='detail' tone={error ? 'danger' : 'muted'} style={styles.count}>
          {error?.message ?? `${formatCount(memberIds.length, 'friend')} chosen`}
        </Text>
        <Button title='Save circle' isBusy={save.isPending} onPress={form.handleSubmit((fields) => save.mutate(fields))} />
      </View>
      {isLeaving && <DiscardQuestion onDiscard={onClose} onKeep={() => setLeaving(false)} />}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: 16, paddingVertical: 4 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  count: { flex: 1 }
})
