import { TRANSITIONS } from '@sotto/core/edit/transitions'
import { memo } from 'react'
import { View } from 'react-native'
import Icon from '../../../components/ui/Icon'
import Touchable from '../../../components/ui/Touchable'
import { TOUCH_TARGET } from '../../../consts'
import { themedStyles } from '../../../theme'
import { openTransitions } from '../looks/tools'
import { onTap } from './drag'
import { CORNER, STRIP_HEIGHT } from './sizes'

const NARROWEST_CLIP_PX = 56

/** The transition after a clip. Between clips so narrow that a button would hide them, it is only a mark. */
export default memo(function CutButton ({ clip: { id, transition }, index, left, roomPx }) {
  const styles = useStyles()
  if (roomPx < NARROWEST_CLIP_PX) return transition && <View style={[styles.mark, { left }]} />
  const label = `Transition after clip ${index + 1}: ${TRANSITIONS[transition]?.label ?? 'None'}`
  return (
    <Touchable label={label} onPress={onTap(() => openTransitions(id))} style={[styles.target, { left }]}>
      <View style={[styles.knob, transition && styles.chosen]}>
        {transition ? <Icon name='swap-horizontal' size={14} tone='onAccent' /> : <View style={styles.cut} />}
      </View>
    </Touchable>
  )
})

const centred = (size) => ({ position: 'absolute', top: (STRIP_HEIGHT - size) / 2, width: size, height: size, marginLeft: -size / 2 })

const useStyles = themedStyles((theme) => ({
  target: { ...centred(TOUCH_TARGET), alignItems: 'center', justifyContent: 'center' },
  knob: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER, backgroundColor: theme.text },
  chosen: { backgroundColor: theme.accent },
  cut: { width: 2, height: 10, borderRadius: 1, backgroundColor: theme.background },
  mark: { ...centred(8), borderRadius: 4, backgroundColor: theme.accent, pointerEvents: 'none' }
}))
