import { useMutation } from '@tanstack/react-query'
import { ActivityIndicator, View } from 'react-native'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import Touchable from '../../../components/ui/Touchable'
import { saveDocument } from '../../../device/saveDocument'
import { useTheme } from '../../../theme'
import { formatSize } from '../../../utils/format'
import { notifyFailure } from '../../../utils/notify'
import UploadControl from './UploadControl'
import { useAttachmentStyles } from './attachmentStyles'

export default function DocumentAttachment ({ attachment, entry, tone }) {
  const styles = useAttachmentStyles()
  const theme = useTheme()
  const save = useMutation({ mutationFn: () => saveDocument(attachment), onError: notifyFailure })
  const download = () => save.isPending || save.mutate()
  const name = attachment.name || 'Document'
  // A long name is cut short, and right-to-left marks can disguise its ending, so the type is also spelled out.
  const facts = [name.match(/\.(\w{1,8})$/)?.[1].toUpperCase(), formatSize(attachment.sizeBytes)].filter(Boolean).join(' · ')
  const words = (
    <View style={styles.words}>
      <Text variant='label' tone={tone} numberOfLines={2}>{name}</Text>
      <Text variant='caption' tone={tone}>{facts}</Text>
    </View>
  )
  if (entry) return <View style={styles.row}><UploadControl entry={entry} />{words}</View>
  return (
    <Touchable label={`Download ${name}, ${facts}`} aria-busy={save.isPending} onPress={download} style={styles.row}>
      <View style={styles.disc}>
        {save.isPending ? <ActivityIndicator aria-hidden color={theme.accentText} /> : <Icon name='document-text' tone='accentText' />}
      </View>
      {words}
    </Touchable>
  )
}
