import { useInfiniteQuery } from '@tanstack/react-query'
import { postableRoomsQuery } from '../api/rooms'
import { formatCount } from '../utils/format'
import PagedChoices from './PagedChoices'
import Section from './ui/Section'

function reachOf ({ visibility, canViewMedia, memberCount }) {
  if (visibility === 'private') return `Private · ${formatCount(memberCount, 'member')}`
  return canViewMedia === 'anyone' ? 'Public · anyone can see it' : 'Public · anyone who joins can see it'
}

/** Chooses one of the rooms that the member may post in. `value` is the chosen id. */
export default function RoomPicker ({ value, onChange }) {
  const rooms = useInfiniteQuery(postableRoomsQuery)
  const emptyText = 'No room to post in yet. Create or join one in Rooms.'
  return (
    <Section>
      <PagedChoices label='Room' query={rooms} value={value} emptyText={emptyText} detailOf={reachOf} onChange={onChange} />
    </Section>
  )
}
