import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { meQuery } from '../../api/accounts'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import IconButton from '../../components/ui/IconButton'
import { useWhileFocused } from '../../hooks/useWhileFocused'
import ProfileGrid from './components/ProfileGrid'

export default function Profile () {
  const me = useQuery(useWhileFocused(meQuery))
  const settings = <IconButton icon='settings-outline' label='Settings' onPress={() => router.push('/settings')} />
  return (
    <Screen isTab title='Profile' right={settings} isLoading={me.isFetching}>
      {me.data ? <ProfileGrid isMine user={me.data} /> : <QueryFallback query={me} />}
    </Screen>
  )
}
