import Tabs from 'expo-router/js-tabs'
import TabBar from '../../../src/components/TabBar'

export default function TabsLayout () {
  return <Tabs backBehavior='history' screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
}
