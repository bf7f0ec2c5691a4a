import { resolve } from '@sotto/core/edit/resolve'
import { sourcePostIdsOf } from '@sotto/core/edit/sources'
import { useQueries } from '@tanstack/react-query'
import { postQuery } from '../../../api/posts'
import { useMyId } from '../../../hooks/useMyId'
import { canRemix } from '../../../hooks/useRemix'
import { limitingSources } from '../audience'

/** What the Vibes in a remix allow: those that are its `limits`, and the handle of one that is `lost` to it. */
export function useSources (project) {
  const myId = useMyId()
  const ids = sourcePostIdsOf(resolve(project))
  const queries = useQueries({ queries: ids.map(postQuery) })
  const sources = queries.flatMap((query) => query.data ?? [])
  const lostIndex = queries.findIndex(({ data, error }) => data ? !canRemix(data) : error?.status === 404)
  return { limits: limitingSources(sources, myId), lost: project.assets[ids[lostIndex]]?.handle }
}
