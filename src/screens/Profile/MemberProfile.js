import { useQuery } from '@tanstack/react-query'
import { profileQuery, setBlocked } from '../../api/people'
import QueryFallback from '../../components/QueryFallback'
import { reportChoice } from '../../components/reportChoice'
import Screen from '../../components/Screen'
import IconButton from '../../components/ui/IconButton'
import { useConfirmedChange } from '../../hooks/useConfirmedChange'
import { useMyId } from '../../hooks/useMyId'
import { useWhileFocused } from '../../hooks/useWhileFocused'
import { openMenu } from '../../utils/dialogs'
import { goBack } from '../../utils/goBack'
import { notify } from '../../utils/notify'
import ProfileGrid from './components/ProfileGrid'

function MenuButton ({ user: { id, handle } }) {
  const question = {
    title: `Block @${handle}?`,
    message: 'You won’t see anything of each other’s. It ends your friendship, and each of you leaves the other’s rooms.',
    verb: 'Block'
  }
  const block = useConfirmedChange(question, () => setBlocked(id, true), {
    onSuccess () {
      notify(`Blocked @${handle}. You can undo it in Settings.`)
      goBack()
    }
  })
  const choices = [reportChoice('user', id), { label: 'Block', icon: 'ban-outline', isDestructive: true, onPress: block }]
  return <IconButton icon='ellipsis-horizontal' label='Profile options' onPress={() => openMenu({ title: `@${handle}`, choices })} />
}

export default function MemberProfile ({ handle }) {
  const profile = useQuery(useWhileFocused(profileQuery(handle)))
  const user = profile.data
  const isMine = useMyId() === user?.id
  if (!user) return <Screen title='Profile'><QueryFallback query={profile} /></Screen>
  return (
    <Screen title='Profile' right={!isMine && <MenuButton user={user} />} isLoading={profile.isFetching}>
      <ProfileGrid user={user} isMine={isMine} />
    </Screen>
  )
}
