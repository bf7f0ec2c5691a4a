import { emptyProject, withoutUnusedAssets } from '@sotto/core/edit/project'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { dropAssetFile, importAsset, sweepFiles } from '../../../drafts/assets'
import { deleteDraft, readDraft, saveDraft } from '../../../drafts/store'
import { postOutbox } from '../../../outbox/posts'
import { store } from '../../../state'
import { newId } from '../../../utils/newId'
import { notifyFailure } from '../../../utils/notify'

const isPosted = ({ id, postedAt }) => postedAt || store.get(postOutbox.entriesAtom).some(({ draftId }) => draftId === id)

/** The draft that the Camera fills. The tab keeps to its own until that is posted. */
export function useReel (givenId) {
  const [ownId, setOwnId] = useState(newId)
  const [project, setProject] = useState(null)
  const id = givenId ?? ownId
  const startNew = () => setOwnId(newId())

  useFocusEffect(useCallback(() => {
    readDraft(id).then((draft) => {
      if (!givenId && draft && isPosted(draft)) setOwnId(newId())
      else setProject(draft?.project ?? emptyProject())
    }, notifyFailure)
  }, [id, givenId]))

  async function change (operation) {
    const changed = withoutUnusedAssets(operation((await readDraft(id))?.project ?? emptyProject()))
    const isBlank = !givenId && !changed.clips.length && !changed.takes.length
    await (isBlank ? deleteDraft(id) : saveDraft(id, { project: changed }))
    setProject(changed)
    // The Editor sweeps its own draft, since its undo may still need a deleted clip.
    if (!givenId) await sweepFiles(id, () => Object.values(changed.assets))
  }

  /** Copies files into the draft and makes the edit `(project, assets)`. If that is refused, the copies go. */
  async function take (files, operation) {
    const assets = await Promise.all(files.map((file) => importAsset(id, file)))
    await change((current) => operation(current, assets)).catch(async (error) => {
      await Promise.all(assets.map((asset) => dropAssetFile(id, asset)))
      throw error
    })
  }

  return { id, isTab: !givenId, project, change, take, startNew }
}
