import { ScrollView, StyleSheet } from 'react-native'
import OutboxCard from './OutboxCard'

/** The posts on their way, floating over the Feed. */
export default function OutboxCards ({ entries }) {
  if (!entries.length) return null
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.tray} contentContainerStyle={styles.cards}>
      {entries.map((entry) => <OutboxCard key={entry.id} entry={entry} />)}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  tray: { position: 'absolute', top: 0, left: 0, right: 0, maxHeight: '50%' },
  cards: { gap: 8, padding: 12, paddingBottom: 20 }
})
