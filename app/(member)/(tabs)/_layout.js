import { useQuery } from '@tanstack/react-query'
import Tabs from 'expo-router/js-tabs'
import { unreadQuery } from '../../../src/api/chats'
import TabBar from '../../../src/components/TabBar'

export default function TabsLayout () {
  const badges = { chats: useQuery(unreadQuery).data?.count }
  return <Tabs backBehavior='history' screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} badges={badges} />} />
}
