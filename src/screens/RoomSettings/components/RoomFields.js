import { TEXT_LIMITS } from '@sotto/core/limits'
import FormField from '../../../components/ui/FormField'

export default function RoomFields ({ form }) {
  return (
    <>
      <FormField form={form} name='name' label='Room name' limit={TEXT_LIMITS.roomName} />
      <FormField multiline form={form} name='description' label='Description' limit={TEXT_LIMITS.roomDescription} />
    </>
  )
}
