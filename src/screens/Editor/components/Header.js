import { atom, useAtomValue } from 'jotai'
import { StyleSheet, View } from 'react-native'
import Button from '../../../components/ui/Button'
import IconButton from '../../../components/ui/IconButton'
import LoadingLine from '../../../components/ui/LoadingLine'
import Text from '../../../components/ui/Text'
import { formatCount } from '../../../utils/format'
import { goBack } from '../../../utils/goBack'
import { importsLeftAtom } from '../clips/adding'
import { leaveFor } from '../commands'
import { saveFailureAtom } from '../saving'
import { isTakeComingAtom } from '../sound/state'
import { historyAtom, redo, undo } from '../state'

const canUndoAtom = atom((get) => get(historyAtom).past.length > 0)
const canRedoAtom = atom((get) => get(historyAtom).future.length > 0)
const isUnsettledAtom = atom((get) => get(isTakeComingAtom) || get(importsLeftAtom) > 0 || Boolean(get(saveFailureAtom)))

export const CloseButton = ({ style }) => <IconButton icon='close' size={26} label='Close the Editor' onPress={goBack} style={style} />

export default function Header ({ draftId, canGoOn }) {
  const importsLeft = useAtomValue(importsLeftAtom)
  const isUnsettled = useAtomValue(isUnsettledAtom)
  return (
    <View style={styles.header}>
      <CloseButton />
      <Text role='heading' aria-live='polite' variant='label' tone='muted' numberOfLines={1} style={styles.title}>
        {importsLeft ? `Adding ${formatCount(importsLeft, 'file')}…` : 'Editor'}
      </Text>
      <IconButton icon='arrow-undo-outline' size={22} label='Undo' disabled={!useAtomValue(canUndoAtom)} onPress={undo} />
      <IconButton icon='arrow-redo-outline' size={22} label='Redo' disabled={!useAtomValue(canRedoAtom)} onPress={redo} />
      <Button
        isCompact
        title='Next'
        disabled={!canGoOn || isUnsettled}
        onPress={() => leaveFor(`/compose/${draftId}`)}
        style={styles.next}
      />
      {importsLeft > 0 && <LoadingLine />}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingRight: 8 },
  title: { flex: 1 },
  next: { marginLeft: 8, paddingHorizontal: 20 }
})
