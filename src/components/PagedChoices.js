import { View } from 'react-native'
import { messageOf } from '../utils/notify'
import ChoiceRow from './ChoiceRow'
import Row from './ui/Row'
import Spinner from './ui/Spinner'

/** An infinite query of named things as radio rows. It doesn't scroll, so it can sit inside a form or a sheet. */
export default function PagedChoices ({ label, query, value, emptyText, detailOf, onChange }) {
  const { data, error, hasNextPage, fetchNextPage, refetch } = query
  if (!data) return error ? <Row icon='refresh' title='Try again' detail={messageOf(error)} onPress={() => refetch()} /> : <Spinner />

  const items = data.pages.flatMap((page) => page.items)
  if (!items.length) return <Row title={emptyText} tone='muted' />
  return (
    <>
      <View role='radiogroup' aria-label={label}>
        {items.map((item) => (
          <ChoiceRow key={item.id} title={item.name} detail={detailOf(item)} isChosen={item.id === value} onPress={() => onChange(item)} />
        ))}
      </View>
      {hasNextPage && <Row icon='chevron-down' title='Show more' tone='accentText' onPress={() => fetchNextPage()} />}
    </>
  )
}
