import { findHandleSchema } from '@sotto/core/identity'
import { StyleSheet, View } from 'react-native'
import { SECRET_INPUT } from '../consts'
import { useChange } from '../hooks/useChange'
import { useSchemaForm } from '../hooks/useSchemaForm'
import { messageOf } from '../utils/notify'
import Button from './ui/Button'
import FormField from './ui/FormField'

/** Takes a handle as people type it. If `onSubmit` fails, the reason shows under the field. */
export default function HandleForm ({ label, verb, onSubmit }) {
  const form = useSchemaForm(findHandleSchema, { handle: '' })
  const { mutate, isPending } = useChange(onSubmit, {
    onSuccess: () => form.reset(),
    onError: (error) => form.setError('handle', { message: messageOf(error) })
  })
  const submit = form.handleSubmit(({ handle }) => mutate(handle))
  return (
    <View style={styles.form}>
      <FormField form={form} name='handle' label={label} placeholder='@handle' onSubmitEditing={submit} style={styles.field} {...SECRET_INPUT} />
      <Button kind='tinted' title={verb} disabled={isPending} onPress={submit} style={styles.button} />
    </View>
  )
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', alignItems: 'flex-start', gap: 8, padding: 16, paddingBottom: 8 },
  field: { flex: 1 },
  button: { marginTop: 24 }
})
