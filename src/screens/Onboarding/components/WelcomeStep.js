import { Image } from 'expo-image'
import { router } from 'expo-router'
import { View } from 'react-native'
import mark from '../../../../assets/mark.png'
import FormScroll from '../../../components/FormScroll'
import Screen from '../../../components/Screen'
import Button from '../../../components/ui/Button'
import IconDisc from '../../../components/ui/IconDisc'
import Row from '../../../components/ui/Row'
import Text from '../../../components/ui/Text'
import { RADIUS, themedStyles } from '../../../theme'

const PROMISES = [
  { icon: 'finger-print', title: 'Nothing personal to give', detail: 'Twelve secret words are your only key.' },
  { icon: 'eye-outline', title: 'You choose who sees it', detail: 'Private footage stays private, even when it’s remixed.' },
  { icon: 'shield-checkmark-outline', title: 'No ads, no tracking', detail: 'We keep no record of what you watch.' }
]

export default function WelcomeStep ({ onBegin }) {
  const styles = useStyles()
  return (
    <Screen>
      <FormScroll>
        <View style={styles.brand}>
          <Image source={mark} accessibilityLabel='' style={styles.mark} />
          <Text role='heading' variant='title'>Welcome to Sotto</Text>
          <Text tone='muted' style={styles.tagline}>Remix short videos with your people.</Text>
        </View>
        <View style={styles.stack}>
          {PROMISES.map(({ icon, ...words }) => (
            <View key={icon} style={styles.card}><Row leading={<IconDisc icon={icon} size={40} />} {...words} /></View>
          ))}
        </View>
        <View>
          <Button title='Create an identity' onPress={onBegin} />
          <Button kind='plain' title='Restore' onPress={() => router.push('/restore')} />
        </View>
      </FormScroll>
    </Screen>
  )
}

const useStyles = themedStyles((theme) => ({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  mark: { width: 72, height: 72, marginBottom: 12 },
  tagline: { textAlign: 'center' },
  stack: { gap: 8 },
  card: { paddingVertical: 4, borderRadius: RADIUS.card, backgroundColor: theme.surface }
}))
