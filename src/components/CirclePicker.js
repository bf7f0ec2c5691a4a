import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { circlesQuery } from '../api/people'
import { formatCount } from '../utils/format'
import CircleSheet from './CircleSheet'
import PagedChoices from './PagedChoices'
import Row from './ui/Row'
import Section from './ui/Section'

const sizeOf = (circle) => formatCount(circle.memberIds.length, 'friend')

/** Chooses one of the member's circles, or makes a new one. `value` is the chosen id. */
export default function CirclePicker ({ value, onChange }) {
  const circles = useInfiniteQuery(circlesQuery)
  const [isCreating, setCreating] = useState(false)
  function chooseNew (circle) {
    setCreating(false)
    onChange(circle)
  }
  return (
    <Section>
      <PagedChoices label='Circle' query={circles} value={value} emptyText='You have no circles yet' detailOf={sizeOf} onChange={onChange} />
      <Row icon='add' title='New circle' label='New circle' tone='accentText' onPress={() => setCreating(true)} />
      {isCreating && <CircleSheet onSaved={chooseNew} onClose={() => setCreating(false)} />}
    </Section>
  )
}
