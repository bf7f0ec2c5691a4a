import { useState } from 'react'
import { removeFromGroup } from '../../../api/chats'
import PersonRow from '../../../components/PersonRow'
import IconButton from '../../../components/ui/IconButton'
import IconDisc from '../../../components/ui/IconDisc'
import Row from '../../../components/ui/Row'
import Section from '../../../components/ui/Section'
import Text from '../../../components/ui/Text'
import { useConfirmedChange } from '../../../hooks/useConfirmedChange'
import { formatCount } from '../../../utils/format'
import InviteSheet from './InviteSheet'

const ENCRYPTION_NOTE = 'Messages are encrypted on their way and where they are stored. Sotto’s server holds the keys.'

function RemoveButton ({ chat, member }) {
  const question = { title: `Remove @${member.handle}?`, message: 'They will no longer see this group’s messages or files.', verb: 'Remove' }
  const remove = useConfirmedChange(question, () => removeFromGroup(chat.id, member.id))
  return <IconButton icon='person-remove-outline' size={20} tone='muted' label={`Remove ${member.displayName}`} onPress={remove} />
}

export default function Members ({ chat, myId }) {
  const [isInviting, setInviting] = useState(false)
  const isAdmin = chat.adminId === myId
  const trailingOf = (member) => member.id === chat.adminId
    ? <Text variant='tag' tone='accentText'>Admin</Text>
    : isAdmin && <RemoveButton chat={chat} member={member} />
  const members = [...chat.members].sort((one, other) =>
    (other.id === chat.adminId) - (one.id === chat.adminId) || one.displayName.localeCompare(other.displayName))

  return (
    <Section title={formatCount(members.length, 'member')} note={ENCRYPTION_NOTE}>
      {isAdmin && (
        <Row title='Add people' tone='accentText' leading={<IconDisc icon='person-add' size={40} />} onPress={() => setInviting(true)} />
      )}
      {members.map((member) => (
        <PersonRow key={member.id} user={member} title={member.id === myId ? 'You' : member.displayName} trailing={trailingOf(member)} />
      ))}
      {isInviting && <InviteSheet chat={chat} onClose={() => setInviting(false)} />}
    </Section>
  )
}
