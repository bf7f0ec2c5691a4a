import { View } from 'react-native'
import ChoiceRow from './ChoiceRow'
import RowFallback from './RowFallback'
import Row from './ui/Row'

/** An infinite query of named things as radio rows. It doesn't scroll, so it can sit inside a form or a sheet. */
export default function PagedChoices ({ label, query, value, emptyText, detailOf, onChange }) {
  const { data, hasNextPage, fetchNextPage } = query
  if (!data) return <RowFallback query={query} />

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
