import { addClip } from '@sotto/core/edit/operations/addClip'
import { setMusic } from '@sotto/core/edit/operations/music'
import { emptyProject } from '@sotto/core/edit/project'
import { Refusal } from '@sotto/core/limits'
import { newId } from '../utils/newId'
import { assetOfPost, importAsset } from './assets'
import { deleteDraft, saveDraft } from './store'

/* Each of these saves a new draft and gives its id. */

const begin = async (project, id = newId()) => (await saveDraft(id, { project })).id

export const beginRemix = async (post) => begin(addClip(emptyProject(), { id: newId(), asset: assetOfPost(post) }))

export const beginWithSound = async (post) => begin(setMusic(emptyProject(), assetOfPost(post)))

export async function beginPhotoPost (picked) {
  const id = newId()
  const asset = await importAsset(id, picked)
  try {
    if (asset.type !== 'image') throw new Refusal('That file isn’t a photo')
    return await begin(addClip(emptyProject('photo'), { id: newId(), asset }), id)
  } catch (error) {
    await deleteDraft(id)
    throw error
  }
}
