import { keepPreviousData, QueryClient, useQuery } from '@tanstack/react-query'
import pLimit from 'p-limit'
import { memo } from 'react'
import { Image, View } from 'react-native'
import { assetUri, stillUri } from '../drafts/assets'

// A cache of its own, because the app's is saved to disk and read again after every change on the server.
const stills = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity, gcTime: 120_000, networkMode: 'always', retry: 2 } } })

// First frames stand in for the others, so they don't wait behind them.
const [inTurn, firstFramesInTurn] = [pLimit(1), pLimit(1)]

/** Makes stills wait, first frames apart, until the function that this gives is called. */
export function holdStills () {
  let release
  const released = new Promise((resolve) => { release = resolve })
  inTurn(() => released)
  return release
}

const stillQuery = (draftId, asset, ms) => ({
  queryKey: [draftId, asset.id, ms],
  enabled: asset.canPreview,
  placeholderData: keepPreviousData,
  async queryFn ({ signal }) {
    // A download waits outside the queue. A still that has scrolled away by its turn is skipped.
    await assetUri(draftId, asset)
    return (ms ? inTurn : firstFramesInTurn)(() => signal.aborted ? null : stillUri(draftId, asset, ms))
  }
})

/** A small picture of a draft's photo, or of its video at a time. It is blank where this device can't decode the file. */
export default memo(function AssetStill ({ draftId, asset, ms, style }) {
  const first = useQuery(stillQuery(draftId, asset, 0), stills)
  const exact = useQuery(stillQuery(draftId, asset, asset.type === 'image' ? 0 : Math.round(ms)), stills)
  const uri = exact.data ?? first.data
  return uri ? <Image aria-hidden source={{ uri }} fadeDuration={0} style={style} /> : <View style={style} />
})
