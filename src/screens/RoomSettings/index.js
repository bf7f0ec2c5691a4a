import { roomTextSchema } from '@sotto/core/room'
import { useQuery } from '@tanstack/react-query'
import { Redirect, router } from 'expo-router'
import { deleteRoom, roomQuery, updateRoom } from '../../api/rooms'
import FormScroll from '../../components/FormScroll'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import Button from '../../components/ui/Button'
import Row from '../../components/ui/Row'
import Section from '../../components/ui/Section'
import { useChange } from '../../hooks/useChange'
import { useConfirmedChange } from '../../hooks/useConfirmedChange'
import { useDiscardQuestion } from '../../hooks/useDiscardQuestion'
import { useSchemaForm } from '../../hooks/useSchemaForm'
import { askToConfirm } from '../../utils/dialogs'
import RoomFields from './components/RoomFields'
import RoomRules from './components/RoomRules'

const GO_PUBLIC = {
  title: 'Make this room public?',
  message: 'Anyone will be able to join without asking, and whoever joins sees everything already here.',
  verb: 'Make public'
}
const DELETE = {
  title: 'Delete this room?',
  message: 'Its media and comments go for everyone. Posts made to it stay with their authors alone.',
  verb: 'Delete for good'
}

function About ({ room: { id, name, description } }) {
  const form = useSchemaForm(roomTextSchema, { name, description })
  const save = useChange((text) => updateRoom(id, text), { onSuccess: (room, text) => form.reset(text) })
  const { isDirty } = form.formState
  useDiscardQuestion(isDirty)
  return (
    <>
      <RoomFields form={form} />
      {isDirty && <Button title='Save' isBusy={save.isPending} onPress={form.handleSubmit((text) => save.mutate(text))} />}
    </>
  )
}

function SettingsForm ({ room }) {
  const { mutate, isPending, variables } = useChange((change) => updateRoom(room.id, change), { scope: { id: room.id } })
  const remove = useConfirmedChange(DELETE, () => deleteRoom(room.id), { onSuccess: () => router.dismissTo('/rooms') })
  const shown = { ...room, ...(isPending && variables) }
  async function changeRule (change) {
    const opensUp = change.visibility === 'public' && shown.visibility === 'private'
    if (!opensUp || await askToConfirm(GO_PUBLIC)) mutate(change)
  }
  return (
    <FormScroll>
      <About room={room} />
      <RoomRules room={shown} onChange={changeRule} />
      <Section>
        <Row hasChevron icon='people-outline' title='Manage members' onPress={() => router.push(`/room/${room.id}/members`)} />
        <Row icon='trash-outline' title='Delete room' tone='danger' onPress={remove} />
      </Section>
    </FormScroll>
  )
}

export default function RoomSettings ({ id }) {
  const query = useQuery(roomQuery(id))
  const room = query.data
  if (room && !room.myRights?.configure) return <Redirect href={`/room/${id}`} />
  return (
    <Screen title='Room settings' isLoading={query.isFetching}>
      {room ? <SettingsForm room={room} /> : <QueryFallback query={query} />}
    </Screen>
  )
}
