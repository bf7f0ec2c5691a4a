import { phraseWords } from '@sotto/core/identity'
import { View } from 'react-native'
import { RADIUS, themedStyles } from '../theme'
import Text from './ui/Text'

export default function PhraseGrid ({ phrase }) {
  const styles = useStyles()
  return (
    <View role='list' aria-label='Recovery phrase' style={styles.grid}>
      {phraseWords(phrase).map((word, index) => (
        <View key={index} accessible role='listitem' style={styles.word}>
          <Text variant='detail' tone='muted' style={styles.number}>{index + 1}</Text>
          <Text variant='strong' selectable>{word}</Text>
        </View>
      ))}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 12, borderRadius: RADIUS.card, backgroundColor: theme.surface },
  word: { width: '50%', minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 12 },
  number: { minWidth: 24, textAlign: 'right' }
}))
