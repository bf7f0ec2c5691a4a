import { TEXT_LIMITS } from '@sotto/core/limits'
import { postChangesSchema } from '@sotto/core/post'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { changeCachedPost, updatePost } from '../../api/posts'
import { useSchemaForm } from '../../hooks/useSchemaForm'
import { messageOf } from '../../utils/notify'
import Button from '../ui/Button'
import FormField from '../ui/FormField'
import Sheet from '../ui/Sheet'
import Text from '../ui/Text'
import InteractionToggles from './InteractionToggles'

export default function EditPostSheet ({ post: { id, kind, caption, allowRemix, allowComments }, onClose }) {
  const form = useSchemaForm(postChangesSchema, { caption, allowRemix, allowComments })
  const { isDirty } = form.formState
  const [isLeaving, setLeaving] = useState(false)
  const saving = useMutation({ mutationFn: async (changes) => changeCachedPost(id, await updatePost(id, changes)), onSuccess: onClose })
  const save = form.handleSubmit((changes) => saving.mutate(changes), () => setLeaving(false))
  return (
    <Sheet title={isLeaving ? 'Save your changes?' : 'Edit post'} onClose={() => isDirty ? setLeaving(!isLeaving) : onClose()}>
      <View style={styles.form}>
        {!isLeaving && <FormField multiline form={form} name='caption' label='Caption' limit={TEXT_LIMITS.caption} />}
        {!isLeaving && <InteractionToggles form={form} kind={kind} />}
        {saving.error && <Text role='alert' variant='detail' tone='danger'>{messageOf(saving.error)}</Text>}
        <Button title='Save changes' isBusy={saving.isPending} onPress={save} />
        {isLeaving && <Button kind='danger' title='Discard changes' onPress={onClose} />}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({ form: { gap: 12, paddingHorizontal: 16, paddingBottom: 8 } })
