import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { meQuery } from '../api/accounts'
import { useWhileFocused } from '../hooks/useWhileFocused'
import { formatCount } from '../utils/format'
import IconButton from './ui/IconButton'

const LOOK_FOR_INVITES_MS = 30_000

export default function RoomsButton () {
  const invites = useQuery(useWhileFocused({ ...meQuery, refetchInterval: LOOK_FOR_INVITES_MS })).data?.roomInviteCount
  const label = invites ? `Rooms, ${formatCount(invites, 'invite')}` : 'Rooms'
  return <IconButton icon='people-circle-outline' size={26} label={label} badge={invites} onPress={() => router.push('/rooms')} />
}
