import { StyleSheet } from 'react-native'
import Icon from './ui/Icon'
import Row from './ui/Row'
import Touchable from './ui/Touchable'

const MARKS = { radio: ['radio-button-off', 'radio-button-on'], checkbox: ['ellipse-outline', 'checkmark-circle'] }

/** A row that is chosen or not. Its `role` is 'radio', or 'checkbox' where several can be on. */
export default function ChoiceRow ({ title, label = title, role = 'radio', isChosen, disabled, onPress, ...row }) {
  const mark = <Icon name={MARKS[role][Number(isChosen)]} size={24} tone={isChosen ? 'accent' : 'outline'} style={styles.mark} />
  return (
    <Touchable role={role} label={label} aria-checked={isChosen} disabled={disabled} onPress={onPress}>
      <Row title={title} trailing={mark} {...row} />
    </Touchable>
  )
}

const styles = StyleSheet.create({ mark: { marginLeft: 4 } })
