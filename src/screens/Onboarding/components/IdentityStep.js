import { accountSchema } from '@sotto/core/identity'
import { useState } from 'react'
import { createAccount, updateMe } from '../../../api/accounts'
import { uploadPicked } from '../../../api/media'
import AvatarPicker from '../../../components/AvatarPicker'
import FormScroll from '../../../components/FormScroll'
import Screen from '../../../components/Screen'
import Button from '../../../components/ui/Button'
import FormField from '../../../components/ui/FormField'
import { SECRET_INPUT } from '../../../consts'
import { useSchemaForm } from '../../../hooks/useSchemaForm'
import { beginSession } from '../../../session'
import { notify, notifyFailure } from '../../../utils/notify'

const saveAvatar = (photo) => uploadPicked(photo, { kind: 'image' })
  .then((avatarKey) => updateMe({ avatarKey }))
  .catch(() => notify('Your photo wasn’t saved. You can add one from your Profile.'))

export default function IdentityStep ({ onBack }) {
  const form = useSchemaForm(accountSchema, { handle: '', displayName: '' })
  const [photo, setPhoto] = useState(null)

  const submit = form.handleSubmit(async (identity) => {
    try {
      await beginSession({ ...await createAccount(identity), isConfirmed: false })
      if (photo) saveAvatar(photo)
    } catch (error) {
      if (error.status === 409) form.setError('handle', { message: error.message }, { shouldFocus: true })
      else notifyFailure(error)
    }
  })

  return (
    <Screen title='Your identity' onBack={onBack}>
      <FormScroll>
        <AvatarPicker picked={photo} onPick={setPhoto} />
        <FormField
          form={form}
          name='handle'
          label='Handle'
          hint='How friends find you. Letters, numbers and _'
          enterKeyHint='next'
          onSubmitEditing={() => form.setFocus('displayName')}
          {...SECRET_INPUT}
        />
        <FormField form={form} name='displayName' label='Name' hint='It doesn’t have to be your real one' onSubmitEditing={submit} />
        <Button title='Continue' isBusy={form.formState.isSubmitting} onPress={submit} />
      </FormScroll>
    </Screen>
  )
}
