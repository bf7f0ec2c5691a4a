import { router } from 'expo-router'
import Screen from '../../components/Screen'
import BlankState from '../../components/ui/BlankState'

export default function NotFound () {
  return (
    <Screen title='Sotto'>
      <BlankState
        icon='link-outline'
        title='This link leads nowhere'
        message='Check that you have the whole address.'
        actions={[{ title: 'Open Sotto', onPress: () => router.replace('/') }]}
      />
    </Screen>
  )
}
