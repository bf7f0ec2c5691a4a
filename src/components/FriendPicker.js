import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { friendsQuery } from '../api/people'
import Avatar from './Avatar'
import ChoiceRow from './ChoiceRow'
import PagedList from './PagedList'
import SearchField from './SearchField'

const NO_FRIENDS = { icon: 'people-outline', title: 'No friends yet', message: 'Add friends from your Profile, and they appear here.' }
const NO_MATCH = { icon: 'search-outline', title: 'No friend by that name', message: 'Try part of a name or a handle.' }

/** A searchable list of the member's friends that fills its space. Those in `excludedIds` show as already added. */
export default function FriendPicker ({ selectedIds, excludedIds = [], emptyActions, onToggle }) {
  const [search, setSearch] = useState('')
  const friends = useInfiniteQuery({ ...friendsQuery(search), placeholderData: keepPreviousData })

  function renderFriend ({ item: user }) {
    const isExcluded = excludedIds.includes(user.id)
    return (
      <ChoiceRow
        role='checkbox'
        title={user.displayName}
        detail={isExcluded ? 'Already added' : `@${user.handle}`}
        label={`${user.displayName}, @${user.handle}`}
        leading={<Avatar user={user} />}
        isChosen={isExcluded || selectedIds.includes(user.id)}
        disabled={isExcluded}
        onPress={() => onToggle(user)}
      />
    )
  }

  return (
    <>
      <SearchField label='Search friends' placeholder='Name or handle' onSearch={setSearch} />
      <PagedList query={friends} empty={search ? NO_MATCH : { ...NO_FRIENDS, actions: emptyActions }} renderItem={renderFriend} />
    </>
  )
}
