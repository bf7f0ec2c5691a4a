import { COUNT_LIMITS } from '@sotto/core/limits'
import { useQuery } from '@tanstack/react-query'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { topicsQuery } from '../../../api/topics'
import Button from '../../../components/ui/Button'
import Chip from '../../../components/ui/Chip'
import Text from '../../../components/ui/Text'
import { topicLook } from '../../../theme/topics'

export default function TopicsField ({ form }) {
  const { data: topics, isError, refetch } = useQuery(topicsQuery)
  const { field: { value: chosen, onChange } } = useController({ control: form.control, name: 'topicIds' })
  const { max } = COUNT_LIMITS.topics

  function chipFor ({ id, name, slug }) {
    const isSelected = chosen.includes(id)
    return (
      <Chip
        key={id}
        role='checkbox'
        title={name}
        icon={topicLook(slug).icon}
        isSelected={isSelected}
        disabled={!isSelected && chosen.length >= max}
        onPress={() => onChange(isSelected ? chosen.filter((other) => other !== id) : [...chosen, id])}
      />
    )
  }

  return (
    <View role='group' aria-label='Topics'>
      <View style={styles.top}>
        <Text variant='label'>Topics</Text>
        <Text variant='caption' tone='muted'>{chosen.length}/{max}</Text>
      </View>
      <Text variant='detail' tone='muted'>Public posts appear in Club under their topics.</Text>
      <View style={styles.chips}>
        {topics?.map(chipFor)}
        {!topics && isError && <Button isCompact kind='neutral' icon='refresh' title='Load topics' onPress={() => refetch()} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingTop: 4 }
})
