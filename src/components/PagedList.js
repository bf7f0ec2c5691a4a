import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import QueryFallback from './QueryFallback'
import BlankState from './ui/BlankState'
import Spinner from './ui/Spinner'

// New items belong in view at the top, not scrolled away above it.
export const FROM_THE_TOP = { disabled: true }

const idOf = (item) => item.id

/** An infinite query as a list, with its loading, failed and empty states. `empty` holds BlankState's props. */
export default function PagedList ({ query, empty, ...props }) {
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = query
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data])
  const [isPulled, setPulled] = useState(false)

  async function refresh () {
    setPulled(true)
    await refetch()
    setPulled(false)
  }

  return (
    <FlashList
      data={items}
      keyExtractor={idOf}
      refreshing={isPulled}
      onRefresh={refresh}
      onEndReached={() => hasNextPage && !isFetchingNextPage && fetchNextPage()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps='handled'
      ListEmptyComponent={data ? <BlankState {...empty} /> : <QueryFallback query={query} />}
      ListFooterComponent={isFetchingNextPage ? <Spinner /> : null}
      {...props}
    />
  )
}
