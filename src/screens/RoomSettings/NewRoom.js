import { ROOM_DEFAULTS, roomTextSchema } from '@sotto/core/room'
import { router } from 'expo-router'
import { useState } from 'react'
import { createRoom } from '../../api/rooms'
import FormScroll from '../../components/FormScroll'
import Screen from '../../components/Screen'
import Button from '../../components/ui/Button'
import { useChange } from '../../hooks/useChange'
import { useDiscardQuestion } from '../../hooks/useDiscardQuestion'
import { useSchemaForm } from '../../hooks/useSchemaForm'
import RoomFields from './components/RoomFields'
import RoomRules from './components/RoomRules'

const enter = (room) => router.replace(`/room/${room.id}`)

export default function NewRoom () {
  const form = useSchemaForm(roomTextSchema, { name: '', description: '' })
  const [rules, setRules] = useState(ROOM_DEFAULTS)
  const create = useChange(createRoom)
  const submit = form.handleSubmit((text) => create.mutate({ ...rules, ...text }, { onSuccess: enter }))
  useDiscardQuestion(form.formState.isDirty && !create.isPending && !create.isSuccess)
  return (
    <Screen title='New room'>
      <FormScroll>
        <RoomFields form={form} />
        <RoomRules room={rules} onChange={(change) => setRules({ ...rules, ...change })} />
        <Button title='Create room' isBusy={create.isPending} onPress={submit} />
      </FormScroll>
    </Screen>
  )
}
