import { removeSource } from '@sotto/core/edit/operations/duet'
import { useAtomValue } from 'jotai'
import { View } from 'react-native'
import Button from '../../../components/ui/Button'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import { RADIUS, themedStyles } from '../../../theme'
import { messageOf } from '../../../utils/notify'
import { save, saveFailureAtom } from '../saving'
import { applyEdit, closeSheet } from '../state'

function Warning ({ text, remedy, onPress }) {
  const styles = useStyles()
  return (
    <View role='alert' style={styles.warning}>
      <Icon name='alert-circle' size={20} tone='danger' />
      <Text variant='detail' style={styles.words}>{text}</Text>
      <Button isCompact kind='danger' title={remedy} onPress={onPress} />
    </View>
  )
}

function takeOut (asset) {
  closeSheet()
  applyEdit((project) => removeSource(project, asset.id))
}

/** Troubles that last until the user deals with them. */
export default function Warnings ({ lostSources: [lost] }) {
  const failure = useAtomValue(saveFailureAtom)
  if (failure) return <Warning text={`Your latest edits aren’t saved. ${messageOf(failure)}`} remedy='Save' onPress={save} />
  return lost && <Warning text={`${lost.name}’s Vibe can no longer be remixed.`} remedy='Take it out' onPress={() => takeOut(lost)} />
}

const useStyles = themedStyles((theme) => ({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 8,
    marginBottom: 8,
    paddingLeft: 12,
    borderRadius: RADIUS.control,
    backgroundColor: theme.dangerTint
  },
  words: { flex: 1, paddingVertical: 8, paddingLeft: 8 }
}))
