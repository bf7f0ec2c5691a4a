import { profileSchema } from '@sotto/core/identity'
import { TEXT_LIMITS } from '@sotto/core/limits'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { View } from 'react-native'
import { meQuery, updateMe } from '../../api/accounts'
import { uploadPicked } from '../../api/media'
import AvatarPicker from '../../components/AvatarPicker'
import FormScroll from '../../components/FormScroll'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import Button from '../../components/ui/Button'
import FormField from '../../components/ui/FormField'
import { useChange } from '../../hooks/useChange'
import { useDiscardQuestion } from '../../hooks/useDiscardQuestion'
import { useSchemaForm } from '../../hooks/useSchemaForm'
import { goBack } from '../../utils/goBack'

function ProfileForm ({ me }) {
  const form = useSchemaForm(profileSchema, { displayName: me.displayName, bio: me.bio })
  // Undefined keeps the present photo, and null removes it.
  const [photo, setPhoto] = useState()
  const avatarKey = photo === null ? null : me.avatarKey
  const send = async (fields) => updateMe({ ...fields, avatarKey: photo && await uploadPicked(photo, { kind: 'image' }) })
  const save = useChange(send)
  useDiscardQuestion((form.formState.isDirty || photo !== undefined) && !save.isPending && !save.isSuccess)

  return (
    <FormScroll>
      <View>
        <AvatarPicker user={{ ...me, avatarKey }} picked={photo} onPick={setPhoto} />
        {(photo || avatarKey) && <Button isCompact kind='plain' title='Remove photo' onPress={() => setPhoto(null)} />}
      </View>
      <FormField form={form} name='displayName' label='Name' limit={TEXT_LIMITS.displayName} />
      <FormField multiline form={form} name='bio' label='Bio' hint='Every member can see your profile' limit={TEXT_LIMITS.bio} />
      <Button title='Save' isBusy={save.isPending} onPress={form.handleSubmit((fields) => save.mutate(fields, { onSuccess: goBack }))} />
    </FormScroll>
  )
}

export default function EditProfile () {
  const me = useQuery(meQuery)
  return <Screen title='Edit profile'>{me.data ? <ProfileForm me={me.data} /> : <QueryFallback query={me} />}</Screen>
}
