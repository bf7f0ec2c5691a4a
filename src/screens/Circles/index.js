import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { circlesQuery, deleteCircle } from '../../api/people'
import CircleSheet from '../../components/CircleSheet'
import PagedRows from '../../components/PagedRows'
import Screen from '../../components/Screen'
import IconButton from '../../components/ui/IconButton'
import IconDisc from '../../components/ui/IconDisc'
import Row from '../../components/ui/Row'
import { useConfirmedChange } from '../../hooks/useConfirmedChange'
import { openMenu } from '../../utils/dialogs'
import { formatCount } from '../../utils/format'

const NEW = {}

function CircleRow ({ circle: { id, name, memberIds }, onEdit }) {
  const question = { title: `Delete ${name}?`, message: 'Only you will see what you posted to it.', verb: 'Delete circle' }
  const remove = useConfirmedChange(question, () => deleteCircle(id))
  const showMenu = () => openMenu({
    title: name,
    choices: [
      { label: 'Edit', icon: 'create-outline', onPress: onEdit },
      { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: remove }
    ]
  })
  return (
    <Row
      title={name}
      detail={formatCount(memberIds.length, 'friend')}
      leading={<IconDisc icon='disc-outline' />}
      trailing={<IconButton icon='ellipsis-horizontal' tone='muted' label={`Options for ${name}`} onPress={showMenu} />}
      onPress={onEdit}
      onLongPress={showMenu}
    />
  )
}

export default function Circles () {
  const circles = useInfiniteQuery(circlesQuery)
  const [editing, setEditing] = useState(null)
  const [create, close] = [() => setEditing(NEW), () => setEditing(null)]
  const empty = {
    icon: 'disc-outline',
    title: 'No circles yet',
    message: 'A circle is a few friends to post to. Only you see its name and who’s in it.',
    actions: [{ title: 'Make a circle', onPress: create }]
  }
  return (
    <Screen title='Circles' right={<IconButton icon='add' label='New circle' onPress={create} />} isLoading={circles.isFetching}>
      <PagedRows query={circles} empty={empty} renderItem={({ item }) => <CircleRow circle={item} onEdit={() => setEditing({ circle: item })} />} />
      {editing && <CircleSheet circle={editing.circle} onSaved={close} onClose={close} />}
    </Screen>
  )
}
