import { useState } from 'react'
import { removeFromGroup } from '../../../api/chats'
import PersonRow from '../../../components/PersonRow'
import IconButton from '../../../components/ui/IconButton'
import IconDisc from '../../../components/ui/IconDisc'
import Row from '../../../components/ui/Row'
import Section from '../../../components/ui/Section'
import Text from '../../../components/ui/Text'
import { useChange } from '../../../hooks/useChange'
import { askToConfirm } from '../../../utils/dialogs'
import { formatCount } from '../../../utils/format'
import InviteSheet from './InviteSheet'

function RemoveButton ({ chat, member }) {
  const remove = useChange(() => removeFromGroup(chat.id, member.id))
  async function confirm () {
    const message = 'They will no longer see this group’s messages or files.'
    if (await askToConfirm({ title: `Remove @${member.handle}?`, message, verb: 'Remove' })) remove.mutate()
  }
  const label = `Remove ${member.displayName}`
  return <IconButton icon='person-remove-outline' size={20} tone='muted' label={label} disabled={remove.isPending} onPress={confirm} />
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
    <Section title={formatCount(members.length, 'member')}>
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
