import { View } from 'react-native'
import BlankState from '../../components/ui/BlankState'
import { useTheme } from '../../theme'

export default function Crash ({ retry }) {
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().background }}>
      <BlankState
        icon='alert-circle-outline'
        title='Something went wrong'
        message='Your drafts and unsent posts are saved on this device.'
        actions={[{ title: 'Try again', onPress: retry }]}
      />
    </View>
  )
}
