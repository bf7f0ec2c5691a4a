import { useQuery } from '@tanstack/react-query'
import Tabs from 'expo-router/js-tabs'
import { meQuery } from '../../../src/api/accounts'
import { unreadQuery } from '../../../src/api/chats'
import TabBar from '../../../src/components/TabBar'

export default function TabsLayout () {
  const badges = { chats: useQuery(unreadQuery).data?.count, profile: useQuery(meQuery).data?.friendRequestCount }
  return <Tabs backBehavior='history' screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} badges={badges} />} />
}
