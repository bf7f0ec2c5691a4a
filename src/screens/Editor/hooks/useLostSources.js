import { useQueries } from '@tanstack/react-query'
import { atom, useAtomValue } from 'jotai'
import { postQuery } from '../../../api/posts'
import { dropAssetFile } from '../../../drafts/assets'
import { useWhileFocused } from '../../../hooks/useWhileFocused'
import { projectAtom } from '../state'

const assetsAtom = atom((get) => get(projectAtom).assets)

const isRemixableQuery = (draftId, asset) => ({
  queryKey: ['isRemixable', draftId, asset.id],
  async queryFn (context) {
    const post = await postQuery(asset.id).queryFn(context).catch((error) => {
      if (error.status !== 404) throw error
    })
    if (!post?.mediaKey) await dropAssetFile(draftId, asset)
    return Boolean(post?.mediaKey && post.allowRemix)
  }
})

/** The Vibes in this edit that the server now refuses as sources. The copy of one that can't even be seen is deleted. */
export function useLostSources (draftId) {
  const sources = Object.values(useAtomValue(assetsAtom)).filter((asset) => asset.origin === 'post')
  const answers = useQueries(useWhileFocused({ queries: sources.map((asset) => isRemixableQuery(draftId, asset)) }))
  return sources.filter((asset, index) => answers[index].data === false)
}
