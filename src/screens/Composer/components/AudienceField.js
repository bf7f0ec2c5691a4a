import { AUDIENCES } from '@sotto/core/post'
import { useEffect } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import CirclePicker from '../../../components/CirclePicker'
import { AUDIENCE_LOOKS } from '../../../components/post/audiences'
import RoomPicker from '../../../components/RoomPicker'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import Touchable from '../../../components/ui/Touchable'
import { RADIUS, themedStyles } from '../../../theme'

const TITLE = 'Who can see this'
const TARGETS = { circle: { name: 'circleId', Picker: CirclePicker }, room: { name: 'roomId', Picker: RoomPicker } }

function Target ({ form, name, Picker }) {
  const { field, fieldState: { error } } = useController({ control: form.control, name })
  return (
    <>
      {error && <Text role='alert' variant='detail' tone='danger'>{error.message}</Text>}
      <Picker value={field.value} onChange={({ id }) => field.onChange(id)} />
    </>
  )
}

function Choice ({ audience, value, onChange, disabled }) {
  const styles = useStyles()
  const { title, icon } = AUDIENCE_LOOKS[audience]
  const isSelected = audience === value
  const tone = isSelected ? 'accentText' : 'text'
  return (
    <Touchable
      role='radio'
      label={title}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onChange(audience)}
      style={[styles.choice, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} tone={tone} />
      <Text variant='label' tone={tone} maxFontSizeMultiplier={1.3}>{title}</Text>
    </Touchable>
  )
}

/** `isLimited` is for a remix of a Vibe that isn't public. */
export default function AudienceField ({ form, isLimited }) {
  const styles = useStyles()
  const { field: { value, onChange } } = useController({ control: form.control, name: 'audience' })
  const isBarred = (audience) => isLimited && audience === 'public'
  const mustNarrow = isBarred(value)
  useEffect(() => { if (mustNarrow) onChange('friends') }, [mustNarrow, onChange])
  return (
    <View style={styles.field}>
      <Text variant='label'>{TITLE}</Text>
      <View role='radiogroup' aria-label={TITLE} style={styles.choices}>
        {AUDIENCES.map((audience) => <Choice key={audience} {...{ audience, value, onChange }} disabled={isBarred(audience)} />)}
      </View>
      {isLimited && <Text variant='detail' tone='muted'>This remix uses a Vibe that isn’t public, so it can’t be Public.</Text>}
      {TARGETS[value] && <Target key={value} form={form} {...TARGETS[value]} />}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  field: { gap: 8 },
  choices: { flexDirection: 'row', gap: 8 },
  choice: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface
  },
  selected: { borderColor: theme.accent, backgroundColor: theme.accentTint }
}))
