import { useFormState, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { AUDIENCE_LOOKS } from '../../../components/post/audiences'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import { audienceSentence } from '../audience'

/** Beside the Post button: who will see the post, or what stops it, since that field may be scrolled out of view. */
export default function Verdict ({ form: { control }, limits, lost }) {
  const audience = useWatch({ control, name: 'audience' })
  const { errors } = useFormState({ control })
  const obstacle = lost
    ? `@${lost}’s Vibe can no longer be remixed. Go back and remove it.`
    : (errors.caption ?? errors[`${audience}Id`])?.message
  const tone = obstacle ? 'danger' : 'muted'
  return (
    <View role='status' style={styles.verdict}>
      <Icon name={obstacle ? 'alert-circle' : AUDIENCE_LOOKS[audience].icon} size={16} tone={tone} />
      <Text variant='detail' tone={tone} style={styles.sentence}>{obstacle ?? audienceSentence(audience, limits)}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  sentence: { flexShrink: 1 }
})
