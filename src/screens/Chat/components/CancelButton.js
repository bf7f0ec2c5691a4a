import IconButton from '../../../components/ui/IconButton'
import { messageOutbox } from '../../../outbox/messages'

/** Takes back an attachment that is on its way. Once it is uploaded, the server may already have passed it on. */
export default function CancelButton ({ entry, ...look }) {
  return <IconButton icon='close' label='Cancel sending' disabled={entry.isUploaded} onPress={() => messageOutbox.remove(entry.id)} {...look} />
}
