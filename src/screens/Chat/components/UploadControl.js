import { ActivityIndicator, View } from 'react-native'
import Icon from '../../../components/ui/Icon'
import IconButton from '../../../components/ui/IconButton'
import { messageOutbox } from '../../../outbox/messages'
import { useTheme } from '../../../theme'
import { useAttachmentStyles } from './attachmentStyles'

/** An attachment on its way can be taken back until it is uploaded. After that the server may already have passed it on. */
export default function UploadControl ({ entry: { id, status, isUploaded } }) {
  const { disc } = useAttachmentStyles()
  const { accentText } = useTheme()
  if (status === 'failed') return <View style={disc}><Icon name='alert' tone='danger' /></View>
  if (isUploaded) return <ActivityIndicator aria-hidden color={accentText} style={disc} />
  return <IconButton icon='close' tone='accentText' label='Cancel sending' onPress={() => messageOutbox.remove(id)} style={disc} />
}
