import { useMyId } from '../hooks/useMyId'
import { partnerIn } from '../utils/chatWords'
import Avatar from './Avatar'
import IconDisc from './ui/IconDisc'

export default function ChatAvatar ({ chat, size }) {
  const myId = useMyId()
  return chat.type === 'group' ? <IconDisc icon='people' size={size} /> : <Avatar user={partnerIn(chat, myId)} size={size} />
}
